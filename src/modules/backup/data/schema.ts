/** The backup file. Fields beyond the core format of docs/backup.md are optional. */
import * as z from 'zod';

import { recordDataSchemas, settingsSchema, timestamp } from '@/state/schema';

export const BACKUP_SCHEMA_VERSION = 1;

/** RFC 3339 in the file, which allows a space for the `T`. Milliseconds since the epoch once parsed. */
const datetime = z
  .string()
  .overwrite((text) => text.replace(' ', 'T'))
  .pipe(z.iso.datetime({ offset: true }))
  .transform(Date.parse)
  .pipe(timestamp);
const recordFields = { id: z.string().optional(), updatedAt: datetime.optional() };

const { lessonResults, reviewResults, missedItems, cards, dayLogs, counters } = recordDataSchemas;
const missedItem = missedItems
  .omit({ isFixed: true })
  .extend({ ...recordFields, missedAt: datetime });

export const backupFileSchema = z.object({
  schema: z.literal(BACKUP_SCHEMA_VERSION),
  exportedAt: datetime,
  settings: settingsSchema.extend({ reminderOn: z.boolean() }),
  settingsUpdatedAt: z.partialRecord(settingsSchema.keyof(), datetime).default({}),
  lessonProgress: z.array(
    lessonResults.extend({
      ...recordFields,
      bestAccuracy: lessonResults.shape.bestAccuracy.unwrap(),
      status: z.enum(['locked', 'available', 'done']),
      completedAt: datetime.nullish(),
    })
  ),
  reviews: z.array(reviewResults.extend({ ...recordFields, completedAt: datetime })).default([]),
  missed: z.array(missedItem),
  fixedMissed: z.array(missedItem).default([]),
  cards: z.array(cards.extend(recordFields)),
  dayLogs: z.array(dayLogs.partial({ goal: true }).extend(recordFields)),
  // `id` is the achievement's id in the core format, so the record id has another name here.
  achievements: z.array(
    z.object({
      id: z.string(),
      at: datetime,
      recordId: recordFields.id,
      updatedAt: recordFields.updatedAt,
    })
  ),
  counters: z.array(counters.extend(recordFields)).default([]),
});

export type BackupFile = z.input<typeof backupFileSchema>;
export type ParsedBackupFile = z.output<typeof backupFileSchema>;
