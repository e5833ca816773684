import { create } from 'zustand';

import { createInitialData } from './initialData';
import type { AppData } from './schema';

/** All learner data. `launchApp` fills it before the first screen renders. */
export const useAppData = create<AppData>(() => createInitialData(''));

/** Applies one pure transition. Everything that it changes is stored in one atomic write. */
export function updateAppData(transition: (data: AppData, now: Date) => AppData): void {
  useAppData.setState((data) => transition(data, new Date()), true);
}
