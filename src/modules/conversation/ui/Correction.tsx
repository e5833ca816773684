import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { MarkedAnswer } from '@/modules/exercise/ui/MarkedAnswer';
import type { TextGrade } from '@/modules/grading/logic/gradeTextAnswer';
import type { Cause } from '@/modules/grading/logic/types';

/** Their texts speak of what an exercise expects, and a conversation has no set wording. */
const HIDDEN_CAUSES: Cause[] = ['missingWord', 'extraWord', 'wordOrder'];

/** The accepted answer that a typed reply was taken for, with the differences marked. */
export function Correction({ grade: { correctAnswer, hint, diagnosis } }: { grade: TextGrade }) {
  return (
    <Card tone="amber" testID="correction" style={styles.card}>
      <Text variant="caption" color="amber">
        Understood as
      </Text>
      <MarkedAnswer segments={correctAnswer} variant="large" language="tr" />
      {hint && <Text variant="label">{hint}</Text>}
      {diagnosis && !HIDDEN_CAUSES.includes(diagnosis.cause) && (
        <RichText variant="secondary">{diagnosis.explanation}</RichText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: '88%',
    alignSelf: 'flex-end',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderTopRightRadius: 4,
  },
});
