import { StyleSheet, View } from 'react-native';

import { useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  tone: Tone;
  size?: number;
}

export function IconBadge({ icon, tone, size = 40 }: IconBadgeProps) {
  const backgroundColor = useTheme().tones[tone].badge;
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
