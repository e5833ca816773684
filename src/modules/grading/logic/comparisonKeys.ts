import type { Language } from '@/modules/course/data/schema';

import { getEnglishReadings } from './english/readings';
import { normalizeAnswer, normalizeWords, stripCircumflexes } from './normalize';

/**
 * Returns the canonical forms of `text`, most likely first. An input matches an answer when they
 * share a key. Only an ambiguous English contraction gives more than one.
 */
export function getComparisonKeys(text: string, language: Language, isInput: boolean): string[] {
  return language === 'tr'
    ? [stripCircumflexes(normalizeAnswer(text, 'tr'))]
    : getEnglishReadings(normalizeWords(text, 'en'), isInput);
}
