import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';

interface LeaveGuardProps {
  title: string;
  message: string;
  onLeave?: () => void;
}

/** While mounted, asks before the close button, Android's back button or the iOS swipe leaves the screen. */
export function LeaveGuard({ title, message, onLeave }: LeaveGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(true, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });
  if (!blockedAction) return null;

  const cancelLeave = () => setBlockedAction(undefined);
  const confirmLeave = () => {
    onLeave?.();
    navigation.dispatch(blockedAction);
  };
  return (
    <ConfirmSheet
      icon="exit"
      tone="amber"
      title={title}
      message={message}
      primaryAction={{ label: 'Keep going', onPress: cancelLeave }}
      secondaryAction={{ label: 'Leave', tone: 'red', onPress: confirmLeave }}
      onClose={cancelLeave}
    />
  );
}
