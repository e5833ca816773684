import { useCallback, useEffect, useState } from 'react';

import { toLocalDate } from '@/lib/dates';
import { useAppData } from '@/state/store';

import { CelebrationBanner } from './CelebrationBanner';
import { findCelebration, mergeCelebrations, type Celebration } from '../logic/celebration';

/** Shows a banner over any screen when XP earned here meets the goal or unlocks an achievement. */
export function CelebrationOverlay() {
  const [celebration, setCelebration] = useState<Celebration>();
  const clearCelebration = useCallback(() => setCelebration(undefined), []);
  useEffect(
    () =>
      useAppData.subscribe((after, before) => {
        if (after.dayLogs === before.dayLogs) return;
        const next = findCelebration(before, after, toLocalDate(new Date()));
        if (next) setCelebration((shown) => mergeCelebrations(shown, next));
      }),
    []
  );
  return celebration && <CelebrationBanner celebration={celebration} onHidden={clearCelebration} />;
}
