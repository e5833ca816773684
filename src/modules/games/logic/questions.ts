import { memoizeByReference } from '@/lib/memoize';
import { shuffleItems, type RandomSource } from '@/lib/random';
import type { Word } from '@/modules/course/data/schema';
import { normalizeWords } from '@/modules/grading/logic/normalize';

import { SYNONYM_GROUPS } from '../data/synonymGroups';

export const OPTION_COUNT = 4;
/** More words than a fast learner answers in one round. */
export const MIN_QUEUE_LENGTH = 60;

const BRACKETED_TEXT = /\([^)]*\)/g;
const STOP_WORDS = new Set(['to', 'a', 'an', 'the']);

export interface Question {
  word: Word;
  /** `word` and its distractors, in display order. */
  options: Word[];
}

const listGlossWords = memoizeByReference((word: Word) =>
  normalizeWords(word.en.replace(BRACKETED_TEXT, ' '), 'en').filter(
    (glossWord) => !STOP_WORDS.has(glossWord)
  )
);

/** Returns true if the gloss of one word could pass as a translation of the other. */
export function hasSharedMeaning(first: Word, second: Word): boolean {
  return (
    first.tr === second.tr ||
    listGlossWords(first).some((glossWord) => listGlossWords(second).includes(glossWord)) ||
    SYNONYM_GROUPS.some((group) => group.includes(first.tr) && group.includes(second.tr))
  );
}

/** Returns the met words, followed by the earliest unmet ones up to `MIN_QUEUE_LENGTH`. */
export function createWordQueue(
  words: Word[],
  metWordIds: ReadonlySet<number>,
  random: RandomSource
): Word[] {
  const metWords = words.filter((word) => metWordIds.has(word.id));
  const unmetWords = words
    .filter((word) => !metWordIds.has(word.id))
    .slice(0, Math.max(0, MIN_QUEUE_LENGTH - metWords.length));
  return [...shuffleItems(metWords, random), ...shuffleItems(unmetWords, random)];
}

/** Distractors share the part of speech where possible, so that a gloss's form gives no clue. */
export function createQuestion(word: Word, words: Word[], random: RandomSource): Question {
  const candidates = [
    ...shuffleItems(
      words.filter(({ pos }) => pos === word.pos),
      random
    ),
    ...words.filter(({ pos }) => pos !== word.pos),
  ];
  const options = [word];
  for (const candidate of candidates) {
    if (options.length === OPTION_COUNT) break;
    if (!options.some((option) => hasSharedMeaning(option, candidate))) options.push(candidate);
  }
  return { word, options: shuffleItems(options, random) };
}
