import { LEVELS, type Level } from '@/modules/course/data/levels';
import { listLevelUnits, type LessonOutline } from '@/modules/course/data/outline';
import { getCourseProgress, type CourseProgress } from '@/modules/course/logic/progress';
import { addMissedItem } from '@/modules/lesson/logic/missedItems';
import { deleteRun } from '@/modules/lesson/logic/runs';
import { putSetting } from '@/modules/settings/logic/settings';
import { getDeviceRecordId, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

import { putAttempt } from './attempts';
import { listMissedQuestionIds } from './outcome';
import type { AttemptOf } from '../data/schema';

/** Returns the lessons that passing `level` would mark done. */
export function listSkippableLessons(progress: CourseProgress, level: Level): LessonOutline[] {
  return LEVELS.slice(0, LEVELS.indexOf(level) + 1)
    .flatMap(listLevelUnits)
    .flatMap((unit) => unit.lessons)
    .filter((lesson) => !progress.has(lesson.id));
}

/** Applies a passed test. Lessons already done keep their results, and no XP is given. */
export function unlockLessons(data: AppData, test: AttemptOf<'test'>, now: Date): AppData {
  const lessonIds = listSkippableLessons(getCourseProgress(data), test.level).map(({ id }) => id);
  const results = Object.fromEntries(
    lessonIds.map((lessonId) => [
      getDeviceRecordId(data, lessonId),
      { lessonId, bestAccuracy: null, completedAt: now.getTime() },
    ])
  );
  let nextData = putRecords(data, 'lessonResults', results, now);
  for (const lessonId of lessonIds) nextData = deleteRun(nextData, { kind: 'lesson', lessonId });
  for (const questionId of listMissedQuestionIds(test))
    nextData = addMissedItem(nextData, questionId, now);
  nextData = putSetting(nextData, 'placementDone', true, now);
  return putAttempt(nextData, { ...test, unlockedLessonCount: lessonIds.length });
}
