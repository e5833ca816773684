import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/lib/theme';
import { useSaveStatus } from '@/state/persistence';

import { SaveFailureBanner } from './SaveFailureBanner';

interface ScreenProps {
  children: ReactNode;
  /** The screen draws a gradient under the status bar and applies the top inset itself. */
  hasGradientHeader?: boolean;
}

/** The root of every screen: page colour, status bar, top inset, keyboard avoidance and save failures. */
export function Screen({ children, hasGradientHeader = false }: ScreenProps) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasSaveFailed = useSaveStatus((status) => status.hasFailed);
  const hasColoredTop = hasGradientHeader || hasSaveFailed;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: hasColoredTop ? 0 : insets.top }]}
    >
      {isFocused && <StatusBar style={isDark || hasColoredTop ? 'light' : 'dark'} />}
      {isFocused && hasSaveFailed && <SaveFailureBanner />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.page },
}));
