/** Builds learner data through the app's own transitions. */
import { createRandomSource } from '@/lib/random';
import { loadExercise } from '@/modules/course/data/content';
import type { Level } from '@/modules/course/data/levels';
import { getCorrectResponse } from '@/modules/grading/logic/gradeExercise';
import type { ExerciseResponse } from '@/modules/grading/logic/types';
import type { RunTarget } from '@/modules/lesson/data/schema';
import { createRun } from '@/modules/lesson/logic/createRun';
import { addMissedItem } from '@/modules/lesson/logic/missedItems';
import { advanceRun, submitResponse, type RunStep } from '@/modules/lesson/logic/playRun';
import { completeOnboarding } from '@/modules/onboarding/logic/onboarding';
import { answerQuestion, getCurrentQuestionId } from '@/modules/placement/logic/answerQuestion';
import { startSkipTest } from '@/modules/placement/logic/startAttempt';
import { DEFAULT_SETTINGS } from '@/modules/settings/logic/settings';
import { createInitialData } from '@/state/initialData';
import type { AppData } from '@/state/schema';

export const NOW = new Date(2027, 0, 13, 12);

/** Returns the data of a learner who has just finished onboarding. */
export function createLearner(deviceId = 'device1'): AppData {
  return completeOnboarding(createInitialData(deviceId), DEFAULT_SETTINGS);
}

export function createResponse(exerciseId: string, isCorrect: boolean): ExerciseResponse {
  const exercise = loadExercise(exerciseId);
  const response = getCorrectResponse(exercise);
  if (isCorrect) return response;
  switch (response.kind) {
    case 'text':
      return { kind: 'text', text: 'bilmem' };
    case 'choice':
      return {
        kind: 'choice',
        option:
          ('options' in exercise &&
            exercise.options.find((option) => option !== response.option)) ||
          '',
      };
    case 'sequence':
      return {
        kind: 'sequence',
        items:
          exercise.type === 'suffix'
            ? [Object.keys(exercise.chips).find((chip) => !response.items.includes(chip))!]
            : response.items.slice(0, 1),
      };
    case 'cells':
      return { kind: 'cells', cells: ['bilmem', ...response.cells.slice(1)] };
    case 'pairs':
      return { kind: 'pairs', mistakeCount: 1 };
  }
}

export function startRun(data: AppData, target: RunTarget, now = NOW): RunStep {
  return { data, run: createRun(data, target, now, createRandomSource(1)) };
}

/** Answers the exercise on screen and continues. */
export function playExercise(step: RunStep, isCorrect: boolean, now = NOW): RunStep {
  return advanceRun(submitResponse(step, createResponse(step.run.queue[0]!, isCorrect), now), now);
}

/** Plays a run to its end, with its first `wrongCount` answers wrong. */
export function playRun(data: AppData, target: RunTarget, wrongCount = 0, now = NOW): RunStep {
  let step = startRun(data, target, now);
  while (step.run.queue.length > 0)
    step = playExercise(step, step.run.results.length >= wrongCount, now);
  return step;
}

export function playLesson(data: AppData, lessonId: number, wrongCount = 0, now = NOW): AppData {
  return playRun(data, { kind: 'lesson', lessonId }, wrongCount, now).data;
}

/** Plays lessons 1 to `lessonCount` without a mistake. */
export function playLessons(data: AppData, lessonCount: number, now = NOW): AppData {
  let nextData = data;
  for (let lessonId = 1; lessonId <= lessonCount; lessonId += 1)
    nextData = playLesson(nextData, lessonId, 0, now);
  return nextData;
}

/** Answers up to `questionCount` questions of the stored attempt, the first `correctCount` rightly. */
export function answerAttempt(
  data: AppData,
  correctCount: number,
  questionCount = Infinity
): AppData {
  const random = createRandomSource(1);
  let nextData = data;
  for (let index = 0; index < questionCount; index += 1) {
    const questionId = getCurrentQuestionId(nextData.placement.attempt!);
    if (!questionId) break;
    nextData = answerQuestion(
      nextData,
      { questionId, response: createResponse(questionId, index < correctCount) },
      NOW,
      random
    );
  }
  return nextData;
}

export function takeSkipTest(data: AppData, level: Level, correctCount: number): AppData {
  return answerAttempt(startSkipTest(data, level, createRandomSource(1)), correctCount);
}

/** Returns a learner whose Practise queue holds exactly `exerciseIds`, in that order. */
export function createLearnerWithMisses(exerciseIds: string[]): AppData {
  return exerciseIds.reduce(
    (data, exerciseId, index) => addMissedItem(data, exerciseId, new Date(NOW.getTime() + index)),
    createLearner()
  );
}
