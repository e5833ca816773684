import { addDays } from 'date-fns/addDays';

import { ApiError, NetworkError } from '@/lib/api/client';
import { toLocalDate } from '@/lib/dates';
import { serializeBackup } from '@/modules/backup/logic/serializeBackup';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { addMissedItem, fixMissedItem, isMissed } from '@/modules/lesson/logic/missedItems';
import { getDayTotals, getTotalXp, isGoalMet } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { completeOnboarding } from '@/modules/onboarding/logic/onboarding';
import { getSettings, putSetting } from '@/modules/settings/logic/settings';
import { createInitialData } from '@/state/initialData';
import { appDataSchema, type AppData } from '@/state/schema';
import { createFiveYearLearner } from '@tests/support/devTools';
import { FakeRecordStore } from '@tests/support/fakeRecordStore';
import { createLearner, NOW, playLessons, takeSkipTest } from '@tests/support/learner';

import { PROFILE, SimulatedDevice } from './simulatedDevice';
import { countQueuedRecords, MAX_BATCH_SIZE } from '../logic/queue';
import { endSession, isDifferentUser, startSession } from '../logic/session';

const TODAY = toLocalDate(NOW);
const OTHER_PROFILE = { userId: 'user2', email: 'can@example.com' };

let server: FakeRecordStore;
let deviceA: SimulatedDevice;
let deviceB: SimulatedDevice;

beforeEach(() => {
  server = new FakeRecordStore();
  deviceA = new SimulatedDevice(server, createLearner('a'));
  deviceB = new SimulatedDevice(server, createLearner('b'));
});

const earnXp = (xp: number) => (data: AppData, now: Date) => applyXpEvent(data, { xp }, now);

async function syncInOrder(...devices: SimulatedDevice[]): Promise<void> {
  for (const device of devices) await device.syncRecords();
}

describe('merging', () => {
  test('a fresh install gets lessons 1 to 10 and the settings of the first device', async () => {
    const choices = { xpGoal: 50, newPerDay: 5, direction: 'both' } as const;
    deviceA.updateData((data) => playLessons(completeOnboarding(data, choices), 10));
    await syncInOrder(deviceA, deviceB, deviceA);
    for (const { data } of [deviceA, deviceB]) {
      expect([...getCourseProgress(data).keys()]).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
      expect(getSettings(data)).toMatchObject(choices);
    }
  });

  test('15 XP and 10 XP earned offline on one date meet a goal of 20 on both devices', async () => {
    deviceA.updateData(earnXp(15));
    deviceB.updateData(earnXp(10));
    await syncInOrder(deviceA, deviceB, deviceA);
    for (const { data } of [deviceA, deviceB]) {
      expect(getDayTotals(data, TODAY, TODAY)).toMatchObject({ xp: 25, goal: 20 });
      expect(isGoalMet(getDayTotals(data, TODAY, TODAY))).toBe(true);
    }
  });

  test('a fix made on a device with a slow clock clears the missed item everywhere', async () => {
    deviceA.updateData((data, now) => addMissedItem(data, 'u01-l1-01', now));
    deviceB.now = new Date(2020, 0, 1);
    await syncInOrder(deviceA, deviceB);
    deviceB.updateData((data, now) => fixMissedItem(data, 'u01-l1-01', now));
    await syncInOrder(deviceB, deviceA);
    expect(isMissed(deviceA.data, 'u01-l1-01')).toBe(false);
  });

  test('edits of two different settings both survive', async () => {
    deviceA.updateData((data, now) => putSetting(data, 'xpGoal', 50, now));
    deviceB.updateData((data, now) => putSetting(data, 'haptics', false, now));
    await syncInOrder(deviceA, deviceB, deviceA);
    expect(getSettings(deviceA.data)).toMatchObject({ xpGoal: 50, haptics: false });
  });

  test('reminderOn stays on its device', async () => {
    deviceA.updateData((data) => ({ ...data, device: { ...data.device, reminderOn: true } }));
    await deviceA.syncRecords();
    expect(JSON.stringify(deviceA.requests)).not.toContain('reminderOn');
  });

  test('newer progress is merged back after an older backup is imported', async () => {
    deviceA.updateData(earnXp(1));
    const backup = serializeBackup(deviceA.data, NOW);
    deviceA.updateData(earnXp(10));
    await deviceA.syncRecords();
    deviceA.importBackup(backup, 'a2');
    deviceA.updateData(earnXp(100));
    await deviceA.syncRecords();
    expect(getTotalXp(deviceA.data)).toBe(111);
  });

  test('five years of study travel in batches and pages', async () => {
    const learner = createFiveYearLearner(NOW);
    deviceA = new SimulatedDevice(server, learner);
    deviceB = new SimulatedDevice(server, createInitialData('b'));
    await syncInOrder(deviceA, deviceB);
    expect(Math.max(...deviceA.requests.map(({ records }) => records.length))).toBe(MAX_BATCH_SIZE);
    expect(deviceB.data.cards).toEqual(deviceA.data.cards);
    expect(getTotalXp(deviceB.data)).toBe(getTotalXp(learner));
  });
});

