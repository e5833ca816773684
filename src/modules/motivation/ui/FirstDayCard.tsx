import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { fixedColors } from '@/lib/theme';
import { findNextLesson, getCourseProgress } from '@/modules/course/logic/progress';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

/** Invites a learner who has no XP yet. */
export function FirstDayCard({ data }: { data: AppData }) {
  const nextLesson = findNextLesson(getCourseProgress(data));
  return (
    <Card tone="amber" style={styles.card}>
      <View style={styles.row}>
        <Star size={56} fill={fixedColors.gold}>
          <Icon name="flame" size={26} color="onGold" />
        </Star>
        <View style={styles.text}>
          <Text role="heading" variant="strong">
            Your streak starts today
          </Text>
          <Text variant="secondary" color="amber">
            Earn {getSettings(data).xpGoal} XP to light the flame. It takes a few minutes.
          </Text>
        </View>
      </View>
      <Button
        label="Start a lesson"
        onPress={() => router.navigate(nextLesson ? `/lesson/${nextLesson.id}` : '/course')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 2 },
});
