import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export interface Haptics {
  playFeedback(type: 'success' | 'error'): Promise<void>;
}

export const deviceHaptics: Haptics = {
  playFeedback: (type) =>
    notificationAsync(
      type === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error
    ),
};
