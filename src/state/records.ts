import { recordDataSchemas, type AppData, type RecordData, type RecordType } from './schema';

export const RECORD_TYPES = Object.keys(recordDataSchemas) as RecordType[];

export interface StoredRecord<Data> {
  updatedAt: number;
  /** The record has an edit that the server has not acknowledged. */
  isQueued: boolean;
  data: Data;
}

export type Collection<Type extends RecordType> = Record<string, StoredRecord<RecordData<Type>>>;
export type Collections = Pick<AppData, RecordType>;

/** Builds the collection of every record type. `buildCollection` must keep each type's data. */
export function buildCollections(
  buildCollection: (type: RecordType) => Collection<RecordType>
): Collections {
  return Object.fromEntries(
    RECORD_TYPES.map((type) => [type, buildCollection(type)])
  ) as Collections;
}

const SHARED_TYPES: RecordType[] = ['settings', 'missedItems', 'cards'];
const KEY_GETTERS: { [Type in RecordType]: (data: RecordData<Type>) => string } = {
  settings: ({ name }) => name,
  lessonResults: ({ lessonId }) => String(lessonId),
  reviewResults: ({ unitId }) => String(unitId),
  missedItems: ({ exerciseId }) => exerciseId,
  cards: ({ wordId, direction }) => `${wordId}:${direction}`,
  dayLogs: ({ date }) => date,
  achievements: ({ achievementId }) => achievementId,
  counters: ({ name }) => name,
};

/** Returns the id under which `deviceId` stores `data`. All devices share the ids of some types. */
export function createRecordId<Type extends RecordType>(
  type: Type,
  data: RecordData<Type>,
  deviceId: string
): string {
  const key = KEY_GETTERS[type](data);
  return SHARED_TYPES.includes(type) ? key : `${key}:${deviceId}`;
}

/** Returns whether an `id` from a file or the server is one that some device could give `data`. */
export function isValidRecordId<Type extends RecordType>(
  type: Type,
  id: string,
  data: RecordData<Type>
): boolean {
  const deviceId = id.slice(id.lastIndexOf(':') + 1);
  return id !== '__proto__' && id === createRecordId(type, data, deviceId);
}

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
