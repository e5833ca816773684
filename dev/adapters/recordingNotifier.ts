import type { NotificationPermission, Notifier } from '@/adapters/notifier';

export interface RecordedNotification {
  id: string;
  date: Date;
  title: string;
  body: string;
  tag: string;
}

export interface RecordingNotifier extends Notifier {
  /** The name of each method called, in order. */
  calls: (keyof Notifier)[];
  /** The notifications that are scheduled and not cancelled. */
  scheduled: RecordedNotification[];
  /** Set it to `denied` to refuse the prompt, or to revoke a granted permission. */
  permissionStatus: NotificationPermission;
  /** Taps a notification. Without a listener, it counts as the tap that launched the app. */
  simulateTap(tag: string): void;
}

declare global {
  /** The latest instance, for end-to-end tests and the browser console. */
  var recordingNotifier: RecordingNotifier;
}

export function createRecordingNotifier(): RecordingNotifier {
  let tapListener: ((tag: string) => void) | undefined;
  let launchTag: string | undefined;
  let scheduleCount = 0;

  const notifier: RecordingNotifier = {
    calls: [],
    scheduled: [],
    permissionStatus: 'granted',
    async schedule(date, title, body, tag) {
      notifier.calls.push('schedule');
      scheduleCount += 1;
      const id = `notification-${scheduleCount}`;
      notifier.scheduled.push({ id, date, title, body, tag });
      return id;
    },
    async cancel(id) {
      notifier.calls.push('cancel');
      notifier.scheduled = notifier.scheduled.filter((notification) => notification.id !== id);
    },
    async cancelAll() {
      notifier.calls.push('cancelAll');
      notifier.scheduled = [];
    },
    async permission() {
      notifier.calls.push('permission');
      return notifier.permissionStatus;
    },
    async requestPermission() {
      notifier.calls.push('requestPermission');
      if (notifier.permissionStatus === 'undetermined') notifier.permissionStatus = 'granted';
      return notifier.permissionStatus;
    },
    async openSystemSettings() {
      notifier.calls.push('openSystemSettings');
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchTag) listener(launchTag);
      launchTag = undefined;
      return () => {
        tapListener = undefined;
      };
    },
    simulateTap(tag) {
      if (tapListener) tapListener(tag);
      else launchTag = tag;
    },
  };
  globalThis.recordingNotifier = notifier;
  return notifier;
}
