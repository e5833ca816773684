import { toLocalDate, type LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import type { Achievement } from '@/modules/course/data/schema';
import { getDeviceRecordId, listRecordData, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

import { createMetricReader } from './metrics';
import { ACHIEVEMENTS } from '../data/achievements';

export interface AchievementStatus {
  achievement: Achievement;
  /** The metric's value, capped at the threshold. */
  value: number;
  /** From 0 to 1. */
  progress: number;
  /** Milliseconds since the epoch, or undefined while locked. */
  unlockedAt: number | undefined;
}

const mergeUnlockTimes = memoizeByReference((records: AppData['achievements']) => {
  const unlockTimes = new Map<string, number>();
  for (const { achievementId, at } of listRecordData(records)) {
    unlockTimes.set(achievementId, Math.min(at, unlockTimes.get(achievementId) ?? at));
  }
  return unlockTimes;
});

/** Returns the earliest unlock time on any device, by achievement id. */
export function getUnlockTimes(data: AppData): ReadonlyMap<string, number> {
  return mergeUnlockTimes(data.achievements);
}

/** Unlocks each achievement whose rule holds. Only metrics of locked achievements are computed. */
export function unlockAchievements(data: AppData, now: Date): AppData {
  const unlockTimes = getUnlockTimes(data);
  const readMetric = createMetricReader(data, toLocalDate(now));
  const edits = ACHIEVEMENTS.filter(
    ({ id, rule }) => !unlockTimes.has(id) && readMetric(rule.metric) >= rule.threshold
  ).map(
    ({ id }) => [getDeviceRecordId(data, id), { achievementId: id, at: now.getTime() }] as const
  );
  return putRecords(data, 'achievements', Object.fromEntries(edits), now);
}

export function listAchievementStatuses(data: AppData, today: LocalDate): AchievementStatus[] {
  const unlockTimes = getUnlockTimes(data);
  const readMetric = createMetricReader(data, today);
  return ACHIEVEMENTS.map((achievement) => {
    const { metric, threshold } = achievement.rule;
    const unlockedAt = unlockTimes.get(achievement.id);
    const value = unlockedAt === undefined ? Math.min(threshold, readMetric(metric)) : threshold;
    return { achievement, value, progress: value / threshold, unlockedAt };
  });
}

export function isUnlocked(status: AchievementStatus): boolean {
  return status.unlockedAt !== undefined;
}

/** Returns the unlocked achievements, the most recent first. */
export function listRecentUnlocks(statuses: AchievementStatus[]): AchievementStatus[] {
  return statuses
    .filter(isUnlocked)
    .sort((first, second) => (second.unlockedAt ?? 0) - (first.unlockedAt ?? 0));
}

/** Returns the locked achievements, the nearest to unlocking first. Ties go to the lower threshold. */
export function listNextUnlocks(statuses: AchievementStatus[]): AchievementStatus[] {
  return statuses
    .filter((status) => !isUnlocked(status))
    .sort(
      (first, second) =>
        second.progress - first.progress ||
        first.achievement.rule.threshold - second.achievement.rule.threshold
    );
}
