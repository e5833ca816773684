import type { ExerciseOf } from '@/modules/course/data/schema';

import { normalizeAnswer } from './normalize';

/** Compares by text, not by index, so that two entries that read alike are interchangeable. */
export function isMatchingPair(
  exercise: ExerciseOf<'match'>,
  turkish: string,
  english: string
): boolean {
  return exercise.options.some(
    (option, index) =>
      normalizeAnswer(option, 'tr') === normalizeAnswer(turkish, 'tr') &&
      normalizeAnswer(exercise.answers[index] ?? '', 'en') === normalizeAnswer(english, 'en')
  );
}
