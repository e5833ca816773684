import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { ListGroup, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { TopBar } from '@/components/TopBar';
import { getApiUrl } from '@/lib/api/client';
import { leaveOnboarding } from '@/lib/navigation';

import { ImportSheet } from './ImportSheet';
import { useBackupPicker } from './useBackupPicker';

export function RestoreScreen() {
  const insets = useSafeAreaInsets();
  const { pickResult, openPicker, clearPickResult } = useBackupPicker();

  function finishRestore(): void {
    clearPickResult();
    leaveOnboarding();
  }

  return (
    <Screen>
      <TopBar />
      <EmptyState
        icon="refresh"
        tone="green"
        title="Welcome back"
        message="Restore your lessons, cards and streak, and carry on where you left off."
      >
        <View style={[styles.options, { marginBottom: insets.bottom }]}>
          <ListGroup>
            <ListRow
              icon="document-text"
              tone="violet"
              title="From a backup file"
              subtitle="One that you exported"
              onPress={openPicker}
            />
            {getApiUrl() !== undefined && (
              <ListRow
                icon="cloud"
                tone="green"
                title="From my profile"
                subtitle="Sign in with your e-mail"
                onPress={() => router.navigate('/profile')}
              />
            )}
          </ListGroup>
        </View>
      </EmptyState>
      {pickResult && (
        <ImportSheet pickResult={pickResult} onClose={clearPickResult} onImported={finishRestore} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ options: { alignSelf: 'stretch' } });
