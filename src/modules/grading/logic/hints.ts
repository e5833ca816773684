import { type Difference, joinLetters, type Token } from './alignWords';
import { normalizeAnswer, stripDiacritics } from './normalize';
import { findDiacriticErrors } from './turkish/diacritics';
import { isQuestionParticle } from './turkish/suffixes';

function joinList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

function hasSameBaseLetters({ actual, expected }: Difference): boolean {
  return stripDiacritics(joinLetters(actual)) === stripDiacritics(joinLetters(expected));
}

function getLetterHint(differences: Difference[]): string | undefined {
  const letters = differences
    .flatMap(({ actual, expected }) =>
      findDiacriticErrors(joinLetters(actual), joinLetters(expected))
    )
    .map(({ actual, expected }) =>
      expected === stripDiacritics(expected) ? `${expected} (not ${actual})` : expected
    );
  return letters.length ? `Check ${joinList([...new Set(letters)])}.` : undefined;
}

function getApostropheHint({ actual, expected }: Difference): string | undefined {
  const getIndex = (tokens: Token[]) => tokens[0]?.key.indexOf("'") ?? -1;
  if (getIndex(actual) === getIndex(expected)) return undefined;
  if (getIndex(actual) < 0) return 'The apostrophe is missing.';
  return getIndex(expected) < 0 ? 'Leave out the apostrophe.' : 'Move the apostrophe.';
}

/** Names the letters and the apostrophe to check in Turkish words that are otherwise right. */
export function getSpellingHint(differences: Difference[]): string | undefined {
  // A question particle that follows another word than expected may rightly have another vowel.
  const hasOtherWords = !differences.every(hasSameBaseLetters);
  const nearMisses = differences
    .filter(hasSameBaseLetters)
    .filter(({ expected }) => !hasOtherWords || !isQuestionParticle(joinLetters(expected)));
  const hints = [getLetterHint(nearMisses), nearMisses.map(getApostropheHint).find(Boolean)];
  return hints.filter(Boolean).join(' ') || undefined;
}

/** Names the words of a right Turkish answer that were typed without their circumflex. */
export function getCircumflexNote(actual: Token[], expected: Token[]): string | undefined {
  const words = expected.flatMap(({ text }, index) => {
    const word = normalizeAnswer(text, 'tr');
    return /[âîû]/.test(word) && word !== normalizeAnswer(actual[index]?.text ?? '', 'tr')
      ? text
      : [];
  });
  return words.length ? `Usually written with a circumflex: ${joinList(words)}.` : undefined;
}
