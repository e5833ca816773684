import { memoizeByReference } from '@/lib/memoize';
import { listRecordData } from '@/state/records';
import type { AppData } from '@/state/schema';

import { WORD_COUNT } from '../data/words';

const collectMetWordIds = memoizeByReference(
  (cards: AppData['cards']): ReadonlySet<number> =>
    new Set(
      listRecordData(cards)
        .filter((card) => card.state !== 'new' && card.wordId <= WORD_COUNT)
        .map((card) => card.wordId)
    )
);

/** Returns the ids of the words in words.json that have been graded in either direction. */
export function getMetWordIds(data: AppData): ReadonlySet<number> {
  return collectMetWordIds(data.cards);
}
