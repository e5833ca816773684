import { StyleSheet, View } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { formatNumber } from '@/lib/format';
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
    <SectionCard
      title="Your cards"
      detail={`${formatNumber(cards.length - counts.new)} of ${formatNumber(cards.length)} started`}
    >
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
              <Text variant="label">{formatNumber(counts[state])}</Text> {STATE_LABELS[state]}
            </Text>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, borderRadius: 6, overflow: 'hidden' },
  segment: { minWidth: 6 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 4 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 10, height: 10, borderRadius: 5 },
});
