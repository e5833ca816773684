import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

interface SheetAction {
  label: string;
  onPress: () => void;
  tone?: Tone;
}

interface ConfirmSheetProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  primaryAction: SheetAction;
  secondaryAction?: SheetAction;
  /** Called for the back button and for a tap outside the sheet. */
  onDismiss: () => void;
}

export function ConfirmSheet({
  icon,
  tone,
  title,
  message,
  primaryAction,
  secondaryAction,
  onDismiss,
}: ConfirmSheetProps) {
  return (
    <BottomSheet accessibilityLabel={title} onClose={onDismiss}>
      <View style={styles.summary}>
        <IconBadge icon={icon} tone={tone} size={56} />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </View>
      <Button {...primaryAction} hasTapGuard />
      {secondaryAction && <Button {...secondaryAction} variant="link" hasTapGuard />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: 8, marginBottom: 8 } });
