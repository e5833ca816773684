import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerField, type AnswerFieldHandle } from '@/components/AnswerField';
import { Icon } from '@/components/Icon';
import { LetterBar } from '@/components/LetterBar';
import { Text } from '@/components/Text';

import { ExerciseLayout } from './ExerciseLayout';
import { MarkedAnswer } from './MarkedAnswer';
import { PromptText } from './PromptText';
import { getResult, type ExerciseProps } from './types';
import { PERSON_LABELS, POSSESSOR_LABELS } from '../logic/responses';

const ROW_GAP = 8;

export function ConjugationExercise({
  exercise,
  response,
  feedback,
  onChange,
  onSubmit,
}: ExerciseProps<'conjugation'>) {
  const labels = exercise.isPossessive ? POSSESSOR_LABELS : PERSON_LABELS;
  const cells = response?.kind === 'cells' ? response.cells : labels.map(() => '');
  const fieldRefs = useRef<(AnswerFieldHandle | null)[]>([]);
  const [activeIndex, setActiveIndex] = useState<number>();
  const [rowBottoms, setRowBottoms] = useState<Record<number, number>>({});
  const visibleIndex = feedback
    ? feedback.cellResults?.findIndex((cell) => !cell.isCorrect)
    : activeIndex;

  function changeCell(index: number, text: string): void {
    onChange({
      kind: 'cells',
      cells: cells.map((cell, cellIndex) => (cellIndex === index ? text : cell)),
    });
  }

  return (
    <ExerciseLayout
      exercise={exercise}
      visibleInputOffset={visibleIndex === undefined ? undefined : rowBottoms[visibleIndex]}
      accessory={
        !feedback && (
          <LetterBar
            onInsert={(letter) => fieldRefs.current[activeIndex ?? 0]?.insertText(letter)}
          />
        )
      }
      prompt={
        <>
          <View style={styles.lemma}>
            <PromptText text={exercise.lemma} language="tr" />
            <Text variant="large" color="secondary">
              {exercise.translation}
            </Text>
          </View>
          <Text color="secondary">{exercise.prompt}</Text>
        </>
      }
    >
      <View style={styles.grid}>
        {labels.map((label, index) => {
          const cellResult = feedback?.cellResults?.[index];
          const isLast = index === labels.length - 1;
          return (
            <View
              key={label}
              onLayout={({ nativeEvent: { layout } }) =>
                setRowBottoms((bottoms) => ({
                  ...bottoms,
                  [index]: layout.y + layout.height + ROW_GAP,
                }))
              }
              style={styles.row}
            >
              <Text
                variant="strong"
                color="violet"
                language="tr"
                maxFontSizeMultiplier={1.2}
                style={styles.label}
              >
                {label}
              </Text>
              <View style={styles.cell}>
                <AnswerField
                  ref={(handle) => {
                    fieldRefs.current[index] = handle;
                  }}
                  accessibilityLabel={cellResult ? `${label}, ${getResult(cellResult)}` : label}
                  accessibilityLanguage="tr"
                  value={cells[index] ?? ''}
                  result={getResult(cellResult)}
                  enterKeyHint={isLast ? 'done' : 'next'}
                  submitBehavior="submit"
                  onChangeText={(text) => changeCell(index, text)}
                  onFocus={() => setActiveIndex(index)}
                  onSubmitEditing={isLast ? onSubmit : () => fieldRefs.current[index + 1]?.focus()}
                  style={styles.field}
                />
                {cellResult?.isCorrect === false && (
                  <MarkedAnswer
                    segments={cellResult.correctAnswer}
                    variant="strong"
                    language="tr"
                    style={styles.correction}
                  />
                )}
              </View>
              {cellResult && (
                <View style={styles.verdict}>
                  <Icon
                    name={cellResult.isCorrect ? 'checkmark-circle' : 'close-circle'}
                    color={cellResult.isCorrect ? 'green' : 'red'}
                  />
                </View>
              )}
            </View>
          );
        })}
      </View>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  lemma: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 10 },
  grid: { gap: ROW_GAP },
  row: { flexDirection: 'row', gap: 6 },
  label: { width: 66, paddingTop: 13 },
  cell: { flex: 1 },
  field: { minHeight: 48, paddingVertical: 8, paddingHorizontal: 12, fontSize: 17 },
  correction: { paddingLeft: 14, paddingTop: 2 },
  verdict: { paddingTop: 13 },
});
