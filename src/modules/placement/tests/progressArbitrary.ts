import * as fc from 'fast-check';

import { LEVELS } from '@/modules/course/data/levels';
import { LESSONS, UNITS } from '@/modules/course/data/outline';
import { getCourseProgress, isLevelFinished } from '@/modules/course/logic/progress';
import { putRecords } from '@/state/records';
import { createLearner, NOW } from '@tests/support/learner';

export function createLearnerWithLessons(lessonIds: number[]) {
  const results = lessonIds.map((lessonId) => [
    `${lessonId}:device1`,
    { lessonId, bestAccuracy: 0.8, completedAt: lessonId },
  ]);
  return putRecords(createLearner(), 'lessonResults', Object.fromEntries(results), NOW);
}

/** A run of done lessons from the start, as study gives, plus scattered units, as an import can give. */
const doneLessonIds = fc
  .tuple(fc.nat(LESSONS.length - 1), fc.oneof(fc.constant([]), fc.subarray(UNITS)))
  .map(([prefixLength, units]) =>
    [...LESSONS.slice(0, prefixLength), ...units.flatMap((unit) => unit.lessons)].map(
      ({ id }) => id
    )
  );

/** Any progress state, a level that it has not finished, and a seed. */
export const testSituation = fc
  .record({
    data: doneLessonIds.map(createLearnerWithLessons),
    level: fc.constantFrom(...LEVELS),
    seed: fc.nat(),
  })
  .filter(({ data, level }) => !isLevelFinished(getCourseProgress(data), level));
