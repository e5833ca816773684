import { useCallback, useLayoutEffect, useRef, type ComponentProps, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Tile } from './Tile';
import type { Point, Rect } from '../logic/tiles';

const SPRING = { duration: 280, dampingRatio: 0.8 };
const MIN_DRAG_DISTANCE = 8;
/** A press this soon after a drop is the end of the drag, not a tap. */
const DROP_PRESS_MS = 150;

function getTime(): number {
  'worklet';
  return Date.now();
}

interface DraggableTileProps extends Omit<ComponentProps<typeof Tile>, 'style'> {
  boardRef: RefObject<View | null>;
  /** Reports the tile's rectangle on the board, and returns where it was last seen. */
  onMeasure: (rect: Rect) => Point | undefined;
  onDragStart: () => void;
  onDrop: (translation: Point) => void;
}

/** A tile that follows a drag, and springs from where it was last seen to where layout puts it. */
export function DraggableTile({
  boardRef,
  onMeasure,
  onDragStart,
  onDrop,
  onPress,
  ...tileProps
}: DraggableTileProps) {
  const frameRef = useRef<View>(null);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isDragging = useSharedValue(false);
  const droppedAt = useSharedValue(0);

  const measureTile = useCallback(() => {
    if (!boardRef.current) return;
    frameRef.current?.measureLayout(boardRef.current, (x, y, width, height) => {
      const origin = onMeasure({ x, y, width, height });
      if (!origin || isDragging.get() || (origin.x === x && origin.y === y)) return;
      offsetX.set(origin.x - x);
      offsetY.set(origin.y - y);
      offsetX.set(withSpring(0, SPRING));
      offsetY.set(withSpring(0, SPRING));
    });
  }, [boardRef, onMeasure, isDragging, offsetX, offsetY]);
  useLayoutEffect(measureTile);

  const pan = Gesture.Pan()
    .enabled(!tileProps.isDisabled)
    .minDistance(MIN_DRAG_DISTANCE)
    .onStart(() => {
      isDragging.set(true);
      scheduleOnRN(onDragStart);
    })
    .onUpdate(({ translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      isDragging.set(false);
      droppedAt.set(getTime());
      offsetX.set(withSpring(0, SPRING));
      offsetY.set(withSpring(0, SPRING));
      if (isCompleted) scheduleOnRN(onDrop, { x: translationX, y: translationY });
    });

  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: isDragging.get() ? 1.08 : 1 },
    ],
  }));
  const stackingStyle = useAnimatedStyle(() => ({ zIndex: isDragging.get() ? 1 : 0 }));

  return (
    <Animated.View style={[styles.frame, stackingStyle]}>
      <View ref={frameRef} collapsable={false} onLayout={measureTile}>
        <GestureDetector gesture={pan}>
          <Animated.View style={dragStyle}>
            <Tile
              {...tileProps}
              onPress={() => {
                if (getTime() - droppedAt.get() > DROP_PRESS_MS) onPress();
              }}
            />
          </Animated.View>
        </GestureDetector>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ frame: { maxWidth: '100%' } });
