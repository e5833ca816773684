import { toDayNumber, type LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import type { AppData } from '@/state/schema';

import { getDayTotals, isGoalMet, sumDayLogs } from './days';

const getMetDayNumbers = memoizeByReference((dayLogs: AppData['dayLogs']) => {
  const metLogs = [...sumDayLogs(dayLogs).values()].filter(isGoalMet);
  return new Set(metLogs.map((log) => toDayNumber(log.date)));
});

/** Counts the consecutive met days that end just before `dayNumber`. */
function countMetDaysBefore(metDayNumbers: ReadonlySet<number>, dayNumber: number): number {
  let dayCount = 0;
  while (metDayNumbers.has(dayNumber - dayCount - 1)) dayCount += 1;
  return dayCount;
}

/** Counts consecutive days with the goal met. An unmet today does not break the streak. */
export function getStreak(data: AppData, today: LocalDate): number {
  const pastDayCount = countMetDaysBefore(getMetDayNumbers(data.dayLogs), toDayNumber(today));
  return pastDayCount + (isGoalMet(getDayTotals(data, today, today)) ? 1 : 0);
}

/** Returns the longest streak up to `today`, the current one included. */
export function getBestStreak(data: AppData, today: LocalDate): number {
  const metDayNumbers = getMetDayNumbers(data.dayLogs);
  const todayNumber = toDayNumber(today);
  const endedStreaks = [...metDayNumbers]
    .filter((dayNumber) => dayNumber < todayNumber && !metDayNumbers.has(dayNumber + 1))
    .map((lastDayNumber) => countMetDaysBefore(metDayNumbers, lastDayNumber + 1));
  return Math.max(getStreak(data, today), ...endedStreaks);
}
