import { useIsFocused } from 'expo-router';

import type { AppData } from '@/state/schema';
import { useAppData } from '@/state/store';

/**
 * Returns all learner data, but follows its changes only while the screen is focused. A tab stays
 * mounted under the player, where redrawing its charts would slow every answer.
 */
export function useFocusedAppData(): AppData {
  const isFocused = useIsFocused();
  return useAppData((data) => (isFocused ? data : undefined)) ?? useAppData.getState();
}
