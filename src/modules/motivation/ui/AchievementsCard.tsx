import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';

import { AchievementTile } from './AchievementTile';
import { formatProgress, formatUnlockCount } from './format';
import { listNextUnlocks, listRecentUnlocks, type AchievementStatus } from '../logic/achievements';

const BADGE_COUNT = 5;
const MAX_BADGE_SIZE = 56;
/** The page and card padding, and the gaps between the badges. */
const RESERVED_WIDTH = 82;

/** The latest unlocks, and the achievement that is nearest to unlocking. */
export function AchievementsCard({ statuses }: { statuses: AchievementStatus[] }) {
  const { width } = useWindowDimensions();
  const badgeSize = Math.min(MAX_BADGE_SIZE, (width - RESERVED_WIDTH) / BADGE_COUNT);
  const nextUnlocks = listNextUnlocks(statuses);
  const [nextUnlock] = nextUnlocks;
  const shownStatuses = [...listRecentUnlocks(statuses), ...nextUnlocks].slice(0, BADGE_COUNT);
  return (
    <SectionCard title="Achievements" detail={formatUnlockCount(statuses)}>
      <View style={styles.badges}>
        {shownStatuses.map((status) => (
          <AchievementTile key={status.achievement.id} status={status} badgeSize={badgeSize} />
        ))}
      </View>
      {nextUnlock && (
        <View style={styles.next}>
          <View style={styles.nextHeader}>
            <Text variant="label">Next: {nextUnlock.achievement.title}</Text>
            <Text variant="secondary" color="secondary">
              {formatProgress(nextUnlock)}
            </Text>
          </View>
          <ProgressBar
            progress={nextUnlock.progress}
            accessibilityLabel={nextUnlock.achievement.title}
          />
          <Text variant="secondary" color="secondary">
            {nextUnlock.achievement.description}
          </Text>
        </View>
      )}
      <Button
        label="See all achievements"
        variant="outline"
        onPress={() => router.navigate('/achievements')}
      />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', justifyContent: 'space-between' },
  next: { gap: 6, paddingVertical: 4 },
  nextHeader: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
