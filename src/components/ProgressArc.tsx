import { useEffect } from 'react';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import { Circle, type CircleProps } from 'react-native-svg';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The part of a circle's outline that `progress` covers. It grows from nothing. */
export function ProgressArc({
  progress,
  ...circle
}: CircleProps & { r: number; progress: number }) {
  const circumference = 2 * Math.PI * circle.r;
  const shownProgress = useSharedValue(0);
  useEffect(() => {
    shownProgress.set(withTiming(Math.min(1, progress), { duration: 700 }));
  }, [progress, shownProgress]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownProgress.get()),
  }));
  return (
    <AnimatedCircle
      {...circle}
      strokeLinecap="round"
      strokeDasharray={circumference}
      animatedProps={arcProps}
    />
  );
}
