import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { PopIn } from '@/components/PopIn';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { solidColors, useTheme } from '@/lib/theme';

import type { RoundController } from './useRound';

const NUMBER_WORDS = ['sıfır', 'bir', 'iki', 'üç'];

export function RoundCountdown({ roundStore }: Pick<RoundController, 'roundStore'>) {
  const theme = useTheme();
  const seconds = useStore(roundStore, (round) => Math.ceil(round.countdownRemainingMs / 1000));
  useAnnouncement(String(seconds));
  return (
    <View style={styles.countdown}>
      <Text role="heading" variant="heading" color="secondary">
        Get ready
      </Text>
      <Star size={200} fill={theme.tones.violet.badge}>
        <PopIn key={seconds}>
          <Star size={140} fill={solidColors.violet.fill}>
            <Text variant="display" color="white" allowFontScaling={false} style={styles.digit}>
              {seconds}
            </Text>
          </Star>
        </PopIn>
      </Star>
      <Text variant="display" color="violet" language="tr">
        {NUMBER_WORDS[seconds]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingBottom: 52,
  },
  digit: { fontSize: 64, lineHeight: 80 },
});
