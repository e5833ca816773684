import type { Language } from '@/modules/course/data/schema';

import { alignWords, tokenizeText } from './alignWords';
import { diagnoseAnswer } from './diagnoseAnswer';
import { getCircumflexNote, getTurkishHint } from './hints';
import { markAnswer } from './markAnswer';
import { findNearestAnswer, MAX_COMPARED_LENGTH } from './nearestAnswer';
import { unifyEncoding } from './normalize';
import type { AnswerContext, Diagnosis, MarkedSegment } from './types';

export interface TextAnswer {
  input: string;
  /** Entries may hold `{a|b}` alternatives. */
  acceptedAnswers: readonly string[];
  language: Language;
  context?: AnswerContext;
}

export interface TextGrade {
  isCorrect: boolean;
  hint: string | undefined;
  /** The nearest accepted answer with the differences marked. */
  correctAnswer: MarkedSegment[];
  diagnosis?: Diagnosis;
}

export function gradeTextAnswer({
  input,
  acceptedAnswers,
  language,
  context = {},
}: TextAnswer): TextGrade {
  const { text, isMatch } = findNearestAnswer(input, acceptedAnswers, language);
  const comparedInput = unifyEncoding(input).replace(/\s+/g, ' ').slice(0, MAX_COMPARED_LENGTH);
  const actual = tokenizeText(comparedInput, language, true);
  const expected = tokenizeText(text, language, false);
  const isTurkish = language === 'tr';
  if (isMatch || actual.length === 0) {
    const hint = isMatch && isTurkish ? getCircumflexNote(actual, expected) : undefined;
    return { isCorrect: isMatch, hint, correctAnswer: markAnswer(text, []) };
  }

  const differences = alignWords(actual, expected);
  const comparison = { actual, expected, differences, language, context };
  return {
    isCorrect: false,
    hint: isTurkish ? getTurkishHint(comparison) : undefined,
    correctAnswer: markAnswer(text, differences),
    diagnosis: diagnoseAnswer(comparison),
  };
}
