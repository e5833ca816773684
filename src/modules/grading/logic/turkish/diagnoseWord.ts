import { removeApostrophes, stripDiacritics } from '../normalize';
import type { Diagnosis } from '../types';
import { diagnoseExtraBuffer, diagnoseMissingBuffer, diagnoseWrongBuffer } from './bufferLetters';
import { diagnoseAssimilation, diagnoseSoftening } from './consonants';
import { diagnoseDiacritics, differsOnlyInDiacritics } from './diacritics';
import { diagnoseHarmony } from './harmony';
import type { WordPair } from './morphology';

export function diagnoseApostrophe(display: string): Diagnosis {
  const explanation = /['’]/.test(display)
    ? `An apostrophe usually separates a name or a figure from its ending: **${display}**.`
    : `**${display}** has no apostrophe. It usually comes only between a name and a case or personal ending.`;
  return { cause: 'apostrophe', explanation };
}

function diagnoseLetter(pair: WordPair, index: number): Diagnosis | undefined {
  return (
    diagnoseHarmony(pair, index) ??
    diagnoseSoftening(pair, index) ??
    diagnoseAssimilation(pair, index) ??
    diagnoseWrongBuffer(pair, index)
  );
}

/** Diagnoses words of equal length. One unexplained letter means a different word or suffix. */
function diagnoseSubstitutions(pair: WordPair): Diagnosis | undefined {
  const { actual, expected } = pair;
  const indexes = [...expected].flatMap((letter, index) => (letter === actual[index] ? [] : index));
  const ruleDiagnoses = indexes
    .filter((index) => !differsOnlyInDiacritics(actual.charAt(index), expected.charAt(index)))
    .map((index) => diagnoseLetter(pair, index));
  if (!ruleDiagnoses.every(Boolean)) return undefined;

  // Later vowels follow from the first wrong one, as in `saatından`, so its rule is the one to name.
  const firstRule = diagnoseLetter(pair, indexes[0] ?? 0);
  const [diagnosis] = ruleDiagnoses;
  if (diagnosis) return firstRule?.cause === diagnosis.cause ? firstRule : diagnosis;
  // `kitabim` and `ilaçım` differ only in diacritics, but the rule behind the letter teaches more.
  return firstRule ? { ...firstRule, cause: 'diacritics' } : diagnoseDiacritics(pair);
}

/** Returns each index at which deleting one letter of `longer` gives `shorter`. */
function findInsertionIndexes(shorter: string, longer: string): number[] {
  const [plainShorter, plainLonger] = [stripDiacritics(shorter), stripDiacritics(longer)];
  return [...plainLonger].flatMap((_, index) =>
    plainLonger.slice(0, index) + plainLonger.slice(index + 1) === plainShorter ? index : []
  );
}

function diagnoseLetters(pair: WordPair): Diagnosis | undefined {
  const { actual, expected } = pair;
  switch (actual.length - expected.length) {
    case 0:
      return diagnoseSubstitutions(pair);
    case -1:
      return findInsertionIndexes(actual, expected)
        .map((index) => diagnoseMissingBuffer(pair, index))
        .find(Boolean);
    case 1:
      return findInsertionIndexes(expected, actual)
        .map((index) => diagnoseExtraBuffer(pair, index))
        .find(Boolean);
    default:
      return undefined;
  }
}

/** Returns why `pair.actual` differs from `pair.expected`, or undefined when that is uncertain. */
export function diagnoseWord(pair: WordPair): Diagnosis | undefined {
  const letters = removeApostrophes(pair.actual);
  const apostropheIndex = pair.expected.indexOf("'");
  const actual =
    apostropheIndex < 0
      ? letters
      : `${letters.slice(0, apostropheIndex)}'${letters.slice(apostropheIndex)}`;
  if (actual !== pair.actual && stripDiacritics(actual) === stripDiacritics(pair.expected)) {
    return diagnoseApostrophe(pair.display);
  }
  return diagnoseLetters({ ...pair, actual });
}
