import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  type NotificationResponse,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

/** Local notifications. No push token is ever requested. */
export interface Notifier {
  /** Resolves to the notification's id. Tap listeners receive `tag`. */
  schedule(date: Date, title: string, body: string, tag: string): Promise<string>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Reads the permission without prompting. */
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSystemSettings(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes `listener`. */
  addTapListener(listener: (tag: string) => void): () => void;
}

const CHANNEL_ID = 'daily-reminder';

/** Creates the Android channel if it is absent. An existing one keeps the learner's choices. */
async function ensureChannel(): Promise<{ isBlocked: boolean }> {
  if (Platform.OS !== 'android') return { isBlocked: false };
  const channel = await setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    description: 'The word of the day, or a nudge to study',
    importance: AndroidImportance.DEFAULT,
  });
  return { isBlocked: channel?.importance === AndroidImportance.NONE };
}

export const deviceNotifier: Notifier = {
  schedule: (date, title, body, tag) =>
    scheduleNotificationAsync({
      content: { title, body, sound: true, data: { tag } },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    }),
  cancel: (id) => cancelScheduledNotificationAsync(id),
  cancelAll: () => cancelAllScheduledNotificationsAsync(),
  async permission() {
    if ((await ensureChannel()).isBlocked) return 'denied';
    return (await getPermissionsAsync()).status;
  },
  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    if ((await ensureChannel()).isBlocked) return 'denied';
    return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).status;
  },
  openSystemSettings: () => Linking.openSettings(),
  addTapListener(listener) {
    function handleResponse(response: NotificationResponse): void {
      clearLastNotificationResponse();
      listener(String(response.notification.request.content.data?.tag));
    }
    const launchResponse = getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
