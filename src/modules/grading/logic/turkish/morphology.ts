import { normalizeWords, stripCircumflexes } from '../normalize';
import { isVoicingPair } from './phonology';
import { LOOKALIKE_STEMS } from './stems';
import { isSuffixChain } from './suffixes';

/** Stems of two letters end in a consonant, apart from these few. */
const SHORT_STEM = /^([aeıioöuü][^aeıioöuü]|d[ei]|y[ei]|ne|[bsş]u)/;

/** A misspelt word beside the word that was expected. */
export interface WordPair {
  /** Normalized, without circumflexes. */
  actual: string;
  expected: string;
  /** `expected` as it is shown. */
  display: string;
  /** Stems that the exercise names, from `getLemmaStems`. */
  lemmaStems: string[];
  /** The normalized word before `expected`, or an empty string. */
  previousWord: string;
}

export function getLemmaStems(lemma: string): string[] {
  return normalizeWords(lemma, 'tr').map((word) =>
    stripCircumflexes(word).replace(/(..)m[ae]k$/, '$1')
  );
}

function startsWithStem(word: string, stem: string): boolean {
  const lastIndex = stem.length - 1;
  return (
    word.startsWith(stem) ||
    (word.startsWith(stem.slice(0, lastIndex)) &&
      isVoicingPair(stem.charAt(lastIndex), word.charAt(lastIndex)))
  );
}

/** Returns the length of the stem that an apostrophe or the exercise identifies, or 0. */
function getCertainStemLength({ expected, lemmaStems }: WordPair): number {
  if (expected.includes("'")) return expected.indexOf("'") + 1;
  const stems = lemmaStems.filter((stem) => startsWithStem(expected, stem));
  return Math.max(0, ...stems.map(({ length }) => length));
}

/** Returns a lower bound for the length of the stem of `word`. */
function estimateStemLength(word: string): number {
  for (let length = word.length; length > 1; length--) {
    if (!LOOKALIKE_STEMS.has(word.slice(0, length).replace(/(..)ğ$/, '$1k'))) continue;
    // After a vowel, the possessives -m and -n and the aorist -r have no vowel of their own.
    const endings = [word.slice(length), word.slice(length).replace(/^[mnr]/, '')];
    if (endings.some((ending) => ending === '' || isSuffixChain(ending))) return length;
  }
  return SHORT_STEM.test(word) ? 2 : 3;
}

function getStemLength(pair: WordPair): number {
  return getCertainStemLength(pair) || estimateStemLength(pair.expected);
}

/** Whether a suffix of the expected word can begin at `index`. */
export function isSuffixStart(pair: WordPair, index: number): boolean {
  return index >= getStemLength(pair) && isSuffixChain(pair.expected.slice(index));
}

/** Whether the letter at `index` of the expected word belongs to a suffix. */
export function isInsideSuffix(pair: WordPair, index: number): boolean {
  const certainLength = getCertainStemLength(pair);
  if (certainLength) return index >= certainLength;
  for (let start = estimateStemLength(pair.expected); start <= index; start++) {
    if (isSuffixChain(pair.expected.slice(start))) return true;
  }
  return false;
}