describe('changes during a request', () => {
  test('an edit in flight is kept and uploaded', async () => {
    deviceA.updateData(earnXp(1));
    await deviceA.syncWithActionInFlight(() => deviceA.updateData(earnXp(10)));
    await deviceB.syncRecords();
    expect([getTotalXp(deviceA.data), getTotalXp(deviceB.data)]).toEqual([11, 11]);
  });

  test.each<[string, (device: SimulatedDevice) => void]>([
    ['an import', (device) => device.importBackup(serializeBackup(createLearner(), NOW), 'a2')],
    ['a sign-out', (device) => device.updateData(endSession)],
    [
      'a change of user',
      (device) => device.updateData((data) => startSession(data, OTHER_PROFILE)),
    ],
  ])('the response is dropped after %s', async (_name, changeDevice) => {
    deviceB.updateData(earnXp(10));
    await deviceB.syncRecords();
    expect(await deviceA.syncWithActionInFlight(() => changeDevice(deviceA))).toBe('cancelled');
    expect([getTotalXp(deviceA.data), deviceA.data.sync.since]).toEqual([0, null]);
  });

  test('a late 401 for the previous user does not expire the new session', async () => {
    await deviceA.syncWithActionInFlight(() => {
      deviceA.updateData((data) => startSession(data, OTHER_PROFILE));
      throw new ApiError(401);
    });
    expect(deviceA.data.sync.session).toBe('active');
  });
});

describe('failures', () => {
  test.each([
    ['unreachable', new NetworkError('timeout')],
    ['refused', new ApiError(500)],
  ])('%s leaves the data, the queue and lastSyncAt unchanged', async (outcome, error) => {
    const dataBefore = deviceA.data;
    expect(await deviceA.syncRecords({ postSync: () => Promise.reject(error) })).toBe(outcome);
    expect(deviceA.data).toBe(dataBefore);
  });

  test.each([
    ['a 401', { postSync: () => Promise.reject(new ApiError(401)) }],
    ['a missing token', { readToken: async () => undefined }],
  ])('%s expires the session and keeps the records', async (_name, overrides) => {
    const { sync, ...sections } = deviceA.data;
    expect(await deviceA.syncRecords(overrides)).toBe('expired');
    expect(deviceA.data).toEqual({ ...sections, sync: { ...sync, session: 'expired' } });
  });

  test('nothing is uploaded before it is stored', async () => {
    expect(await deviceA.syncRecords({ flushData: async () => false })).toBe('notStored');
    expect(deviceA.requests).toEqual([]);
  });

  test('a rejected record is reported, blocks no other and is retried later', async () => {
    server.rejectedIds.add('xpGoal');
    expect(await deviceA.syncRecords()).toBe('recordsRejected');
    expect(countQueuedRecords(deviceA.data)).toBe(1);
    server.rejectedIds.clear();
    expect(await deviceA.syncRecords()).toBe('synced');
    expect(countQueuedRecords(deviceA.data)).toBe(0);
  });

  test('downloads of an unknown type or with invalid data are skipped', async () => {
    const updatedAt = NOW.toISOString();
    const missedItem = { exerciseId: '__proto__', missedAt: 0, attempts: 1, isFixed: false };
    const records = [
      null,
      { type: 'stickers', id: '1', updatedAt, data: {} },
      { type: 'device', id: 'deviceId', updatedAt, data: {} },
      { type: 'dayLogs', id: `${TODAY}:b`, updatedAt, data: { date: TODAY, xp: -1 } },
      { type: 'settings', id: 'xpGoal', updatedAt, data: { name: 'xpGoal', value: 'many' } },
      { type: 'settings', id: 'xpGoal', updatedAt: 'soon', data: { name: 'xpGoal', value: 1 } },
      { type: 'settings', id: 'other', updatedAt, data: { name: 'xpGoal', value: 1 } },
      { type: 'missedItems', id: '__proto__', updatedAt, data: missedItem },
      { type: 'settings', id: 'haptics', updatedAt, data: { name: 'haptics', value: false } },
    ];
    const response = { records, lastSyncAt: updatedAt, rejected: [], hasMore: false };
    expect(await deviceA.syncRecords({ postSync: async () => response })).toBe('synced');
    expect(getSettings(deviceA.data)).toMatchObject({ xpGoal: 20, haptics: false });
    expect(appDataSchema.parse(deviceA.data)).toStrictEqual(deviceA.data);
  });
});

