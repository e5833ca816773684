import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Adapters } from '@/adapters/AdaptersContext';
import type { SecureStore } from '@/adapters/secureStore';
import { getApiUrl } from '@/lib/api/client';
import type { AppData } from '@/state/schema';
import { useAppData } from '@/state/store';

import { startLiveUpdates } from './liveUpdates';
import { requestSync } from './syncStatus';
import { readToken } from './tokenStore';

/** Returns whether the change is an import, or a lesson, review or test passed on this device. */
function isSyncTrigger(data: AppData, previous: AppData): boolean {
  if (data.device.deviceId !== previous.device.deviceId) return true;
  const isDownload = data.sync !== previous.sync;
  const hasNewResult =
    data.lessonResults !== previous.lessonResults || data.reviewResults !== previous.reviewResults;
  return hasNewResult && !isDownload;
}

function subscribeToReconnection(onReconnect: () => void): () => void {
  // By default netinfo polls clients3.google.com on iOS, to tell whether the internet is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let previousState: { isConnected: boolean | null; type: string } | undefined;
  return NetInfo.addEventListener((state) => {
    const hasChanged =
      previousState && (!previousState.isConnected || previousState.type !== state.type);
    previousState = state;
    if (state.isConnected && hasChanged) onReconnect();
  });
}

/** Syncs now and on every trigger, until the returned function is called. */
function startSyncTriggers(secureStore: SecureStore): () => void {
  const triggerSync = () => void requestSync(secureStore);
  let stopLiveUpdates: (() => void) | undefined;

  function enterForeground(): void {
    triggerSync();
    stopLiveUpdates ??= startLiveUpdates({
      readToken: () => readToken(secureStore, useAppData.getState().sync.userId),
      onUpdate: triggerSync,
    });
  }

  function enterBackground(): void {
    stopLiveUpdates?.();
    stopLiveUpdates = undefined;
    // Sends card reviews and settings, which trigger no sync of their own.
    triggerSync();
  }

  if (AppState.currentState === 'background') triggerSync();
  else enterForeground();
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') enterForeground();
    if (state === 'background') enterBackground();
  });
  const unsubscribeFromNetwork = subscribeToReconnection(triggerSync);
  const unsubscribeFromData = useAppData.subscribe((data, previous) => {
    if (isSyncTrigger(data, previous)) triggerSync();
  });
  return () => {
    stopLiveUpdates?.();
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    unsubscribeFromData();
  };
}

/** Runs sync for as long as a session is active. Without one, nothing here touches the network. */
export function startSync({ secureStore }: Adapters): () => void {
  let stopTriggers: (() => void) | undefined;

  function followSession(): void {
    stopTriggers?.();
    const isActive = useAppData.getState().sync.session === 'active' && getApiUrl() !== undefined;
    stopTriggers = isActive ? startSyncTriggers(secureStore) : undefined;
  }

  followSession();
  const unsubscribe = useAppData.subscribe(({ sync }, previous) => {
    if (sync.session !== previous.sync.session) followSession();
  });
  return () => {
    unsubscribe();
    stopTriggers?.();
  };
}
