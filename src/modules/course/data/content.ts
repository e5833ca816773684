import { memoizeByReference } from '@/lib/memoize';
import { unitLoaders, unitTextLoaders } from '@content/generated/loaders';

import { getExerciseUnitId, getUnit, type LessonOutline, type UnitOutline } from './outline';
import type { Exercise, Lesson } from './schema';

export interface UnitTexts {
  grammarMd: string;
  interludeTitle: string;
  interludeMd: string;
}

function runLoader<Content>(loaders: Record<number, () => Content>, unitId: number): Content {
  const loader = loaders[unitId];
  if (!loader) throw new RangeError(`Unknown unitId ${unitId}`);
  return loader();
}

export function loadUnitTexts(unitId: number): UnitTexts {
  return runLoader(unitTextLoaders, unitId);
}

export function loadLesson({ id, unitId }: LessonOutline): Lesson {
  const lesson = runLoader(unitLoaders, unitId).lessons.find((candidate) => candidate.id === id);
  if (!lesson) throw new RangeError(`Unit ${unitId} has no lesson ${id}`);
  return lesson;
}

const listUnitExercises = memoizeByReference((unit: UnitOutline) =>
  runLoader(unitLoaders, unit.id).lessons.flatMap((lesson) => lesson.exercises)
);

/** Returns the unit's exercises in lesson order. */
export function loadUnitExercises(unitId: number): Exercise[] {
  return listUnitExercises(getUnit(unitId));
}

export function loadExercise(exerciseId: string): Exercise {
  const exercises = loadUnitExercises(getExerciseUnitId(exerciseId));
  const exercise = exercises.find((candidate) => candidate.id === exerciseId);
  if (!exercise) throw new RangeError(`Unknown exerciseId ${exerciseId}`);
  return exercise;
}
