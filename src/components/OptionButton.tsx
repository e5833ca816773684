import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

const APPEARANCES = {
  idle: { tone: undefined, icon: 'ellipse-outline' },
  selected: { tone: 'blue', icon: 'radio-button-on' },
  correct: { tone: 'green', icon: 'checkmark-circle' },
  wrong: { tone: 'red', icon: 'close-circle' },
} satisfies Record<string, { tone: Tone | undefined; icon: IconName }>;

interface OptionButtonProps {
  label: string;
  description?: string;
  language?: 'tr' | 'en';
  leading?: ReactNode;
  isSelected: boolean;
  /** The verdict, once the answer is checked. */
  result?: 'correct' | 'wrong';
  isDisabled?: boolean;
  onPress: () => void;
}

/** One choice of a radio group. */
export function OptionButton({
  label,
  description,
  language,
  leading,
  isSelected,
  result,
  isDisabled,
  onPress,
}: OptionButtonProps) {
  const { tone, icon } = APPEARANCES[result ?? (isSelected ? 'selected' : 'idle')];
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={[label, description, result].filter(Boolean).join(', ')}
      accessibilityLanguage={language}
      disabled={isDisabled}
      onPress={() => onPress()}
      tone={tone}
      faceStyle={styles.face}
    >
      {leading}
      <View style={styles.text}>
        <Text variant="strong" color={tone} language={language} style={styles.label}>
          {label}
        </Text>
        {description && (
          <Text variant="secondary" color={tone ?? 'secondary'}>
            {description}
          </Text>
        )}
      </View>
      <Icon name={icon} size={22} color={tone ?? 'secondary'} />
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: 54,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  label: { fontSize: 17 },
});
