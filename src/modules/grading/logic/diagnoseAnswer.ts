import type { Language } from '@/modules/course/data/schema';

import type { Difference, Token } from './alignWords';
import { normalizeWords, removeApostrophes, stripCircumflexes, stripDiacritics } from './normalize';
import { diagnoseWord } from './turkish/diagnoseWord';
import { getLemmaStems, type WordPair } from './turkish/morphology';
import { diagnoseSpacing } from './turkish/spacing';
import type { AnswerContext, Diagnosis } from './types';

const MAX_NAMED_WORD_COUNT = 2;

export interface Comparison {
  actual: Token[];
  expected: Token[];
  differences: Difference[];
  language: Language;
  context: AnswerContext;
}

/** Returns an empty string when the input has another word there, whose harmony may differ. */
function getPreviousWord(actual: Token, expected: Token, comparison: Comparison): string {
  const precedingWord = normalizeWords(comparison.context.precedingText ?? '', 'tr').pop() ?? '';
  const findPrevious = (sentence: Token[], token: Token) =>
    sentence[sentence.indexOf(token) - 1]?.key ?? stripCircumflexes(precedingWord);
  const word = findPrevious(comparison.expected, expected);
  return stripDiacritics(word) === stripDiacritics(findPrevious(comparison.actual, actual))
    ? word
    : '';
}

/** Returns undefined unless `difference` replaces one word by one word. */
export function createWordPair(
  difference: Difference,
  comparison: Comparison
): WordPair | undefined {
  const [actual] = difference.actual;
  const [expected] = difference.expected;
  if (!actual || !expected || difference.actual.length !== difference.expected.length) {
    return undefined;
  }
  return {
    actual: actual.key,
    expected: expected.key,
    display: expected.text,
    lemmaStems: getLemmaStems(comparison.context.lemma ?? ''),
    previousWord: getPreviousWord(actual, expected, comparison),
  };
}

function diagnoseTurkishDifference(
  difference: Difference,
  comparison: Comparison
): Diagnosis | undefined {
  const pair = createWordPair(difference, comparison);
  return pair ? diagnoseWord(pair) : diagnoseSpacing(difference);
}

/** Diacritics are the cause only when nothing else differs. */
function diagnoseTurkishForms(comparison: Comparison): Diagnosis | undefined {
  const diagnoses = comparison.differences.map((difference) =>
    diagnoseTurkishDifference(difference, comparison)
  );
  const isDiacritics = (diagnosis?: Diagnosis) => diagnosis?.cause === 'diacritics';
  return diagnoses.every(isDiacritics)
    ? diagnoses[0]
    : diagnoses.find((diagnosis) => diagnosis && !isDiacritics(diagnosis));
}

/** Covers a possessive and a contraction alike: `Alis` for `Ali's`, `dont` for `do not`. */
function diagnoseEnglishApostrophe({ differences }: Comparison): Diagnosis | undefined {
  const isApostropheError = ({ actual: [word, extraWord], expected }: Difference) => {
    const fullForm = expected.map(({ key }) => key).join(' ');
    const contraction = fullForm
      .replace(/^will not$/, 'wont')
      .replace(/n? not$/, 'nt')
      .replace(/ (?:a|i|ha|wi|woul|u)(m|re|s|ve|d|ll)$/, '$1');
    const isContracted = expected.length === 1 || contraction !== fullForm;
    return isContracted && !extraWord && word?.key === removeApostrophes(contraction);
  };
  return differences.every(isApostropheError)
    ? {
        cause: 'apostrophe',
        explanation: 'English contractions and possessives need an apostrophe.',
      }
    : undefined;
}

function getSortedWords(tokens: Token[]): string {
  return tokens
    .map(({ key }) => stripDiacritics(key))
    .sort()
    .join(' ');
}

/** An unlisted order may still be good Turkish or English, so the text does not call it wrong. */
function diagnoseWordOrder({ actual, expected, differences }: Comparison): Diagnosis | undefined {
  const isReordered =
    getSortedWords(actual) === getSortedWords(expected) &&
    differences.some((pair) => getSortedWords(pair.actual) !== getSortedWords(pair.expected));
  const explanation = 'You have the right words, but this exercise expects another order.';
  return isReordered ? { cause: 'wordOrder', explanation } : undefined;
}

function quoteWords(tokens: Token[], language: Language): string {
  // One half of a contraction is named by its full form.
  const words = tokens.map(({ key, text }) =>
    language === 'tr' ? `**${text}**` : `“${/['’]/.test(text) ? key : text}”`
  );
  return words.join(' and ');
}

/** Applies only when the other words are right, diacritics aside. */
function diagnoseWordCount({ actual, differences, language }: Comparison): Diagnosis | undefined {
  const changes = differences.filter(
    (difference) => getSortedWords(difference.actual) !== getSortedWords(difference.expected)
  );
  const extraWords = changes.flatMap((change) => change.actual);
  const missingWords = changes.flatMap((change) => change.expected);
  const count = extraWords.length + missingWords.length;
  const sharedWordCount = actual.length - extraWords.length;
  if (count === 0 || count > Math.min(MAX_NAMED_WORD_COUNT, sharedWordCount)) return undefined;
  if (extraWords.length === 0) {
    const explanation = `Your answer leaves out ${quoteWords(missingWords, language)}.`;
    return { cause: 'missingWord', explanation };
  }
  if (missingWords.length === 0) {
    const explanation = `Your answer adds ${quoteWords(extraWords, language)}, which this exercise does not expect.`;
    return { cause: 'extraWord', explanation };
  }
  return undefined;
}

/** Returns the cause of a wrong answer, or undefined when none is certain. */
export function diagnoseAnswer(comparison: Comparison): Diagnosis | undefined {
  if (comparison.differences.length === 0) return undefined;
  const diagnoseForms =
    comparison.language === 'tr' ? diagnoseTurkishForms : diagnoseEnglishApostrophe;
  return (
    diagnoseWordOrder(comparison) ?? diagnoseForms(comparison) ?? diagnoseWordCount(comparison)
  );
}
