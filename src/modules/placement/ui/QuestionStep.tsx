import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { loadExercise } from '@/modules/course/data/content';
import { isResponseComplete } from '@/modules/exercise/logic/responses';
import { ExerciseView } from '@/modules/exercise/ui/ExerciseView';
import type { ExerciseResponse } from '@/modules/grading/logic/types';
import { updateAppData } from '@/state/store';

import { answerQuestion } from '../logic/answerQuestion';

interface QuestionStepProps {
  questionId: string;
  seed: number;
  isLast: boolean;
}

export function QuestionStep({ questionId, seed, isLast }: QuestionStepProps) {
  const [draft, setDraft] = useState<ExerciseResponse>();

  function submitAnswer(response: ExerciseResponse | null): void {
    updateAppData((data, now) => answerQuestion(data, { questionId, response }, now, Math.random));
  }

  function submitDraft(): void {
    if (isResponseComplete(draft)) submitAnswer(draft);
  }

  return (
    <>
      <ExerciseView
        isTest
        exercise={loadExercise(questionId)}
        seed={seed}
        response={draft}
        onChange={setDraft}
        onSubmit={submitDraft}
      />
      <Footer style={styles.footer}>
        <Button
          label="I don’t know"
          variant="outline"
          tone="blue"
          onPress={() => submitAnswer(null)}
          hasTapGuard
          style={styles.button}
        />
        <Button
          label={isLast ? 'Finish' : 'Next'}
          tone="blue"
          isDisabled={!isResponseComplete(draft)}
          onPress={submitDraft}
          style={styles.button}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  button: { flex: 1 },
});
