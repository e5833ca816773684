import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { RichText } from '@/components/RichText';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/lib/theme';
import { getExerciseUnitId } from '@/modules/course/data/outline';
import type { Feedback } from '@/modules/grading/logic/types';

/** Why the answer is what it is, with a link to the guide of the exercise's unit. */
export function Explanation({ exerciseId, feedback }: { exerciseId: string; feedback: Feedback }) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {feedback.hint && <Text variant="strong">{feedback.hint}</Text>}
      <RichText>{feedback.explanation}</RichText>
      <Button
        variant="link"
        tone="blue"
        icon="book"
        label="Read the rule"
        onPress={() => router.navigate(`/guide/${getExerciseUnitId(exerciseId)}`)}
        style={styles.link}
      />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  box: {
    paddingHorizontal: 14,
    paddingTop: 12,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  link: { alignSelf: 'flex-start' },
}));
