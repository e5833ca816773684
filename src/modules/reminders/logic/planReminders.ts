import { parseISO } from 'date-fns/parseISO';

import { addLocalDays, toDayNumber, toLocalDate, type LocalDate } from '@/lib/dates';
import { getWordOfTheDay } from '@/modules/cards/logic/wordOfTheDay';
import { getDayTotals, isGoalMet } from '@/modules/motivation/logic/days';
import { getStreak } from '@/modules/motivation/logic/streak';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

const REMINDER_DAY_COUNT = 7;

export interface Reminder {
  kind: 'word' | 'nudge';
  time: Date;
  title: string;
  body: string;
}

export function setReminderOn(data: AppData, reminderOn: boolean): AppData {
  if (data.device.reminderOn === reminderOn) return data;
  return { ...data, device: { ...data.device, reminderOn } };
}

/** Alternates by day number, which unlike the day of the year never repeats a parity at New Year. */
function createMessage(data: AppData, date: LocalDate): Omit<Reminder, 'time'> {
  if (toDayNumber(date) % 2 === 0) {
    const word = getWordOfTheDay(date);
    return {
      kind: 'word',
      title: `Word of the day: ${word.tr}`,
      body: `It means “${word.en}”. ${word.exTr}`,
    };
  }
  const streak = getStreak(data, date);
  return {
    kind: 'nudge',
    title: streak > 0 ? `Keep your ${streak}-day streak going` : 'Time for a little Turkish',
    body: 'Your next lesson takes just a few minutes.',
  };
}

/** Returns the reminders of the seven days after `now`, except on days whose goal is already met. */
export function planReminders(data: AppData, now: Date): Reminder[] {
  if (!data.device.reminderOn) return [];
  const { reminderTime } = getSettings(data);
  // A time that a clock change skips resolves forwards: 02:30 becomes 03:30.
  const getTime = (date: LocalDate) => parseISO(`${date}T${reminderTime}`);
  const today = toLocalDate(now);
  const firstDate = getTime(today) > now ? today : addLocalDays(today, 1);
  return Array.from({ length: REMINDER_DAY_COUNT }, (_, index) => addLocalDays(firstDate, index))
    .filter((date) => !isGoalMet(getDayTotals(data, date, date)))
    .map((date) => ({ ...createMessage(data, date), time: getTime(date) }));
}
