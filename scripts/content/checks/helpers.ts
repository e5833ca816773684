import ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import type { Exercise, ExerciseOf, Unit } from '@/modules/course/data/schema';
import { expandAlternatives, parseAlternatives } from '@/modules/grading/logic/alternatives';

import type { LoadedUnit, Problem } from '../types';

export const MAX_EXPANSION_COUNT = 400;

/** A message, or a falsy value when the condition before its `&&` did not hold. */
export type Finding = string | false | undefined;

export function toProblems(file: string, location: string | undefined, findings: Finding[]) {
  return findings.flatMap((message): Problem[] => (message ? [{ file, location, message }] : []));
}

export function getUnitFile({ directory }: LoadedUnit): string {
  return `${directory}/unit.json`;
}

export function getExercises(unit: Unit): Exercise[] {
  return unit.lessons.flatMap((lesson) => lesson.exercises);
}

export function checkEachExercise(
  loadedUnit: LoadedUnit,
  inspectExercise: (exercise: Exercise) => Finding[]
): Problem[] {
  return getExercises(loadedUnit.unit).flatMap((exercise) =>
    toProblems(getUnitFile(loadedUnit), exercise.id, inspectExercise(exercise))
  );
}

export function isChoiceExercise(exercise: Exercise): exercise is ExerciseOf<'mc' | 'reading'> {
  return exercise.type === 'mc' || exercise.type === 'reading';
}

export function countExpansions(answers: string[]): number {
  return answers
    .map((answer) => parseAlternatives(answer).reduce((count, { length }) => count * length, 1))
    .reduce((total, count) => total + count, 0);
}

/** Returns no expansions above `MAX_EXPANSION_COUNT`, which `checkAnswers` reports. */
export function getExpansions(answers: string[]): string[] {
  return countExpansions(answers) > MAX_EXPANSION_COUNT ? [] : answers.flatMap(expandAlternatives);
}

/** Returns each value that occurs more than once. */
export function findRepeatedValues<Value>(values: Value[]): Value[] {
  return [...new Set(values.filter((value, index) => values.indexOf(value) !== index))];
}

export function inspectRange(subject: string, count: number, min: number, max = Infinity): Finding {
  if (count >= min && count <= max) return undefined;
  let expected = `${min}–${max}`;
  if (min === max) expected = String(min);
  else if (max === Infinity) expected = `at least ${min}`;
  else if (min === 0) expected = `at most ${max}`;
  return `${subject}: found ${count}, expected ${expected}`;
}

export function inspectIcon(icon: string): Finding {
  return !Object.hasOwn(ionicons, icon) && `icon "${icon}" is not an Ionicons glyph`;
}
