import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme';

/** One segment a question. It shows position only, never which answers were right. */
export function QuestionSegments({ currentIndex, count }: { currentIndex: number; count: number }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel="Progress"
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={currentIndex}
      style={styles.row}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < currentIndex && styles.answered,
            index === currentIndex && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', gap: 3, paddingHorizontal: 20, paddingBottom: 12 },
  segment: { flex: 1, height: 6, borderRadius: 3, backgroundColor: theme.border },
  answered: { backgroundColor: theme.tones.blue.border },
  current: { backgroundColor: theme.text },
}));
