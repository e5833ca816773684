import { StyleSheet, View } from 'react-native';

import { PopIn } from '@/components/PopIn';
import { fixedColors, solidColors } from '@/lib/theme';

import { LevelStar } from './LevelStar';
import { LEVELS, type Level } from '../data/levels';
import { isLevelFinished, type CourseProgress } from '../logic/progress';

interface LevelLadderProps {
  progress: CourseProgress;
  highlightedLevel?: Level;
}

/** The six levels on a gradient panel: finished ones green, `highlightedLevel` large and gold. */
export function LevelLadder({ progress, highlightedLevel }: LevelLadderProps) {
  const finishedLevels = LEVELS.filter((level) => isLevelFinished(progress, level));
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Finished levels: ${finishedLevels.join(', ') || 'none'}`}
      style={styles.ladder}
    >
      {LEVELS.map((level, index) => (
        <PopIn key={level} delayMs={index * 80}>
          {level === highlightedLevel ? (
            <LevelStar level={level} size={56} fill={fixedColors.gold} textColor="onGold" />
          ) : (
            <LevelStar
              level={level}
              size={42}
              fill={finishedLevels.includes(level) ? solidColors.green.fill : fixedColors.slate}
            />
          )}
        </PopIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ladder: {
    width: '100%',
    maxWidth: 340,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
