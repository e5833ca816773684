import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import type { Word } from '@/modules/course/data/schema';
import { getCounterBest } from '@/modules/motivation/logic/counters';
import { useHapticFeedback } from '@/modules/settings/ui/useHapticFeedback';
import { useAppData } from '@/state/store';

import { RoundCountdown } from './RoundCountdown';
import { RoundQuestion } from './RoundQuestion';
import { RoundSummary } from './RoundSummary';
import { RoundTopBar } from './RoundTopBar';
import { useRound } from './useRound';
import { getScore } from '../logic/results';
import { finishRound, pauseRound, resumeRound, selectOption } from '../logic/round';

/** Outlasts a tap that was aimed at an option as the time ran out. */
const SUMMARY_DELAY_MS = 1000;

interface RoundPlayerProps {
  onRestart: () => void;
  /** Called when the learner ends the round before answering anything. */
  onCancel: () => void;
}

/** Plays one round, from the countdown to the summary. */
export function RoundPlayer({ onRestart, onCancel }: RoundPlayerProps) {
  const { roundStore, updateRound } = useRound();
  const phase = useStore(roundStore, (round) => round.phase);
  const question = useStore(roundStore, (round) => round.question);
  const answers = useStore(roundStore, (round) => round.answers);
  const feedbackSeconds = useStore(roundStore, (round) =>
    Math.ceil(round.feedbackRemainingMs / 1000)
  );
  const [previousBest] = useState(() => getCounterBest(useAppData.getState(), 'speedRoundBest'));
  const [isSummaryVisible, setIsSummaryVisible] = useState(false);
  const playHapticFeedback = useHapticFeedback();
  usePreventRemove(phase !== 'finished', () => updateRound(pauseRound));
  useEffect(() => {
    if (phase !== 'finished') return;
    const timer = setTimeout(() => setIsSummaryVisible(true), SUMMARY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  function answerQuestion(selectedWord: Word): void {
    if (roundStore.getState().phase !== 'question') return;
    updateRound((round) => selectOption(round, selectedWord));
    playHapticFeedback(selectedWord === question?.word);
  }

  function endRound(): void {
    if (answers.length === 0) return onCancel();
    updateRound(finishRound);
    setIsSummaryVisible(true);
  }

  if (isSummaryVisible) {
    return <RoundSummary answers={answers} previousBest={previousBest} onRestart={onRestart} />;
  }
  if (phase === 'finished') {
    return (
      <Screen>
        <EmptyState
          icon="timer"
          tone="violet"
          title="Time’s up!"
          message={`You scored ${getScore(answers)}.`}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <RoundTopBar roundStore={roundStore} updateRound={updateRound} />
      {phase === 'countdown' && <RoundCountdown roundStore={roundStore} />}
      {question && (phase === 'question' || phase === 'feedback') && (
        <RoundQuestion
          question={question}
          answer={phase === 'feedback' ? answers.at(-1) : undefined}
          feedbackSeconds={feedbackSeconds}
          score={getScore(answers)}
          onSelect={answerQuestion}
        />
      )}
      {phase === 'paused' && (
        <ConfirmSheet
          icon="pause"
          tone="violet"
          title="Paused"
          message="The clock has stopped. If you end the round now, you keep your score."
          primaryAction={{
            label: 'Resume',
            tone: 'violet',
            onPress: () => updateRound(resumeRound),
          }}
          secondaryAction={{ label: 'End round', tone: 'red', onPress: endRound }}
          onClose={() => updateRound(resumeRound)}
        />
      )}
    </Screen>
  );
}
