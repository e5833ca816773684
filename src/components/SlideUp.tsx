import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Slides its content up by its own height when it mounts. */
export function SlideUp({ style, ...props }: ViewProps) {
  const offsetPercent = useSharedValue(100);
  useEffect(() => {
    offsetPercent.set(withTiming(0, { duration: 250, easing: Easing.out(Easing.cubic) }));
  }, [offsetPercent]);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${offsetPercent.get()}%` }],
  }));
  return <Animated.View style={[style, slideStyle]} {...props} />;
}
