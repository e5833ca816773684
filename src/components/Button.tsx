import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { solidColors, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { RaisedPressable } from './RaisedPressable';
import { getTextColor, Text, type TextColor } from './Text';
import { Touchable } from './Touchable';
import { useTapGuard } from './useTapGuard';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'solid' | 'outline' | 'link';
  tone?: Tone;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** See `useTapGuard`. */
  hasTapGuard?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'solid',
  tone = 'green',
  icon,
  isDisabled = false,
  isBusy = false,
  hasTapGuard = false,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const isGuarding = useTapGuard(hasTapGuard);
  const enabledColor: TextColor = variant === 'solid' ? 'white' : tone;
  const color = isDisabled ? 'secondary' : enabledColor;
  const pressableProps = {
    accessibilityLabel: label,
    'aria-busy': isBusy,
    disabled: isDisabled || isBusy || isGuarding,
    onPress: () => onPress(),
  };
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={getTextColor(theme, color)} />}
      {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="strong"
        color={color}
        isCentered
        style={variant === 'link' ? styles.linkLabel : styles.label}
      >
        {label}
      </Text>
    </>
  );

  if (variant === 'link') {
    return (
      <Touchable {...pressableProps} style={[styles.link, style]}>
        {content}
      </Touchable>
    );
  }
  const fillColors = isDisabled
    ? { fill: theme.border, edge: theme.controlBorder }
    : solidColors[tone];
  return (
    <RaisedPressable
      {...pressableProps}
      solidColors={variant === 'solid' ? fillColors : undefined}
      style={style}
      faceStyle={[styles.face, variant === 'outline' && styles.outlineFace]}
    >
      {content}
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  outlineFace: { minHeight: 52 },
  face: { minHeight: 50, flexDirection: 'row', gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
  label: { flexShrink: 1, fontSize: 17 },
  link: {
    minHeight: 44,
    flexDirection: 'row',
    gap: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  linkLabel: { flexShrink: 1 },
});
