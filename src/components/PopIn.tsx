import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

/** Springs its content from nothing to full size when it mounts. */
export function PopIn({ delayMs = 0, style, ...props }: ViewProps & { delayMs?: number }) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, { duration: 450, dampingRatio: 0.55 })));
  }, [delayMs, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]} {...props} />;
}
