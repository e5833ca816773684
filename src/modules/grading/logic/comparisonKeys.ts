import type { Language } from '@/modules/course/data/schema';

import { getEnglishReadings } from './english/readings';
import { normalizeWords, stripCircumflexes } from './normalize';

const MAX_WORD_COUNT = 60;

/**
 * Returns the canonical forms of `text`, most likely first. An input matches an answer when they
 * share a key. Only an ambiguous English contraction gives more than one.
 */
export function getComparisonKeys(text: string, language: Language, isInput: boolean): string[] {
  const words = normalizeWords(text, language);
  if (language === 'tr') return [stripCircumflexes(words.join(' '))];
  // No answer is this long, so a pasted essay is not worth reading word by word.
  return words.length > MAX_WORD_COUNT ? [words.join(' ')] : getEnglishReadings(words, isInput);
}
