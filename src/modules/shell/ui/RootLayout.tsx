import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { fontAssets } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';
import { CelebrationOverlay } from '@/modules/motivation/ui/CelebrationOverlay';

import { LaunchProblemView } from './LaunchProblemView';
import { SaveFailureBanner } from './SaveFailureBanner';
import { useLaunch } from './useLaunch';

void preventAutoHideAsync();

export function RootLayout() {
  const theme = useTheme();
  const { status, retryLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  if (status !== 'ready') return <LaunchProblemView problem={status} onRetry={retryLaunch} />;
  return (
    <View style={styles.root}>
      <SaveFailureBanner>
        <View style={styles.root}>
          <Stack
            screenOptions={{ headerShown: false, contentStyle: { backgroundColor: theme.page } }}
          />
          <CelebrationOverlay />
        </View>
      </SaveFailureBanner>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
