import type { LocalDate } from '@/lib/dates';
import { getDayTotals } from '@/modules/motivation/logic/days';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

import { groupCardsByWord, isCardDue, listActiveCards, type CardState } from './cards';

export function listDueCards(data: AppData, today: LocalDate): CardState[] {
  return listActiveCards(data).filter((card) => isCardDue(card, today));
}

/** Returns the next new cards that fit today's remaining quota. Each direction uses one unit. */
export function listNewCards(data: AppData, today: LocalDate): CardState[] {
  const introducedCount = getDayTotals(data, today, today).newCardsIntroduced;
  const remainingQuota = Math.max(0, getSettings(data).newPerDay - introducedCount);
  return listActiveCards(data)
    .filter((card) => card.state === 'new')
    .slice(0, remainingQuota);
}

/** Moves the two cards of each word towards opposite ends, with the single cards between them. */
function separateDirections(cards: CardState[]): CardState[] {
  const groups = [...groupCardsByWord(cards).values()];
  const pairs = groups.filter((group) => group.length > 1);
  return [
    ...pairs.flatMap((pair) => pair.slice(0, 1)),
    ...groups.filter((group) => group.length === 1).flat(),
    ...pairs.flatMap((pair) => pair.slice(1)),
  ];
}

function compareDueDates(first: CardState, second: CardState): number {
  if (first.due === second.due) return 0;
  return first.due < second.due ? -1 : 1;
}

/** Returns today's cards in study order: due cards, then new ones. */
export function buildQueue(data: AppData, today: LocalDate): CardState[] {
  return [
    ...separateDirections(listDueCards(data, today).sort(compareDueDates)),
    ...separateDirections(listNewCards(data, today)),
  ];
}
