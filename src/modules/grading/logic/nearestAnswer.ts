import { distance } from 'fastest-levenshtein';

import type { Language } from '@/modules/course/data/schema';

import { getDisplayAnswer, restoreSentenceCase } from './alternatives';
import { measureAnswerDistance } from './answerDistance';
import { getComparisonKeys } from './comparisonKeys';
import { stripDiacritics } from './normalize';
import { getRelevantExpansions } from './relevantExpansions';

/** No answer is this long. A longer input is wrong, and only its start is compared. */
export const MAX_COMPARED_LENGTH = 240;

interface Candidate {
  answer: string;
  expansion: string;
  keys: string[];
}

export interface NearestAnswer {
  /** The expansion in display form. */
  text: string;
  isMatch: boolean;
}

/** Diacritics only break ties. */
function findNearestCandidate(inputKey: string, candidates: Candidate[]): Candidate | undefined {
  const plainInput = stripDiacritics(inputKey);
  let nearest = { candidate: candidates[0], cost: Infinity, editCount: Infinity };
  for (const candidate of candidates) {
    const key = candidate.keys[0] ?? '';
    const cost = measureAnswerDistance(plainInput, stripDiacritics(key), nearest.cost);
    if (cost > nearest.cost) continue;
    const editCount = distance(inputKey, key);
    if (cost < nearest.cost || editCount < nearest.editCount) {
      nearest = { candidate, cost, editCount };
    }
  }
  return nearest.candidate;
}

/** Returns the expansion that matches `input`, or else the earliest of the nearest ones. */
export function findNearestAnswer(
  input: string,
  acceptedAnswers: readonly string[],
  language: Language
): NearestAnswer {
  const inputKeys = getComparisonKeys(input, language, true).filter(Boolean);
  const comparedKeys = inputKeys.map((key) => key.slice(0, MAX_COMPARED_LENGTH));
  const candidates = acceptedAnswers.flatMap((answer) => {
    const expansions = comparedKeys.length
      ? getRelevantExpansions(answer, comparedKeys, language)
      : [getDisplayAnswer(answer)];
    return expansions.map((expansion) => ({
      answer,
      expansion,
      keys: getComparisonKeys(expansion, language, false),
    }));
  });
  const match = candidates.find(({ keys }) => keys.some((key) => inputKeys.includes(key)));
  const nearest =
    match ?? (comparedKeys[0] ? findNearestCandidate(comparedKeys[0], candidates) : candidates[0]);
  return {
    text: nearest ? restoreSentenceCase(nearest.expansion, nearest.answer, language) : '',
    isMatch: match !== undefined,
  };
}
