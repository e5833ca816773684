import type { Diagnosis } from '../types';
import { isInsideSuffix, isSuffixStart, type WordPair } from './morphology';
import { isHighVowel, isVowel } from './phonology';
import { isQuestionParticle, isSuffixChain } from './suffixes';

/** Endings that take y after a vowel although they start with a consonant. */
const COPULAR_ENDING = /^(d[ıiuü]|m[ıiuü]ş|s[ae]|l[ae]$|ken$)/;
const CASE_ENDING = /^([aeıiuü]|d[ae]n?|d[ae]ki.*)$/;
/** The buffered endings that cannot be mistaken for another ending, such as -sIn or -sA. */
const BUFFERED_ENDING = /^(y[aeıiuü].*|n[ıiuü]n|s[ıiuü](n[aeıiuü]n?|nd[ae]n?|yl[ae])?)$/;

function toDiagnosis(explanation: string): Diagnosis {
  return { cause: 'bufferLetter', explanation };
}

/** Whether the n at `index` joins a possessive ending or -ki to a case ending. */
function isPronominalN(pair: WordPair, index: number): boolean {
  const { expected } = pair;
  return (
    expected[index] === 'n' &&
    isHighVowel(expected[index - 1]) &&
    isInsideSuffix(pair, index - 1) &&
    CASE_ENDING.test(expected.slice(index + 1))
  );
}

function explainPronominalN({ display }: WordPair): Diagnosis {
  return toDiagnosis(
    `After the possessive **-i** or **-si**, and after **-ki**, a case ending is joined with the buffer letter **n**: **${display}**.`
  );
}

/** Diagnoses an input that lacks the letter at `index` of the expected word. */
export function diagnoseMissingBuffer(pair: WordPair, index: number): Diagnosis | undefined {
  const { expected, display } = pair;
  const letter = expected.charAt(index);
  const ending = expected.slice(index + 1);
  const previous = expected.slice(0, index).replace(/'$/, '').slice(-1);
  const isAfterParticle = index === 2 && isQuestionParticle(expected);
  if (!'ynsş'.includes(letter) || !isVowel(previous)) return undefined;
  if (!isAfterParticle && !isSuffixStart(pair, index)) return undefined;

  if (isVowel(ending[0])) {
    // The y of -yor is part of the suffix.
    if (ending.startsWith('or')) return undefined;
    return toDiagnosis(
      `An ending does not put two vowels side by side. The buffer letter **${letter}** comes between them: **${display}**.`
    );
  }
  if (letter === 'y' && COPULAR_ENDING.test(ending)) {
    return toDiagnosis(`After a vowel, this ending needs the buffer letter **y**: **${display}**.`);
  }
  return isPronominalN(pair, index) ? explainPronominalN(pair) : undefined;
}

/** Diagnoses an input with one more letter, at `index`: `evye` for `eve`. */
export function diagnoseExtraBuffer(pair: WordPair, index: number): Diagnosis | undefined {
  const { actual, expected, display } = pair;
  const previous = expected.slice(0, index).replace(/'$/, '').slice(-1);
  const ending = expected.slice(index);
  const letter = actual.charAt(index);
  const isBuffered =
    BUFFERED_ENDING.test(letter + ending) || (letter === 'y' && COPULAR_ENDING.test(ending));
  if (!isBuffered || !isSuffixChain(letter + ending) || /[\daeıioöuü]/.test(previous)) {
    return undefined;
  }
  if (!isSuffixStart(pair, index)) return undefined;
  return toDiagnosis(
    `The buffer letter **${letter}** is only needed after a vowel. After **${previous}** the ending joins directly: **${display}**.`
  );
}

/**
 * Diagnoses y in place of the buffer n. Other swaps are left alone, because they usually form a
 * real word: `arabayı`, `arabanı` and `arabası` differ in case or person.
 */
export function diagnoseWrongBuffer(pair: WordPair, index: number): Diagnosis | undefined {
  const { actual, expected, display } = pair;
  if (actual[index] !== 'y' || expected[index] !== 'n') return undefined;
  if (isPronominalN(pair, index)) return explainPronominalN(pair);
  const isGenitive = /^n[ıiuü]n$/.test(expected.slice(index)) && isSuffixStart(pair, index);
  return isGenitive
    ? toDiagnosis(`The buffer letter of the “of” ending is **n**, not **y**: **${display}**.`)
    : undefined;
}
