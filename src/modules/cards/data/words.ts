import type { Word } from '@/modules/course/data/schema';

/** The length of words.json, for code that must not load the file. */
export const WORD_COUNT = 1000;

/** Returns the words in id order, from 1. The file is loaded on the first call. */
export function loadWords(): Word[] {
  return require('@content/words.json') as Word[];
}

export function getWord(wordId: number): Word {
  const word = loadWords()[wordId - 1];
  if (!word) throw new RangeError(`Unknown wordId ${wordId}`);
  return word;
}
