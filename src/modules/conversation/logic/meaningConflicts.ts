import {
  alignWords,
  tokenizeText,
  type Difference,
  type Token,
} from '@/modules/grading/logic/alignWords';
import { removeApostrophes, stripDiacritics } from '@/modules/grading/logic/normalize';

export type MeaningConflict = 'negation' | 'existence' | 'number';

// Every pattern matches one word without diacritics or apostrophes.
const NEGATIVE_WORD = /^hayi?r$|degi?l/g;
const PRIVATIVE_SUFFIX = /\Bs[iu]z/g;
/**
 * The m of -mA, -mIyor, -mAz and -AmA, whatever follows it, so that a mistyped suffix still counts.
 * The lookahead skips -mIş, -ImI, -ImIn, -ImIz and a joined question particle. Any other inner m
 * also matches, but it occurs on both sides of a comparison and cancels out.
 */
const NEGATIVE_SUFFIX = /\Bm(?!$|[iu](?:$|[nsz](?!o)|yd|y[iu][mz]$))/g;
/** Common words with an inner m, which a reply may add or omit. */
const NEUTRAL_WORDS = new Set(['ama', 'hemen', 'simdi', 'tamam', 'zaman']);
const EXISTENCE_WORD = /^(?:var|yok)/g;

const NUMBER_STEM =
  'sifir|bir|iki|uc|dor[td]|bes|alti|yedi|sekiz|dokuz|on|yirmi|otuz|kirk|elli|altmis|yetmis|' +
  'seksen|doksan|yuz|bin|milyon|yarim|bucu[kg]|ceyre[kg]';
const NUMBER_SUFFIX = 'y?[aeiu]z?|[dt][ae]n?|[iu]?nc[iu].*|s?[ae]r|l[iu]k?|[dt][iu]r';
const NUMBER_WORD = new RegExp(`^(\\d+|(?:${NUMBER_STEM})+)(?:${NUMBER_SUFFIX})?$`);

function getPlainWord(token: Token | undefined): string {
  return removeApostrophes(stripDiacritics(token?.key ?? ''));
}

function countNegations(word: string): number {
  if (NEUTRAL_WORDS.has(word)) return 0;
  return [NEGATIVE_WORD, PRIVATIVE_SUFFIX, NEGATIVE_SUFFIX].flatMap(
    (pattern) => word.match(pattern) ?? []
  ).length;
}

/** On its own, `bir` is the optional article. After another number it is part of that number. */
function findNumber(token: Token, sentence: Token[]): string {
  const word = getPlainWord(token);
  const previousWord = getPlainWord(sentence[sentence.indexOf(token) - 1]);
  if (word === 'bir' && !NUMBER_WORD.test(previousWord)) return '';
  return NUMBER_WORD.exec(word)?.[1] ?? '';
}

function extractMeaning(
  tokens: Token[],
  sentence: Token[]
): Record<MeaningConflict, string | number> {
  const words = tokens.map(getPlainWord);
  return {
    existence: words.flatMap((word) => word.match(EXISTENCE_WORD) ?? []).join(),
    negation: words.reduce((total, word) => total + countNegations(word), 0),
    number: tokens.map((token) => findNumber(token, sentence)).join(''),
  };
}

/** Alignment reads two swapped words as a move, so equally long sentences are also paired by index. */
function pairWordsByIndex(actual: Token[], expected: Token[]): Difference[] {
  if (actual.length !== expected.length) return [];
  return actual.map((token, index) => ({
    actual: [token],
    expected: expected.slice(index, index + 1),
  }));
}

/**
 * Returns how `input` may mean something other than the similar `answer`. Each differing run of
 * words is compared on its own, so a negation or a number that moves to another word is found too.
 */
export function findMeaningConflict(input: string, answer: string): MeaningConflict | undefined {
  const actual = tokenizeText(input, 'tr', true);
  const expected = tokenizeText(answer, 'tr', false);
  const differences = [...alignWords(actual, expected), ...pairWordsByIndex(actual, expected)];
  const comparisons = differences.map((difference) => ({
    actualMeaning: extractMeaning(difference.actual, actual),
    expectedMeaning: extractMeaning(difference.expected, expected),
  }));
  return (['existence', 'number', 'negation'] as const).find((conflict) =>
    comparisons.some(
      ({ actualMeaning, expectedMeaning }) => actualMeaning[conflict] !== expectedMeaning[conflict]
    )
  );
}
