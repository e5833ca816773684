import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';

const ICON_SIZE = 22;
const APPEARANCES = {
  correct: { tone: 'green', icon: 'checkmark-circle' },
  wrong: { tone: 'red', icon: 'close-circle' },
} as const;

interface MeaningButtonProps {
  label: string;
  result?: 'correct' | 'wrong';
  isDisabled: boolean;
  onPress: () => void;
}

/** An option that answers on the first press. Unlike `OptionButton`, it has no selected state. */
export function MeaningButton({ label, result, isDisabled, onPress }: MeaningButtonProps) {
  const appearance = result && APPEARANCES[result];
  return (
    <RaisedPressable
      accessibilityLabel={result ? `${label}, ${result}` : label}
      disabled={isDisabled}
      onPress={onPress}
      tone={appearance?.tone}
      faceStyle={styles.face}
    >
      <Text variant="strong" color={appearance?.tone} isCentered style={styles.label}>
        {label}
      </Text>
      {appearance && (
        <View style={styles.icon}>
          <Icon name={appearance.icon} size={ICON_SIZE} color={appearance.tone} />
        </View>
      )}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: { minHeight: 54, paddingHorizontal: ICON_SIZE + 16, paddingVertical: 10 },
  label: { fontSize: 17 },
  icon: { position: 'absolute', top: 0, right: 12, bottom: 0, justifyContent: 'center' },
});
