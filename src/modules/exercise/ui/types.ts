import type { ReactNode } from 'react';

import type { ExerciseOf, ExerciseType } from '@/modules/course/data/schema';
import type { ExerciseResponse, Feedback } from '@/modules/grading/logic/types';

export interface ExerciseProps<Type extends ExerciseType = ExerciseType> {
  exercise: ExerciseOf<Type>;
  /** Seeds the order of options, tiles and chips. */
  seed: number;
  response: ExerciseResponse | undefined;
  /** Present once the response is checked. It makes the input read-only. */
  feedback?: Feedback;
  /** Hides the glossary and the meanings of suffixes. */
  isTest?: boolean;
  /** Shown under the input until the response is checked. */
  secondaryAction?: ReactNode;
  onChange: (response: ExerciseResponse) => void;
  /** Called for the keyboard's return key. */
  onSubmit: () => void;
}

export function getResult(
  verdict: { isCorrect: boolean } | undefined
): 'correct' | 'wrong' | undefined {
  return verdict && (verdict.isCorrect ? 'correct' : 'wrong');
}
