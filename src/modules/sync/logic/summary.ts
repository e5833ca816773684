import { addLocalDays, listWeekDates, toLocalDate, type LocalDate } from '@/lib/dates';
import { getMetWordIds } from '@/modules/cards/logic/metWords';
import { LESSONS } from '@/modules/course/data/outline';
import { findCurrentLevel, getCourseProgress } from '@/modules/course/logic/progress';
import { getDayTotals, getTotalXp, sumDayLogs, type DayLog } from '@/modules/motivation/logic/days';
import { getStreak } from '@/modules/motivation/logic/streak';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

import type { WireRecord } from '../data/protocol';

export const SUMMARY_RECORD_TYPE = 'summary';
const CALENDAR_WEEK_COUNT = 17;

export type ProgressSummary = ReturnType<typeof summarizeProgress>;

/** Returns the totals of each study day in the calendar's weeks, in date order. */
function listStudyDays(data: AppData, today: LocalDate): DayLog[] {
  const [monday = today] = listWeekDates(today);
  const firstDate = addLocalDays(monday, -7 * (CALENDAR_WEEK_COUNT - 1));
  return [...sumDayLogs(data.dayLogs).keys()]
    .filter((date) => date >= firstDate)
    .sort()
    .map((date) => getDayTotals(data, date, today))
    .filter(({ xp }) => xp > 0);
}

/** Returns the figures that the website shows, so that the server needs none of the app's rules. */
export function summarizeProgress(data: AppData, today: LocalDate) {
  const progress = getCourseProgress(data);
  const { xpGoal } = getSettings(data);
  const studyDays = listStudyDays(data, today);
  return {
    date: today,
    streak: getStreak(data, today),
    level: findCurrentLevel(progress) ?? null,
    lessonCount: LESSONS.filter((lesson) => progress.has(lesson.id)).length,
    totalLessonCount: LESSONS.length,
    wordCount: getMetWordIds(data).size,
    totalXp: getTotalXp(data),
    xpGoal,
    xpByDate: Object.fromEntries(studyDays.map(({ date, xp }) => [date, xp])),
    goalByDate: Object.fromEntries(
      studyDays.filter(({ goal }) => goal !== xpGoal).map(({ date, goal }) => [date, goal])
    ),
  };
}

/**
 * Returns the summary to upload, or undefined if this device has uploaded the same one. Comparing
 * with the server's instead would make devices in two time zones overwrite each other without end.
 */
export function createSummaryRecord(data: AppData, now: Date): WireRecord | undefined {
  const summary = summarizeProgress(data, toLocalDate(now));
  if (JSON.stringify(summary) === data.sync.summaryJson) return undefined;
  const updatedAt = new Date(Math.max(now.getTime(), data.sync.summaryUpdatedAt + 1)).toISOString();
  return { type: SUMMARY_RECORD_TYPE, id: 'summary', updatedAt, data: summary };
}
