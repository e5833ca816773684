import * as z from 'zod';

import { DEFAULT_SETTINGS } from '@/modules/settings/logic/settings';
import {
  createRecordId,
  isValidRecordId,
  type Collection,
  type Collections,
} from '@/state/records';
import { settingsSchema, type RecordData, type RecordType } from '@/state/schema';

import { BACKUP_SCHEMA_VERSION, backupFileSchema, type ParsedBackupFile } from '../data/schema';

/** Stands for the device in the ids of records that the file gives no id. */
const IMPORT_DEVICE_ID = 'import';
const BYTE_ORDER_MARK = /^\uFEFF/;

export interface Backup {
  exportedAt: number;
  reminderOn: boolean;
  /** Every record is queued. */
  records: Collections;
}

export class NewerBackupError extends Error {}

type Entry<Type extends RecordType> = RecordData<Type> & { id?: string; updatedAt?: number };

const newerFileSchema = z.object({ schema: z.int().gt(BACKUP_SCHEMA_VERSION) });

function collectRecords<Type extends RecordType>(
  type: Type,
  entries: Entry<Type>[]
): Collection<Type> {
  const records = new Map<string, Collection<Type>[string]>();
  for (const { id: entryId, updatedAt = 0, ...fields } of entries) {
    const data = fields as unknown as RecordData<Type>;
    const id = entryId ?? createRecordId(type, data, IMPORT_DEVICE_ID);
    if (!isValidRecordId(type, id, data))
      throw new Error(`${type} id "${id}" does not match its data`);
    if (records.has(id)) throw new Error(`${type} id "${id}" occurs twice`);
    records.set(id, { updatedAt, isQueued: true, data });
  }
  return Object.fromEntries(records);
}

/** A default value that was never chosen has no record. */
function listSettingEntries({ settings, settingsUpdatedAt }: ParsedBackupFile) {
  return settingsSchema
    .keyof()
    .options.filter(
      (name) => name in settingsUpdatedAt || settings[name] !== DEFAULT_SETTINGS[name]
    )
    .map((name) => ({ name, value: settings[name], updatedAt: settingsUpdatedAt[name] }));
}

/** Only done lessons have records. A done lesson with accuracy 0 was tested out. */
function listLessonEntries({ lessonProgress, exportedAt }: ParsedBackupFile) {
  return lessonProgress.flatMap(({ status, bestAccuracy, completedAt, ...entry }) =>
    status === 'done'
      ? { ...entry, bestAccuracy: bestAccuracy || null, completedAt: completedAt ?? exportedAt }
      : []
  );
}

function convertToRecords(file: ParsedBackupFile): Collections {
  return {
    settings: collectRecords('settings', listSettingEntries(file)),
    lessonResults: collectRecords('lessonResults', listLessonEntries(file)),
    reviewResults: collectRecords('reviewResults', file.reviews),
    missedItems: collectRecords('missedItems', [
      ...file.missed.map((entry) => ({ ...entry, isFixed: false })),
      ...file.fixedMissed.map((entry) => ({ ...entry, isFixed: true })),
    ]),
    // A card that was never graded has no record. One whose only grade was undone keeps its own.
    cards: collectRecords(
      'cards',
      file.cards.filter((card) => card.state !== 'new' || card.updatedAt !== undefined)
    ),
    dayLogs: collectRecords(
      'dayLogs',
      file.dayLogs.map((entry) => ({ ...entry, goal: entry.goal ?? file.settings.xpGoal }))
    ),
    achievements: collectRecords(
      'achievements',
      file.achievements.map(({ id, recordId, ...entry }) => ({
        ...entry,
        achievementId: id,
        id: recordId,
      }))
    ),
    counters: collectRecords('counters', file.counters),
  };
}

/** Returns the whole backup. Throws `NewerBackupError` for a later schema, and an error for any other invalid `text`. */
export function parseBackup(text: string): Backup {
  const json: unknown = JSON.parse(text.replace(BYTE_ORDER_MARK, ''));
  const newerFile = newerFileSchema.safeParse(json).data;
  if (newerFile) {
    throw new NewerBackupError(
      `Backup schema ${newerFile.schema} exceeds ${BACKUP_SCHEMA_VERSION}`
    );
  }
  const file = backupFileSchema.parse(json);
  return {
    exportedAt: file.exportedAt,
    reminderOn: file.settings.reminderOn,
    records: convertToRecords(file),
  };
}
