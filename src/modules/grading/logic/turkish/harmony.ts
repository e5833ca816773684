import type { Diagnosis } from '../types';
import { FRONT_VOWEL_LOANWORDS } from './exceptions';
import { isInsideSuffix, type WordPair } from './morphology';
import {
  areHarmonyVariants,
  getVowels,
  harmonizeVowel,
  isFrontVowel,
  isHighVowel,
  isVowel,
} from './phonology';
import { isAdditiveParticle, isQuestionParticle } from './suffixes';

/** Suffixes whose second letter is a vowel that ignores harmony. */
const INVARIANT_SUFFIXES = ['yor', 'ken', 'bil', 'ver', 'ki'];

/**
 * Matches the text up to the second letter of an invariant suffix, where the letters before it rule
 * out a stem: `küçük-ke` and `evde-ki` match, `gerek-e` of `gereken` does not.
 */
const INVARIANT_SUFFIX_CONTEXT = /(?:[^aeıioöuü]ke|ebi|[iü]ve|(?:[dt]e|[iü]n)ki)$/;

function explainParticle({ expected, display, previousWord }: WordPair): string | undefined {
  const vowel = expected.charAt(1);
  const previousVowel = getVowels(previousWord).pop();
  if (!previousVowel || harmonizeVowel(vowel, previousVowel) !== vowel) return undefined;
  return `Although it is written separately, this word follows vowel harmony. After **${previousVowel}** it takes **${vowel}**: **${display}**.`;
}

function explainInvariantSuffix(pair: WordPair, index: number): string | undefined {
  const { expected, display } = pair;
  const suffix = INVARIANT_SUFFIXES.find((text) => expected.startsWith(text, index - 1));
  return suffix && isInsideSuffix(pair, index - 1)
    ? `**-${suffix}** is an exception to vowel harmony and keeps its **${expected.charAt(index)}**: **${display}**.`
    : undefined;
}

function explainLoanword(pair: WordPair, index: number): string | undefined {
  const { expected, display, lemmaStems } = pair;
  // The stem ends at most two consonants before the vowel: saat-i, saat-ler.
  const stem = [index, index - 1, index - 2]
    .map((length) => expected.slice(0, length))
    .find((text) => FRONT_VOWEL_LOANWORDS.has(text) || lemmaStems.includes(text));
  const isFirstSuffixVowel = stem && getVowels(expected.slice(stem.length, index)).length === 0;
  if (!isFirstSuffixVowel || !isFrontVowel(expected[index])) return undefined;
  if (isFrontVowel(getVowels(stem).pop())) return undefined;
  return `This word is an exception to vowel harmony. Like some other loanwords, it takes endings with front vowels (**e**, **i**, **ü**): **${display}**.`;
}

function explainSuffixVowel(pair: WordPair, index: number): string | undefined {
  const vowel = pair.expected.charAt(index);
  const previousVowel = getVowels(pair.expected.slice(0, index)).pop();
  if (!previousVowel || !isInsideSuffix(pair, index)) return undefined;
  if (harmonizeVowel(vowel, previousVowel) !== vowel) {
    return explainInvariantSuffix(pair, index) ?? explainLoanword(pair, index);
  }
  // After a front vowel an invariant suffix looks harmonic, but harmony did not choose its vowel.
  if (INVARIANT_SUFFIX_CONTEXT.test(pair.expected.slice(0, index + 1))) {
    const explanation = explainInvariantSuffix(pair, index);
    if (explanation) return explanation;
  }
  const rule = isHighVowel(vowel)
    ? 'Four-way vowel harmony picks **ı**, **i**, **u** or **ü**'
    : 'Two-way vowel harmony picks **a** or **e**';
  return `${rule} to match the vowel before it. After **${previousVowel}** that is usually **${vowel}**: **${pair.display}**.`;
}

/** Diagnoses the vowel at `index` when it is another variant of the expected suffix vowel. */
export function diagnoseHarmony(pair: WordPair, index: number): Diagnosis | undefined {
  const { actual, expected } = pair;
  const isProgressiveVowel = expected.startsWith('yor', index - 1) && isVowel(actual[index]);
  if (!isProgressiveVowel && !areHarmonyVariants(actual.charAt(index), expected.charAt(index))) {
    return undefined;
  }
  const isParticleVowel =
    index === 1 && (isQuestionParticle(expected) || isAdditiveParticle(expected));
  const explanation = isParticleVowel ? explainParticle(pair) : explainSuffixVowel(pair, index);
  return explanation ? { cause: 'vowelHarmony', explanation } : undefined;
}
