import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { PopIn } from '@/components/PopIn';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';

import type { Run } from '../data/schema';
import { countCorrectInRow, getRunPosition } from '../logic/score';

const MIN_SHOWN_CORRECT_IN_ROW = 3;

export function RunTopBar({ run }: { run: Run }) {
  const { doneCount, totalCount } = getRunPosition(run);
  const correctInRow = countCorrectInRow(run);
  const trailing =
    correctInRow >= MIN_SHOWN_CORRECT_IN_ROW ? (
      <PopIn key={correctInRow}>
        <View
          accessible
          role="img"
          accessibilityLabel={`${correctInRow} right in a row`}
          style={styles.counter}
        >
          <Icon name="flame" color="flame" />
          <Text variant="strong" color="amber">
            {correctInRow}
          </Text>
        </View>
      </PopIn>
    ) : (
      <Text variant="secondary" color="secondary">
        {Math.max(1, run.response ? doneCount : doneCount + 1)}/{totalCount}
      </Text>
    );
  return (
    <TopBar action="close" trailing={trailing}>
      <ProgressBar progress={doneCount / totalCount} accessibilityLabel="Progress" />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  counter: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
