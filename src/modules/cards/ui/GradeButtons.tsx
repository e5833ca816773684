import { StyleSheet, View } from 'react-native';

import { getSurfaceColors, RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';
import { useTapGuard } from '@/components/useTapGuard';
import { useTheme, type Tone } from '@/lib/theme';
import { useToday } from '@/state/today';

import type { CardState } from '../logic/cards';
import { formatInterval } from '../logic/labels';
import { previewIntervals, type Grade } from '../logic/sm2';

export const GRADE_BUTTON_HEIGHT = 60;

const APPEARANCES: Record<Grade, { label: string; tone: Tone }> = {
  again: { label: 'Again', tone: 'red' },
  hard: { label: 'Hard', tone: 'amber' },
  good: { label: 'Good', tone: 'green' },
  easy: { label: 'Easy', tone: 'blue' },
};

export function GradeButtons({
  card,
  onGrade,
}: {
  card: CardState;
  onGrade: (grade: Grade) => void;
}) {
  const theme = useTheme();
  const today = useToday();
  const isGuarding = useTapGuard();
  return (
    <View style={styles.row}>
      {previewIntervals(card, today).map(({ grade, interval }) => {
        const { label, tone } = APPEARANCES[grade];
        return (
          <RaisedPressable
            key={grade}
            accessibilityLabel={`${label}, ${formatInterval(interval)}`}
            disabled={isGuarding}
            onPress={() => onGrade(grade)}
            solidColors={getSurfaceColors(theme, tone)}
            style={styles.button}
            faceStyle={styles.face}
          >
            <Text variant="strong" color={tone} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            <Text
              variant="secondary"
              color={tone}
              isCentered
              maxFontSizeMultiplier={1.4}
              style={styles.interval}
            >
              {formatInterval(interval)}
            </Text>
          </RaisedPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  interval: { fontSize: 13 },
  row: { flexDirection: 'row', gap: 8 },
  face: { flexGrow: 1 },
  button: { flex: 1, minHeight: GRADE_BUTTON_HEIGHT },
});
