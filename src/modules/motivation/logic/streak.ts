import { toDayNumber, type LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import type { AppData } from '@/state/schema';

import { getDayTotals, isGoalMet, sumDayLogs } from './days';

const getMetDayNumbers = memoizeByReference((dayLogs: AppData['dayLogs']) => {
  const metLogs = [...sumDayLogs(dayLogs).values()].filter(isGoalMet);
  return new Set(metLogs.map((log) => toDayNumber(log.date)));
});

/** Counts consecutive days with the goal met. An unmet today does not break the streak. */
export function getStreak(data: AppData, today: LocalDate): number {
  const metDayNumbers = getMetDayNumbers(data.dayLogs);
  let streak = isGoalMet(getDayTotals(data, today, today)) ? 1 : 0;
  for (let dayNumber = toDayNumber(today) - 1; metDayNumbers.has(dayNumber); dayNumber -= 1) {
    streak += 1;
  }
  return streak;
}
