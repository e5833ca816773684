import { unitLoaders, unitTextLoaders } from '@content/generated/loaders';

import { getExerciseUnitId, type LessonOutline } from './outline';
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

/** Returns the unit's exercises in lesson order. */
export function loadUnitExercises(unitId: number): Exercise[] {
  return runLoader(unitLoaders, unitId).lessons.flatMap((lesson) => lesson.exercises);
}

export function loadExercise(exerciseId: string): Exercise {
  const exercises = loadUnitExercises(getExerciseUnitId(exerciseId));
  const exercise = exercises.find((candidate) => candidate.id === exerciseId);
  if (!exercise) throw new RangeError(`Unknown exerciseId ${exerciseId}`);
  return exercise;
}
