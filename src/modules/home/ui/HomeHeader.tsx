import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/GradientPanel';
import { Pill } from '@/components/Pill';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { formatCount } from '@/lib/format';
import { fixedColors } from '@/lib/theme';
import { isGoalMet } from '@/modules/motivation/logic/days';
import { useDailyProgress } from '@/modules/motivation/ui/useDailyProgress';

import { WeekStrip } from './WeekStrip';

function getGreeting(now: Date): { tr: string; en: string } {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return { tr: 'Günaydın!', en: 'Good morning' };
  if (hour >= 12 && hour < 18) return { tr: 'İyi günler!', en: 'Good afternoon' };
  if (hour >= 18) return { tr: 'İyi akşamlar!', en: 'Good evening' };
  return { tr: 'Merhaba!', en: 'Hello' };
}

export function HomeHeader() {
  const { totals, streak } = useDailyProgress();
  const greeting = getGreeting(new Date());
  return (
    <GradientHeader style={styles.header}>
      <View style={styles.topRow}>
        <View style={styles.fill}>
          <Text role="heading" variant="title" color="white" language="tr">
            {greeting.tr}
          </Text>
          <Text color="white">{greeting.en}</Text>
        </View>
        <View accessible role="img" accessibilityLabel={`Streak: ${formatCount(streak, 'day')}`}>
          <Pill tone="translucent" icon="flame" label={formatCount(streak, 'day')} />
        </View>
      </View>
      <View style={styles.goalRow}>
        <ProgressRing
          progress={totals.xp / totals.goal}
          size={96}
          color={fixedColors.gold}
          accessibilityLabel={`${totals.xp} of ${totals.goal} XP today`}
        >
          <Text variant="title" color="white" allowFontScaling={false} style={styles.xp}>
            {totals.xp}
          </Text>
          <Text variant="caption" color="white" allowFontScaling={false}>
            of {totals.goal} XP
          </Text>
        </ProgressRing>
        <View style={[styles.fill, styles.week]}>
          <Text variant="strong" color="white">
            {isGoalMet(totals)
              ? 'Today’s goal is met'
              : `${totals.goal - totals.xp} XP to today’s goal`}
          </Text>
          <WeekStrip />
        </View>
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingBottom: 60 },
  topRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  goalRow: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  fill: { flex: 1 },
  week: { gap: 8 },
  xp: { fontSize: 26, lineHeight: 28 },
});
