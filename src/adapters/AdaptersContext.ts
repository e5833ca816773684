import { createContext, use } from 'react';

import type { Haptics } from './haptics';
import type { SecureStore } from './secureStore';
import type { Speech } from './speech';

/** The device services that an entry point hands to the app. */
export interface Adapters {
  haptics: Haptics;
  secureStore: SecureStore;
  speech: Speech;
}

export const AdaptersContext = createContext<Adapters | undefined>(undefined);

export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext provider');
  return adapters;
}
