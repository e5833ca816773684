import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title?: string;
  /** Fills the middle instead of a title, as a progress bar does. */
  children?: ReactNode;
  trailing?: ReactNode;
  action?: 'back' | 'close';
  onAction?: () => void;
}

export function TopBar({
  title,
  children,
  trailing,
  action = 'back',
  onAction = navigateBack,
}: TopBarProps) {
  return (
    <View style={styles.bar}>
      <IconButton
        icon={action === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={action === 'back' ? 'Back' : 'Close'}
        onPress={onAction}
      />
      <View style={styles.middle}>
        {title && (
          <Text role="heading" variant="strong" isCentered numberOfLines={1}>
            {title}
          </Text>
        )}
        {children}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 10 },
  middle: { flex: 1 },
  trailing: { minWidth: 44, paddingHorizontal: 8, alignItems: 'flex-end' },
});
