import { create } from 'zustand';

import type { SecureStore } from '@/adapters/secureStore';
import { flushAppData } from '@/state/persistence';
import { updateAppData, useAppData } from '@/state/store';

import { postSync } from './api';
import { runSync, type SyncOutcome } from './runSync';
import { readToken } from './tokenStore';

export interface SyncStatus {
  isSyncing: boolean;
  /** How the last sync since launch ended. */
  outcome?: SyncOutcome;
}

export const useSyncStatus = create<SyncStatus>(() => ({ isSyncing: false }));

let isSyncRequested = false;

/** Starts a sync. Any number of requests during a sync cause one more after it. Never rejects. */
export async function requestSync(secureStore: SecureStore): Promise<void> {
  isSyncRequested = true;
  if (useSyncStatus.getState().isSyncing) return;
  useSyncStatus.setState({ isSyncing: true });
  let outcome: SyncOutcome | undefined;
  while (isSyncRequested) {
    isSyncRequested = false;
    outcome = await runSync({
      getData: useAppData.getState,
      updateData: updateAppData,
      flushData: flushAppData,
      getNow: () => new Date(),
      readToken: (userId) => readToken(secureStore, userId),
      postSync,
    });
  }
  useSyncStatus.setState({ isSyncing: false, outcome });
}
