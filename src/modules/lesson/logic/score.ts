import type { Run } from '../data/schema';

export const PASS_ACCURACY = 0.6;
const COMPLETION_XP = 10;
const PERFECT_BONUS_XP = 5;

export function getAccuracy({ results }: Run): number {
  return results.length === 0
    ? 0
    : results.filter((result) => result.isCorrect).length / results.length;
}

export function isPassed(run: Run): boolean {
  return getAccuracy(run) >= PASS_ACCURACY;
}

/** Returns the XP for finishing a lesson or a review. */
export function getCompletionXp(run: Run): number {
  if (!isPassed(run)) return 0;
  return getAccuracy(run) === 1 ? COMPLETION_XP + PERFECT_BONUS_XP : COMPLETION_XP;
}

/** Counts the right answers since the last wrong one. */
export function countCorrectInRow({ results }: Run): number {
  return results.length - 1 - results.map((result) => result.isCorrect).lastIndexOf(false);
}

/** Returns how many exercises are settled, and how many the run has. Practise settles only right answers. */
export function getRunPosition(run: Run): { doneCount: number; totalCount: number } {
  const isPractise = run.target.kind === 'practise';
  const doneCount = run.results.filter((result) => result.isCorrect || !isPractise).length;
  return { doneCount, totalCount: doneCount + run.queue.length - (run.response ? 1 : 0) };
}
