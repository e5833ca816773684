import { memoizeByReference } from '@/lib/memoize';
import { listRecordData } from '@/state/records';
import type { AppData } from '@/state/schema';

const collectMetWordIds = memoizeByReference(
  (cards: AppData['cards']): ReadonlySet<number> =>
    new Set(
      listRecordData(cards)
        .filter((card) => card.state !== 'new')
        .map((card) => card.wordId)
    )
);

/** Returns the ids of the words that have been graded in either direction. */
export function getMetWordIds(data: AppData): ReadonlySet<number> {
  return collectMetWordIds(data.cards);
}
