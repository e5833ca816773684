/** The stored format. A change here needs a new `STORAGE_VERSION` and a migration once released. */
import * as z from 'zod';

import { runSchema } from '@/modules/lesson/data/schema';
import { placementSchema } from '@/modules/placement/data/schema';

const count = z.int().min(0);
const ratio = z.number().min(0).max(1);
/** Milliseconds since the epoch. */
export const timestamp = z.int().min(0).max(Date.UTC(9999, 0));
const localDate = z.iso.date();
const cardDirection = z.enum(['trEn', 'enTr']);

export const NEW_PER_DAY_RANGE = { minimum: 0, maximum: 50 };

/** The settings that follow a learner to other devices. Each is one record. */
export const settingsSchema = z.object({
  xpGoal: z.int().min(1),
  newPerDay: z.int().min(NEW_PER_DAY_RANGE.minimum).max(NEW_PER_DAY_RANGE.maximum),
  direction: z.enum([...cardDirection.options, 'both']),
  reminderTime: z.iso.time({ precision: -1 }),
  haptics: z.boolean(),
  placementDone: z.boolean(),
});

/** The `data` of each record type. The comments give the record id. */
export const recordDataSchemas = {
  /** The setting's name. */
  settings: z
    .object({ name: settingsSchema.keyof(), value: z.union([z.number(), z.string(), z.boolean()]) })
    .refine(({ name, value }) => settingsSchema.shape[name].safeParse(value).success),
  /** `lessonId:deviceId`. Only done lessons have one. `bestAccuracy` is null until it is played. */
  lessonResults: z.object({
    lessonId: z.int().min(1),
    bestAccuracy: ratio.nullable(),
    completedAt: timestamp,
  }),
  /** `unitId:deviceId` */
  reviewResults: z.object({ unitId: z.int().min(1), bestAccuracy: ratio, completedAt: timestamp }),
  /** `exerciseId`. A fixed item stays as a tombstone. */
  missedItems: z.object({
    exerciseId: z.string(),
    missedAt: timestamp,
    attempts: count,
    isFixed: z.boolean(),
  }),
  /** `wordId:direction` */
  cards: z.object({
    wordId: z.int().min(1),
    direction: cardDirection,
    state: z.enum(['new', 'learning', 'review']),
    ef: z.number().min(1.3),
    interval: count,
    reps: count,
    due: localDate,
    lapses: count,
  }),
  /** `date:deviceId`. `goal` is the XP goal that was in force. */
  dayLogs: z.object({
    date: localDate,
    xp: count,
    lessons: count,
    cardsReviewed: count,
    newCardsIntroduced: count,
    goal: z.int().min(1),
  }),
  /** `achievementId:deviceId` */
  achievements: z.object({ achievementId: z.string(), at: timestamp }),
  /** `name:deviceId` */
  counters: z.object({ name: z.string(), value: count }),
};

function createCollectionSchema<Data extends z.ZodType>(data: Data) {
  return z.record(z.string(), z.object({ updatedAt: timestamp, isQueued: z.boolean(), data }));
}

const syncSchema = z.object({
  /** `expired` means that the server refused the token, or that the token is gone. */
  session: z.enum(['none', 'active', 'expired']),
  /** The profile that the records belong to. It outlives the session, to detect a change of user. */
  userId: z.string().nullable(),
  email: z.string().nullable(),
  /** The server's cursor: every record up to it has been downloaded. */
  since: z.string().nullable(),
  /** When the last complete sync ended, by this device's clock. */
  lastSyncAt: timestamp.nullable(),
  /** The JSON of the last summary that this device uploaded. */
  summaryJson: z.string().nullable(),
  /** The `updatedAt` of the server's summary, from any device. */
  summaryUpdatedAt: timestamp,
});

/** Each section is stored under its own key and rewritten only when it changes. */
export const appDataSchema = z.object({
  settings: createCollectionSchema(recordDataSchemas.settings),
  lessonResults: createCollectionSchema(recordDataSchemas.lessonResults),
  reviewResults: createCollectionSchema(recordDataSchemas.reviewResults),
  missedItems: createCollectionSchema(recordDataSchemas.missedItems),
  cards: createCollectionSchema(recordDataSchemas.cards),
  dayLogs: createCollectionSchema(recordDataSchemas.dayLogs),
  achievements: createCollectionSchema(recordDataSchemas.achievements),
  counters: createCollectionSchema(recordDataSchemas.counters),
  // The remaining sections never leave the device.
  device: z.object({ deviceId: z.string(), hasOnboarded: z.boolean(), reminderOn: z.boolean() }),
  runs: z.record(z.string(), runSchema),
  placement: placementSchema,
  sync: syncSchema,
});

/** Names the live slot of each stored section. See storage.ts. */
export const manifestSchema = z.object({
  version: z.int().min(1),
  slots: z.partialRecord(appDataSchema.keyof(), z.enum(['a', 'b'])),
});

export type AppData = z.infer<typeof appDataSchema>;
export type SectionName = keyof AppData;
export type Settings = z.infer<typeof settingsSchema>;
export type RecordType = keyof typeof recordDataSchemas;
export type RecordData<Type extends RecordType> = z.infer<(typeof recordDataSchemas)[Type]>;
