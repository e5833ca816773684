import type { AppData } from './schema';

export function createInitialData(deviceId: string): AppData {
  return {
    settings: {},
    lessonResults: {},
    reviewResults: {},
    missedItems: {},
    cards: {},
    dayLogs: {},
    achievements: {},
    counters: {},
    device: { deviceId, hasOnboarded: false, reminderOn: false },
    runs: {},
    placement: { attempt: null, recentTests: [] },
    sync: {
      session: 'none',
      userId: null,
      email: null,
      since: null,
      lastSyncAt: null,
      summaryJson: null,
      summaryUpdatedAt: 0,
    },
  };
}
