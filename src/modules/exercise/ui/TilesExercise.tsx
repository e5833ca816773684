import { useRef, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Text } from '@/components/Text';
import { createThemedStyles } from '@/lib/theme';

import { DraggableTile } from './DraggableTile';
import { ExerciseLayout } from './ExerciseLayout';
import { SpeechBubble } from './SpeechBubble';
import { TileSlot } from './Tile';
import type { ExerciseProps } from './types';
import { useTileSelection } from './useTileSelection';
import {
  getDropIndex,
  moveTile,
  removeTile,
  toggleTile,
  type Point,
  type Rect,
} from '../logic/tiles';

export function TilesExercise(props: ExerciseProps<'tiles'>) {
  const { exercise, feedback, isTest } = props;
  const styles = useStyles();
  const { bank, placedIds, changePlacedIds } = useTileSelection(exercise.options, props);
  const boardRef = useRef<View>(null);
  const tileRects = useRef(new Map<number, Rect>());
  const [answerHeight, setAnswerHeight] = useState(0);
  const [isAnswerOnTop, setIsAnswerOnTop] = useState(false);
  const resultTone = feedback && (feedback.isCorrect ? 'green' : 'red');

  function recordTileRect(tileId: number, rect: Rect): Point | undefined {
    const previousRect = tileRects.current.get(tileId);
    tileRects.current.set(tileId, rect);
    return previousRect;
  }

  function dropTile(tileId: number, translation: Point): void {
    const rect = tileRects.current.get(tileId);
    if (!rect) return;
    const droppedRect = { ...rect, x: rect.x + translation.x, y: rect.y + translation.y };
    tileRects.current.set(tileId, droppedRect);
    const center = { x: droppedRect.x + rect.width / 2, y: droppedRect.y + rect.height / 2 };
    const otherIds = removeTile(placedIds, tileId);
    const otherRects = otherIds.flatMap((otherId) => tileRects.current.get(otherId) ?? []);
    changePlacedIds(
      center.y > answerHeight
        ? otherIds
        : moveTile(placedIds, tileId, getDropIndex(otherRects, center))
    );
  }

  function renderTile(tileId: number) {
    const isPlaced = placedIds.includes(tileId);
    return (
      <DraggableTile
        key={tileId}
        text={bank[tileId] ?? ''}
        accessibilityHint={isPlaced ? 'Removes it from your answer' : 'Adds it to your answer'}
        tone={isPlaced ? resultTone : undefined}
        isDisabled={feedback !== undefined}
        boardRef={boardRef}
        onMeasure={(rect) => recordTileRect(tileId, rect)}
        onPress={() => changePlacedIds(toggleTile(placedIds, tileId))}
        onDragStart={() => setIsAnswerOnTop(isPlaced)}
        onDrop={(translation) => dropTile(tileId, translation)}
      />
    );
  }

  return (
    // Outside the scroll view, or Android gives a vertical drag to the scroll view.
    <GestureHandlerRootView>
      <ExerciseLayout
        exercise={exercise}
        isTest={isTest}
        prompt={<SpeechBubble text={exercise.prompt} language="en" />}
        visibleInputOffset={feedback && answerHeight + 8}
      >
        <View ref={boardRef} collapsable={false} style={styles.board}>
          <View
            role="group"
            accessibilityLabel="Your answer"
            onLayout={(event) => setAnswerHeight(event.nativeEvent.layout.height)}
            style={[styles.tiles, styles.answer, isAnswerOnTop && styles.onTop]}
          >
            {placedIds.map(renderTile)}
            {placedIds.length === 0 && (
              <Text variant="secondary" color="secondary" isCentered style={styles.placeholder}>
                Tap or drag the words here
              </Text>
            )}
          </View>
          <View role="group" accessibilityLabel="Word bank" style={[styles.tiles, styles.bank]}>
            {bank.map((text, tileId) =>
              placedIds.includes(tileId) ? (
                <TileSlot key={tileId} text={text} />
              ) : (
                renderTile(tileId)
              )
            )}
          </View>
        </View>
      </ExerciseLayout>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  board: { gap: 20 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 8 },
  answer: {
    minHeight: 124,
    padding: 8,
    borderWidth: 2,
    borderRadius: 16,
    borderStyle: 'dashed',
    borderColor: theme.controlBorder,
  },
  onTop: { zIndex: 1 },
  placeholder: { flex: 1, paddingTop: 42 },
  bank: { justifyContent: 'center' },
}));