describe('sessions', () => {
  test('the same user carries on from the cursor', async () => {
    await deviceA.syncRecords();
    const data = endSession(deviceA.data);
    expect(isDifferentUser(data, PROFILE.userId)).toBe(false);
    expect(startSession(data, PROFILE)).toEqual(deviceA.data);
  });

  test('a different user resets the cursor and queues everything', async () => {
    await deviceA.syncRecords();
    expect(isDifferentUser(endSession(deviceA.data), OTHER_PROFILE.userId)).toBe(true);
    const data = startSession(endSession(deviceA.data), OTHER_PROFILE);
    expect(data.sync).toMatchObject({ since: null, lastSyncAt: null, summaryJson: null });
    expect(countQueuedRecords(data)).toBe(countQueuedRecords(createLearner()));
  });
});

describe('the summary', () => {
  const getSummary = () => server.listRecords('summary')[0]?.data;

  test('holds the figures of the website', async () => {
    deviceA.updateData((data) => playLessons(data, 2));
    deviceA.updateData((data, now) => applyXpEvent(data, { xp: 7, date: '2026-09-21' }, now));
    deviceA.updateData((data, now) => applyXpEvent(data, { xp: 3, date: '2026-09-20' }, now));
    await deviceA.syncRecords();
    expect(getSummary()).toEqual({
      date: TODAY,
      streak: 1,
      level: 'A1',
      lessonCount: 2,
      totalLessonCount: 226,
      wordCount: 0,
      totalXp: 40,
      xpGoal: 20,
      xpByDate: { '2026-09-21': 7, [TODAY]: 30 },
      goalByDate: {},
    });
  });

  test('keeps the goal of earlier days after the goal is changed', async () => {
    deviceA.updateData(earnXp(20));
    deviceA.now = addDays(NOW, 1);
    deviceA.updateData(earnXp(20));
    deviceA.updateData((data, now) => putSetting(data, 'xpGoal', 50, now));
    await deviceA.syncRecords();
    expect(getSummary()?.goalByDate).toEqual({ [TODAY]: 20 });
  });

  test('has no level once the course is complete', async () => {
    deviceA.updateData((data) => takeSkipTest(data, 'C2', 20));
    await deviceA.syncRecords();
    expect(getSummary()).toMatchObject({ level: null, lessonCount: 226 });
  });

  test('is updated by a device whose clock is behind', async () => {
    deviceB.now = new Date(NOW.getTime() - 60_000);
    deviceB.updateData(earnXp(10));
    await syncInOrder(deviceA, deviceB);
    expect(getSummary()).toMatchObject({ totalXp: 10 });
  });
});
