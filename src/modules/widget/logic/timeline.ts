import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';
import { getWordOfTheDay } from '@/modules/cards/logic/wordOfTheDay';
import type { Word } from '@/modules/course/data/schema';
import { getStreak } from '@/modules/motivation/logic/streak';
import type { AppData } from '@/state/schema';

export const TIMELINE_DAY_COUNT = 30;

export interface WidgetContent {
  streak: number;
  word: Word;
}

export interface TimelineEntry {
  /** The local midnight from which `content` is shown. */
  startTime: Date;
  content: WidgetContent;
}

/** Today's entry, then one for each coming day. */
export type Timeline = [TimelineEntry, ...TimelineEntry[]];

export function getWidgetContent(data: AppData, date: LocalDate): WidgetContent {
  return { streak: getStreak(data, date), word: getWordOfTheDay(date) };
}

/** Returns what the widget shows on each day if the app stays closed from `today` on. */
export function createTimeline(data: AppData, today: LocalDate): Timeline {
  return Array.from({ length: TIMELINE_DAY_COUNT }, (_, dayIndex) => {
    const date = addLocalDays(today, dayIndex);
    return { startTime: parseLocalDate(date), content: getWidgetContent(data, date) };
  }) as Timeline;
}
