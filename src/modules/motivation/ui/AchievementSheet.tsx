import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Pill } from '@/components/Pill';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { useTheme } from '@/lib/theme';
import type { AchievementMetric } from '@/modules/course/data/schema';

import { AchievementBadge } from './AchievementBadge';
import { getCategory } from './achievementCategories';
import { formatProgress } from './format';
import { isUnlocked, type AchievementStatus } from '../logic/achievements';

const TESTED_OUT_NOTE = 'Lessons that you tested out of count once you play them.';
const METRIC_NOTES: Partial<Record<AchievementMetric, string>> = {
  lessonsPlayed: TESTED_OUT_NOTE,
  perfectLessons: TESTED_OUT_NOTE,
  bestStreak: 'This shows your longest streak so far.',
  bestDayXp: 'This shows your best day so far.',
  speedRoundBest: 'This shows your best score so far.',
};

function LockedProgress({ status }: { status: AchievementStatus }) {
  // A rule can be fulfilled by a sync or an import, which is not an XP event.
  const note =
    status.progress === 1
      ? 'It unlocks the next time you earn XP.'
      : METRIC_NOTES[status.achievement.rule.metric];
  return (
    <View style={styles.progress}>
      <ProgressBar progress={status.progress} accessibilityLabel="Progress" />
      <Text variant="strong" isCentered>
        {formatProgress(status)}
      </Text>
      {note && (
        <Text variant="secondary" color="secondary" isCentered>
          {note}
        </Text>
      )}
    </View>
  );
}

interface AchievementSheetProps {
  status: AchievementStatus;
  onClose: () => void;
}

export function AchievementSheet({ status, onClose }: AchievementSheetProps) {
  const theme = useTheme();
  const { achievement, unlockedAt } = status;
  const { tone } = getCategory(achievement);
  return (
    <BottomSheet accessibilityLabel={achievement.title} onClose={onClose}>
      <View style={styles.summary}>
        <PopIn>
          <Star size={132} fill={isUnlocked(status) ? theme.tones[tone].badge : theme.muted}>
            <AchievementBadge achievement={achievement} isUnlocked={isUnlocked(status)} size={96} />
          </Star>
        </PopIn>
        <Text role="heading" variant="title" isCentered>
          {achievement.title}
        </Text>
        <Text color="secondary" isCentered>
          {achievement.description}
        </Text>
        {unlockedAt === undefined ? (
          <LockedProgress status={status} />
        ) : (
          <Pill
            tone={tone}
            icon="checkmark-circle"
            label={`Unlocked on ${format(unlockedAt, 'd MMMM yyyy')}`}
          />
        )}
      </View>
      <Button label="Close" variant="outline" onPress={onClose} hasTapGuard />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 8, paddingBottom: 8 },
  progress: { alignSelf: 'stretch', gap: 8, paddingTop: 8 },
});
