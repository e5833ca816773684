import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { TopBar } from '@/components/TopBar';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatCount } from '@/lib/format';
import { useTheme } from '@/lib/theme';

import type { RoundController } from './useRound';
import { pauseRound, ROUND_DURATION_MS } from '../logic/round';

const WARNING_SECONDS = 10;

export function RoundTopBar({ roundStore, updateRound }: RoundController) {
  const seconds = useStore(roundStore, (round) => Math.ceil(round.remainingMs / 1000));
  const isEnding = seconds <= WARNING_SECONDS;
  const tone = isEnding ? 'red' : 'violet';
  const color = useTheme().tones[tone].text;
  useAnnouncement(isEnding ? 'Time is nearly up' : undefined);
  return (
    <TopBar
      action="close"
      onAction={() => updateRound(pauseRound)}
      trailing={
        <View
          accessible
          role="timer"
          accessibilityLabel={`${formatCount(seconds, 'second')} left`}
          style={styles.timer}
        >
          <Icon name="timer" color={tone} />
          <Text variant="heading" color={tone} maxFontSizeMultiplier={1.4} style={styles.seconds}>
            {seconds}
          </Text>
        </View>
      }
    >
      <ProgressBar
        progress={(seconds * 1000) / ROUND_DURATION_MS}
        accessibilityLabel="Time left"
        color={color}
      />
    </TopBar>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  seconds: { minWidth: 26 },
});
