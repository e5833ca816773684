import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilterChip } from '@/components/FilterChip';
import { NotFoundScreen } from '@/components/NotFoundScreen';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { TopBar } from '@/components/TopBar';
import { loadExercise } from '@/modules/course/data/content';
import { useAppData } from '@/state/store';

import { AnswerCard } from './AnswerCard';
import { findAttempt } from '../logic/attempts';
import { listMissedQuestionIds } from '../logic/outcome';

/** Every answered question of the finished attempt. An unfinished one reveals nothing. */
export function AnswersScreen() {
  const attempt = useAppData(findAttempt);
  const insets = useSafeAreaInsets();
  const [isMissedOnly, setIsMissedOnly] = useState(false);
  if (!attempt?.isFinished) return <NotFoundScreen />;

  const missedCount = listMissedQuestionIds(attempt).length;
  return (
    <Screen>
      <TopBar title="Your answers" />
      <ScrollArea contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        {missedCount > 0 && (
          <View role="radiogroup" accessibilityLabel="Show" style={styles.filters}>
            <FilterChip
              label={`All ${attempt.answers.length}`}
              isSelected={!isMissedOnly}
              onPress={() => setIsMissedOnly(false)}
            />
            <FilterChip
              label={`Missed ${missedCount}`}
              isSelected={isMissedOnly}
              onPress={() => setIsMissedOnly(true)}
            />
          </View>
        )}
        {attempt.questionIds.map((questionId, index) => {
          const answer = attempt.answers[index];
          if (!answer || (isMissedOnly && answer.isCorrect)) return null;
          return (
            <AnswerCard
              key={questionId}
              number={index + 1}
              exercise={loadExercise(questionId)}
              {...answer}
            />
          );
        })}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16 },
  filters: { flexDirection: 'row', gap: 8 },
});
