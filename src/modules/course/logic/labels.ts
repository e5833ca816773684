import { getLesson, getUnit, type LessonOutline, type UnitOutline } from '../data/outline';

export function describeLessonPosition(lesson: LessonOutline): string {
  const unit = getUnit(lesson.unitId);
  return `${unit.level} · Unit ${unit.id} · Lesson ${lesson.order} of ${unit.lessons.length}`;
}

export function describeLessonLock(lesson: LessonOutline): string {
  const previous = getLesson(lesson.id - 1);
  return `It opens when you finish “${previous.title}” in unit ${previous.unitId}, or pass the ${getUnit(lesson.unitId).level} skip test.`;
}

export function describeReviewLock(unit: UnitOutline): string {
  return `It opens when you finish “${unit.lessons.at(-1)?.title}”, the last lesson of this unit.`;
}
