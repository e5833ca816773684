import { distance } from 'fastest-levenshtein';

import type { Difference, Token } from './alignWords';
import { stripDiacritics } from './normalize';
import type { MarkedSegment } from './types';

function getRange(start: number, end: number): number[] {
  return Array.from({ length: Math.max(0, end - start) }, (_, index) => start + index);
}

function countSharedLetters(first: string[], second: string[]): number {
  const index = first.findIndex((letter, letterIndex) => letter !== second[letterIndex]);
  return index < 0 ? first.length : index;
}

/** Returns the indexes of the letters of `expected` that `actual` lacks or has wrong. */
function findDifferingIndexes(actual: string, expected: string): number[] {
  if (actual.length === expected.length) {
    return getRange(0, expected.length).filter((index) => actual[index] !== expected[index]);
  }
  const start = countSharedLetters([...expected], [...actual]);
  const reverseRest = (word: string) => [...word.slice(start)].reverse();
  const end = expected.length - countSharedLetters(reverseRest(expected), reverseRest(actual));
  // When `actual` only adds letters, the rest of the word shows where.
  return getRange(start, end > start ? end : expected.length);
}

function areSimilarWords(first: string, second: string): boolean {
  const editCount = distance(stripDiacritics(first), stripDiacritics(second));
  return editCount <= Math.max(first.length, second.length) / 2;
}

/** Marks the differing letters of a near miss. Any other word is marked whole. */
function getMarkedOffsets({ key, text, start }: Token, actual: Token[]): number[] {
  const similarWord = actual.find((token) => areSimilarWords(token.key, key));
  const indexes =
    similarWord && key.length === text.length ? findDifferingIndexes(similarWord.key, key) : [];
  return (indexes.length ? indexes : getRange(0, text.length)).map((index) => start + index);
}

/** Splits `answer` into alternating marked and unmarked segments. */
export function markAnswer(answer: string, differences: Difference[]): MarkedSegment[] {
  const markedOffsets = new Set(
    differences.flatMap(({ actual, expected }) =>
      expected.flatMap((token) => getMarkedOffsets(token, actual))
    )
  );
  const segments: MarkedSegment[] = [];
  for (let offset = 0; offset < answer.length; offset++) {
    const isMarked = markedOffsets.has(offset);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMarked === isMarked) lastSegment.text += answer.charAt(offset);
    else segments.push({ text: answer.charAt(offset), isMarked });
  }
  return segments;
}
