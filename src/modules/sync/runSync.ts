import { isUnauthorized, NetworkError } from '@/lib/api/client';
import type { AppData } from '@/state/schema';

import type { SyncRequest, SyncResponse, WireRecord } from './data/protocol';
import { applyResponse } from './logic/applyResponse';
import { createBatch, getRecordKey } from './logic/queue';
import { expireSession } from './logic/session';
import { createSummaryRecord } from './logic/summary';

/** What a sync needs from the device that it runs on. */
export interface SyncEnvironment {
  getData(): AppData;
  updateData(transition: (data: AppData) => AppData): void;
  /** Resolves to whether the latest data is stored. */
  flushData(): Promise<boolean>;
  getNow(): Date;
  readToken(userId: string | null): Promise<string | undefined>;
  postSync(token: string, request: SyncRequest): Promise<SyncResponse>;
}

/** `cancelled` means that there is no session, or that it or the data was replaced meanwhile. */
export type SyncOutcome =
  'synced' | 'recordsRejected' | 'unreachable' | 'refused' | 'notStored' | 'expired' | 'cancelled';

/** Uploads the queue and downloads what is new, then uploads the summary. Run one at a time. */
export async function runSync(environment: SyncEnvironment): Promise<SyncOutcome> {
  const { getData, updateData, flushData, getNow, readToken, postSync } = environment;
  // Signing in or out and importing all replace the `sync` section, which makes this run stale.
  let ownSync = getData().sync;
  const isStale = () => getData().sync !== ownSync;
  const rejectedKeys = new Set<string>();
  let hasMore = true;
  let isSummarySent = false;

  function takeUploads(): WireRecord[] | undefined {
    const batch = createBatch(getData(), rejectedKeys);
    if (hasMore || batch.length > 0) return batch;
    const summary = isSummarySent ? undefined : createSummaryRecord(getData(), getNow());
    isSummarySent = true;
    return summary && [summary];
  }

  async function exchangeRecords(token: string): Promise<SyncOutcome> {
    for (let records = takeUploads(); records; records = takeUploads()) {
      // An upload that a kill then undid locally would be overwritten by this device's next edit.
      const isStored = await flushData();
      if (isStale()) return 'cancelled';
      if (!isStored) return 'notStored';
      const response = await postSync(token, { since: ownSync.since, records });
      if (isStale()) return 'cancelled';
      updateData((data) => applyResponse(data, records, response));
      ownSync = getData().sync;
      hasMore = response.hasMore;
      // A rejected record stays queued for the next sync, but not for this one.
      for (const record of response.rejected) rejectedKeys.add(getRecordKey(record));
    }
    updateData((data) => ({ ...data, sync: { ...data.sync, lastSyncAt: getNow().getTime() } }));
    return rejectedKeys.size > 0 ? 'recordsRejected' : 'synced';
  }

  if (ownSync.session !== 'active') return 'cancelled';
  try {
    const token = await readToken(ownSync.userId);
    if (token) return await exchangeRecords(token);
  } catch (error) {
    if (error instanceof NetworkError) return isStale() ? 'cancelled' : 'unreachable';
    if (!isUnauthorized(error)) return isStale() ? 'cancelled' : 'refused';
  }
  if (isStale()) return 'cancelled';
  updateData(expireSession);
  return 'expired';
}
