import * as fc from 'fast-check';

import { summarizeProgress } from '@/modules/sync/logic/summary';
import { createInitialData } from '@/state/initialData';
import { createRecordId, RECORD_TYPES } from '@/state/records';
import { appDataSchema, type AppData, type RecordData, type RecordType } from '@/state/schema';
import { NOW } from '@tests/support/learner';

import { applyBackup } from '../logic/applyBackup';
import { parseBackup, type Backup } from '../logic/parseBackup';
import { serializeBackup } from '../logic/serializeBackup';

const OPTIONS = { numRuns: 200, seed: 11, endOnFailure: true };

const count = fc.nat(5000);
const positive = fc.integer({ min: 1, max: 226 });
const timestamp = fc.integer({ min: 0, max: Date.UTC(2100, 0) });
const date = timestamp.map((time) => new Date(time).toISOString().slice(0, 10));
const accuracy = fc.double({ min: 0.6, max: 1, noNaN: true });
const name = fc.stringMatching(/^[a-z][a-z0-9-]{0,8}$/);

const DATA_ARBITRARIES: { [Type in RecordType]: fc.Arbitrary<RecordData<Type>> } = {
  settings: fc.oneof(
    fc.record({ name: fc.constant('xpGoal'), value: fc.constantFrom(10, 20, 30, 50) }),
    fc.record({ name: fc.constant('newPerDay'), value: fc.nat(50) }),
    fc.record({ name: fc.constant('direction'), value: fc.constantFrom('trEn', 'enTr', 'both') }),
    fc.record({ name: fc.constant('reminderTime'), value: fc.constantFrom('00:00', '19:00') }),
    fc.record({ name: fc.constantFrom('haptics', 'placementDone'), value: fc.boolean() })
  ),
  lessonResults: fc.record({
    lessonId: positive,
    bestAccuracy: fc.option(accuracy),
    completedAt: timestamp,
  }),
  reviewResults: fc.record({ unitId: positive, bestAccuracy: accuracy, completedAt: timestamp }),
  missedItems: fc.record({
    exerciseId: name,
    missedAt: timestamp,
    attempts: count,
    isFixed: fc.boolean(),
  }),
  cards: fc.record({
    wordId: positive,
    direction: fc.constantFrom('trEn', 'enTr'),
    state: fc.constantFrom('new', 'learning', 'review'),
    ef: fc.double({ min: 1.3, max: 5, noNaN: true }),
    interval: count,
    reps: count,
    due: date,
    lapses: count,
  }),
  dayLogs: fc.record({
    date,
    xp: count,
    lessons: count,
    cardsReviewed: count,
    newCardsIntroduced: count,
    goal: positive,
  }),
  achievements: fc.record({ achievementId: name, at: timestamp }),
  counters: fc.record({ name, value: count }),
};

function createCollectionArbitrary<Type extends RecordType>(type: Type) {
  const data: fc.Arbitrary<RecordData<Type>> = DATA_ARBITRARIES[type];
  return fc
    .array(fc.tuple(data, timestamp, fc.constantFrom('a', 'b')), { maxLength: 4 })
    .map((entries) =>
      Object.fromEntries(
        entries.map(([recordData, updatedAt, deviceId]) => [
          createRecordId(type, recordData, deviceId),
          { updatedAt, isQueued: true, data: recordData },
        ])
      )
    );
}

const learnerArbitrary = fc
  .tuple(
    fc.record(
      Object.fromEntries(RECORD_TYPES.map((type) => [type, createCollectionArbitrary(type)]))
    ),
    fc.boolean()
  )
  .map(([collections, reminderOn]): AppData => ({
    ...createInitialData('a'),
    ...collections,
    device: { deviceId: 'a', hasOnboarded: true, reminderOn },
  }));
const textArbitrary = learnerArbitrary.map((data) => serializeBackup(data, NOW));

const DAMAGED_VALUES = [
  ...['null', 'true', '"text"', '[]', '{}', '"__proto__"'],
  ...['-1', '0', '0.5', '1e308', '1e999'],
  ...['"2027-02-30"', '"2027-13-01T00:00:00Z"', '"0001-01-01T00:00:00Z"', '"25:61"'],
  '['.repeat(20_000) + ']'.repeat(20_000),
];

/** Replaces the value with the index `valueIndex`, in document order, by the JSON `replacement`. */
function replaceValue(text: string, valueIndex: number, replacement: string): string {
  const json: unknown = JSON.parse(text);
  let valueCount = 0;
  JSON.stringify(json, (_key, value: unknown) => ((valueCount += 1), value));
  let index = 0;
  return JSON.stringify(json, (_key, value: unknown) =>
    index++ === valueIndex % valueCount ? '<damaged>' : value
  ).replace('"<damaged>"', replacement);
}

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function parseOrRefuse(text: string): Backup | undefined {
  try {
    return parseBackup(text);
  } catch {
    return undefined;
  }
}

function countEntries({ records }: Backup): number[] {
  const { settings: _settings, ...collections } = records;
  return Object.values(collections).map((collection) => Object.keys(collection).length);
}

test('export then import is the identity', () => {
  fc.assert(
    fc.property(learnerArbitrary, (data) => {
      const backup = parseBackup(serializeBackup(data, NOW));
      expect(applyBackup(createInitialData('other'), backup, 'a')).toEqual(data);
    }),
    OPTIONS
  );
});

test('a byte order mark, CRLF, indentation and key order make no difference', () => {
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom(2, 4, '\t'), (text, indentation) => {
      const indentedText = JSON.stringify(JSON.parse(text), reverseKeys, indentation);
      const resavedText = `\uFEFF${indentedText}\n`.replaceAll('\n', '\r\n');
      expect(parseBackup(resavedText)).toEqual(parseBackup(text));
    }),
    OPTIONS
  );
});

test('a truncated file is refused', () => {
  fc.assert(
    fc.property(textArbitrary, fc.nat(), (text, length) => {
      expect(() => parseBackup(text.slice(0, length % text.length))).toThrow();
    }),
    OPTIONS
  );
});

test('a file with one damaged value is refused, or imported whole as valid data', () => {
  fc.assert(
    fc.property(
      textArbitrary,
      fc.nat(),
      fc.constantFrom(...DAMAGED_VALUES),
      (text, index, value) => {
        const backup = parseOrRefuse(replaceValue(text, index, value));
        if (!backup) return;
        const data = applyBackup(createInitialData('other'), backup, 'a');
        expect(appDataSchema.parse(data)).toEqual(data);
        expect(() => summarizeProgress(data, '2027-01-13')).not.toThrow();
        // An empty list in place of a list is a valid file with fewer records.
        if (value !== '[]') expect(countEntries(backup)).toEqual(countEntries(parseBackup(text)));
      }
    ),
    { ...OPTIONS, numRuns: 1000 }
  );
});
