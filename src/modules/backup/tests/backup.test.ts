import { getCourseProgress } from '@/modules/course/logic/progress';
import { addMissedItem, fixMissedItem } from '@/modules/lesson/logic/missedItems';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { getStreak } from '@/modules/motivation/logic/streak';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { getSettings } from '@/modules/settings/logic/settings';
import { startSession } from '@/modules/sync/logic/session';
import { createInitialData } from '@/state/initialData';
import type { AppData } from '@/state/schema';
import coreBackup from '@tests/fixtures/backup-schema-1-core.json';
import {
  createLearner,
  NOW,
  playLessons,
  startRun,
  playExercise,
  takeSkipTest,
} from '@tests/support/learner';
import { simulateKills } from '@tests/support/simulateKills';

import { applyBackup } from '../logic/applyBackup';
import { NewerBackupError, parseBackup } from '../logic/parseBackup';
import { serializeBackup } from '../logic/serializeBackup';

const CORE_TEXT = JSON.stringify(coreBackup);
const PROFILE = { userId: 'user1', email: 'ayse@example.com' };

function importText(text: string, data = createInitialData('old')): AppData {
  return applyBackup(data, parseBackup(text), 'new');
}

describe('a file with only the core fields', () => {
  test('imports its settings, done lessons, graded cards and streak', () => {
    const data = importText(CORE_TEXT);
    expect({ ...getSettings(data), reminderOn: data.device.reminderOn }).toEqual(
      coreBackup.settings
    );
    expect([...getCourseProgress(data).values()]).toEqual([
      { lessonId: 1, bestAccuracy: 0.9, completedAt: Date.UTC(2027, 0, 9, 7) },
      { lessonId: 2, bestAccuracy: null, completedAt: Date.parse(coreBackup.exportedAt) },
    ]);
    expect(Object.keys(data.cards)).toEqual(['1:trEn']);
    expect(Object.keys(data.missedItems)).toEqual(['u01-l1-02']);
    expect(getStreak(data, '2027-01-10')).toBe(2);
  });

  test('gets day logs named date:import and dated at the epoch', () => {
    expect(importText(CORE_TEXT).dayLogs['2027-01-09:import']).toMatchObject({ updatedAt: 0 });
  });

  test('does not double XP when it is imported twice while signed in', () => {
    const data = importText(CORE_TEXT, startSession(createLearner(), PROFILE));
    expect(getTotalXp(importText(CORE_TEXT, data))).toBe(65);
  });
});

describe('parseBackup', () => {
  const [dayLog] = coreBackup.dayLogs;
  const withDayLogs = (...dayLogs: unknown[]) => JSON.stringify({ ...coreBackup, dayLogs });

  test('ignores a byte order mark', () => {
    expect(parseBackup(`\uFEFF${CORE_TEXT}`)).toEqual(parseBackup(CORE_TEXT));
  });

  test('accepts a space between a date and its time', () => {
    expect(parseBackup(CORE_TEXT.replace(/(\d)T(\d)/g, '$1 $2'))).toEqual(parseBackup(CORE_TEXT));
  });

  test.each([
    ['hello', 'hello'],
    ['null', 'null'],
    ['an empty file', ''],
    ['only a schema', '{"schema":1}'],
    ['half a file', CORE_TEXT.slice(0, CORE_TEXT.length / 2)],
    ['an impossible date', withDayLogs({ ...dayLog, date: '2027-02-30' })],
    ['a null accuracy', CORE_TEXT.replace('"bestAccuracy":0.9', '"bestAccuracy":null')],
    ['negative XP', withDayLogs({ ...dayLog, xp: -1 })],
    ['a repeated record', withDayLogs(dayLog, dayLog)],
    ['an id of another date', withDayLogs({ ...dayLog, id: '2020-01-01:a' })],
    ['100,000 levels of nesting', '['.repeat(100_000) + ']'.repeat(100_000)],
  ])('refuses %s as invalid', (_name, text) => {
    expect(() => parseBackup(text)).toThrow();
    expect(() => parseBackup(text)).not.toThrow(NewerBackupError);
  });

  test('tells a newer schema apart', () => {
    expect(() => parseBackup('{"schema":2}')).toThrow(NewerBackupError);
  });
});

describe('serializeBackup', () => {
  test('keeps tombstones outside missed', () => {
    let data = addMissedItem(addMissedItem(createLearner(), 'u01-l1-01', NOW), 'u01-l1-02', NOW);
    data = fixMissedItem(data, 'u01-l1-01', NOW);
    expect(JSON.parse(serializeBackup(data, NOW))).toMatchObject({
      missed: [{ exerciseId: 'u01-l1-02', missedAt: NOW.toISOString(), attempts: 1 }],
      fixedMissed: [{ exerciseId: 'u01-l1-01' }],
    });
  });

  test('writes a tested-out lesson with the core fields', () => {
    const file = JSON.parse(serializeBackup(takeSkipTest(createLearner(), 'A1', 20), NOW));
    expect(file.lessonProgress[0]).toMatchObject({
      lessonId: 1,
      status: 'done',
      bestAccuracy: 0,
      completedAt: NOW.toISOString(),
    });
  });

  test('leaves the profile out', () => {
    const data = createLearner();
    expect(serializeBackup(startSession(data, PROFILE), NOW)).toBe(serializeBackup(data, NOW));
  });
});

describe('applyBackup', () => {
  test('replaces progress and unfinished lessons, renews the device id and ends onboarding', () => {
    const { data } = playExercise(
      startRun(playLessons(createLearner(), 3), { kind: 'lesson', lessonId: 4 }),
      true
    );
    expect(importText(CORE_TEXT, data)).toEqual(importText(CORE_TEXT));
    expect(importText(CORE_TEXT).device).toMatchObject({ deviceId: 'new', hasOnboarded: true });
  });

  test('keeps queued records and the session, and resets the cursor, when signed in', () => {
    const data = applyXpEvent(startSession(createLearner(), PROFILE), { xp: 100 }, NOW);
    const imported = importText(CORE_TEXT, { ...data, sync: { ...data.sync, since: 'cursor' } });
    expect(getTotalXp(imported)).toBe(165);
    expect(imported.sync).toMatchObject({ ...PROFILE, session: 'active', since: null });
  });

  test('a kill after any key write leaves the data from before or after the import', async () => {
    const before = playLessons(createLearner(), 3);
    const after = importText(CORE_TEXT, before);
    const loadedStates = await simulateKills(before, after);
    for (const loaded of loadedStates) expect([before, after]).toContainEqual(loaded);
    expect(loadedStates.at(-1)).toEqual(after);
  });
});
