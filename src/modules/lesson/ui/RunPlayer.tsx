import { useState } from 'react';

import { LeaveGuard } from '@/components/LeaveGuard';
import { Screen } from '@/components/Screen';
import { loadExercise } from '@/modules/course/data/content';
import type { ExerciseResponse } from '@/modules/grading/logic/types';
import { useHapticFeedback } from '@/modules/settings/ui/useHapticFeedback';
import { updateAppData } from '@/state/store';

import { ExerciseStep } from './ExerciseStep';
import { LessonIntro } from './LessonIntro';
import { RunSummary } from './RunSummary';
import { RunTopBar } from './RunTopBar';
import { useRun } from './useRun';
import type { RunTarget } from '../data/schema';
import { advanceRun, skipListening, submitResponse } from '../logic/playRun';
import { deleteRun } from '../logic/runs';

const LEAVE_TEXTS: Record<RunTarget['kind'], { title: string; message: string }> = {
  lesson: {
    title: 'Leave this lesson?',
    message: 'It will start from the beginning next time. Your mistakes stay in Practise.',
  },
  review: {
    title: 'Leave this review?',
    message: 'It will start from the beginning next time. Your mistakes stay in Practise.',
  },
  practise: {
    title: 'Stop practising?',
    message: 'You keep the XP for what you have fixed. The rest will wait for you.',
  },
};

function RunAttempt({ target, onRestart }: { target: RunTarget; onRestart: () => void }) {
  const { run, updateRun } = useRun(target);
  const [hasStarted, setHasStarted] = useState(run.results.length > 0);
  const playHapticFeedback = useHapticFeedback();
  const [exerciseId] = run.queue;

  function checkResponse(response: ExerciseResponse): void {
    const { results } = updateRun((step, now) => submitResponse(step, response, now));
    playHapticFeedback(results.at(-1)?.isCorrect ?? false);
  }

  if (!exerciseId) return <RunSummary run={run} onRestart={onRestart} />;
  if (target.kind === 'lesson' && !hasStarted) {
    return <LessonIntro lessonId={target.lessonId} onStart={() => setHasStarted(true)} />;
  }

  const stepIndex = run.results.length - (run.response ? 1 : 0);
  return (
    <Screen>
      <RunTopBar run={run} />
      <ExerciseStep
        key={`${stepIndex}:${exerciseId}`}
        exercise={loadExercise(exerciseId)}
        seed={run.seed + stepIndex}
        checkedResponse={run.response}
        onCheck={checkResponse}
        onContinue={() => updateRun(advanceRun)}
        onSkipListening={() => updateRun(skipListening)}
      />
      <LeaveGuard
        {...LEAVE_TEXTS[target.kind]}
        onLeave={() => updateAppData((data) => deleteRun(data, target))}
      />
    </Screen>
  );
}

/** Plays a lesson, a unit review or Practise, from the first exercise to the summary. */
export function RunPlayer({ target }: { target: RunTarget }) {
  const [attemptCount, setAttemptCount] = useState(0);
  return (
    <RunAttempt
      key={attemptCount}
      target={target}
      onRestart={() => setAttemptCount(attemptCount + 1)}
    />
  );
}
