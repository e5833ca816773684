import { StyleSheet } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import type { TextColor } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
  color?: TextColor;
  /** Draws the icon in a tinted badge. */
  tone?: Tone;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  color = 'secondary',
  tone,
  isDisabled,
}: IconButtonProps) {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {tone ? (
        <IconBadge icon={icon} tone={tone} size={44} />
      ) : (
        <Icon name={icon} size={26} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
});
