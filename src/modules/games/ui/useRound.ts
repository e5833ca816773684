import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { loadWords } from '@/modules/cards/data/words';
import { getMetWordIds } from '@/modules/cards/logic/metWords';
import { updateAppData, useAppData } from '@/state/store';

import { recordRound } from '../logic/results';
import { advanceClock, createRound, pauseRound, type Round } from '../logic/round';

const TICK_INTERVAL_MS = 100;

export interface RoundController {
  /** Changes on every tick, so components subscribe with a selector. */
  roundStore: StoreApi<Round>;
  updateRound: (transition: (round: Round) => Round) => void;
}

/** Starts a round, runs its clock, pauses it in the background and records it when it finishes. */
export function useRound(): RoundController {
  const [roundStore] = useState(() =>
    createStore(() => createRound(loadWords(), getMetWordIds(useAppData.getState()), Math.random))
  );

  const updateRound = useCallback<RoundController['updateRound']>(
    (transition) => {
      if (roundStore.getState().phase === 'finished') return;
      roundStore.setState(transition, true);
      const { phase, answers } = roundStore.getState();
      if (phase === 'finished') updateAppData((data, now) => recordRound(data, answers, now));
    },
    [roundStore]
  );

  useEffect(() => {
    let previousTickTime = performance.now();
    const timer = setInterval(() => {
      const tickTime = performance.now();
      updateRound((round) => advanceClock(round, tickTime - previousTickTime, Math.random));
      previousTickTime = tickTime;
      if (roundStore.getState().phase === 'finished') clearInterval(timer);
    }, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => {
      // Timers may stop in the background, and that gap is not playing time.
      previousTickTime = performance.now();
      if (status !== 'active') updateRound(pauseRound);
    });
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [roundStore, updateRound]);

  return { roundStore, updateRound };
}
