import { format } from 'date-fns/format';

import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';

import type { CardState, Direction } from './cards';
import type { CardsOverview } from './overview';

const DAYS_PER_YEAR = 365;

export const STATE_LABELS: Record<CardState['state'], string> = {
  new: 'New',
  learning: 'Learning',
  review: 'Review',
};

export const DIRECTION_LABELS: Record<Direction, string> = {
  trEn: 'Turkish to English',
  enTr: 'English to Turkish',
};

/** Formats an interval in days below a year, and in years from there: "15 days", "1.4 years". */
export function formatInterval(dayCount: number): string {
  if (dayCount < DAYS_PER_YEAR) return formatCount(dayCount, 'day');
  return formatCount(Number((dayCount / DAYS_PER_YEAR).toFixed(1)), 'year');
}

/** Completes "due …": "today", "tomorrow", "on Tuesday 19 January" or "on 3 May 2029". */
export function formatDueDate(date: LocalDate, today: LocalDate): string {
  if (date <= today) return 'today';
  if (date === addLocalDays(today, 1)) return 'tomorrow';
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return `on ${format(parseLocalDate(date), isThisYear ? 'EEEE d MMMM' : 'd MMMM yyyy')}`;
}

/** Tells a learner with an empty queue when to come back. */
export function describeNextCards(
  { nextDueDate, hasNewCardsTomorrow }: CardsOverview,
  today: LocalDate
): string {
  if (!nextDueDate) {
    return hasNewCardsTomorrow
      ? 'More new cards arrive tomorrow.'
      : 'New cards are set to 0 a day. Raise that in Settings to meet some words.';
  }
  const nextReview = `Your next review is ${formatDueDate(nextDueDate, today)}`;
  if (!hasNewCardsTomorrow) return `${nextReview}.`;
  return nextDueDate === addLocalDays(today, 1)
    ? `${nextReview}, along with more new cards.`
    : `${nextReview}. More new cards arrive tomorrow.`;
}

export function describeSchedule(card: CardState, today: LocalDate): string {
  if (card.state === 'new') return 'Not studied yet';
  const dueText = `Due ${formatDueDate(card.due, today)}`;
  return card.lapses === 0 ? dueText : `${dueText} · forgotten ${formatCount(card.lapses, 'time')}`;
}
