import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '@/lib/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  accessibilityLabel: string;
  color?: string;
}

export function ProgressBar({ progress, accessibilityLabel, color }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, color ? { backgroundColor: color } : null, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  track: { height: 12, borderRadius: 6, overflow: 'hidden', backgroundColor: theme.border },
  fill: { height: 12, borderRadius: 6, backgroundColor: theme.progress },
}));
