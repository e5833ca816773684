import type { LocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import type { Achievement } from '@/modules/course/data/schema';
import { getDeviceRecordId } from '@/state/records';
import type { AppData } from '@/state/schema';

import { getUnlockTimes } from './achievements';
import { getDayTotals, isGoalMet } from './days';
import { getStreak } from './streak';
import { ACHIEVEMENTS } from '../data/achievements';

export interface Celebration {
  /** The new streak, if today's goal has just been met. */
  streak: number | undefined;
  achievements: Achievement[];
}

/**
 * Returns whether the change is an XP event of this device. Only `applyXpEvent` makes a new edit of
 * this device's day log: a sync stores records unqueued, and an import renews the device id.
 */
function isLocalXpEvent(before: AppData, after: AppData, today: LocalDate): boolean {
  const recordId = getDeviceRecordId(after, today);
  const record = after.dayLogs[recordId];
  return (
    after.device.deviceId === before.device.deviceId &&
    record?.isQueued === true &&
    record.updatedAt !== before.dayLogs[recordId]?.updatedAt &&
    // A change of goal restates the log without earning anything.
    after.settings === before.settings
  );
}

/** Returns what the change from `before` to `after` earned, or undefined if nothing. */
export function findCelebration(
  before: AppData,
  after: AppData,
  today: LocalDate
): Celebration | undefined {
  if (!isLocalXpEvent(before, after, today)) return undefined;
  const isMet = (data: AppData) => isGoalMet(getDayTotals(data, today, today));
  const streak = isMet(after) && !isMet(before) ? getStreak(after, today) : undefined;
  const achievements = ACHIEVEMENTS.filter(
    ({ id }) => getUnlockTimes(after).has(id) && !getUnlockTimes(before).has(id)
  );
  return streak === undefined && achievements.length === 0 ? undefined : { streak, achievements };
}

/** Folds `next` into the celebration on screen, so that banners never stack or queue. */
export function mergeCelebrations(shown: Celebration | undefined, next: Celebration): Celebration {
  return {
    streak: next.streak ?? shown?.streak,
    achievements: [...(shown?.achievements ?? []), ...next.achievements],
  };
}

export function describeCelebration({ streak, achievements }: Celebration) {
  const titles = achievements.map(({ title }) => title).join(', ');
  const unlockCount = formatCount(achievements.length, 'achievement');
  if (streak === undefined) {
    const detail = achievements.length === 1 ? 'Achievement unlocked' : `${unlockCount} unlocked`;
    return { title: titles, detail, announcement: `${detail}: ${titles}.` };
  }
  const streakText = `${streak}-day streak`;
  const announcement = `Daily goal met. ${streakText}.`;
  if (achievements.length === 0) {
    return { title: 'Daily goal met!', detail: streakText, announcement };
  }
  return {
    title: `Goal met! ${streakText}`,
    detail: `${achievements.length === 1 ? titles : unlockCount} unlocked`,
    announcement: `${announcement} Unlocked: ${titles}.`,
  };
}
