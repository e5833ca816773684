/**
 * The adaptive level finder. Its hypotheses are "has mastered the first n levels", for n from 0 to 6.
 * Each answer multiplies a hypothesis's likelihood by the chance of that answer under it.
 */
import { LEVELS, type Level } from '@/modules/course/data/levels';
import { getExerciseUnitId, getUnit } from '@/modules/course/data/outline';
import { isLevelFinished, type CourseProgress } from '@/modules/course/logic/progress';

import type { Attempt } from '../data/schema';

type FinderAnswers = Pick<Attempt, 'questionIds' | 'answers'>;

const KNOWN_IN_MASTERED_LEVEL = 0.9;
const KNOWN_IN_NEXT_LEVEL = 0.35;
const KNOWN_IN_HIGHER_LEVEL = 0.08;

function getKnownProbability(masteredCount: number, levelIndex: number): number {
  if (levelIndex < masteredCount) return KNOWN_IN_MASTERED_LEVEL;
  return levelIndex === masteredCount ? KNOWN_IN_NEXT_LEVEL : KNOWN_IN_HIGHER_LEVEL;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function countFinishedLevels(progress: CourseProgress): number {
  const unfinishedIndex = LEVELS.findIndex((level) => !isLevelFinished(progress, level));
  return unfinishedIndex === -1 ? LEVELS.length : unfinishedIndex;
}

export function getQuestionLevel(questionId: string): Level {
  return getUnit(getExerciseUnitId(questionId)).level;
}

/** Returns each hypothesis's likelihood, indexed by the count of mastered levels. */
function getLikelihoods(
  { questionIds, answers }: FinderAnswers,
  progress: CourseProgress
): number[] {
  const levelIndexes = questionIds.map((questionId) =>
    LEVELS.indexOf(getQuestionLevel(questionId))
  );
  const finishedCount = countFinishedLevels(progress);
  return Array.from({ length: LEVELS.length + 1 }, (_, masteredCount) => {
    if (masteredCount < finishedCount) return 0;
    return answers.reduce((likelihood, { isCorrect }, index) => {
      const knownProbability = getKnownProbability(masteredCount, levelIndexes[index] ?? 0);
      return likelihood * (isCorrect ? knownProbability : 1 - knownProbability);
    }, 1);
  });
}

/** Returns the unfinished level whose mastery is closest to an even chance. */
export function selectFinderLevel(finder: FinderAnswers, progress: CourseProgress): Level {
  const likelihoods = getLikelihoods(finder, progress);
  const halfTotal = sumValues(likelihoods) / 2;
  const imbalances = LEVELS.map((level, levelIndex) =>
    isLevelFinished(progress, level)
      ? Infinity
      : Math.abs(sumValues(likelihoods.slice(levelIndex + 1)) - halfTotal)
  );
  return LEVELS[imbalances.indexOf(Math.min(...imbalances))] ?? LEVELS[0];
}

/** Returns the level to take the skip test of, or undefined if the learner has nothing to skip. */
export function recommendLevel(finder: FinderAnswers, progress: CourseProgress): Level | undefined {
  const likelihoods = getLikelihoods(finder, progress);
  const level = LEVELS[likelihoods.indexOf(Math.max(...likelihoods)) - 1];
  return level && !isLevelFinished(progress, level) ? level : undefined;
}

/** Returns the score in each level that was asked about, lowest level first. */
export function listLevelScores({
  questionIds,
  answers,
}: FinderAnswers): { level: Level; correctCount: number; askedCount: number }[] {
  const questionLevels = questionIds.map(getQuestionLevel);
  return LEVELS.filter((level) => questionLevels.includes(level)).map((level) => {
    const levelAnswers = answers.filter((_, index) => questionLevels[index] === level);
    return {
      level,
      correctCount: levelAnswers.filter((answer) => answer.isCorrect).length,
      askedCount: levelAnswers.length,
    };
  });
}
