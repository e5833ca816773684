import { type Difference, joinLetters, type Token } from './alignWords';
import { type Comparison, createWordPair } from './diagnoseAnswer';
import { normalizeAnswer, stripDiacritics } from './normalize';
import { type DiacriticError, findDiacriticErrors } from './turkish/diacritics';
import { diagnoseWord } from './turkish/diagnoseWord';
import { isInsideSuffix, type WordPair } from './turkish/morphology';
import { isQuestionParticle } from './turkish/suffixes';

function joinList(items: string[]): string {
  return [items.slice(0, -1).join(', '), ...items.slice(-1)].filter(Boolean).join(' and ');
}

function hasSameBaseLetters({ actual, expected }: Difference): boolean {
  return stripDiacritics(joinLetters(actual)) === stripDiacritics(joinLetters(expected));
}

/** Returns the number of leading letters that two words share, diacritics aside. */
function measureSharedPrefix(first: string, second: string): number {
  const [plainFirst, plainSecond] = [stripDiacritics(first), stripDiacritics(second)];
  const index = [...plainFirst].findIndex((letter, offset) => letter !== plainSecond[offset]);
  return index < 0 ? plainFirst.length : index;
}

/** Pads `actual` or cuts it at the first differing letter, so that both words end together. */
function alignLetters(actual: string, expected: string): string {
  const prefixLength = measureSharedPrefix(actual, expected);
  const restLength = expected.length - prefixLength;
  const rest = actual.slice(Math.max(prefixLength, actual.length - restLength));
  return actual.slice(0, prefixLength) + rest.padStart(restLength);
}

function findLetterErrors({ actual, expected }: Difference): DiacriticError[] {
  const expectedLetters = joinLetters(expected);
  return findDiacriticErrors(alignLetters(joinLetters(actual), expectedLetters), expectedLetters);
}

function getLetterHint(errors: DiacriticError[]): string | undefined {
  const letters = errors.map(({ actual, expected }) =>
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

/** Whether the words share a stem and differ only after it. */
function hasOtherEnding(pair: WordPair): boolean {
  const prefixLength = measureSharedPrefix(pair.actual, pair.expected);
  return prefixLength === pair.expected.length || isInsideSuffix(pair, prefixLength);
}

function getEndingHint(pairs: WordPair[]): string | undefined {
  const words = joinList(pairs.map(({ display }) => display));
  return words ? `Check the ${pairs.length > 1 ? 'endings' : 'ending'} of ${words}.` : undefined;
}

/** Names the letters, the apostrophe and the endings to check in a wrong Turkish answer. */
export function getTurkishHint(comparison: Comparison): string | undefined {
  const hasOtherWords = !comparison.differences.every(hasSameBaseLetters);
  const nearMisses: Difference[] = [];
  const letterErrors: DiacriticError[] = [];
  const endingErrors: WordPair[] = [];
  for (const difference of comparison.differences) {
    // A question particle that follows another word than expected may rightly have another vowel.
    const isParticle = isQuestionParticle(joinLetters(difference.expected));
    if (isParticle && hasOtherWords && hasSameBaseLetters(difference)) continue;
    const pair = createWordPair(difference, comparison);
    if (hasSameBaseLetters(difference) || (pair && diagnoseWord(pair))) {
      nearMisses.push(difference);
      letterErrors.push(...findLetterErrors(difference));
    } else if (pair && hasOtherEnding(pair)) {
      endingErrors.push(pair);
      const prefix = pair.actual.slice(0, measureSharedPrefix(pair.actual, pair.expected));
      letterErrors.push(...findDiacriticErrors(prefix, pair.expected));
    }
  }
  const hints = [
    getLetterHint(letterErrors),
    nearMisses.map(getApostropheHint).find(Boolean),
    getEndingHint(endingErrors),
  ];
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
