import outlineJson from '@content/generated/outline.json';

import type { Level } from './levels';
import type { SceneName } from './schema';

export interface LessonOutline {
  id: number;
  unitId: number;
  /** The position in the unit, from 1. */
  order: number;
  title: string;
  sample: string;
  exerciseIds: string[];
}

export interface UnitOutline {
  id: number;
  level: Level;
  title: string;
  topic: string;
  icon: string;
  scene: SceneName;
  lessons: LessonOutline[];
}

/** The only content that launch loads. Unit and lesson ids count from 1 in course order. */
export const UNITS = outlineJson as UnitOutline[];
export const LESSONS = UNITS.flatMap((unit) => unit.lessons);

export function findUnit(unitId: number): UnitOutline | undefined {
  return UNITS[unitId - 1];
}

export function findLesson(lessonId: number): LessonOutline | undefined {
  return LESSONS[lessonId - 1];
}

export function getUnit(unitId: number): UnitOutline {
  const unit = findUnit(unitId);
  if (!unit) throw new RangeError(`Unknown unitId ${unitId}`);
  return unit;
}

export function listLevelUnits(level: Level): UnitOutline[] {
  return UNITS.filter((unit) => unit.level === level);
}

/** Exercise ids start with their unit: `u06-l3-09` belongs to unit 6. */
export function getExerciseUnitId(exerciseId: string): number {
  return Number(exerciseId.slice(1, 3));
}

export function hasExercise(exerciseId: string): boolean {
  const unit = findUnit(getExerciseUnitId(exerciseId));
  return unit?.lessons.some((lesson) => lesson.exerciseIds.includes(exerciseId)) ?? false;
}

export function getLesson(lessonId: number): LessonOutline {
  const lesson = findLesson(lessonId);
  if (!lesson) throw new RangeError(`Unknown lessonId ${lessonId}`);
  return lesson;
}
