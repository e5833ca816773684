import { createContext, use } from 'react';

import type { BackupFiles } from './backupFiles';
import type { Haptics } from './haptics';
import type { Notifier } from './notifier';
import type { SecureStore } from './secureStore';
import type { Speech } from './speech';
import type { Widget } from './widget';

/** The device services that an entry point hands to the app. */
export interface Adapters {
  backupFiles: BackupFiles;
  haptics: Haptics;
  notifier: Notifier;
  secureStore: SecureStore;
  speech: Speech;
  widget: Widget;
}

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
