import type { ExerciseOf } from '@/modules/course/data/schema';

import { getDisplayAnswer } from './alternatives';
import { normalizeAnswer } from './normalize';

type SuffixExercise = ExerciseOf<'suffix'>;

/** Returns the stem, altered when the first chip starts with a vowel, followed by `chips`. */
export function getSuffixSegments(exercise: SuffixExercise, chips: string[]): string[] {
  const isStemAltered = /^[aeıioöuüâîû]/.test(chips[0] ?? '');
  return [isStemAltered ? (exercise.alteredStem ?? exercise.stem) : exercise.stem, ...chips];
}

/** Returns chips that build `answer`, each used once, or undefined when none do. */
export function findSuffixSolution(
  exercise: SuffixExercise,
  answer = getDisplayAnswer(exercise.answers[0] ?? '')
): string[] | undefined {
  const target = normalizeAnswer(answer, 'tr');

  function extendSolution(chips: string[]): string[] | undefined {
    for (const chip of Object.keys(exercise.chips)) {
      if (chips.includes(chip)) continue;
      const extended = [...chips, chip];
      const word = normalizeAnswer(getSuffixSegments(exercise, extended).join(''), 'tr');
      if (word === target) return extended;
      const solution = target.startsWith(word) ? extendSolution(extended) : undefined;
      if (solution) return solution;
    }
    return undefined;
  }

  return extendSolution([]);
}
