import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { fixedColors } from '@/lib/theme';

import { useDailyProgress } from './useDailyProgress';
import { isGoalMet } from '../logic/days';

/** Today's XP against the goal, for summaries. */
export function DailyGoalCard() {
  const { totals, streak } = useDailyProgress();
  const isMet = isGoalMet(totals);
  return (
    <Card tone={isMet ? 'amber' : undefined} style={styles.card}>
      <View style={styles.row}>
        {isMet && (
          <PopIn delayMs={400}>
            <Icon name="flame" color="flame" />
          </PopIn>
        )}
        <Text variant="strong" style={styles.title}>
          {isMet ? `Goal met · ${streak}-day streak` : 'Daily goal'}
        </Text>
        <Text variant="secondary" color={isMet ? 'amber' : 'secondary'}>
          {totals.xp} of {totals.goal} XP
        </Text>
      </View>
      <ProgressBar
        progress={totals.xp / totals.goal}
        color={fixedColors.flame}
        accessibilityLabel="Daily goal"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1 },
});
