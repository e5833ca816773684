import type { Language } from '@/modules/course/data/schema';

import { findNearestAnswer } from './nearestAnswer';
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

export function gradeTextAnswer({ input, acceptedAnswers, language }: TextAnswer): TextGrade {
  const nearest = findNearestAnswer(input, acceptedAnswers, language);
  return {
    isCorrect: nearest.isMatch,
    hint: undefined,
    correctAnswer: [{ text: nearest.text, isMarked: false }],
  };
}
