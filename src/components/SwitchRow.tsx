import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { fixedColors, solidColors, useTheme } from '@/lib/theme';

import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const theme = useTheme();
  const backgroundColor = isOn ? solidColors.green.fill : theme.subtleIcon;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, { backgroundColor }]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 30 + THUMB_TRAVEL, padding: 3, borderRadius: 15 },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: fixedColors.white },
});
