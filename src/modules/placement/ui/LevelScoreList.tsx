import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { LEVEL_NAMES } from '@/modules/course/data/levels';
import { LevelStar } from '@/modules/course/ui/LevelStar';

import type { Attempt } from '../data/schema';
import { listLevelScores } from '../logic/levelFinder';

/** The score level by level, which shows the learner why a level is recommended. */
export function LevelScoreList({ attempt }: { attempt: Attempt }) {
  return (
    <ListGroup>
      {listLevelScores(attempt).map(({ level, correctCount, askedCount }) => (
        <View key={level} style={styles.row}>
          <LevelStar level={level} size={40} />
          <View style={styles.score}>
            <View style={styles.labels}>
              <Text variant="strong">{LEVEL_NAMES[level]}</Text>
              <Text variant="secondary" color="secondary">
                {correctCount} of {askedCount}
              </Text>
            </View>
            <ProgressBar
              progress={correctCount / askedCount}
              accessibilityLabel={`${level} score`}
            />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  score: { flex: 1, gap: 6 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});
