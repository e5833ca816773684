import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { solidColors, useTheme } from '@/lib/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One choice in a horizontal radio group. */
export function FilterChip({ label, isSelected, onPress, style }: FilterChipProps) {
  const theme = useTheme();
  const backgroundColor = isSelected ? solidColors.green.fill : theme.muted;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={label}
      onPress={() => onPress()}
      style={[styles.chip, { backgroundColor }, style]}
    >
      <Text variant="strong" color={isSelected ? 'white' : 'secondary'} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 44,
    paddingHorizontal: 16,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
