import type { LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import { getSettings } from '@/modules/settings/logic/settings';
import { putRecords } from '@/state/records';
import type { AppData, RecordData } from '@/state/schema';

import { WORD_COUNT } from '../data/words';

export type CardState = RecordData<'cards'>;
export type Direction = CardState['direction'];
export type CardKey = Pick<CardState, 'wordId' | 'direction'>;

export const DIRECTIONS: Direction[] = ['trEn', 'enTr'];

export function getCardId({ wordId, direction }: CardKey): string {
  return `${wordId}:${direction}`;
}

/** `due` has no meaning while `state` is `new`. */
export function createNewCard({ wordId, direction }: CardKey): CardState {
  return {
    wordId,
    direction,
    state: 'new',
    ef: 2.5,
    interval: 0,
    reps: 0,
    due: '1970-01-01',
    lapses: 0,
  };
}

/** A card without a record is new. */
export function getCard(cards: AppData['cards'], key: CardKey): CardState {
  return cards[getCardId(key)]?.data ?? createNewCard(key);
}

export function putCard(data: AppData, card: CardState, now: Date): AppData {
  return putRecords(data, 'cards', { [getCardId(card)]: card }, now);
}

export function isCardDue(card: CardState, today: LocalDate): boolean {
  return card.state !== 'new' && card.due <= today;
}

const listCardsBySetting = memoizeByReference((cards: AppData['cards']) => {
  const both: CardState[] = [];
  for (let wordId = 1; wordId <= WORD_COUNT; wordId += 1) {
    for (const direction of DIRECTIONS) both.push(getCard(cards, { wordId, direction }));
  }
  return {
    both,
    trEn: both.filter((card) => card.direction === 'trEn'),
    enTr: both.filter((card) => card.direction === 'enTr'),
  };
});

/** Returns every card of the `direction` setting, in word order. Other cards keep their records. */
export function listActiveCards(data: AppData): CardState[] {
  return listCardsBySetting(data.cards)[getSettings(data).direction];
}

/** Groups `cards` by `wordId`, keeping their order. */
export const groupCardsByWord = memoizeByReference((cards: CardState[]) => {
  const cardsByWord = new Map<number, CardState[]>();
  for (const card of cards) {
    cardsByWord.set(card.wordId, [...(cardsByWord.get(card.wordId) ?? []), card]);
  }
  return cardsByWord;
});
