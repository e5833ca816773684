import { toLocalDate, type LocalDate } from '@/lib/dates';
import { getSettings } from '@/modules/settings/logic/settings';
import { getDeviceRecordId, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

import { unlockAchievements } from './achievements';
import { createEmptyDayLog } from './days';

/** Amounts to add to a day log. An undo passes negative amounts and the original `date`. */
export interface XpEvent {
  xp: number;
  lessons?: number;
  cardsReviewed?: number;
  newCardsIntroduced?: number;
  date?: LocalDate;
}

/**
 * The one way that XP changes. It also unlocks achievements, so apply it last in a transition,
 * after the records that it rewards.
 */
export function applyXpEvent(data: AppData, event: XpEvent, now: Date): AppData {
  const today = toLocalDate(now);
  const date = event.date ?? today;
  const { xpGoal } = getSettings(data);
  const recordId = getDeviceRecordId(data, date);
  const log = data.dayLogs[recordId]?.data ?? createEmptyDayLog(date, xpGoal);
  const addAmount = (field: keyof Omit<XpEvent, 'date'>) =>
    Math.max(0, log[field] + (event[field] ?? 0));
  const updatedLog = {
    date,
    xp: addAmount('xp'),
    lessons: addAmount('lessons'),
    cardsReviewed: addAmount('cardsReviewed'),
    newCardsIntroduced: addAmount('newCardsIntroduced'),
    goal: date === today ? xpGoal : log.goal,
  };
  return unlockAchievements(putRecords(data, 'dayLogs', { [recordId]: updatedLog }, now), now);
}
