import { useAdapters } from '@/adapters/AdaptersContext';
import { useAppData } from '@/state/store';

import { getSettings } from '../logic/settings';

/** Returns a function that plays the right or wrong pulse, unless haptics are off. */
export function useHapticFeedback(): (isCorrect: boolean) => void {
  const { haptics } = useAdapters();
  const isEnabled = useAppData((data) => getSettings(data).haptics);
  return (isCorrect) => {
    // `playFeedback` rejects where haptics are unavailable, which needs no message.
    if (isEnabled) haptics.playFeedback(isCorrect ? 'success' : 'error').catch(() => undefined);
  };
}
