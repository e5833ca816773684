import { getAvailableVoicesAsync, speak, stop, type Voice } from 'expo-speech';

export interface Speech {
  /** Resolves to the identifier of an on-device Turkish voice, or undefined if there is none. */
  findTurkishVoice(): Promise<string | undefined>;
  speakText(text: string, voiceId: string): Promise<void>;
}

/** Android marks a network voice in its identifier, and browsers with `localService`. */
export function isOfflineTurkishVoice(voice: Voice & { localService?: boolean }): boolean {
  return (
    /^tr([-_]|$)/i.test(voice.language) &&
    !voice.identifier.includes('network') &&
    voice.localService !== false
  );
}

export const deviceSpeech: Speech = {
  async findTurkishVoice() {
    const voices = (await getAvailableVoicesAsync()).filter(isOfflineTurkishVoice);
    return (voices.find((voice) => voice.identifier.endsWith('-local')) ?? voices[0])?.identifier;
  },
  async speakText(text, voiceId) {
    await stop();
    // With a session of its own, iOS ducks other audio instead of using the app's silent one.
    speak(text, {
      language: 'tr-TR',
      voice: voiceId,
      rate: 0.9,
      useApplicationAudioSession: false,
    });
  },
};
