import { diffArrays } from 'diff';

import type { Language } from '@/modules/course/data/schema';

import { getWordReadings } from './english/readings';
import {
  normalizeAnswer,
  removeApostrophes,
  stripCircumflexes,
  stripDiacritics,
  WORD_PATTERN,
} from './normalize';

export interface Token {
  /** The canonical form. A contraction gives several tokens with the same `text`. */
  key: string;
  text: string;
  /** The offset of `text` in its sentence. */
  start: number;
}

/** A replacement of one word by another, or a run of words that cannot be paired. */
export interface Difference {
  actual: Token[];
  expected: Token[];
}

export function tokenizeText(text: string, language: Language, isInput: boolean): Token[] {
  const matches = [...text.matchAll(WORD_PATTERN)];
  const words = matches.map(([word]) => normalizeAnswer(word, language));
  return matches.flatMap((match, index) => {
    const [keys = ''] =
      language === 'tr'
        ? [stripCircumflexes(words[index] ?? '')]
        : getWordReadings(words, index, isInput);
    return keys
      .split(' ')
      .filter(Boolean)
      .map((key) => ({ key, text: match[0], start: match.index }));
  });
}

/** Returns the letters of `tokens` without spaces and apostrophes. */
export function joinLetters(tokens: Token[]): string {
  return removeApostrophes(tokens.map(({ key }) => key).join(''));
}

function splitIntoPairs({ actual, expected }: Difference): Difference[] {
  if (actual.length !== expected.length) return [{ actual, expected }];
  return expected.flatMap((token, index) =>
    token.key === actual[index]?.key
      ? []
      : { actual: actual.slice(index, index + 1), expected: [token] }
  );
}

/** Aligns words without regard to diacritics and returns the differences in sentence order. */
export function alignWords(actual: Token[], expected: Token[]): Difference[] {
  const getPlainKeys = (tokens: Token[]) => tokens.map(({ key }) => stripDiacritics(key));
  const remainingActual = [...actual];
  const remainingExpected = [...expected];
  const runs: Difference[] = [];
  let isPreviousChanged = false;
  for (const { added, removed, count } of diffArrays(
    getPlainKeys(actual),
    getPlainKeys(expected)
  )) {
    const isChanged = added || removed;
    const run = (isChanged && isPreviousChanged && runs.pop()) || { actual: [], expected: [] };
    if (!added) run.actual.push(...remainingActual.splice(0, count));
    if (!removed) run.expected.push(...remainingExpected.splice(0, count));
    runs.push(run);
    isPreviousChanged = isChanged;
  }
  return runs.flatMap(splitIntoPairs);
}
