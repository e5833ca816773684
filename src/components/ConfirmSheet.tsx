import type { Tone } from '@/lib/theme';

import { Button } from './Button';
import { MessageSheet, type MessageSheetProps } from './MessageSheet';

interface SheetAction {
  label: string;
  onPress: () => void;
  tone?: Tone;
}

interface ConfirmSheetProps extends MessageSheetProps {
  primaryAction: SheetAction;
  secondaryAction?: SheetAction;
}

export function ConfirmSheet({ primaryAction, secondaryAction, ...sheet }: ConfirmSheetProps) {
  return (
    <MessageSheet {...sheet}>
      <Button {...primaryAction} hasTapGuard />
      {secondaryAction && <Button {...secondaryAction} variant="link" hasTapGuard />}
    </MessageSheet>
  );
}
