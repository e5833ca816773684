import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Icon, type IconName } from '@/components/Icon';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { fixedColors } from '@/lib/theme';
import { getSettings } from '@/modules/settings/logic/settings';
import { useAppData } from '@/state/store';

import { CollectionCard } from './CollectionCard';
import { ForecastCard } from './ForecastCard';
import { TodayCard } from './TodayCard';
import { useCardsOverview } from './useCardsOverview';
import { listActiveCards } from '../logic/cards';
import { DIRECTION_LABELS } from '../logic/labels';

function HeaderCount({ icon, label, count }: { icon: IconName; label: string; count: number }) {
  return (
    <View accessible role="img" accessibilityLabel={`${label}: ${count}`} style={styles.count}>
      <View style={styles.countRow}>
        <Icon name={icon} color="gold" />
        <Text variant="heading" color="white">
          {count}
        </Text>
      </View>
      <Text variant="label" color="white">
        {label}
      </Text>
    </View>
  );
}

export function CardsScreen() {
  const overview = useCardsOverview();
  const cards = useAppData(listActiveCards);
  const { newPerDay, direction } = useAppData(getSettings);
  const directionLabel = direction === 'both' ? 'Both ways' : DIRECTION_LABELS[direction];
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea>
        <GradientHeader style={styles.header}>
          <Text role="heading" variant="title" color="white">
            Cards
          </Text>
          <View style={styles.counts}>
            <HeaderCount icon="time" label="Due" count={overview.dueCount} />
            <HeaderCount icon="sparkles" label="New left today" count={overview.newCount} />
          </View>
        </GradientHeader>
        <View style={styles.content}>
          <TodayCard overview={overview} />
          <ListGroup>
            <ListRow
              icon="search"
              tone="blue"
              title="Word list"
              subtitle="Search all 1,000 words"
              onPress={() => router.navigate('/words')}
            />
            <ListRow
              icon="options"
              tone="violet"
              title="Card settings"
              subtitle={`${directionLabel} · ${newPerDay} new a day`}
              onPress={() => router.navigate('/settings')}
            />
          </ListGroup>
          <CollectionCard cards={cards} />
          <ForecastCard cards={cards} />
        </View>
      </GradientScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingHorizontal: 16, paddingBottom: 56 },
  counts: { flexDirection: 'row', gap: 10 },
  count: {
    flex: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 16,
    backgroundColor: fixedColors.headerPanel,
  },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { gap: 12, marginTop: -40, paddingHorizontal: 16, paddingBottom: 16 },
});
