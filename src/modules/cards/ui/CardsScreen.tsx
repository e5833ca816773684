import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/GradientPanel';
import { GradientScrollArea } from '@/components/GradientScrollArea';
import { HeaderStat } from '@/components/HeaderStat';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { getSettings } from '@/modules/settings/logic/settings';
import { useAppData } from '@/state/store';

import { CollectionCard } from './CollectionCard';
import { ForecastCard } from './ForecastCard';
import { TodayCard } from './TodayCard';
import { useCardsOverview } from './useCardsOverview';
import { listActiveCards } from '../logic/cards';
import { DIRECTION_LABELS } from '../logic/labels';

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
            <HeaderStat icon="time" label="Due" value={overview.dueCount} />
            <HeaderStat icon="sparkles" label="New left today" value={overview.newCount} />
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
  content: { gap: 12, marginTop: -40, paddingHorizontal: 16, paddingBottom: 16 },
});
