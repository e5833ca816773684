import { distance } from 'fastest-levenshtein';

import { alignWords, type Difference } from '@/modules/grading/logic/alignWords';

import { getPlainWord, tokenizeReply } from './replyTokens';

const STEM_PREFIX_LENGTH = 2;
const MIN_EDIT_LIMIT = 2;
const MAX_WORD_EDIT_RATIO = 1 / 4;
/** Articles, particles and courtesies, which do not select a branch. */
const OPTIONAL_WORD = /^(?:bir|d[ae]|ki|ve|ama|m[iu]|lutfen|tamam|peki)$/;
/** Captures the person of a pronoun, because `ben` and `sen` are only one edit apart. */
const PERSONAL_PRONOUN = /^([bs](?:[ae]n|iz))(?:[aei]|i[mn]|den?|(?:i[mn])?le)?$/;

function isTransposition(actual: string, expected: string): boolean {
  const index = [...actual].findIndex((letter, offset) => letter !== expected[offset]);
  const swappedPair = actual.charAt(index + 1) + actual.charAt(index);
  return actual.slice(0, index) + swappedPair + actual.slice(index + 2) === expected;
}

function hasDifferentPerson(actual: string, expected: string): boolean {
  const [actualPerson, expectedPerson] = [actual, expected].map((word) =>
    PERSONAL_PRONOUN.exec(word)?.[1]?.replace('a', 'e')
  );
  return Boolean(actualPerson && expectedPerson) && actualPerson !== expectedPerson;
}

/** More than one edit needs a shared prefix, which separates `eve`/`evime` from `sağa`/`sola`. */
function isSameWord(actual: string, expected: string): boolean {
  if (hasDifferentPerson(actual, expected)) return false;
  const editLimit = actual.startsWith(expected.slice(0, STEM_PREFIX_LENGTH))
    ? Math.max(MIN_EDIT_LIMIT, Math.round(expected.length * MAX_WORD_EDIT_RATIO))
    : 1;
  return distance(actual, expected) <= editLimit || isTransposition(actual, expected);
}

/** Whether the sides are the same words, joined or split differently, with at most one typo. */
function isSpacingError({ actual, expected }: Difference): boolean {
  return (
    actual.length !== expected.length &&
    distance(actual.map(getPlainWord).join(''), expected.map(getPlainWord).join('')) <= 1
  );
}

/**
 * Whether `input` omits a word of `answer` and also has a word that `answer` lacks. A misspelt,
 * moved, omitted or added word alone is not a replacement.
 */
export function hasReplacedWord(input: string, answer: string): boolean {
  const differences = alignWords(tokenizeReply(input), tokenizeReply(answer)).filter(
    (difference) => !isSpacingError(difference)
  );
  const actualWords = differences.flatMap(({ actual }) => actual.map(getPlainWord));
  const expectedWords = differences.flatMap(({ expected }) => expected.map(getPlainWord));
  const hasAddedWord = actualWords.some(
    (actual) =>
      !OPTIONAL_WORD.test(actual) && !expectedWords.some((word) => isSameWord(actual, word))
  );
  const hasOmittedWord = expectedWords.some(
    (expected) =>
      !OPTIONAL_WORD.test(expected) && !actualWords.some((word) => isSameWord(word, expected))
  );
  return hasAddedWord && hasOmittedWord;
}
