import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { fixedColors, useTheme } from '@/lib/theme';

import type { CardState } from '../logic/cards';
import { STATE_LABELS } from '../logic/labels';
import { countCardsByState } from '../logic/overview';

const STATES = ['review', 'learning', 'new'] as const;

/** The share of `cards` in each state. */
export function CollectionCard({ cards }: { cards: CardState[] }) {
  const theme = useTheme();
  const counts = countCardsByState(cards);
  const colors = {
    review: theme.progress,
    learning: fixedColors.flame,
    new: theme.tones.blue.badge,
  };
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="strong">
        Your cards
      </Text>
      <View style={styles.bar}>
        {STATES.filter((state) => counts[state] > 0).map((state) => (
          <View
            key={state}
            style={[styles.segment, { flexGrow: counts[state], backgroundColor: colors[state] }]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {STATES.map((state) => (
          <View key={state} style={styles.legendItem}>
            <View style={[styles.dot, { backgroundColor: colors[state] }]} />
            <Text variant="secondary" color="secondary">
              <Text variant="label">{counts[state]}</Text> {STATE_LABELS[state]}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  segment: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
