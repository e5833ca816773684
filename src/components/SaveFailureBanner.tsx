import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { solidColors } from '@/lib/theme';
import { flushAppData } from '@/state/persistence';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const MESSAGE = 'Your latest progress isn’t saved. Free some space and keep Adım open.';

export function SaveFailureBanner() {
  const insets = useSafeAreaInsets();
  useAnnouncement(MESSAGE);
  return (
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
