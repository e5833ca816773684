import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, fixedColors } from '@/lib/theme';

import { ScrollArea } from './ScrollArea';
import { SlideUp } from './SlideUp';
import { useTapGuard } from './useTapGuard';

interface BottomSheetProps {
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that is open while it is mounted. */
export function BottomSheet({ accessibilityLabel, onClose, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isGuarding = useTapGuard();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      accessibilityLabel={accessibilityLabel}
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + 24 }]} onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          accessibilityLabel="Dismiss"
          disabled={isGuarding}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideUp style={styles.sheet}>
          <ScrollArea
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 16 }]}
          >
            {children}
          </ScrollArea>
        </SlideUp>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((theme) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: fixedColors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: theme.card,
  },
  content: { gap: 12, paddingHorizontal: 20, paddingTop: 24 },
}));
