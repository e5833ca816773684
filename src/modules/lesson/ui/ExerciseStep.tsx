import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import type { Exercise } from '@/modules/course/data/schema';
import { isResponseComplete } from '@/modules/exercise/logic/responses';
import { ExerciseView } from '@/modules/exercise/ui/ExerciseView';
import { gradeExercise } from '@/modules/grading/logic/gradeExercise';
import type { ExerciseResponse } from '@/modules/grading/logic/types';

import { FeedbackSheet } from './FeedbackSheet';

interface ExerciseStepProps {
  exercise: Exercise;
  seed: number;
  checkedResponse: ExerciseResponse | null;
  onCheck: (response: ExerciseResponse) => void;
  onContinue: () => void;
  onSkipListening: () => void;
}

/** One exercise, from the empty input through Check to its feedback. */
export function ExerciseStep({
  exercise,
  seed,
  checkedResponse,
  onCheck,
  onContinue,
  onSkipListening,
}: ExerciseStepProps) {
  const [draft, setDraft] = useState<ExerciseResponse>();
  const feedback = useMemo(
    () => (checkedResponse ? gradeExercise(exercise, checkedResponse) : undefined),
    [exercise, checkedResponse]
  );

  function checkDraft(): void {
    if (!isResponseComplete(draft)) return;
    Keyboard.dismiss();
    onCheck(draft);
  }

  return (
    <>
      <ExerciseView
        exercise={exercise}
        seed={seed}
        response={checkedResponse ?? draft}
        feedback={feedback}
        secondaryAction={
          exercise.type === 'listening' && (
            <Button
              variant="link"
              tone="blue"
              icon="volume-mute"
              label="Can’t listen now"
              onPress={onSkipListening}
              hasTapGuard
            />
          )
        }
        onChange={setDraft}
        onSubmit={checkDraft}
      />
      {feedback ? (
        <FeedbackSheet exercise={exercise} feedback={feedback} onContinue={onContinue} />
      ) : (
        <Footer>
          <Button label="Check" isDisabled={!isResponseComplete(draft)} onPress={checkDraft} />
        </Footer>
      )}
    </>
  );
}
