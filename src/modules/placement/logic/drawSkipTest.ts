import { pickItem, shuffleItems, type RandomSource } from '@/lib/random';
import { LEVELS, type Level } from '@/modules/course/data/levels';
import { listLevelUnits, type UnitOutline } from '@/modules/course/data/outline';
import type { Exercise } from '@/modules/course/data/schema';
import {
  isLevelFinished,
  isUnitFinished,
  type CourseProgress,
} from '@/modules/course/logic/progress';

import { isChoice, isTyped, listEligibleExercises } from './questionPool';
import {
  EARLIER_LEVEL_QUESTION_COUNT,
  MAX_CHOICE_COUNT,
  MIN_TYPED_COUNT,
  TEST_LENGTH,
} from './rules';

const MAX_UNIT_SHARE = 1 / 3;
/** The recency of a question that no recent attempt asked. */
const FRESH = -1;

interface DrawOptions {
  level: Level;
  progress: CourseProgress;
  /** Questions to avoid. A forced repeat takes the one whose last index is lowest. */
  recentIds: string[];
  random: RandomSource;
}

interface Draw {
  questions: Exercise[];
  /** The last index of each question in `recentIds`. */
  recency: Map<string, number>;
  random: RandomSource;
}

/** Returns the exercises that can join `questions` without breaking a type limit. */
function filterByTypeLimits(exercises: Exercise[], questions: Exercise[]): Exercise[] {
  const untypedCount = questions.length - questions.filter(isTyped).length;
  if (untypedCount >= TEST_LENGTH - MIN_TYPED_COUNT) return exercises.filter(isTyped);
  const isChoiceAllowed = questions.filter(isChoice).length < MAX_CHOICE_COUNT;
  return exercises.filter((exercise) => isChoiceAllowed || !isChoice(exercise));
}

/** Adds a question from `unit` if the limits allow one. A repeat is the last resort. */
function addQuestion(draw: Draw, unit: UnitOutline, isRepeatAllowed: boolean): boolean {
  const exercises = listEligibleExercises(unit);
  const undrawn = exercises.filter((exercise) => !draw.questions.includes(exercise));
  if (exercises.length - undrawn.length + 1 > exercises.length * MAX_UNIT_SHARE) return false;

  const candidates = filterByTypeLimits(undrawn, draw.questions);
  const getRecency = (exercise: Exercise) => draw.recency.get(exercise.id) ?? FRESH;
  const recency = isRepeatAllowed ? Math.min(...candidates.map(getRecency)) : FRESH;
  const question = pickItem(
    candidates.filter((exercise) => getRecency(exercise) === recency),
    draw.random
  );
  if (question) draw.questions.push(question);
  return question !== undefined;
}

/** Takes one question from each unit in turn, until the draw has `totalCount` or the units run out. */
function addRoundRobin(
  draw: Draw,
  units: UnitOutline[],
  totalCount: number,
  isRepeatAllowed: boolean
): void {
  const queue = shuffleItems(units, draw.random);
  for (let unit = queue.shift(); unit && draw.questions.length < totalCount; unit = queue.shift()) {
    if (addQuestion(draw, unit, isRepeatAllowed)) queue.push(unit);
  }
}

/** Fills the draw from unfinished units, then from finished ones, and only then with repeats. */
function addQuestions(
  draw: Draw,
  units: UnitOutline[],
  progress: CourseProgress,
  totalCount: number
): void {
  addRoundRobin(
    draw,
    units.filter((unit) => !isUnitFinished(progress, unit)),
    totalCount,
    false
  );
  addRoundRobin(draw, units, totalCount, false);
  addRoundRobin(draw, units, totalCount, true);
}

export function listUnfinishedEarlierLevels(progress: CourseProgress, level: Level): Level[] {
  return LEVELS.slice(0, LEVELS.indexOf(level)).filter(
    (earlierLevel) => !isLevelFinished(progress, earlierLevel)
  );
}

/** Returns the ids of a skip test's questions, in lesson order. */
export function drawSkipTest({ level, progress, recentIds, random }: DrawOptions): string[] {
  const recency = new Map(recentIds.map((id, index) => [id, index]));
  const draw: Draw = { questions: [], recency, random };
  const levelUnits = listLevelUnits(level);
  const earlierUnits = listUnfinishedEarlierLevels(progress, level).flatMap(listLevelUnits);
  const earlierCount = earlierUnits.length > 0 ? EARLIER_LEVEL_QUESTION_COUNT : 0;

  // Covering every unfinished unit outranks avoiding repeats.
  for (const unit of shuffleItems(levelUnits, random)) {
    if (!isUnitFinished(progress, unit)) addQuestion(draw, unit, true);
  }
  addQuestions(draw, levelUnits, progress, TEST_LENGTH - earlierCount);
  addQuestions(draw, earlierUnits, progress, TEST_LENGTH);
  return draw.questions.map((question) => question.id).sort();
}
