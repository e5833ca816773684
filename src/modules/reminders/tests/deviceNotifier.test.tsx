import * as notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { deviceNotifier } from '@/adapters/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { content: { data: { tag: 'nudge' } } } },
  }),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => ({ importance: 2 })),
}));

test('schedules a dated notification on the reminder channel', async () => {
  const date = new Date(2027, 0, 13, 19);
  await deviceNotifier.schedule(date, 'Title', 'Body', 'word');
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: 'Title', body: 'Body', sound: true, data: { tag: 'word' } },
    trigger: { type: 'date', date, channelId: 'daily-reminder' },
  });
});

test('a blocked channel counts as denied on Android only', async () => {
  expect(await deviceNotifier.permission()).toBe(Platform.OS === 'android' ? 'denied' : 'granted');
});

test('reports the tap that launched the app, and clears it', () => {
  const listener = jest.fn();
  deviceNotifier.addTapListener(listener);
  expect(listener).toHaveBeenCalledWith('nudge');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
