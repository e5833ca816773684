import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAnnouncement } from '@/components/useAnnouncement';
import { solidColors } from '@/lib/theme';
import { flushAppData, useSaveStatus } from '@/state/persistence';

const MESSAGE = 'Your latest progress isn’t saved. Free some space and keep Adım open.';

/** Shows a banner above `children` for as long as the latest data is not stored. */
export function SaveFailureBanner({ children }: { children: ReactNode }) {
  const hasFailed = useSaveStatus((status) => status.hasFailed);
  const insets = useSafeAreaInsets();
  useAnnouncement(hasFailed ? MESSAGE : undefined);
  return (
    <>
      {hasFailed && (
        <View role="alert" style={[styles.banner, { paddingTop: insets.top + 8 }]}>
          <Text variant="secondary" color="white" style={styles.message}>
            {MESSAGE}
          </Text>
          <Touchable
            accessibilityLabel="Retry saving"
            onPress={() => void flushAppData()}
            style={styles.retry}
          >
            <Text variant="strong" color="white">
              Retry
            </Text>
          </Touchable>
        </View>
      )}
      <SafeAreaInsetsContext value={hasFailed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingBottom: 8,
    backgroundColor: solidColors.red.fill,
  },
  message: { flex: 1 },
  retry: { minHeight: 44, paddingHorizontal: 16, justifyContent: 'center' },
});
