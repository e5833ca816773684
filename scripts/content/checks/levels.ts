import { LEVELS } from '@/modules/course/data/levels';
import type { Exercise, ExerciseOf } from '@/modules/course/data/schema';

import { UNITS_DIRECTORY } from '../paths';
import type { LoadedUnit, Problem } from '../types';
import { type Finding, getExercises, inspectRange, isChoiceExercise, toProblems } from './helpers';

const MAX_TYPE_SHARE = 0.25;
/** Chance gives at most 25% with four options. The margin allows for about 50 choices a level. */
const MAX_LONGEST_ANSWER_SHARE = 0.4;

function inspectTypeShares(exercises: Exercise[]): Finding[] {
  const maxCount = Math.floor(exercises.length * MAX_TYPE_SHARE);
  return [...new Set(exercises.map(({ type }) => type))].map((type) => {
    const count = exercises.filter((exercise) => exercise.type === type).length;
    return inspectRange(`${type} exercises`, count, 0, maxCount);
  });
}

function isAnswerLongest({ options, answers: [answer = ''] }: ExerciseOf<'mc' | 'reading'>) {
  return options.every((option) => option === answer || option.length < answer.length);
}

function inspectOptionLengths(exercises: Exercise[]): Finding {
  const choices = exercises.filter(isChoiceExercise);
  const ids = choices.filter(isAnswerLongest).map(({ id }) => id);
  const maxCount = Math.floor(choices.length * MAX_LONGEST_ANSWER_SHARE);
  const finding = inspectRange('choices whose right option is longest', ids.length, 0, maxCount);
  return finding && `${finding} (${ids.join(', ')})`;
}

export function checkLevels(units: LoadedUnit[]): Problem[] {
  return LEVELS.flatMap((level) => {
    const exercises = units.flatMap(({ unit }) => (unit.level === level ? getExercises(unit) : []));
    return toProblems(UNITS_DIRECTORY, `level ${level}`, [
      ...inspectTypeShares(exercises),
      inspectOptionLengths(exercises),
    ]);
  });
}
