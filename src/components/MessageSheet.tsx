import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';
import { useIsCompactScreen } from './useIsCompactScreen';

export interface MessageSheetProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Called for the back button and for a tap outside the sheet. */
  onClose: () => void;
}

/** A sheet that opens with an icon, a title and a message. */
export function MessageSheet({
  icon,
  tone,
  title,
  message,
  onClose,
  children,
}: MessageSheetProps & { children: ReactNode }) {
  const isCompact = useIsCompactScreen();
  useAnnouncement(title);
  return (
    <BottomSheet accessibilityLabel={title} onClose={onClose}>
      <View style={styles.heading}>
        {!isCompact && <IconBadge icon={icon} tone={tone} size={56} />}
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      {children}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', gap: 8, marginBottom: 4 } });
