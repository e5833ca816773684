import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';

import { SystemThemeProvider } from '@/components/SystemThemeProvider';
import { fontAssets } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';
import { CelebrationOverlay } from '@/modules/motivation/ui/CelebrationOverlay';
import { OnboardingGate } from '@/modules/onboarding/ui/OnboardingGate';

import { LaunchProblemView } from './LaunchProblemView';
import { NavigationTapGuard } from './NavigationTapGuard';
import { useLaunch } from './useLaunch';

void preventAutoHideAsync();

function AppNavigator() {
  const theme = useTheme();
  const { status, retryLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <LaunchProblemView problem={status} onRetry={retryLaunch} />;
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.isDark,
    colors: { ...DefaultTheme.colors, background: theme.page },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <OnboardingGate routeName={route.name}>{children}</OnboardingGate>
        )}
      />
      <NavigationTapGuard />
      <CelebrationOverlay />
    </ThemeProvider>
  );
}

export function RootLayout() {
  return (
    <SystemThemeProvider>
      <AppNavigator />
    </SystemThemeProvider>
  );
}
