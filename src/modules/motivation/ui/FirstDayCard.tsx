import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { StarRow } from '@/components/StarRow';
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
      <StarRow icon="flame" fill={fixedColors.gold} iconColor="onGold">
        <Text role="heading" variant="strong">
          Your streak starts today
        </Text>
        <Text variant="secondary" color="amber">
          Earn {getSettings(data).xpGoal} XP to light the flame. It takes a few minutes.
        </Text>
      </StarRow>
      <Button
        label="Start a lesson"
        onPress={() => router.navigate(nextLesson ? `/lesson/${nextLesson.id}` : '/course')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
});
