import { distance } from 'fastest-levenshtein';

import type { Language } from '@/modules/course/data/schema';

import { combineChoices, parseAlternatives } from './alternatives';
import { getComparisonKeys } from './comparisonKeys';
import { stripDiacritics } from './normalize';

/** English whose canonical form depends on its neighbours, so a choice alone does not give it. */
const CONTEXT_DEPENDENT_TEXT = /['’\d]|\b(a|and)\b/i;

/** Returns the letter edits needed for every word of `choice` to occur in `input`. */
function measureAbsence(choice: string, input: string, language: Language): number {
  const [key = ''] = getComparisonKeys(choice, language, false);
  const inputWords = input.split(' ');
  return stripDiacritics(key)
    .split(' ')
    .filter((word) => !input.includes(word))
    .reduce((sum, word) => sum + Math.min(...inputWords.map((other) => distance(word, other))), 0);
}

function selectChoices(choices: string[], input: string, language: Language): string[] {
  if (choices.length <= 2) return choices;
  const absences = choices.map((choice) =>
    language === 'en' && CONTEXT_DEPENDENT_TEXT.test(choice)
      ? 0
      : measureAbsence(choice, input, language)
  );
  const minAbsence = Math.min(...absences.filter(Boolean));
  return choices.filter((_, index) => absences[index] === 0 || absences[index] === minAbsence);
}

/**
 * Expands `answer` with only the choices that occur in `inputKeys` and the nearest other choices of
 * each group. That keeps every expansion that can match, and cuts hundreds to a few dozen.
 */
export function getRelevantExpansions(
  answer: string,
  inputKeys: string[],
  language: Language
): string[] {
  const inputWords = new Set(inputKeys.flatMap((key) => stripDiacritics(key).split(' ')));
  const input = [...inputWords].join(' ');
  return combineChoices(
    parseAlternatives(answer).map((choices) => selectChoices(choices, input, language))
  );
}
