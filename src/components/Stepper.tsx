import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** What is counted, as in "new cards". */
  noun: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export function Stepper({ noun, value, minimum, maximum, onChange }: StepperProps) {
  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(`${nextValue} ${noun}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        tone="green"
        accessibilityLabel={`Fewer ${noun}`}
        isDisabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="heading" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        tone="green"
        accessibilityLabel={`More ${noun}`}
        isDisabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: 44 },
});
