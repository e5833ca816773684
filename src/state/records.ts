import type { AppData, RecordData, RecordType } from './schema';

export interface StoredRecord<Data> {
  updatedAt: number;
  /** The record has an edit that the server has not acknowledged. */
  isQueued: boolean;
  data: Data;
}

export type Collection<Type extends RecordType> = Record<string, StoredRecord<RecordData<Type>>>;

/** Returns the id of this device's share of `key`. Devices never edit each other's shares. */
export function getDeviceRecordId(data: AppData, key: string | number): string {
  return `${key}:${data.device.deviceId}`;
}

/** Stores local edits by record id. Each is dated after its predecessor, even if the clock went back. */
export function putRecords<Type extends RecordType>(
  data: AppData,
  type: Type,
  edits: Record<string, RecordData<Type>>,
  now: Date
): AppData {
  if (Object.keys(edits).length === 0) return data;
  const collection = { ...data[type] } as Collection<Type>;
  for (const [id, recordData] of Object.entries(edits)) {
    const updatedAt = Math.max(now.getTime(), (collection[id]?.updatedAt ?? 0) + 1);
    collection[id] = { updatedAt, isQueued: true, data: recordData };
  }
  return { ...data, [type]: collection };
}

export function listRecordData<Data>(collection: Record<string, StoredRecord<Data>>): Data[] {
  return Object.values(collection).map((record) => record.data);
}
