import { loadExercise } from '@/modules/course/data/content';
import { mergeLessonResults } from '@/modules/course/logic/progress';
import { isResponseCorrect } from '@/modules/grading/logic/gradeExercise';
import type { ExerciseResponse } from '@/modules/grading/logic/types';
import { incrementCounter } from '@/modules/motivation/logic/counters';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { getDeviceRecordId, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

import { addMissedItem, fixMissedItem, isMissed } from './missedItems';
import { deleteRun, putRun } from './runs';
import { getAccuracy, getCompletionXp, isPassed } from './score';
import type { Run } from '../data/schema';

const PRACTISE_ITEM_XP = 2;
/** A longer gap between two actions is a break, and adds only this much to the run's time. */
const MAX_STEP_MS = 90_000;

/** The data and the run after an action. A run with an empty queue is finished and no longer stored. */
export interface RunStep {
  data: AppData;
  run: Run;
}

function addElapsedTime(run: Run, now: Date): Run {
  const stepMs = Math.min(MAX_STEP_MS, Math.max(0, now.getTime() - run.lastActiveAt));
  return { ...run, elapsedMs: run.elapsedMs + stepMs, lastActiveAt: now.getTime() };
}

/** Grades the exercise on screen and saves the miss or the fix. A repeated call changes nothing. */
export function submitResponse(
  { data, run }: RunStep,
  response: ExerciseResponse,
  now: Date
): RunStep {
  const [exerciseId] = run.queue;
  if (!exerciseId || run.response) return { data, run };

  const isCorrect = isResponseCorrect(loadExercise(exerciseId), response);
  const isPractise = run.target.kind === 'practise';
  const xp = isPractise && isCorrect && isMissed(data, exerciseId) ? PRACTISE_ITEM_XP : 0;
  const nextRun: Run = {
    ...addElapsedTime(run, now),
    queue: isPractise && !isCorrect ? [...run.queue, exerciseId] : run.queue,
    response,
    results: [...run.results, { exerciseId, isCorrect }],
    xp: run.xp + xp,
  };

  let nextData = putRun(data, nextRun);
  nextData = isCorrect
    ? fixMissedItem(nextData, exerciseId, now)
    : addMissedItem(nextData, exerciseId, now);
  if (xp > 0)
    nextData = applyXpEvent(incrementCounter(nextData, 'missedItemsFixed', now), { xp }, now);
  return { data: nextData, run: nextRun };
}

function putLessonResult(data: AppData, lessonId: number, accuracy: number, now: Date): AppData {
  const recordId = getDeviceRecordId(data, lessonId);
  const result = mergeLessonResults(data.lessonResults[recordId]?.data, {
    lessonId,
    bestAccuracy: accuracy,
    completedAt: now.getTime(),
  });
  return putRecords(data, 'lessonResults', { [recordId]: result }, now);
}

function putReviewResult(data: AppData, unitId: number, accuracy: number, now: Date): AppData {
  const recordId = getDeviceRecordId(data, unitId);
  const previous = data.reviewResults[recordId]?.data;
  const result = {
    unitId,
    bestAccuracy: Math.max(accuracy, previous?.bestAccuracy ?? 0),
    completedAt: previous?.completedAt ?? now.getTime(),
  };
  return putRecords(data, 'reviewResults', { [recordId]: result }, now);
}

function finishRun({ data, run }: RunStep, now: Date): RunStep {
  const { target } = run;
  const dataWithoutRun = deleteRun(data, target);
  if (target.kind === 'practise' || !isPassed(run)) return { data: dataWithoutRun, run };

  const xp = getCompletionXp(run);
  const dataWithResult =
    target.kind === 'lesson'
      ? putLessonResult(dataWithoutRun, target.lessonId, getAccuracy(run), now)
      : putReviewResult(dataWithoutRun, target.unitId, getAccuracy(run), now);
  const lessons = target.kind === 'lesson' ? 1 : 0;
  return { data: applyXpEvent(dataWithResult, { xp, lessons }, now), run: { ...run, xp } };
}

function replaceQueue({ data, run }: RunStep, queue: string[], now: Date): RunStep {
  const nextRun = { ...addElapsedTime(run, now), queue, response: null };
  if (queue.length === 0) return finishRun({ data, run: nextRun }, now);
  return { data: putRun(data, nextRun), run: nextRun };
}

/** Moves past the feedback, and finishes the run after its last exercise. A repeated call changes nothing. */
export function advanceRun(step: RunStep, now: Date): RunStep {
  return step.run.response ? replaceQueue(step, step.run.queue.slice(1), now) : step;
}

/** Drops the remaining listening exercises, which then count neither way. */
export function skipListening(step: RunStep, now: Date): RunStep {
  const queue = step.run.queue.filter(
    (exerciseId) => loadExercise(exerciseId).type !== 'listening'
  );
  return step.run.response || queue.length === step.run.queue.length
    ? step
    : replaceQueue(step, queue, now);
}
