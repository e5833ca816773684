import type { RandomSource } from '@/lib/random';
import { loadExercise } from '@/modules/course/data/content';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { isResponseCorrect } from '@/modules/grading/logic/gradeExercise';
import type { ExerciseResponse } from '@/modules/grading/logic/types';
import type { AppData } from '@/state/schema';

import { findUnfinishedAttempt, getQuestionCount, putAttempt } from './attempts';
import { selectFinderLevel } from './levelFinder';
import { getVerdict } from './outcome';
import { drawSingleQuestion } from './questionPool';
import { unlockLessons } from './unlockLessons';
import type { Attempt } from '../data/schema';

export interface QuestionAnswer {
  questionId: string;
  /** Null for "I don't know". */
  response: ExerciseResponse | null;
}

export function getCurrentQuestionId(attempt: Attempt): string | undefined {
  return attempt.isFinished ? undefined : attempt.questionIds[attempt.answers.length];
}

function finishAttempt(data: AppData, attempt: Attempt, now: Date): AppData {
  const finished = { ...attempt, isFinished: true };
  const isPass = finished.kind === 'test' && getVerdict(finished) === 'pass';
  return isPass ? unlockLessons(data, finished, now) : putAttempt(data, finished);
}

/** Records the answer, and applies the result after the last one. It ignores any question but the current one. */
export function answerQuestion(
  data: AppData,
  { questionId, response }: QuestionAnswer,
  now: Date,
  random: RandomSource
): AppData {
  const attempt = findUnfinishedAttempt(data);
  if (!attempt || getCurrentQuestionId(attempt) !== questionId) return data;

  const isCorrect = response !== null && isResponseCorrect(loadExercise(questionId), response);
  const answered = { ...attempt, answers: [...attempt.answers, { response, isCorrect }] };
  if (answered.answers.length === getQuestionCount(answered))
    return finishAttempt(data, answered, now);
  if (answered.kind !== 'finder') return putAttempt(data, answered);

  const level = selectFinderLevel(answered, getCourseProgress(data));
  const nextQuestionId = drawSingleQuestion(level, answered.questionIds, random);
  return putAttempt(data, { ...answered, questionIds: [...answered.questionIds, nextQuestionId] });
}

export function stopAttempt(data: AppData, now: Date): AppData {
  const attempt = findUnfinishedAttempt(data);
  return attempt ? finishAttempt(data, attempt, now) : data;
}

export function declineStop(data: AppData): AppData {
  const attempt = findUnfinishedAttempt(data);
  return attempt?.kind === 'test' ? putAttempt(data, { ...attempt, hasDeclinedStop: true }) : data;
}
