import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AdaptersContext, type Adapters } from '@/adapters/AdaptersContext';
import { TAP_GUARD_MS } from '@/components/useTapGuard';
import type { AppData } from '@/state/schema';

import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { NOW } from './learner';
import { serializeAppData } from './memoryStore';

export async function advanceTime(milliseconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Launches the real routes at `path` on whatever AsyncStorage holds. Timers are fake. */
export async function launchApp(adapters: Adapters, path = '/', now = NOW): Promise<void> {
  jest.useFakeTimers({ now });
  renderRouter('./src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTime(0);
}

export async function storeAppData(data: AppData): Promise<void> {
  await AsyncStorage.multiSet(Object.entries(await serializeAppData(data)));
}

export async function renderApp(data: AppData, path = '/', now = NOW): Promise<FakeAdapters> {
  const adapters = createFakeAdapters(data.device.deviceId);
  await storeAppData(data);
  await launchApp(adapters, path, now);
  return adapters;
}

/** Presses a button deliberately: after any tap guard has passed. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await advanceTime(TAP_GUARD_MS);
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}
