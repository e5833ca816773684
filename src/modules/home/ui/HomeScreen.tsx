import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GradientScrollArea } from '@/components/GradientScrollArea';
import { Screen } from '@/components/Screen';
import { useCardsDetail } from '@/modules/cards/ui/useCardsDetail';
import { WordOfTheDayCard } from '@/modules/cards/ui/WordOfTheDayCard';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { TestBanner } from '@/modules/course/ui/TestBanner';
import { listMissedExerciseIds } from '@/modules/lesson/logic/missedItems';
import { getCounterBest } from '@/modules/motivation/logic/counters';
import { getSettings } from '@/modules/settings/logic/settings';
import { ExpiredSessionPrompt } from '@/modules/sync/ui/ExpiredSessionPrompt';
import { useAppData } from '@/state/store';

import { HomeHeader } from './HomeHeader';
import { NextStepCard } from './NextStepCard';
import { ShortcutTile } from './ShortcutTile';

export function HomeScreen() {
  const missedCount = useAppData((data) => listMissedExerciseIds(data).length);
  const cardsDetail = useCardsDetail();
  const bestScore = useAppData((data) => getCounterBest(data, 'speedRoundBest'));
  const isUnplaced = useAppData(
    (data) => !getSettings(data).placementDone && getCourseProgress(data).size === 0
  );
  return (
    <Screen hasGradientHeader>
      <GradientScrollArea>
        <HomeHeader />
        <View style={styles.content}>
          <NextStepCard />
          <ExpiredSessionPrompt />
          <View style={styles.shortcuts}>
            <ShortcutTile
              icon="albums"
              tone="blue"
              title="Cards"
              detail={cardsDetail}
              href="/cards"
            />
            <ShortcutTile
              icon="refresh"
              tone="red"
              title="Practise"
              detail={`${missedCount} missed`}
              href="/practise"
            />
            <ShortcutTile
              icon="game-controller"
              tone="violet"
              title="Games"
              detail={bestScore > 0 ? `Best ${bestScore}` : 'Play'}
              href="/games"
            />
          </View>
          {isUnplaced && (
            <TestBanner
              title="Know some Turkish?"
              subtitle="Take the placement test"
              onPress={() => router.navigate('/placement')}
            />
          )}
          <WordOfTheDayCard />
        </View>
      </GradientScrollArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, marginTop: -40, paddingHorizontal: 16, paddingBottom: 16 },
  shortcuts: { flexDirection: 'row', gap: 10 },
});
