import { memoizeByReference } from '@/lib/memoize';
import { hasExercise } from '@/modules/course/data/outline';
import { listRecordData, putRecords } from '@/state/records';
import type { AppData } from '@/state/schema';

const listOpenItemIds = memoizeByReference((records: AppData['missedItems']) =>
  listRecordData(records)
    .filter((item) => !item.isFixed && hasExercise(item.exerciseId))
    .sort((first, second) => second.missedAt - first.missedAt)
    .map((item) => item.exerciseId)
);

/** Returns the missed exercises that this release's course has, the most recent first. */
export function listMissedExerciseIds(data: AppData): string[] {
  return listOpenItemIds(data.missedItems);
}

export function isMissed(data: AppData, exerciseId: string): boolean {
  return data.missedItems[exerciseId]?.data.isFixed === false;
}

export function addMissedItem(data: AppData, exerciseId: string, now: Date): AppData {
  const previous = isMissed(data, exerciseId) ? data.missedItems[exerciseId]?.data : undefined;
  const item = {
    exerciseId,
    missedAt: now.getTime(),
    attempts: (previous?.attempts ?? 0) + 1,
    isFixed: false,
  };
  return putRecords(data, 'missedItems', { [exerciseId]: item }, now);
}

export function fixMissedItem(data: AppData, exerciseId: string, now: Date): AppData {
  const item = data.missedItems[exerciseId]?.data;
  if (!item || item.isFixed) return data;
  return putRecords(data, 'missedItems', { [exerciseId]: { ...item, isFixed: true } }, now);
}
