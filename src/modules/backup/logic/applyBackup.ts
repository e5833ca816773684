import { hasSession, resetCursor } from '@/modules/sync/logic/session';
import { createInitialData } from '@/state/initialData';
import { buildCollections, type Collection, type Collections } from '@/state/records';
import type { AppData, RecordType } from '@/state/schema';

import type { Backup } from './parseBackup';

/** Adds the edits that the server has not seen, unless `imported` has a version at least as new. */
function addQueuedRecords(imported: Collections, data: AppData): Collections {
  return buildCollections((type) => {
    const collection: Collection<RecordType> = { ...imported[type] };
    for (const [id, record] of Object.entries(data[type])) {
      if (record.isQueued && record.updatedAt > (collection[id]?.updatedAt ?? -1)) {
        collection[id] = record;
      }
    }
    return collection;
  });
}

/**
 * Replaces the learner's progress and ends onboarding. `newDeviceId` keeps later edits from
 * overwriting totals that the old id has on the server.
 */
export function applyBackup(data: AppData, backup: Backup, newDeviceId: string): AppData {
  return {
    ...createInitialData(newDeviceId),
    ...(hasSession(data) ? addQueuedRecords(backup.records, data) : backup.records),
    device: { deviceId: newDeviceId, hasOnboarded: true, reminderOn: backup.reminderOn },
    sync: resetCursor(data.sync),
  };
}
