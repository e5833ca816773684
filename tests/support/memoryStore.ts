import type { AppData } from '@/state/schema';
import { saveAppData, type KeyValueStore } from '@/state/storage';

export interface MemoryStore extends KeyValueStore {
  values: Record<string, string>;
}

/** A key-value store that refuses every change after `writeLimit` of them, as if the app was killed. */
export function createMemoryStore(
  initialValues: Record<string, string> = {},
  writeLimit = Infinity
): MemoryStore {
  const values = { ...initialValues };
  let writeCount = 0;
  function countWrite() {
    writeCount += 1;
    if (writeCount > writeLimit)
      throw new Error(`Write ${writeCount} exceeds writeLimit ${writeLimit}`);
  }
  return {
    values,
    getItem: async (key) => values[key] ?? null,
    setItem: async (key, value) => {
      countWrite();
      values[key] = value;
    },
    removeItem: async (key) => {
      countWrite();
      delete values[key];
    },
  };
}

/** Returns the keys and values that store `data`. */
export async function serializeAppData(data: AppData): Promise<Record<string, string>> {
  const store = createMemoryStore();
  await saveAppData(store, { slots: {}, sections: {} }, data);
  return store.values;
}
