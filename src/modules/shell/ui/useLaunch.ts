import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import { isOwnDeviceId } from '@/state/deviceId';
import { loadAppData, NewerVersionError, setAsideValues } from '@/state/storage';

import { startServices } from '../services';

export type LaunchProblem = 'damaged' | 'newerVersion' | 'unavailable';

interface Launch {
  status: 'loading' | 'ready' | LaunchProblem;
  /** Loads again. With `isDamageAccepted`, unreadable data is set aside and the rest is used. */
  retryLaunch: (options: { isDamageAccepted: boolean }) => void;
}

/** Loads the stored data and starts the services. Nothing is written while a problem is shown. */
export function useLaunch(): Launch {
  const adapters = useAdapters();
  const [status, setStatus] = useState<Launch['status']>('loading');
  const [request, retryLaunch] = useState({ isDamageAccepted: false });

  useEffect(() => {
    let isCancelled = false;
    let stopServices: (() => void) | undefined;

    async function launchApp(): Promise<void> {
      const result = await loadAppData(AsyncStorage);
      const isDamaged = Object.keys(result.unreadableValues).length > 0;
      if (isDamaged && !request.isDamageAccepted) return setStatus('damaged');
      await setAsideValues(AsyncStorage, result.unreadableValues, new Date());
      const { deviceId } = result.data.device;
      const hasOwnDeviceId = !isDamaged && (await isOwnDeviceId(adapters.secureStore, deviceId));
      if (isCancelled) return;
      stopServices = startServices(adapters, { ...result, hasOwnDeviceId });
      setStatus('ready');
    }

    launchApp().catch((error: unknown) => {
      setStatus(error instanceof NewerVersionError ? 'newerVersion' : 'unavailable');
    });
    return () => {
      isCancelled = true;
      stopServices?.();
    };
  }, [adapters, request]);

  return { status, retryLaunch };
}
