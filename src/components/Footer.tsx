import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/lib/theme';

import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** The pinned area for a screen's main buttons. It clears the home bar and shrinks for the keyboard. */
export function Footer({ style, ...props }: ViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const padding = useIsKeyboardVisible()
    ? { paddingTop: 8, paddingBottom: 8 }
    : { paddingTop: 12, paddingBottom: insets.bottom + 12 };
  return <View style={[styles.footer, padding, style]} {...props} />;
}

const useStyles = createThemedStyles((theme) => ({
  footer: {
    gap: 8,
    paddingHorizontal: 20,
    borderTopWidth: 1,
    borderTopColor: theme.border,
    backgroundColor: theme.card,
  },
}));
