import type { LocalDate } from '@/lib/dates';
import { memoizeByReference } from '@/lib/memoize';
import type { Word } from '@/modules/course/data/schema';
import {
  normalizeAnswer,
  removeApostrophes,
  stripDiacritics,
} from '@/modules/grading/logic/normalize';

import { isCardDue, type CardState } from './cards';

export type WordFilter = 'all' | 'due' | CardState['state'];

interface IndexEntry {
  word: Word;
  /** The keys of the Turkish word, its verb forms and each English sense. */
  terms: string[];
  /** The keys of the Turkish word and the whole translation, each after a space. */
  text: string;
}

const RANK_COUNT = 5;

/** Removes case, diacritics and punctuation. I, İ and ı all become i. */
function toSearchKey(text: string): string {
  return removeApostrophes(stripDiacritics(normalizeAnswer(text, 'tr')));
}

/** Splits "to ring; to steal (money)" into "ring" and "steal". */
function listSenses(translation: string): string[] {
  return translation
    .replace(/\(.*?\)/g, '')
    .split(/[,;]/)
    .map((sense) => sense.trim().replace(/^to /, ''));
}

/** Builds the index on the first call for `words`. */
export const getSearchIndex = memoizeByReference((words: Word[]): IndexEntry[] =>
  words.map((word) => ({
    word,
    terms: [word.tr, ...(word.forms ?? []), ...listSenses(word.en)].map(toSearchKey),
    text: ` ${toSearchKey(word.tr)} ${toSearchKey(word.en)}`,
  }))
);

/** Returns a rank below `RANK_COUNT`, where 0 is the closest match, or undefined for no match. */
function rankEntry(
  { word, terms, text }: IndexEntry,
  query: string,
  key: string
): number | undefined {
  if (terms.includes(key)) return word.tr === query ? 0 : 1;
  if (terms.some((term) => term.startsWith(key))) return 2;
  if (!text.includes(key)) return undefined;
  return text.includes(` ${key}`) ? 3 : 4;
}

/** Returns the words that match `query` in either language, closest first. A blank query matches all. */
export function searchWords(words: Word[], query: string): Word[] {
  if (query.trim() === '') return words;
  const key = toSearchKey(query);
  if (key === '') return [];
  const turkishQuery = normalizeAnswer(query, 'tr');
  const wordsByRank = Array.from({ length: RANK_COUNT }, (): Word[] => []);
  for (const entry of getSearchIndex(words)) {
    const rank = rankEntry(entry, turkishQuery, key);
    if (rank !== undefined) wordsByRank[rank]?.push(entry.word);
  }
  return wordsByRank.flat();
}

/** Keeps the words of which at least one card in `cards` passes `filter`. */
export function filterWords(
  words: Word[],
  cards: CardState[],
  filter: WordFilter,
  today: LocalDate
): Word[] {
  if (filter === 'all') return words;
  const wordIds = new Set(
    cards
      .filter((card) => (filter === 'due' ? isCardDue(card, today) : card.state === filter))
      .map((card) => card.wordId)
  );
  return words.filter((word) => wordIds.has(word.id));
}
