import { addLocalDays, type LocalDate } from '@/lib/dates';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

import { listActiveCards, type CardState } from './cards';
import { listDueCards, listNewCards } from './queue';

const FORECAST_DAY_COUNT = 7;

export interface CardsOverview {
  dueCount: number;
  /** New cards left today. */
  newCount: number;
  /** The first date after today on which a card is due. */
  nextDueDate: LocalDate | undefined;
  hasNewCardsTomorrow: boolean;
}

export function getCardsOverview(data: AppData, today: LocalDate): CardsOverview {
  const cards = listActiveCards(data);
  let nextDueDate: LocalDate | undefined;
  for (const { state, due } of cards) {
    if (state !== 'new' && due > today && (!nextDueDate || due < nextDueDate)) nextDueDate = due;
  }
  return {
    dueCount: listDueCards(data, today).length,
    newCount: listNewCards(data, today).length,
    nextDueDate,
    hasNewCardsTomorrow:
      getSettings(data).newPerDay > 0 && cards.some((card) => card.state === 'new'),
  };
}

export function countCardsByState(cards: CardState[]): Record<CardState['state'], number> {
  const counts = { new: 0, learning: 0, review: 0 };
  for (const card of cards) counts[card.state] += 1;
  return counts;
}

/** Returns the number of cards that fall due on each of the seven days after `today`. */
export function forecastReviews(
  cards: CardState[],
  today: LocalDate
): { date: LocalDate; dueCount: number }[] {
  const scheduledCards = cards.filter((card) => card.state !== 'new');
  return Array.from({ length: FORECAST_DAY_COUNT }, (_, dayIndex) => {
    const date = addLocalDays(today, dayIndex + 1);
    return { date, dueCount: scheduledCards.filter((card) => card.due === date).length };
  });
}
