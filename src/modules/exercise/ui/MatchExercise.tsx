import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/components/useAnnouncement';
import { isMatchingPair } from '@/modules/grading/logic/pairs';

import { ExerciseLayout } from './ExerciseLayout';
import { PairTile, type PairStatus } from './PairTile';
import { PromptText } from './PromptText';
import type { ExerciseProps } from './types';
import { useShuffled } from './useShuffled';

type Side = 'tr' | 'en';
/** Row indexes in the two columns. */
type Pair = Record<Side, number>;

const SIDES = ['tr', 'en'] as const;

export function MatchExercise({ exercise, seed, feedback, onChange }: ExerciseProps<'match'>) {
  const columns = {
    tr: useShuffled(exercise.options, seed),
    en: useShuffled(exercise.answers, seed + 1),
  };
  const [selection, setSelection] = useState<Partial<Pair>>({});
  const [matchedPairs, setMatchedPairs] = useState<Pair[]>([]);
  const [mismatchedPair, setMismatchedPair] = useState<Pair>();
  const [mistakeCount, setMistakeCount] = useState(0);
  useAnnouncement(mismatchedPair && 'Not a pair');

  function selectTile(side: Side, rowIndex: number): void {
    const { tr, en }: Partial<Pair> = {
      ...selection,
      [side]: selection[side] === rowIndex ? undefined : rowIndex,
    };
    setMismatchedPair(undefined);
    if (tr === undefined || en === undefined) return setSelection({ tr, en });

    setSelection({});
    if (!isMatchingPair(exercise, columns.tr[tr] ?? '', columns.en[en] ?? '')) {
      setMismatchedPair({ tr, en });
      return setMistakeCount(mistakeCount + 1);
    }
    setMatchedPairs([...matchedPairs, { tr, en }]);
    if (matchedPairs.length + 1 === columns.tr.length) onChange({ kind: 'pairs', mistakeCount });
  }

  function getStatus(side: Side, rowIndex: number): PairStatus {
    if (feedback || matchedPairs.some((pair) => pair[side] === rowIndex)) return 'matched';
    if (mismatchedPair?.[side] === rowIndex) return 'mismatched';
    return selection[side] === rowIndex ? 'selected' : 'idle';
  }

  return (
    <ExerciseLayout
      exercise={exercise}
      prompt={<PromptText text={exercise.prompt} language="en" />}
    >
      {columns.tr.map((_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {SIDES.map((side) => (
            <PairTile
              key={side}
              text={columns[side][rowIndex] ?? ''}
              language={side}
              status={getStatus(side, rowIndex)}
              onPress={() => selectTile(side, rowIndex)}
            />
          ))}
        </View>
      ))}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 10 } });
