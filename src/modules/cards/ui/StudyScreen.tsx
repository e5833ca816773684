import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { MessageScreen } from '@/components/MessageScreen';
import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { navigateBack } from '@/lib/navigation';
import { useHapticFeedback } from '@/modules/settings/ui/useHapticFeedback';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

import { Flashcard } from './Flashcard';
import { GRADE_BUTTON_HEIGHT, GradeButtons } from './GradeButtons';
import { StudySummary } from './StudySummary';
import { useCardsOverview } from './useCardsOverview';
import { useStudyRun } from './useStudyRun';
import { getCard, type CardKey } from '../logic/cards';
import { describeNextCards } from '../logic/labels';
import type { Grade } from '../logic/sm2';
import { getRunTotals } from '../logic/studyRun';

function AllDoneScreen() {
  return (
    <MessageScreen
      icon="checkmark"
      tone="green"
      title="All done for today"
      message={describeNextCards(useCardsOverview(), useToday())}
      actionLabel="Continue"
      onAction={navigateBack}
    />
  );
}

function CardStep({ cardKey, onGrade }: { cardKey: CardKey; onGrade: (grade: Grade) => void }) {
  const card = getCard(
    useAppData((data) => data.cards),
    cardKey
  );
  const [isRevealed, setIsRevealed] = useState(false);
  const playHapticFeedback = useHapticFeedback();
  const revealCard = () => setIsRevealed(true);
  return (
    <>
      {/* A native view of its own, or iOS rotates half of the card behind the page. */}
      <View collapsable={false} style={styles.cardArea}>
        <Flashcard card={card} isRevealed={isRevealed} onReveal={revealCard} />
      </View>
      <Footer>
        {isRevealed ? (
          <GradeButtons
            card={card}
            onGrade={(grade) => {
              playHapticFeedback(grade !== 'again');
              onGrade(grade);
            }}
          />
        ) : (
          <Button label="Reveal" onPress={revealCard} hasTapGuard style={styles.reveal} />
        )}
      </Footer>
    </>
  );
}

/** Leaving needs no confirmation, because every grade is already stored. */
export function StudyScreen() {
  const { run, submitGrade, undoLastGrade } = useStudyRun();
  const [cardKey] = run.queue;
  if (!cardKey) {
    return run.reviews.length > 0 ? (
      <StudySummary run={run} onUndo={undoLastGrade} />
    ) : (
      <AllDoneScreen />
    );
  }
  const { finishedCount } = getRunTotals(run);
  const trailing = (
    <View style={styles.trailing}>
      <Text variant="secondary" color="secondary" maxFontSizeMultiplier={1.4}>
        {run.queue.length} left
      </Text>
      <IconButton
        icon="arrow-undo-outline"
        accessibilityLabel="Undo last grade"
        isDisabled={!run.undoQueue}
        onPress={undoLastGrade}
      />
    </View>
  );
  return (
    <Screen>
      <TopBar action="close" trailing={trailing}>
        <ProgressBar
          progress={finishedCount / (finishedCount + run.queue.length)}
          accessibilityLabel="Progress"
        />
      </TopBar>
      <CardStep key={run.reviews.length} cardKey={cardKey} onGrade={submitGrade} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: 4, marginRight: -8 },
  cardArea: { flex: 1, paddingHorizontal: 20, paddingTop: 8, paddingBottom: 16 },
  reveal: { minHeight: GRADE_BUTTON_HEIGHT },
});
