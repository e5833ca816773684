import { StyleSheet, View } from 'react-native';

import { fixedColors, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  /** `translucent` is for gradient panels. */
  tone?: Tone | 'neutral' | 'translucent';
  icon?: IconName;
  language?: 'tr' | 'en';
}

export function Pill({ label, tone = 'neutral', icon, language }: PillProps) {
  const theme = useTheme();
  const { backgroundColor, color } =
    tone === 'translucent'
      ? ({ backgroundColor: fixedColors.headerPanel, color: 'white' } as const)
      : tone === 'neutral'
        ? ({ backgroundColor: theme.border, color: 'primary' } as const)
        : { backgroundColor: theme.tones[tone].badge, color: tone };
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={16} color={tone === 'translucent' ? 'gold' : color} />}
      <Text variant="label" color={color} language={language} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
  },
  label: { flexShrink: 1 },
});
