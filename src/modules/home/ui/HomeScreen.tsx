import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Screen } from '@/components/Screen';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { TestBanner } from '@/modules/course/ui/TestBanner';
import { listMissedExerciseIds } from '@/modules/lesson/logic/missedItems';
import { getSettings } from '@/modules/settings/logic/settings';
import { useAppData } from '@/state/store';

import { HomeHeader } from './HomeHeader';
import { NextStepCard } from './NextStepCard';
import { ShortcutTile } from './ShortcutTile';

export function HomeScreen() {
  const missedCount = useAppData((data) => listMissedExerciseIds(data).length);
  const isUnplaced = useAppData(
    (data) => !getSettings(data).placementDone && getCourseProgress(data).size === 0
  );
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea>
        <HomeHeader />
        <View style={styles.content}>
          <NextStepCard />
          <View style={styles.shortcuts}>
            <ShortcutTile
              icon="refresh"
              tone="red"
              title="Practise"
              detail={`${missedCount} missed`}
              href="/practise"
            />
          </View>
          {isUnplaced && (
            <TestBanner
              title="Know some Turkish?"
              subtitle="Take the placement test"
              onPress={() => router.navigate('/placement')}
            />
          )}
        </View>
      </GradientScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, marginTop: -40, paddingHorizontal: 16, paddingBottom: 16 },
  shortcuts: { flexDirection: 'row', gap: 10 },
});
