import { lightFormat } from 'date-fns/lightFormat';

import { getSettings } from '@/modules/settings/logic/settings';
import type { StoredRecord } from '@/state/records';
import type { AppData } from '@/state/schema';

import { BACKUP_SCHEMA_VERSION, type BackupFile } from '../data/schema';

function formatDatetime(timestamp: number): string {
  return new Date(timestamp).toISOString();
}

function listEntries<Data>(collection: Record<string, StoredRecord<Data>>) {
  return Object.entries(collection).map(([id, { updatedAt, data }]) => ({
    ...data,
    id,
    updatedAt: formatDatetime(updatedAt),
  }));
}

function listMissedEntries(data: AppData, { areFixed }: { areFixed: boolean }) {
  return listEntries(data.missedItems).flatMap(({ isFixed, missedAt, ...entry }) =>
    isFixed === areFixed ? { ...entry, missedAt: formatDatetime(missedAt) } : []
  );
}

/** Returns the text of a backup file. It holds no token, profile or unfinished lesson. */
export function serializeBackup(data: AppData, now: Date): string {
  const file: Required<BackupFile> = {
    schema: BACKUP_SCHEMA_VERSION,
    exportedAt: now.toISOString(),
    settings: { ...getSettings(data), reminderOn: data.device.reminderOn },
    settingsUpdatedAt: Object.fromEntries(
      listEntries(data.settings).map(({ name, updatedAt }) => [name, updatedAt])
    ),
    lessonProgress: listEntries(data.lessonResults).map((entry) => ({
      ...entry,
      status: 'done',
      bestAccuracy: entry.bestAccuracy ?? 0,
      completedAt: formatDatetime(entry.completedAt),
    })),
    reviews: listEntries(data.reviewResults).map((entry) => ({
      ...entry,
      completedAt: formatDatetime(entry.completedAt),
    })),
    missed: listMissedEntries(data, { areFixed: false }),
    fixedMissed: listMissedEntries(data, { areFixed: true }),
    cards: listEntries(data.cards),
    dayLogs: listEntries(data.dayLogs),
    achievements: listEntries(data.achievements).map(({ achievementId, at, id, updatedAt }) => ({
      id: achievementId,
      at: formatDatetime(at),
      recordId: id,
      updatedAt,
    })),
    counters: listEntries(data.counters),
  };
  return JSON.stringify(file);
}

/** The name includes the time, because iOS refuses to create a file that already exists. */
export function createBackupFileName(now: Date): string {
  return `adim-backup-${lightFormat(now, 'yyyy-MM-dd-HHmmss')}.json`;
}
