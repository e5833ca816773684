import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/Screen';
import { ScrollArea } from '@/components/ScrollArea';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useToday } from '@/state/today';

import { ACHIEVEMENT_CATEGORIES, getCategory } from './achievementCategories';
import { AchievementTile } from './AchievementTile';
import { formatUnlockCount } from './format';
import { useFocusedAppData } from './useFocusedAppData';
import { isUnlocked, listAchievementStatuses } from '../logic/achievements';

/** Above this font scale, a title no longer fits a third of the width. */
const MAX_THREE_COLUMN_FONT_SCALE = 1.2;

export function AchievementsScreen() {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const statuses = listAchievementStatuses(useFocusedAppData(), useToday());
  const tileStyle = fontScale > MAX_THREE_COLUMN_FONT_SCALE ? styles.halfWidth : styles.thirdWidth;
  return (
    <Screen>
      <TopBar title="Achievements" />
      <ScrollArea contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
        <View style={styles.summary}>
          <Text variant="heading">{formatUnlockCount(statuses)} unlocked</Text>
          <ProgressBar
            progress={statuses.filter(isUnlocked).length / statuses.length}
            accessibilityLabel="Achievements unlocked"
          />
        </View>
        {ACHIEVEMENT_CATEGORIES.map((category) => {
          const members = statuses.filter((status) => getCategory(status.achievement) === category);
          return (
            <SectionCard
              key={category.title}
              title={category.title}
              detail={formatUnlockCount(members)}
            >
              <View style={styles.grid}>
                {members.map((status) => (
                  <AchievementTile
                    key={status.achievement.id}
                    status={status}
                    badgeSize={64}
                    hasCaption
                    style={tileStyle}
                  />
                ))}
              </View>
            </SectionCard>
          );
        })}
      </ScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: 16 },
  summary: { gap: 8, paddingHorizontal: 4, paddingVertical: 8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 16, marginHorizontal: -12 },
  thirdWidth: { width: '33.3%' },
  halfWidth: { width: '50%' },
});
