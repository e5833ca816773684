import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/lib/theme';

interface ScreenProps {
  children: ReactNode;
  /** The screen draws a gradient under the status bar and applies the top inset itself. */
  hasGradientHeader?: boolean;
}

/** The root of every screen: page colour, status bar, top inset and keyboard avoidance. */
export function Screen({ children, hasGradientHeader = false }: ScreenProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: hasGradientHeader ? 0 : insets.top }]}
    >
      {isFocused && <StatusBar style={isDark || hasGradientHeader ? 'light' : 'dark'} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
}));
