import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { FilterChip } from '@/components/FilterChip';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { createThemedStyles } from '@/lib/theme';
import { useAppData } from '@/state/store';

import { LevelUnitList } from './LevelUnitList';
import type { LockNotice } from './UnitCard';
import { LEVELS, type Level } from '../data/levels';
import { findCurrentLevel, getCourseProgress } from '../logic/progress';

export function CourseScreen() {
  const styles = useStyles();
  const progress = useAppData(getCourseProgress);
  const currentLevel = findCurrentLevel(progress);
  // A selection lasts until another lesson is done; then the map follows the learner again.
  const [selection, setSelection] = useState<{ level: Level; doneCount: number }>();
  const level = selection?.doneCount === progress.size ? selection.level : (currentLevel ?? 'C2');
  const [lockNotice, setLockNotice] = useState<LockNotice>();
  const closeNotice = () => setLockNotice(undefined);

  function openSkipTest(): void {
    closeNotice();
    router.navigate(`/placement/${level}`);
  }

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title">
            Course
          </Text>
          {currentLevel && (
            <Button
              variant="link"
              icon="compass"
              label="Placement test"
              onPress={() => router.navigate('/placement')}
            />
          )}
        </View>
        <View role="radiogroup" accessibilityLabel="Level" style={styles.levels}>
          {LEVELS.map((chipLevel) => (
            <FilterChip
              key={chipLevel}
              label={chipLevel}
              isSelected={chipLevel === level}
              onPress={() => setSelection({ level: chipLevel, doneCount: progress.size })}
              style={styles.levelChip}
            />
          ))}
        </View>
      </View>
      <LevelUnitList level={level} progress={progress} onLockedPress={setLockNotice} />
      {lockNotice && (
        <ConfirmSheet
          icon="lock-closed"
          tone="blue"
          {...lockNotice}
          primaryAction={{ label: 'Got it', onPress: closeNotice }}
          secondaryAction={{
            label: `Take the ${level} skip test`,
            tone: 'blue',
            onPress: openSkipTest,
          }}
          onClose={closeNotice}
        />
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles((theme) => ({
  header: {
    gap: 6,
    paddingHorizontal: 16,
    paddingTop: 8,
    paddingBottom: 10,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  titleRow: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  levels: { flexDirection: 'row', gap: 4 },
  levelChip: { flex: 1, paddingHorizontal: 0 },
}));
