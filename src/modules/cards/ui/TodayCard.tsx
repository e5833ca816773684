import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StarRow } from '@/components/StarRow';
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
      <StarRow
        icon={isDone ? 'checkmark' : 'albums'}
        fill={isDone ? fixedColors.gold : solidColors.green.fill}
        iconColor={isDone ? 'onGold' : 'white'}
      >
        <Text role="heading" variant="heading">
          {isDone ? 'All done for today' : `${formatCount(cardCount, 'card')} for today`}
        </Text>
        <Text variant="secondary" color="secondary">
          {isDone ? describeNextCards(overview, today) : 'Recall each word, then say how it went.'}
        </Text>
      </StarRow>
      {!isDone && <Button label="Study" onPress={() => router.navigate('/study')} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
});
