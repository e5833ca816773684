import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/format';
import { fixedColors, solidColors } from '@/lib/theme';
import { useToday } from '@/state/today';

import { describeNextCards } from '../logic/labels';
import type { CardsOverview } from '../logic/overview';

/** Today's queue with the Study button, or when to come back. */
export function TodayCard({ overview }: { overview: CardsOverview }) {
  const today = useToday();
  const cardCount = overview.dueCount + overview.newCount;
  const isDone = cardCount === 0;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Star size={56} fill={isDone ? fixedColors.gold : solidColors.green.fill}>
          <Icon
            name={isDone ? 'checkmark' : 'albums'}
            size={24}
            color={isDone ? 'onGold' : 'white'}
          />
        </Star>
        <View style={styles.text}>
          <Text role="heading" variant="heading">
            {isDone ? 'All done for today' : `${formatCount(cardCount, 'card')} for today`}
          </Text>
          <Text variant="secondary" color="secondary">
            {isDone
              ? describeNextCards(overview, today)
              : 'Recall each word, then say how it went.'}
          </Text>
        </View>
      </View>
      {!isDone && <Button label="Study" onPress={() => router.navigate('/study')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
