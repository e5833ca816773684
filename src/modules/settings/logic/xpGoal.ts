import { toLocalDate } from '@/lib/dates';
import { sumDayLogs } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { getDeviceRecordId } from '@/state/records';
import type { AppData } from '@/state/schema';

import { putSetting } from './settings';

/**
 * Sets the goal and stores it in this device's log for today. Without such a log, one is created
 * only if the other devices' logs hold a higher goal, which would otherwise apply from tomorrow.
 */
export function setXpGoal(data: AppData, xpGoal: number, now: Date): AppData {
  const nextData = putSetting(data, 'xpGoal', xpGoal, now);
  const today = toLocalDate(now);
  const ownLog = data.dayLogs[getDeviceRecordId(data, today)]?.data;
  const lowestLoggedGoal = sumDayLogs(data.dayLogs).get(today)?.goal ?? xpGoal;
  const isLoggedGoalStale = ownLog ? ownLog.goal !== xpGoal : lowestLoggedGoal > xpGoal;
  // An XP event stores the current goal in today's log and evaluates the streak achievements.
  return isLoggedGoalStale ? applyXpEvent(nextData, { xp: 0 }, now) : nextData;
}
