import { useState } from 'react';

import { MessageScreen } from '@/components/MessageScreen';
import { navigateBack } from '@/lib/navigation';
import { useAppData } from '@/state/store';

import { RunPlayer } from './RunPlayer';
import { listMissedExerciseIds } from '../logic/missedItems';
import { findRun } from '../logic/runs';

const TARGET = { kind: 'practise' } as const;

export function PractiseScreen() {
  // Read once: fixing the last item must lead to the summary, not to the empty state.
  const [hasExercises] = useState(() => {
    const data = useAppData.getState();
    return listMissedExerciseIds(data).length > 0 || findRun(data, TARGET) !== undefined;
  });
  if (hasExercises) return <RunPlayer target={TARGET} />;
  return (
    <MessageScreen
      icon="checkmark-done"
      tone="green"
      title="Nothing to practise"
      message="Exercises that you miss wait here until you get them right. Each one you fix earns 2 XP."
      actionLabel="Done"
      onAction={navigateBack}
    />
  );
}
