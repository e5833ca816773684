import { getAvailableVoicesAsync, type Voice } from 'expo-speech';

import { deviceSpeech } from '@/adapters/speech';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));

const NETWORK_VOICE = { identifier: 'tr-tr-x-mfm-network', language: 'tr-TR' };
const LOCAL_VOICE = { identifier: 'tr-tr-x-mfm-local', language: 'tr-TR' };

function findVoiceId(voices: object[]): Promise<string | undefined> {
  jest.mocked(getAvailableVoicesAsync).mockResolvedValue(voices as Voice[]);
  return deviceSpeech.findTurkishVoice();
}

test('the on-device Turkish voice is selected', async () => {
  expect(await findVoiceId([NETWORK_VOICE, LOCAL_VOICE])).toBe(LOCAL_VOICE.identifier);
});

test.each([
  ['an Android network voice', NETWORK_VOICE],
  ['a remote browser voice', { identifier: 'Türkçe', language: 'tr-TR', localService: false }],
  ['an English voice', { identifier: 'en-gb-x-rjs-local', language: 'en-GB' }],
])('%s is never selected', async (_, voice) => {
  expect(await findVoiceId([voice])).toBeUndefined();
});
