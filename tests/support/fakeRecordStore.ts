import type { SyncRequest, SyncResponse, WireRecord } from '@/modules/sync/data/protocol';
import { getRecordKey } from '@/modules/sync/logic/queue';

/** One profile's last-write-wins store, in memory, with the protocol of the real `POST /sync`. */
export class FakeRecordStore {
  /** Uploads with these ids are rejected. */
  readonly rejectedIds = new Set<string>();
  writeCount = 0;
  private readonly rows = new Map<string, { record: WireRecord; serverTimestamp: number }>();
  private serverTimestamp = 0;
  private readonly pageSize: number;

  constructor(pageSize = 2000) {
    this.pageSize = pageSize;
  }

  listRecords(type: string): WireRecord[] {
    return [...this.rows.values()]
      .map((row) => row.record)
      .filter((record) => record.type === type);
  }

  syncRecords({ since, records: uploads }: SyncRequest): SyncResponse {
    this.serverTimestamp += 1;
    const rejected = uploads.filter(({ id }) => this.rejectedIds.has(id));
    const storedWinners = uploads
      .filter(({ id }) => !this.rejectedIds.has(id))
      .flatMap((upload) => this.writeRecord(upload) ?? []);

    const changedRows = [...this.rows.values()]
      .filter(({ serverTimestamp }) => serverTimestamp > (since ? Date.parse(since) : 0))
      .filter(({ serverTimestamp }) => serverTimestamp < this.serverTimestamp)
      .sort((first, second) => first.serverTimestamp - second.serverTimestamp);
    const pageEnd = changedRows[this.pageSize - 1]?.serverTimestamp ?? this.serverTimestamp;
    const page = changedRows.filter(({ serverTimestamp }) => serverTimestamp <= pageEnd);
    const hasMore = page.length < changedRows.length;
    return {
      records: [...new Set([...page.map((row) => row.record), ...storedWinners])],
      lastSyncAt: new Date(hasMore ? pageEnd : this.serverTimestamp).toISOString(),
      rejected: rejected.map(({ type, id }) => ({ type, id, reason: 'Rejected by the test.' })),
      hasMore,
    };
  }

  /** Returns the stored record if `upload` loses to it. */
  private writeRecord(upload: WireRecord): WireRecord | undefined {
    const stored = this.rows.get(getRecordKey(upload))?.record;
    if (stored && Date.parse(stored.updatedAt) >= Date.parse(upload.updatedAt)) return stored;
    this.rows.set(getRecordKey(upload), { record: upload, serverTimestamp: this.serverTimestamp });
    this.writeCount += 1;
    return undefined;
  }
}
