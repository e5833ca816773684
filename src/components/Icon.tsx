import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '@/lib/theme';

import { getTextColor, type TextColor } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: TextColor;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps) {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getTextColor(theme, color)} />;
}
