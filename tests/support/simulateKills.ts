import type { AppData } from '@/state/schema';
import { loadAppData, saveAppData } from '@/state/storage';

import { createMemoryStore, serializeAppData } from './memoryStore';

/** Saves `after` over `before` with a kill after each key write in turn, and returns what each relaunch loads. */
export async function simulateKills(before: AppData, after: AppData): Promise<AppData[]> {
  const storedValues = await serializeAppData(before);
  const { slots } = (await loadAppData(createMemoryStore(storedValues))).snapshot;
  const maxWriteCount = 2 * Object.keys(after).length + 1;
  const loadedStates: AppData[] = [];
  for (let writeLimit = 0; writeLimit <= maxWriteCount; writeLimit += 1) {
    const store = createMemoryStore(storedValues, writeLimit);
    await saveAppData(store, { slots, sections: before }, after).catch(() => undefined);
    loadedStates.push((await loadAppData(store)).data);
  }
  return loadedStates;
}
