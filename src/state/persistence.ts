import { create } from 'zustand';

import { saveAppData, type KeyValueStore, type Snapshot } from './storage';
import { useAppData } from './store';

export const useSaveStatus = create(() => ({ hasFailed: false }));

let target: { store: KeyValueStore; snapshot: Snapshot } | undefined;
let saveQueue = Promise.resolve(true);

async function saveLatestData(): Promise<boolean> {
  const data = useAppData.getState();
  if (!target || target.snapshot.sections === data) return true;
  try {
    target.snapshot = await saveAppData(target.store, target.snapshot, data);
    useSaveStatus.setState({ hasFailed: false });
    return true;
  } catch {
    useSaveStatus.setState({ hasFailed: true });
    return false;
  }
}

/**
 * Saves the latest data after any save in progress, and resolves to whether that succeeded.
 * Changes whose save failed stay in memory and are part of the next save.
 */
export function flushAppData(): Promise<boolean> {
  saveQueue = saveQueue.then(saveLatestData);
  return saveQueue;
}

/** Saves every change of the store until the returned function is called. */
export function startPersistence(store: KeyValueStore, snapshot: Snapshot): () => void {
  target = { store, snapshot };
  return useAppData.subscribe(() => void flushAppData());
}
