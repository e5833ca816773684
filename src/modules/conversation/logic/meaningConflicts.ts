import { alignWords, type Difference, type Token } from '@/modules/grading/logic/alignWords';

import { getPlainWord, tokenizeReply } from './replyTokens';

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
/** The possessive -Im before a case suffix, as in `bilgisayarıma` and `evimde`. */
const POSSESSIVE_WITH_CASE = /[iu]m(?:[ae]|d[ae]n?|l[ae])$/;
/** Negative imperatives of verbs whose stem ends in a high vowel, which also end in -ImA. */
const HIGH_VOWEL_IMPERATIVE =
  /^(?:aci|buyu|curu|doku|eri|kasi|kazi|koru|kuru|oku|solu|suru|tani|tasi|usu|uyu|yuru)m[ae]$/;
/** Common words with an inner m, which a reply may add or omit. */
const NEUTRAL_WORDS = new Set(['ama', 'hemen', 'simdi', 'tamam', 'zaman']);
const EXISTENCE_WORD = /^(?:var|yok)/g;

const NUMBER_STEM =
  'sifir|bir|iki|uc|dor[td]|bes|alti|yedi|sekiz|dokuz|on|yirmi|otuz|kirk|elli|altmis|yetmis|' +
  'seksen|doksan|yuz|bin|milyon|yarim|bucu[kg]|ceyre[kg]';
const NUMBER_SUFFIX = 'y?(?:[ae]|[iu]z?)|[dt][ae]n?|[iu]?nc[iu].*|s?[ae]r|l[iu]k?|[dt][iu]r';
const NUMBER_WORD = new RegExp(`^(\\d+|(?:${NUMBER_STEM})+)(?:${NUMBER_SUFFIX})?$`);
/** Words that are spelt like a number but usually are not one, such as the article and `onu` (it). */
const NUMBER_HOMOGRAPH = /^(?:bir(?:i|den)?|bina|on(?:[au]|dan?)|yuz(?:u|den)|ucuz)$/;
/** After one of these, a homograph is a number: `on bir`, `saat onda`. */
const NUMBER_CONTEXT = new RegExp(`^(?:saat|\\d+|(?:${NUMBER_STEM})+)$`);

/** `odama` is spelt like the negative `bekleme`, so it needs the dative `odaya` in `comparedWords`. */
function isPossessiveNoun(word: string, comparedWords: string[]): boolean {
  if (POSSESSIVE_WITH_CASE.test(word)) return !HIGH_VOWEL_IMPERATIVE.test(word);
  return /[ae]m[ae]$/.test(word) && comparedWords.includes(word.replace(/m(?=.$)/, 'y'));
}

function removePossessive(word: string, comparedWords: string[]): string {
  return isPossessiveNoun(word, comparedWords) ? word.replace(/m(?=[^m]*$)/, '') : word;
}

function countNegations(words: string[]): number {
  return words
    .filter((word) => !NEUTRAL_WORDS.has(word))
    .flatMap((word) =>
      [NEGATIVE_WORD, PRIVATIVE_SUFFIX, NEGATIVE_SUFFIX].flatMap(
        (pattern) => word.match(pattern) ?? []
      )
    ).length;
}

function isNumberHomograph(token: Token, sentence: Token[]): boolean {
  const previousWord = getPlainWord(sentence[sentence.indexOf(token) - 1]);
  return NUMBER_HOMOGRAPH.test(getPlainWord(token)) && !NUMBER_CONTEXT.test(previousWord);
}

function joinNumbers(tokens: Token[]): string {
  return tokens.map((token) => NUMBER_WORD.exec(getPlainWord(token))?.[1] ?? '').join('');
}

/**
 * Returns the readings of `tokens`: as spelt, and without possessives and homographs. Only a
 * difference in every reading is a conflict, because a typo can hide either on one side.
 */
function extractReadings(
  tokens: Token[],
  sentence: Token[],
  comparedWords: string[]
): Record<MeaningConflict, (string | number)[]> {
  const words = tokens.map(getPlainWord);
  return {
    existence: [words.flatMap((word) => word.match(EXISTENCE_WORD) ?? []).join()],
    negation: [words, words.map((word) => removePossessive(word, comparedWords))].map(
      countNegations
    ),
    number: [tokens, tokens.filter((token) => !isNumberHomograph(token, sentence))].map(
      joinNumbers
    ),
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
  const actual = tokenizeReply(input);
  const expected = tokenizeReply(answer);
  const comparedWords = [...actual, ...expected].map(getPlainWord);
  const differences = [...alignWords(actual, expected), ...pairWordsByIndex(actual, expected)];
  const comparisons = differences.map((difference) => ({
    actualReadings: extractReadings(difference.actual, actual, comparedWords),
    expectedReadings: extractReadings(difference.expected, expected, comparedWords),
  }));
  return (['existence', 'number', 'negation'] as const).find((conflict) =>
    comparisons.some(({ actualReadings, expectedReadings }) =>
      actualReadings[conflict].every(
        (reading, index) => reading !== expectedReadings[conflict][index]
      )
    )
  );
}
