import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { TEST_LENGTH } from '@/modules/placement/logic/rules';

import { CourseCompleteCard } from './CourseCompleteCard';
import { TestBanner } from './TestBanner';
import { UnitCard, type LockNotice } from './UnitCard';
import type { Level } from '../data/levels';
import { listLevelUnits } from '../data/outline';
import { findNextLesson, isUnitFinished, type CourseProgress } from '../logic/progress';

/** A unit card fills most of a screen, so a short distance is enough and keeps the first frame light. */
const DRAW_DISTANCE = 60;

interface LevelUnitListProps {
  level: Level;
  progress: CourseProgress;
  onLockedPress: (notice: LockNotice) => void;
}

/** A level's units, opened at the first unfinished one, with the skip test offered above it. */
export function LevelUnitList({ level, progress, onLockedPress }: LevelUnitListProps) {
  const units = listLevelUnits(level);
  const currentIndex = units.findIndex((unit) => !isUnitFinished(progress, unit));
  const isCourseComplete = !findNextLesson(progress);
  return (
    <FlashList
      key={`${level}:${currentIndex}`}
      data={units}
      drawDistance={DRAW_DISTANCE}
      extraData={progress}
      keyExtractor={(unit) => String(unit.id)}
      initialScrollIndex={currentIndex > 0 ? currentIndex : undefined}
      contentContainerStyle={styles.list}
      renderItem={({ item: unit, index }) => (
        <View style={styles.item}>
          {isCourseComplete && index === 0 && <CourseCompleteCard />}
          {index === currentIndex && (
            <TestBanner
              title={`Already know ${level}?`}
              subtitle={`Pass ${TEST_LENGTH} questions to skip ahead`}
              onPress={() => router.navigate(`/placement/${level}`)}
            />
          )}
          <UnitCard unit={unit} progress={progress} onLockedPress={onLockedPress} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: 16 },
  item: { gap: 12, paddingHorizontal: 16, paddingTop: 12 },
});
