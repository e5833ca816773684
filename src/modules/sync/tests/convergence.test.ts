import * as fc from 'fast-check';

import { NetworkError } from '@/lib/api/client';
import { serializeBackup } from '@/modules/backup/logic/serializeBackup';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { addMissedItem, fixMissedItem } from '@/modules/lesson/logic/missedItems';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { putSetting } from '@/modules/settings/logic/settings';
import { buildCollections, getDeviceRecordId, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';
import { FakeRecordStore } from '@tests/support/fakeRecordStore';
import { createLearner, NOW } from '@tests/support/learner';

import { SimulatedDevice } from './simulatedDevice';
import { countQueuedRecords } from '../logic/queue';

const HISTORY_COUNT = 1000;
const DEVICE_COUNT = 3;
const PAGE_SIZE = 4;
const HOUR_MS = 3_600_000;
/** Lesson n earns 3^(n-1) XP, so that base-3 digit n-1 of a total counts how often it was added. */
const XP_BASE = 3;
const MAX_LESSON_COUNT = 32;

const localActionArbitrary = fc.record({
  kind: fc.constantFrom(
    ...(['lesson', 'lesson', 'lesson', 'miss', 'fix', 'setting', 'clock'] as const),
    ...(['export', 'import', 'reinstall', 'kill'] as const)
  ),
  value: fc.nat(96),
});
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.oneof(
    { weight: 3, arbitrary: localActionArbitrary },
    {
      weight: 2,
      arbitrary: fc.record({
        kind: fc.constant('sync'),
        isResponseLost: fc.boolean(),
        isOtherDeviceSyncing: fc.boolean(),
        actionsInFlight: fc.array(localActionArbitrary, { maxLength: 2 }),
      }),
    }
  ),
});
type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function countXpShares(totalXp: number, lessonId: number): number {
  return Math.floor(totalXp / XP_BASE ** (lessonId - 1)) % XP_BASE;
}

function completeLesson(data: AppData, lessonId: number, now: Date): AppData {
  const result = { lessonId, bestAccuracy: 1, completedAt: now.getTime() };
  const results = { [getDeviceRecordId(data, lessonId)]: result };
  const xp = XP_BASE ** (lessonId - 1);
  return applyXpEvent(putRecords(data, 'lessonResults', results, now), { xp, lessons: 1 }, now);
}

class Simulation {
  readonly server = new FakeRecordStore(PAGE_SIZE);
  readonly lessonIds: number[] = [];
  /** Lessons that a reinstall erased before they were sent, or a kill before they were stored. */
  readonly erasedLessonIds = new Set<number>();
  private readonly backups: string[] = [];
  private deviceIdCount = 0;
  readonly devices = Array.from({ length: DEVICE_COUNT }, () => this.installApp());

  private createDeviceId(): string {
    this.deviceIdCount += 1;
    return `device${this.deviceIdCount}`;
  }

  private installApp(): SimulatedDevice {
    return new SimulatedDevice(this.server, createLearner(this.createDeviceId()));
  }

  private replaceDevice(deviceIndex: number, replacement: SimulatedDevice): void {
    const device = this.devices[deviceIndex]!;
    const sentIds = this.server.listRecords('lessonResults').map(({ data }) => data.lessonId);
    for (const lessonId of getCourseProgress(device.data).keys()) {
      const isKept =
        sentIds.includes(lessonId) || getCourseProgress(replacement.data).has(lessonId);
      if (!isKept) this.erasedLessonIds.add(lessonId);
    }
    replacement.now = device.now;
    this.devices[deviceIndex] = replacement;
  }

  private applyLocalAction(deviceIndex: number, action: ValueOf<typeof localActionArbitrary>) {
    const device = this.devices[deviceIndex]!;
    const { kind, value } = action;
    const exerciseId = `u01-l1-0${1 + (value % 2)}`;
    const backup = this.backups[value % this.backups.length];
    if (kind === 'lesson' && this.lessonIds.length < MAX_LESSON_COUNT) {
      const lessonId = this.lessonIds.push(this.lessonIds.length + 1);
      device.updateData((data, now) => completeLesson(data, lessonId, now));
    }
    if (kind === 'miss') device.updateData((data, now) => addMissedItem(data, exerciseId, now));
    if (kind === 'fix') device.updateData((data, now) => fixMissedItem(data, exerciseId, now));
    if (kind === 'setting')
      device.updateData((data, now) => putSetting(data, 'xpGoal', value + 1, now));
    if (kind === 'clock') device.now = new Date(NOW.getTime() + (value - 48) * HOUR_MS);
    if (kind === 'export') {
      device.storedData = device.data;
      this.backups.push(serializeBackup(device.data, device.now));
    }
    if (kind === 'import' && backup) device.importBackup(backup, this.createDeviceId());
    if (kind === 'reinstall') this.replaceDevice(deviceIndex, this.installApp());
    if (kind === 'kill')
      this.replaceDevice(deviceIndex, new SimulatedDevice(this.server, device.storedData));
  }

  async runStep({ deviceIndex, action }: ValueOf<typeof stepArbitrary>): Promise<void> {
    if (action.kind !== 'sync') return this.applyLocalAction(deviceIndex, action);
    const device = this.devices[deviceIndex]!;
    await device.syncWithActionInFlight(async () => {
      if (action.isOtherDeviceSyncing)
        await this.devices[(deviceIndex + 1) % DEVICE_COUNT]!.syncRecords();
      for (const localAction of action.actionsInFlight)
        this.applyLocalAction(deviceIndex, localAction);
      const isProcessGone = this.devices[deviceIndex] !== device;
      if (action.isResponseLost || isProcessGone) throw new NetworkError('The response was lost');
    });
  }

  async syncAllDevices(): Promise<void> {
    for (const device of this.devices) expect(await device.syncRecords()).toBe('synced');
  }
}

test('three devices converge, and no XP or done lesson is lost or counted twice', async () => {
  const historyArbitrary = fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(historyArbitrary, async (history) => {
      const simulation = new Simulation();
      for (const step of history) await simulation.runStep(step);
      await simulation.syncAllDevices();
      await simulation.syncAllDevices();

      const [records, ...otherRecords] = simulation.devices.map(({ data }) =>
        buildCollections((type) => data[type])
      );
      expect(otherRecords).toEqual([records, records]);
      const { data } = simulation.devices[0]!;
      expect(countQueuedRecords(data)).toBe(0);

      // An erased lesson can come back through a backup, but only together with its XP.
      const { lessonIds, erasedLessonIds, server } = simulation;
      const isDone = (lessonId: number) => getCourseProgress(data).has(lessonId);
      expect(lessonIds.filter((id) => !isDone(id) && !erasedLessonIds.has(id))).toEqual([]);
      expect(lessonIds.map((id) => countXpShares(getTotalXp(data), id))).toEqual(
        lessonIds.map((id) => Number(isDone(id)))
      );

      // Only a write wakes other devices, so a round without one ends any chain of live updates.
      const { writeCount } = server;
      await simulation.syncAllDevices();
      expect(server.writeCount).toBe(writeCount);
    }),
    { numRuns: HISTORY_COUNT, seed: 7 }
  );
}, 180_000);
