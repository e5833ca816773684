import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { fixedColors } from '@/lib/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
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
  const circumference = 2 * Math.PI * radius;
  const shownProgress = useSharedValue(0);
  useEffect(() => {
    shownProgress.set(withTiming(Math.min(1, progress), { duration: 700 }));
  }, [progress, shownProgress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));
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
            <AnimatedCircle
              {...circle}
              stroke={color}
              strokeLinecap="round"
              strokeDasharray={circumference}
              animatedProps={arcProps}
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
