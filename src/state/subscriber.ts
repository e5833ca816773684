import { AppState } from 'react-native';
import { shallow } from 'zustand/shallow';

import { scheduleAfterFrame } from '@/lib/scheduleAfterFrame';

import type { AppData } from './schema';
import { useAppData } from './store';
import { useToday } from './today';

interface SubscriberOptions {
  /** Returns the values that `runTask` depends on. They are compared by identity. */
  selectInputs: (data: AppData) => unknown[];
  /** Reads the latest state itself, and must not reject. */
  runTask: () => Promise<void>;
}

/**
 * Runs a task after the first frame, then when its inputs or the date change and on each return to
 * the foreground. Runs never overlap: requests made during one run coalesce into a single rerun.
 */
export function startSubscriber({ selectInputs, runTask }: SubscriberOptions): () => void {
  let isActive = false;
  let isRunning = false;
  let isRunRequested = false;

  async function drainRequests(): Promise<void> {
    isRunning = true;
    while (isActive && isRunRequested) {
      isRunRequested = false;
      await runTask();
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) void drainRequests();
  }

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') requestRun();
  });
  const stopFunctions = [
    scheduleAfterFrame(() => {
      isActive = true;
      requestRun();
    }),
    useAppData.subscribe((data, previous) => {
      if (!shallow(selectInputs(data), selectInputs(previous))) requestRun();
    }),
    useToday.subscribe(requestRun),
  ];
  return () => {
    isActive = false;
    appStateSubscription.remove();
    stopFunctions.forEach((stop) => stop());
  };
}
