import type { ExerciseOf } from '@/modules/course/data/schema';

import { normalizeAnswer, normalizeWords } from './normalize';

/** Returns tiles that build `answer`, each used once, or undefined when none do. */
export function findTileSolution(
  exercise: ExerciseOf<'tiles'>,
  answer: string
): string[] | undefined {
  const unusedTiles = [...exercise.options];
  const solution: string[] = [];
  for (const word of normalizeWords(answer, 'tr')) {
    const index = unusedTiles.findIndex((tile) => normalizeAnswer(tile, 'tr') === word);
    if (index < 0) return undefined;
    solution.push(...unusedTiles.splice(index, 1));
  }
  return solution;
}
