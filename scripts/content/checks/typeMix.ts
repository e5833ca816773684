import type { Exercise, ExerciseType } from '@/modules/course/data/schema';

import type { LoadedUnit, Problem } from '../types';
import { getExercises, getUnitFile, inspectRange, toProblems } from './helpers';

function countTypes(exercises: Exercise[], ...types: ExerciseType[]): number {
  return exercises.filter(({ type }) => types.includes(type)).length;
}

export function checkTypeMix(loadedUnit: LoadedUnit): Problem[] {
  const file = getUnitFile(loadedUnit);
  const lessonProblems = loadedUnit.unit.lessons.flatMap(({ id, exercises }) =>
    toProblems(file, `lesson ${id}`, [
      inspectRange('exercise types', new Set(exercises.map(({ type }) => type)).size, 7),
      inspectRange('listening exercises', countTypes(exercises, 'listening'), 1, 1),
      inspectRange('fill exercises', countTypes(exercises, 'fill'), 2),
    ])
  );

  const exercises = getExercises(loadedUnit.unit);
  const nonChoiceCount = countTypes(exercises, 'fill', 'suffix', 'tiles');
  const choiceCount = countTypes(exercises, 'mc', 'reading');
  const unitProblems = toProblems(file, undefined, [
    inspectRange('suffix exercises', countTypes(exercises, 'suffix'), 1),
    inspectRange('reading exercises', countTypes(exercises, 'reading'), 1),
    inspectRange('skip test exercises', nonChoiceCount + choiceCount, 15),
    inspectRange('typed skip test exercises (fill)', countTypes(exercises, 'fill'), 6),
    inspectRange('non-choice skip test exercises (fill, suffix, tiles)', nonChoiceCount, 12),
  ]);
  return [...lessonProblems, ...unitProblems];
}
