import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

/** Earns exactly the goal on each of the `dayCount` days that end on `lastDate`. */
export function addStreak(data: AppData, dayCount: number, lastDate: LocalDate): AppData {
  let nextData = data;
  for (let dayOffset = 1 - dayCount; dayOffset <= 0; dayOffset += 1) {
    const time = parseLocalDate(addLocalDays(lastDate, dayOffset));
    nextData = applyXpEvent(nextData, { xp: getSettings(data).xpGoal }, time);
  }
  return nextData;
}
