import { hasExercise } from '@/modules/course/data/outline';
import type { AppData } from '@/state/schema';

import { FINDER_LENGTH } from './rules';
import type { Attempt } from '../data/schema';

/** Returns the stored attempt, unless an app update removed one of its questions. */
export function findAttempt({ placement: { attempt } }: AppData): Attempt | undefined {
  return attempt?.questionIds.every(hasExercise) ? attempt : undefined;
}

export function findUnfinishedAttempt(data: AppData): Attempt | undefined {
  const attempt = findAttempt(data);
  return attempt?.isFinished ? undefined : attempt;
}

export function putAttempt(data: AppData, attempt: Attempt | null): AppData {
  return { ...data, placement: { ...data.placement, attempt } };
}

export function getQuestionCount(attempt: Attempt): number {
  return attempt.kind === 'finder' ? FINDER_LENGTH : attempt.questionIds.length;
}

export function getAttemptTitle(attempt: Attempt): string {
  if (attempt.kind === 'finder') return 'Find my level';
  return attempt.kind === 'probe' ? `A taste of ${attempt.level}` : `${attempt.level} skip test`;
}
