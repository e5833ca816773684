import { type Difference, joinLetters, type Token } from '../alignWords';
import { stripDiacritics } from '../normalize';
import { diagnoseApostrophe } from './diagnoseWord';
import { isAdditiveParticle, isQuestionParticle } from './suffixes';
import type { Diagnosis } from '../types';

/** A joined de is often devoiced like the locative, as in `çocukta` for `çocuk da`. */
function getBaseLetters(tokens: Token[]): string {
  return stripDiacritics(joinLetters(tokens)).replace(/t([ae])$/, 'd$1');
}

function diagnoseJoinedWords(expected: Token[]): Diagnosis {
  const phrase = `**${expected.map(({ text }) => text).join(' ')}**`;
  const lastWord = expected[expected.length - 1]?.key ?? '';
  if (isQuestionParticle(lastWord)) {
    const explanation = `The question particle is always written as a separate word: ${phrase}.`;
    return { cause: 'joinedParticle', explanation };
  }
  if (isAdditiveParticle(lastWord)) {
    const explanation = `Here **${lastWord}** is a word of its own, not the ending for “in” or “at”, so it is written separately: ${phrase}.`;
    return { cause: 'joinedParticle', explanation };
  }
  return { cause: 'spacing', explanation: `These are separate words: ${phrase}.` };
}

function diagnoseSplitWord([first, second]: Token[], expected: Token): Diagnosis {
  if (expected.key.indexOf("'") === first?.key.length) return diagnoseApostrophe(expected.text);
  const explanation = isAdditiveParticle(second?.key ?? '')
    ? `**${expected.text}** is one word. Written separately, **${second?.key}** usually means “too”.`
    : `This is written as one word: **${expected.text}**.`;
  return { cause: 'spacing', explanation };
}

/** Diagnoses Turkish words that have the right letters but the wrong spaces. */
export function diagnoseSpacing({ actual, expected }: Difference): Diagnosis | undefined {
  if (getBaseLetters(actual) !== getBaseLetters(expected)) return undefined;
  if (actual.length === 1) return diagnoseJoinedWords(expected);
  return expected[0] && expected.length === 1 ? diagnoseSplitWord(actual, expected[0]) : undefined;
}
