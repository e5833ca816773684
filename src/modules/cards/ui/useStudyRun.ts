import { useState } from 'react';
import { createStore, useStore } from 'zustand';

import { updateAppData, useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import type { Grade } from '../logic/sm2';
import { createStudyRun, gradeCard, undoGrade, type StudyStep } from '../logic/studyRun';

export function useStudyRun() {
  const [runStore] = useState(() =>
    createStore(() => createStudyRun(useAppData.getState(), useToday.getState()))
  );
  const run = useStore(runStore);

  function updateRun(transition: (step: StudyStep, now: Date) => StudyStep): void {
    // A second tap in the same frame still holds the previous `run`, and must not act on the next card.
    if (run !== runStore.getState()) return;
    updateAppData((data, now) => {
      const step = transition({ data, run }, now);
      runStore.setState(step.run, true);
      return step.data;
    });
  }

  return {
    run,
    submitGrade: (grade: Grade) => updateRun((step, now) => gradeCard(step, grade, now)),
    undoLastGrade: () => updateRun(undoGrade),
  };
}
