import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors } from '@/lib/theme';

import { AfterFirstFrame } from './AfterFirstFrame';
import { ProgressArc } from './ProgressArc';

const STROKE_WIDTH = 11;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  size: number;
  color: string;
  accessibilityLabel: string;
  children: ReactNode;
}

/** A ring for gradient panels, with `children` at its centre. */
export function ProgressRing({
  progress,
  size,
  color,
  accessibilityLabel,
  children,
}: ProgressRingProps) {
  const radius = (size - STROKE_WIDTH) / 2;
  const circle = { cx: size / 2, cy: size / 2, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={fixedColors.headerTrack} />
          {progress > 0 && (
            <AfterFirstFrame
              render={() => <ProgressArc {...circle} stroke={color} progress={progress} />}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
