import type { LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import { getSettings } from '@/modules/settings/logic/settings';
import { listRecordData } from '@/state/records';
import type { AppData, RecordData } from '@/state/schema';

export type DayLog = RecordData<'dayLogs'>;

export function createEmptyDayLog(date: LocalDate, goal: number): DayLog {
  return { date, xp: 0, lessons: 0, cardsReviewed: 0, newCardsIntroduced: 0, goal };
}

/** Sums each date's logs over all devices, under the lowest of their goals. */
export const sumDayLogs = memoizeByReference((dayLogs: AppData['dayLogs']) => {
  const totals = new Map<LocalDate, DayLog>();
  for (const log of listRecordData(dayLogs)) {
    const total = totals.get(log.date);
    totals.set(
      log.date,
      total
        ? {
            date: log.date,
            xp: total.xp + log.xp,
            lessons: total.lessons + log.lessons,
            cardsReviewed: total.cardsReviewed + log.cardsReviewed,
            newCardsIntroduced: total.newCardsIntroduced + log.newCardsIntroduced,
            goal: Math.min(total.goal, log.goal),
          }
        : log
    );
  }
  return totals;
});

/** Returns the totals of `date`. Today uses the current goal, and later dates do not count yet. */
export function getDayTotals(data: AppData, date: LocalDate, today: LocalDate): DayLog {
  const { xpGoal } = getSettings(data);
  const totals = date <= today ? sumDayLogs(data.dayLogs).get(date) : undefined;
  if (!totals) return createEmptyDayLog(date, xpGoal);
  return date === today ? { ...totals, goal: xpGoal } : totals;
}

export function isGoalMet(log: DayLog): boolean {
  return log.xp >= log.goal;
}

const summarizeDayLogs = memoizeByReference((dayLogs: AppData['dayLogs']) => {
  const totals = { xp: 0, cardsReviewed: 0, bestDayXp: 0 };
  for (const log of sumDayLogs(dayLogs).values()) {
    totals.xp += log.xp;
    totals.cardsReviewed += log.cardsReviewed;
    totals.bestDayXp = Math.max(totals.bestDayXp, log.xp);
  }
  return totals;
});

export function getLifetimeTotals(data: AppData) {
  return summarizeDayLogs(data.dayLogs);
}

export function getTotalXp(data: AppData): number {
  return getLifetimeTotals(data).xp;
}
