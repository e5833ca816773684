import { hasExercise } from '@/modules/course/data/outline';
import type { AppData } from '@/state/schema';

import type { Run, RunTarget } from '../data/schema';

function getRunKey(target: RunTarget): string {
  if (target.kind === 'practise') return target.kind;
  return `${target.kind}:${target.kind === 'lesson' ? target.lessonId : target.unitId}`;
}

/** A stored run cannot resume if an app update removed one of its exercises. */
function isResumable(run: Run): boolean {
  return run.queue.every(hasExercise);
}

export function findRun(data: AppData, target: RunTarget): Run | undefined {
  const run = data.runs[getRunKey(target)];
  return run && isResumable(run) ? run : undefined;
}

export function findLatestRun(data: AppData): Run | undefined {
  return Object.values(data.runs)
    .filter(isResumable)
    .sort((first, second) => second.lastActiveAt - first.lastActiveAt)[0];
}

export function putRun(data: AppData, run: Run): AppData {
  return { ...data, runs: { ...data.runs, [getRunKey(run.target)]: run } };
}

export function deleteRun(data: AppData, target: RunTarget): AppData {
  const runKey = getRunKey(target);
  if (!data.runs[runKey]) return data;
  const entries = Object.entries(data.runs).filter(([key]) => key !== runKey);
  return { ...data, runs: Object.fromEntries(entries) };
}
