import type { Diagnosis } from '../types';
import { NON_SOFTENING_STEMS, SOFTENING_STEMS } from './exceptions';
import { isSuffixStart, type WordPair } from './morphology';
import { getVowels, isVoiceless, isVoicingPair, isVowel } from './phonology';

function softensByRule(stem: string): boolean {
  return /[aeıioöuü]k$/.test(stem) && getVowels(stem).length > 1 && !NON_SOFTENING_STEMS.has(stem);
}

/** `kitapım` for `kitabım`. */
function explainMissingSoftening(pair: WordPair, index: number): string | undefined {
  const { actual, expected, display, lemmaStems } = pair;
  const [hard, soft] = [actual.charAt(index), expected.charAt(index)];
  const stem = expected.slice(0, index) + hard;
  const isKnownStem = SOFTENING_STEMS.has(stem) || lemmaStems.includes(stem);
  const isSoftening = isKnownStem || (soft === 'ğ' && softensByRule(stem));
  if (!isSoftening || !isVowel(expected[index + 1]) || !isSuffixStart(pair, index + 1)) {
    return undefined;
  }

  const example = `**${display.slice(0, index)}${hard}** → **${display}**`;
  return hard !== 't' && getVowels(stem).length > 1
    ? `A final **${hard}** usually softens to **${soft}** before a vowel: ${example}.`
    : `This is one of the words whose final **${hard}** softens to **${soft}** before a vowel: ${example}.`;
}

/** `bebeğler` for `bebekler`, `tobu` for `topu`. */
function explainExtraSoftening(pair: WordPair, index: number): string | undefined {
  const { actual, expected, display, lemmaStems } = pair;
  const [hard, soft] = [expected.charAt(index), actual.charAt(index)];
  const stem = expected.slice(0, index + 1);
  const ending = expected.slice(index + 1);
  if (ending.startsWith("'")) {
    return `A name keeps its spelling before the apostrophe, even where the sound softens: **${display}**.`;
  }
  if (ending && !isSuffixStart(pair, index + 1)) return undefined;
  if (!isVowel(ending[0])) {
    return SOFTENING_STEMS.has(stem) || softensByRule(stem)
      ? `A final **${hard}** softens to **${soft}** only before a vowel, and none follows it in **${display}**.`
      : undefined;
  }
  const keepsConsonant =
    !SOFTENING_STEMS.has(stem) && (NON_SOFTENING_STEMS.has(stem) || lemmaStems.includes(stem));
  return keepsConsonant
    ? `Not every word softens. **${display.slice(0, index + 1)}** keeps its **${hard}** before a vowel: **${display}**.`
    : undefined;
}

export function diagnoseSoftening(pair: WordPair, index: number): Diagnosis | undefined {
  const [actual, expected] = [pair.actual.charAt(index), pair.expected.charAt(index)];
  let explanation: string | undefined;
  if (isVoicingPair(actual, expected)) explanation = explainMissingSoftening(pair, index);
  if (isVoicingPair(expected, actual)) explanation = explainExtraSoftening(pair, index);
  return explanation ? { cause: 'consonantSoftening', explanation } : undefined;
}

/** `kitapda` for `kitapta`, `evte` for `evde`. */
export function diagnoseAssimilation(pair: WordPair, index: number): Diagnosis | undefined {
  const [actual, expected] = [pair.actual.charAt(index), pair.expected.charAt(index)];
  const previous = pair.expected.slice(0, index).replace(/'$/, '').slice(-1);
  const isSuffixConsonant = ['dt', 'td', 'cç', 'çc'].includes(actual + expected);
  const followsRule = /\D/.test(previous) && isVoiceless(previous) === isVoiceless(expected);
  if (!isSuffixConsonant || !followsRule || !isSuffixStart(pair, index)) return undefined;

  const consonants = '**ç, f, h, k, p, s, ş, t**';
  const explanation = isVoiceless(expected)
    ? `After a voiceless consonant (${consonants}), the **${actual}** of an ending becomes **${expected}**. Here it follows **${previous}**: **${pair.display}**.`
    : `The **${expected}** of an ending becomes **${actual}** only after a voiceless consonant (${consonants}). Here it follows **${previous}**: **${pair.display}**.`;
  return { cause: 'consonantAssimilation', explanation };
}
