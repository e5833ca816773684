import type { Adapters } from '@/adapters/AdaptersContext';

import { createFakeBackupFiles } from './fakeBackupFiles';
import { createRecordingNotifier } from '../../dev/adapters/recordingNotifier';
import { createRecordingWidget } from '../../dev/adapters/recordingWidget';

export function createFakeAdapters(deviceId: string) {
  const secrets = new Map([['deviceId', deviceId]]);
  return {
    backupFiles: createFakeBackupFiles(),
    notifier: createRecordingNotifier(),
    widget: createRecordingWidget(),
    haptics: { playFeedback: jest.fn(async () => undefined) },
    secureStore: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      deleteItem: async (key) => void secrets.delete(key),
    },
    speech: {
      findTurkishVoice: async (): Promise<string | undefined> => 'tr-voice',
      speakText: jest.fn(async () => undefined),
    },
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
