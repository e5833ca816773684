import { useEffect, useState } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { Speech } from '@/adapters/speech';
import { memoizeByReference } from '@/lib/memoize';
import type { Tone } from '@/lib/theme';

import { IconButton } from './IconButton';

/** Listing voices is slow, so it runs once per launch. A failing speech engine counts as no voice. */
const findTurkishVoice = memoizeByReference((speech: Speech) =>
  speech.findTurkishVoice().catch(() => undefined)
);

/** Speaks Turkish `text` with the on-device voice. Renders nothing if the phone has none, or it fails. */
export function SpeakButton({ text, tone = 'green' }: { text: string; tone?: Tone }) {
  const { speech } = useAdapters();
  const [voiceId, setVoiceId] = useState<string>();
  useEffect(() => {
    void findTurkishVoice(speech).then(setVoiceId);
  }, [speech]);
  if (!voiceId) return null;
  return (
    <IconButton
      icon="volume-high"
      tone={tone}
      accessibilityLabel={`Listen to ${text}`}
      onPress={() => void speech.speakText(text, voiceId).catch(() => setVoiceId(undefined))}
    />
  );
}
