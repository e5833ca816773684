import * as z from 'zod';

import { buildCollections, isValidRecordId, type Collection } from '@/state/records';
import { recordDataSchemas, timestamp, type AppData, type RecordType } from '@/state/schema';

import { getRecordKey } from './queue';
import { SUMMARY_RECORD_TYPE } from './summary';
import type { SyncResponse, WireRecord } from '../data/protocol';

const downloadSchema = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: z.string().transform(Date.parse).pipe(timestamp),
  data: z.unknown(),
});
type Download = z.infer<typeof downloadSchema>;

function mergeCollection(
  type: RecordType,
  collection: Collection<RecordType>,
  acknowledged: WireRecord[],
  downloads: Download[]
): Collection<RecordType> {
  if (acknowledged.length === 0 && downloads.length === 0) return collection;
  const merged = { ...collection };
  for (const { id, updatedAt } of acknowledged) {
    // Every edit raises `updatedAt`, so an equal value means that the record is as it was sent.
    const record = merged[id];
    if (record?.updatedAt === Date.parse(updatedAt)) merged[id] = { ...record, isQueued: false };
  }
  for (const download of downloads) {
    const { id, updatedAt } = download;
    const { data } = recordDataSchemas[type].safeParse(download.data);
    if (data && isValidRecordId(type, id, data) && !merged[id]?.isQueued) {
      merged[id] = { updatedAt, isQueued: false, data };
    }
  }
  return merged;
}

/**
 * Takes the accepted uploads off the queue, stores the downloads and advances the cursor. A download
 * never replaces a queued record, and one of an unknown type or with invalid data is skipped.
 */
export function applyResponse(
  data: AppData,
  uploads: WireRecord[],
  response: SyncResponse
): AppData {
  const rejectedKeys = new Set(response.rejected.map(getRecordKey));
  const acknowledged = uploads.filter((record) => !rejectedKeys.has(getRecordKey(record)));
  const downloads = response.records.flatMap((json) => downloadSchema.safeParse(json).data ?? []);
  const collections = buildCollections((type) =>
    mergeCollection(
      type,
      data[type],
      acknowledged.filter((record) => record.type === type),
      downloads.filter((record) => record.type === type)
    )
  );

  const sync = { ...data.sync, since: response.lastSyncAt };
  const uploadedSummary = acknowledged.find(({ type }) => type === SUMMARY_RECORD_TYPE);
  if (uploadedSummary) {
    sync.summaryJson = JSON.stringify(uploadedSummary.data);
    sync.summaryUpdatedAt = Date.parse(uploadedSummary.updatedAt);
  }
  const downloadedSummary = downloads.find(({ type }) => type === SUMMARY_RECORD_TYPE);
  if (downloadedSummary) sync.summaryUpdatedAt = downloadedSummary.updatedAt;
  return { ...data, ...collections, sync };
}
