import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A local calendar date as `YYYY-MM-DD`. Such strings sort by date. */
export type LocalDate = string;

export const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

export function toLocalDate(time: Date): LocalDate {
  return formatISO(time, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

const UTC_DAY_MS = 86_400_000;

/** Numbers calendar dates consecutively. A date-only string parses as UTC, which has no clock changes. */
export function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / UTC_DAY_MS;
}

/** Returns the seven dates of the Monday-to-Sunday week that holds `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const monday = toLocalDate(startOfISOWeek(parseLocalDate(date)));
  return Array.from({ length: 7 }, (_, dayIndex) => addLocalDays(monday, dayIndex));
}
