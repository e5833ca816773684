import { createSeed, shuffleItems, type RandomSource } from '@/lib/random';
import { findLesson, getUnit } from '@/modules/course/data/outline';
import type { AppData } from '@/state/schema';

import { isMissed, listMissedExerciseIds } from './missedItems';
import type { Run, RunTarget } from '../data/schema';

export const REVIEW_LENGTH = 15;
const PRACTISE_LENGTH = 15;

function selectReviewExercises(data: AppData, unitId: number, random: RandomSource): string[] {
  const exerciseIds = shuffleItems(
    getUnit(unitId).lessons.flatMap((lesson) => lesson.exerciseIds),
    random
  );
  return [
    ...exerciseIds.filter((exerciseId) => isMissed(data, exerciseId)),
    ...exerciseIds.filter((exerciseId) => !isMissed(data, exerciseId)),
  ].slice(0, REVIEW_LENGTH);
}

function selectExercises(data: AppData, target: RunTarget, random: RandomSource): string[] {
  switch (target.kind) {
    case 'lesson':
      return findLesson(target.lessonId)?.exerciseIds ?? [];
    case 'review':
      return selectReviewExercises(data, target.unitId, random);
    case 'practise':
      return listMissedExerciseIds(data).slice(0, PRACTISE_LENGTH).reverse();
  }
}

export function createRun(data: AppData, target: RunTarget, now: Date, random: RandomSource): Run {
  return {
    target,
    seed: createSeed(random),
    queue: selectExercises(data, target, random),
    response: null,
    results: [],
    xp: 0,
    elapsedMs: 0,
    lastActiveAt: now.getTime(),
  };
}
