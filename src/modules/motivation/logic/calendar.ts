import { addLocalDays, listWeekDates, toDayNumber, type LocalDate } from '@/lib/dates';
import type { AppData } from '@/state/schema';

import { isGoalMet, sumDayLogs, type DayLog } from './days';

export const DAYS_PER_WEEK = 7;
export const WEEKS_PER_PAGE = 17;
export const DAYS_PER_PAGE = WEEKS_PER_PAGE * DAYS_PER_WEEK;

export type HeatLevel = 'none' | 'partial' | 'met' | 'doubled';

export function getHeatLevel(log: DayLog): HeatLevel {
  if (log.xp >= 2 * log.goal) return 'doubled';
  if (isGoalMet(log)) return 'met';
  return log.xp > 0 ? 'partial' : 'none';
}

/** Returns the Monday that starts the page holding `date`. The last page ends with this week. */
export function getPageStart(date: LocalDate, today: LocalDate): LocalDate {
  const sunday = listWeekDates(today).at(-1)!;
  const pageIndex = Math.floor((toDayNumber(sunday) - toDayNumber(date)) / DAYS_PER_PAGE);
  return addLocalDays(sunday, 1 - (pageIndex + 1) * DAYS_PER_PAGE);
}

/** Returns the dates of the page that starts on `pageStart`, up to `today`. */
export function listPageDates(pageStart: LocalDate, today: LocalDate): LocalDate[] {
  return Array.from({ length: DAYS_PER_PAGE }, (_, index) => addLocalDays(pageStart, index)).filter(
    (date) => date <= today
  );
}

/** Returns the first date of the earliest page that has a day log, or else of the last page. */
export function getCalendarStart(data: AppData, today: LocalDate): LocalDate {
  const firstDate = [...sumDayLogs(data.dayLogs).keys()].reduce(
    (earliest, date) => (date < earliest ? date : earliest),
    today
  );
  return getPageStart(firstDate, today);
}
