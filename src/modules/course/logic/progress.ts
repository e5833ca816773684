import { memoizeByReference } from '@/lib/memoize';
import { listRecordData } from '@/state/records';
import type { AppData, RecordData } from '@/state/schema';

import type { Level } from '../data/levels';
import {
  getUnit,
  LESSONS,
  listLevelUnits,
  type LessonOutline,
  type UnitOutline,
} from '../data/outline';

export type LessonStatus = 'locked' | 'available' | 'done';
export type LessonResult = RecordData<'lessonResults'>;
/** The result of each done lesson, by lesson id. */
export type CourseProgress = ReadonlyMap<number, LessonResult>;

/** Keeps the best accuracy and the earliest date of two results for one lesson. */
export function mergeLessonResults(
  first: LessonResult | undefined,
  second: LessonResult
): LessonResult {
  if (!first) return second;
  const accuracies = [first.bestAccuracy, second.bestAccuracy].filter(
    (accuracy) => accuracy !== null
  );
  return {
    lessonId: second.lessonId,
    bestAccuracy: accuracies.length > 0 ? Math.max(...accuracies) : null,
    completedAt: Math.min(first.completedAt, second.completedAt),
  };
}

const mergeDeviceResults = memoizeByReference(
  (records: AppData['lessonResults']): CourseProgress => {
    const progress = new Map<number, LessonResult>();
    for (const result of listRecordData(records)) {
      progress.set(result.lessonId, mergeLessonResults(progress.get(result.lessonId), result));
    }
    return progress;
  }
);

export function getCourseProgress(data: AppData): CourseProgress {
  return mergeDeviceResults(data.lessonResults);
}

export function getLessonStatus(progress: CourseProgress, lessonId: number): LessonStatus {
  if (progress.has(lessonId)) return 'done';
  return lessonId === 1 || progress.has(lessonId - 1) ? 'available' : 'locked';
}

/** Returns the first lesson that is not done, or undefined when the course is complete. */
export function findNextLesson(progress: CourseProgress): LessonOutline | undefined {
  return LESSONS.find((lesson) => !progress.has(lesson.id));
}

/** Returns the level of the next lesson, or undefined when the course is complete. */
export function findCurrentLevel(progress: CourseProgress): Level | undefined {
  const lesson = findNextLesson(progress);
  return lesson && getUnit(lesson.unitId).level;
}

export function countDoneLessons(progress: CourseProgress, unit: UnitOutline): number {
  return unit.lessons.filter((lesson) => progress.has(lesson.id)).length;
}

export function isUnitFinished(progress: CourseProgress, unit: UnitOutline): boolean {
  return countDoneLessons(progress, unit) === unit.lessons.length;
}

export function isLevelFinished(progress: CourseProgress, level: Level): boolean {
  return listLevelUnits(level).every((unit) => isUnitFinished(progress, unit));
}

export function isReviewOpen(progress: CourseProgress, unit: UnitOutline): boolean {
  return unit.lessons.slice(-1).every((lesson) => progress.has(lesson.id));
}

/** Returns the best passing accuracy of the unit's review on any device. */
export function findReviewAccuracy(data: AppData, unitId: number): number | undefined {
  const accuracies = listRecordData(data.reviewResults)
    .filter((result) => result.unitId === unitId)
    .map((result) => result.bestAccuracy);
  return accuracies.length > 0 ? Math.max(...accuracies) : undefined;
}
