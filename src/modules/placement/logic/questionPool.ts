import { memoizeByReference } from '@/lib/memoize';
import { pickItem, shuffleItems, type RandomSource } from '@/lib/random';
import { loadUnitExercises } from '@/modules/course/data/content';
import type { Level } from '@/modules/course/data/levels';
import { getExerciseUnitId, listLevelUnits, type UnitOutline } from '@/modules/course/data/outline';
import type { Exercise, ExerciseOf, ExerciseType } from '@/modules/course/data/schema';

/** Free translation is left out, so that a valid but unlisted sentence cannot cost a level. */
const ELIGIBLE_TYPES: ExerciseType[] = ['fill', 'suffix', 'tiles', 'mc', 'reading'];

export function isTyped(exercise: Exercise): boolean {
  return exercise.type === 'fill';
}

export function isChoice(exercise: Exercise): exercise is ExerciseOf<'mc' | 'reading'> {
  return exercise.type === 'mc' || exercise.type === 'reading';
}

export const listEligibleExercises = memoizeByReference((unit: UnitOutline) =>
  loadUnitExercises(unit.id).filter((exercise) => ELIGIBLE_TYPES.includes(exercise.type))
);

/** Draws one question of `level` that cannot be guessed, from the unit that `askedIds` used least. */
export function drawSingleQuestion(level: Level, askedIds: string[], random: RandomSource): string {
  const askedUnitIds = askedIds.map(getExerciseUnitId);
  const countAsked = (unit: UnitOutline) =>
    askedUnitIds.filter((unitId) => unitId === unit.id).length;
  const units = shuffleItems(listLevelUnits(level), random).sort(
    (first, second) => countAsked(first) - countAsked(second)
  );
  for (const unit of units) {
    const candidates = listEligibleExercises(unit).filter(
      (exercise) => !isChoice(exercise) && !askedIds.includes(exercise.id)
    );
    const question = pickItem(candidates, random);
    if (question) return question.id;
  }
  throw new RangeError(`Level ${level} has no question outside askedIds`);
}
