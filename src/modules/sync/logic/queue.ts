import { RECORD_TYPES } from '@/state/records';
import type { AppData } from '@/state/schema';

import type { WireRecord } from '../data/protocol';

export const MAX_BATCH_SIZE = 500;

/** Identifies a record across types. */
export function getRecordKey({ type, id }: { type: string; id: string }): string {
  return `${type}/${id}`;
}

export function countQueuedRecords(data: AppData): number {
  return RECORD_TYPES.flatMap((type) => Object.values(data[type])).filter(
    (record) => record.isQueued
  ).length;
}

/** Returns up to `MAX_BATCH_SIZE` queued records whose keys are not in `excludedKeys`. */
export function createBatch(data: AppData, excludedKeys: ReadonlySet<string>): WireRecord[] {
  const batch: WireRecord[] = [];
  for (const type of RECORD_TYPES) {
    for (const [id, record] of Object.entries(data[type])) {
      if (!record.isQueued || excludedKeys.has(getRecordKey({ type, id }))) continue;
      batch.push({
        type,
        id,
        updatedAt: new Date(record.updatedAt).toISOString(),
        data: record.data,
      });
      if (batch.length === MAX_BATCH_SIZE) return batch;
    }
  }
  return batch;
}
