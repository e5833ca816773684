import { format } from 'date-fns/format';
import { View } from 'react-native';

import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { parseLocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { createThemedStyles } from '@/lib/theme';
import { useToday } from '@/state/today';

import type { CardState } from '../logic/cards';
import { formatDueDate } from '../logic/labels';
import { forecastReviews } from '../logic/overview';

const MAX_BAR_HEIGHT = 44;

/** The reviews of the next seven days. Renders nothing if there are none. */
export function ForecastCard({ cards }: { cards: CardState[] }) {
  const styles = useStyles();
  const today = useToday();
  const forecast = forecastReviews(cards, today);
  const maxDueCount = Math.max(...forecast.map((day) => day.dueCount));
  if (maxDueCount === 0) return null;
  return (
    <SectionCard title="Reviews ahead" detail="Next 7 days">
      <View style={styles.chart}>
        {forecast.map(({ date, dueCount }) => (
          <View
            key={date}
            accessible
            role="img"
            accessibilityLabel={`${formatCount(dueCount, 'card')} ${formatDueDate(date, today)}`}
            style={styles.day}
          >
            <Text
              variant="caption"
              color={dueCount > 0 ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.2}
            >
              {dueCount}
            </Text>
            <View
              style={[
                styles.bar,
                dueCount === 0 && styles.emptyBar,
                { height: (MAX_BAR_HEIGHT * dueCount) / maxDueCount },
              ]}
            />
            <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
              {format(parseLocalDate(date), 'EEE')}
            </Text>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}

const useStyles = createThemedStyles((theme) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: 3 },
  bar: { width: 26, minHeight: 4, borderRadius: 6, backgroundColor: theme.progress },
  emptyBar: { backgroundColor: theme.border },
}));
