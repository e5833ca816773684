import { toLocalDate } from '@/lib/dates';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { getDeviceRecordId } from '@/state/records';
import type { AppData } from '@/state/schema';

import { putSetting } from './settings';

/** Sets the goal, also in this device's log for today if there is one. Earlier days keep theirs. */
export function setXpGoal(data: AppData, xpGoal: number, now: Date): AppData {
  const nextData = putSetting(data, 'xpGoal', xpGoal, now);
  const todayLog = data.dayLogs[getDeviceRecordId(data, toLocalDate(now))]?.data;
  if (!todayLog || todayLog.goal === xpGoal) return nextData;
  // An XP event stores the current goal in today's log and evaluates the streak achievements.
  return applyXpEvent(nextData, { xp: 0 }, now);
}
