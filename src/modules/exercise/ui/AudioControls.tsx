import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';
import { solidColors } from '@/lib/theme';
import { audioLoaders } from '@content/generated/audioLoaders';

const SLOW_RATE = 0.65;

/** Plays a bundled clip at normal or slow speed. Unmounting releases the player. */
export function AudioControls({ clipName }: { clipName: string }) {
  const player = useAudioPlayer(audioLoaders[clipName]?.());
  const { playing } = useAudioPlayerStatus(player);
  const [hasFailed, setHasFailed] = useState(false);

  async function playClip(rate: number): Promise<void> {
    // The learner asked for this sound, so it plays even with the silent switch on.
    await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    await player.seekTo(0);
    player.setPlaybackRate(rate, 'high');
    player.play();
  }

  function startClip(rate: number): void {
    setHasFailed(false);
    playClip(rate).catch(() => setHasFailed(true));
  }

  return (
    <View style={styles.controls}>
      <RaisedPressable
        accessibilityLabel="Play audio"
        solidColors={solidColors.blue}
        onPress={() => startClip(1)}
        style={styles.play}
        faceStyle={styles.face}
      >
        <Icon name={playing ? 'pulse' : 'volume-high'} size={32} color="white" />
        <Text variant="strong" color="white">
          Play
        </Text>
      </RaisedPressable>
      <RaisedPressable
        accessibilityLabel="Play slowly"
        tone="blue"
        onPress={() => startClip(SLOW_RATE)}
        style={styles.slow}
        faceStyle={styles.face}
      >
        <Icon name="speedometer" size={22} color="blue" />
        <Text variant="strong" color="blue">
          Slow
        </Text>
      </RaisedPressable>
      {hasFailed && (
        <Text role="alert" variant="secondary" color="red" style={styles.failure}>
          The audio didn’t play. Try again, or choose “Can’t listen now”.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { width: '100%' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, marginTop: 4 },
  play: { flex: 3 },
  slow: { flex: 2 },
  face: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 8,
  },
});
