import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '@/adapters/AdaptersContext';
import { startReminders } from '@/modules/reminders/startReminders';
import { startSync } from '@/modules/sync/startSync';
import { startWidgetUpdates } from '@/modules/widget/startWidgetUpdates';
import { createDeviceId, setDeviceId, startDeviceIdMirror } from '@/state/deviceId';
import { startPersistence } from '@/state/persistence';
import type { LoadResult } from '@/state/storage';
import { updateAppData, useAppData } from '@/state/store';
import { startDateTracking } from '@/state/today';

export interface LaunchData extends LoadResult {
  hasOwnDeviceId: boolean;
}

/** Fills the store and starts everything that subscribes to it. Returns the function that stops them. */
export function startServices(adapters: Adapters, launchData: LaunchData): () => void {
  useAppData.setState(launchData.data, true);
  const stopFunctions = [
    startPersistence(AsyncStorage, launchData.snapshot),
    startDeviceIdMirror(adapters.secureStore),
    startDateTracking(),
  ];
  if (!launchData.hasOwnDeviceId) updateAppData((data) => setDeviceId(data, createDeviceId()));
  stopFunctions.push(startReminders(adapters), startWidgetUpdates(adapters), startSync(adapters));
  return () => stopFunctions.forEach((stop) => stop());
}
