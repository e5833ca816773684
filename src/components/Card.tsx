import { View, type ViewProps } from 'react-native';

import { createThemedStyles, useTheme, type Tone } from '@/lib/theme';

export function Card({ tone, style, ...props }: ViewProps & { tone?: Tone }) {
  const styles = useCardStyles();
  const theme = useTheme();
  const toneStyle = tone && {
    backgroundColor: theme.tones[tone].tint,
    borderColor: theme.tones[tone].border,
  };
  return <View style={[styles.card, toneStyle, style]} {...props} />;
}

export const useCardStyles = createThemedStyles((theme) => ({
  card: {
    padding: 16,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
}));
