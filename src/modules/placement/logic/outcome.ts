import { LEVELS, type Level } from '@/modules/course/data/levels';
import { getExerciseUnitId } from '@/modules/course/data/outline';
import { isLevelFinished, type CourseProgress } from '@/modules/course/logic/progress';

import { recommendLevel } from './levelFinder';
import { NEAR_MISS_SCORE, PASS_SCORE, PROBE_PASS_SCORE, TEST_LENGTH } from './rules';
import type { Attempt, AttemptOf } from '../data/schema';

/** A next step that a finished attempt offers. */
export interface Offer {
  kind: 'test' | 'retest' | 'stepDown' | 'probe';
  level: Level;
}

export interface WeakUnit {
  unitId: number;
  missedCount: number;
  askedCount: number;
}

export function getScore(attempt: Attempt): number {
  return attempt.answers.filter((answer) => answer.isCorrect).length;
}

export function listMissedQuestionIds({ questionIds, answers }: Attempt): string[] {
  return questionIds.filter((_, index) => answers[index]?.isCorrect === false);
}

export function getVerdict(test: AttemptOf<'test'>): 'pass' | 'nearMiss' | 'fail' {
  if (getScore(test) >= PASS_SCORE) return 'pass';
  return getScore(test) >= NEAR_MISS_SCORE ? 'nearMiss' : 'fail';
}

export function isRetestDue(test: AttemptOf<'test'>): boolean {
  return test.isFinished && getVerdict(test) === 'nearMiss' && !test.isRetest;
}

/** True from the miss that puts a pass out of reach until the learner stops or carries on. */
export function isStopOffered(attempt: Attempt): boolean {
  if (attempt.kind !== 'test' || attempt.isFinished || attempt.hasDeclinedStop) return false;
  return listMissedQuestionIds(attempt).length > TEST_LENGTH - PASS_SCORE;
}

function selectOffer(
  attempt: Attempt,
  progress: CourseProgress
): { kind: Offer['kind']; level?: Level } | undefined {
  if (attempt.kind === 'finder') return { kind: 'test', level: recommendLevel(attempt, progress) };
  const { level } = attempt;
  if (attempt.kind === 'probe')
    return getScore(attempt) >= PROBE_PASS_SCORE ? { kind: 'test', level } : undefined;
  if (getVerdict(attempt) === 'pass')
    return { kind: 'probe', level: LEVELS[LEVELS.indexOf(level) + 1] };
  if (isRetestDue(attempt)) return { kind: 'retest', level };
  return { kind: 'stepDown', level: LEVELS[LEVELS.indexOf(level) - 1] };
}

/** Returns the next step after a finished attempt. A finished level is never offered. */
export function findOffer(attempt: Attempt, progress: CourseProgress): Offer | undefined {
  const offer = selectOffer(attempt, progress);
  if (!offer?.level || isLevelFinished(progress, offer.level)) return undefined;
  return { kind: offer.kind, level: offer.level };
}

/** Returns the units with a missed question, those with the most misses first. */
export function listWeakUnits(attempt: Attempt): WeakUnit[] {
  const askedUnitIds = attempt.questionIds.slice(0, attempt.answers.length).map(getExerciseUnitId);
  const missedUnitIds = listMissedQuestionIds(attempt).map(getExerciseUnitId);
  return [...new Set(missedUnitIds)]
    .map((unitId) => ({
      unitId,
      missedCount: missedUnitIds.filter((id) => id === unitId).length,
      askedCount: askedUnitIds.filter((id) => id === unitId).length,
    }))
    .sort((first, second) => second.missedCount - first.missedCount);
}
