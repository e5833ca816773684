import type { Exercise, Language } from '@/modules/course/data/schema';

import { getComparisonKeys } from './comparisonKeys';
import { normalizeAnswer } from './normalize';

export const GENERAL_PATTERN = '*';

/** Turkish keeps its circumflexes here, so that the pattern `kar` can explain the option `kâr`. */
function getPaddedKeys(text: string, language: Language): string[] {
  const keys =
    language === 'tr' ? [normalizeAnswer(text, 'tr')] : getComparisonKeys(text, 'en', false);
  return keys.map((key) => ` ${key} `);
}

/** Returns the explanations of `exercise` whose pattern occurs in `text` as whole words. */
export function findMatchingExplanations(
  exercise: Exercise,
  text: string,
  language: Language
): Exercise['explanations'] {
  const textKeys = getPaddedKeys(text, language);
  return exercise.explanations.filter(
    ({ pattern }) =>
      pattern !== GENERAL_PATTERN &&
      getPaddedKeys(pattern, language).some((patternKey) =>
        textKeys.some((textKey) => textKey.includes(patternKey))
      )
  );
}

export function getGeneralExplanation(exercise: Exercise): string {
  return exercise.explanations.find(({ pattern }) => pattern === GENERAL_PATTERN)?.text ?? '';
}
