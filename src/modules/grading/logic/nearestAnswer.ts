import { distance } from 'fastest-levenshtein';

import type { Language } from '@/modules/course/data/schema';

import { expandAlternatives, restoreSentenceCase } from './alternatives';
import { getComparisonKeys } from './comparisonKeys';
import { stripDiacritics } from './normalize';

/** Costs in letter edits. The fractions make an equally distant spelling error win. */
const REORDERING_COST = 1.5;
const ONE_WORD_COST = 3.5;
const DIACRITIC_COST = 0.01;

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

let cache: { key: string; candidates: Candidate[] } | undefined;

function getCandidates(acceptedAnswers: readonly string[], language: Language): Candidate[] {
  const key = JSON.stringify([language, acceptedAnswers]);
  if (cache?.key === key) return cache.candidates;
  const candidates = acceptedAnswers.flatMap((answer) =>
    expandAlternatives(answer).map((expansion) => ({
      answer,
      expansion,
      keys: getComparisonKeys(expansion, language, false),
    }))
  );
  cache = { key, candidates };
  return candidates;
}

function sortWords(key: string): string {
  return key.split(' ').sort().join(' ');
}

function differsByOneWord(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  const words = longer.split(' ');
  const shorterWords = shorter.split(' ');
  if (words.length !== shorterWords.length + 1) return false;
  const index = words.findIndex((word, wordIndex) => word !== shorterWords[wordIndex]);
  words.splice(index, 1);
  return words.join(' ') === shorter;
}

function measureDistance(inputKey: string, answerKey: string): number {
  const input = stripDiacritics(inputKey);
  const answer = stripDiacritics(answerKey);
  let cost = distance(input, answer);
  if (input.length === answer.length && sortWords(input) === sortWords(answer)) {
    cost = Math.min(cost, REORDERING_COST);
  } else if (differsByOneWord(input, answer)) {
    return Math.min(cost, ONE_WORD_COST);
  }
  return cost + DIACRITIC_COST * distance(inputKey, answerKey);
}

/** Returns the expansion that matches `input`, or else the earliest of the nearest ones. */
export function findNearestAnswer(
  input: string,
  acceptedAnswers: readonly string[],
  language: Language
): NearestAnswer {
  const inputKeys = getComparisonKeys(input, language, true);
  const candidates = getCandidates(acceptedAnswers, language);
  const match = candidates.find(({ keys }) => keys.some((key) => key && inputKeys.includes(key)));

  let nearest = match ?? candidates[0];
  if (!match && inputKeys[0]) {
    const inputKey = inputKeys[0].slice(0, 200);
    const distances = candidates.map(({ keys }) => measureDistance(inputKey, keys[0] ?? ''));
    nearest = candidates[distances.indexOf(Math.min(...distances))];
  }
  return {
    text: nearest ? restoreSentenceCase(nearest.expansion, nearest.answer, language) : '',
    isMatch: match !== undefined,
  };
}
