import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { updateAppData, useAppData } from '@/state/store';

import type { Run, RunTarget } from '../data/schema';
import { createRun } from '../logic/createRun';
import type { RunStep } from '../logic/playRun';
import { findRun } from '../logic/runs';

export type RunTransition = (step: RunStep, now: Date) => RunStep;

interface RunController {
  run: Run;
  /** Applies `transition` to the latest run and returns the result. */
  updateRun: (transition: RunTransition) => Run;
}

function loadRun(target: RunTarget): Run {
  const data = useAppData.getState();
  return findRun(data, target) ?? createRun(data, target, new Date(), Math.random);
}

/** Resumes the stored run for `target`, or creates one. */
export function useRun(target: RunTarget): RunController {
  // A store of its own, so that two taps in one frame each see the result of the tap before.
  const [runStore] = useState(() => createStore<Run>(() => loadRun(target)));
  return {
    run: useStore(runStore),
    updateRun: (transition) => {
      updateAppData((data, now) => {
        const step = transition({ data, run: runStore.getState() }, now);
        runStore.setState(step.run, true);
        return step.data;
      });
      return runStore.getState();
    },
  };
}
