import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Tone } from '@/lib/theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const COUNT_UP_STEP_COUNT = 16;
const COUNT_UP_INTERVAL_MS = 35;

function useCountUp(target: number): number {
  const [step, setStep] = useState(useReducedMotion() ? COUNT_UP_STEP_COUNT : 0);
  useEffect(() => {
    if (step === COUNT_UP_STEP_COUNT) return;
    const timer = setTimeout(() => setStep(step + 1), COUNT_UP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [step]);
  return (target * step) / COUNT_UP_STEP_COUNT;
}

export interface StatTileProps {
  icon: IconName;
  tone: Tone;
  label: string;
  value: number;
  formatValue?: (value: number) => string;
}

export function createXpStat(xp: number): StatTileProps {
  return {
    icon: 'flash',
    tone: 'amber',
    label: 'XP',
    value: xp,
    formatValue: (shown) => `+${shown.toFixed()}`,
  };
}

/** A summary figure that counts up from zero. */
export function StatTile({
  icon,
  tone,
  label,
  value,
  formatValue = (shown) => shown.toFixed(),
}: StatTileProps) {
  const shownValue = useCountUp(value);
  return (
    <Card
      accessible
      role="img"
      accessibilityLabel={`${label}: ${formatValue(value)}`}
      style={styles.tile}
    >
      <Icon name={icon} size={22} color={tone} />
      <Text
        variant="title"
        color={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}
      >
        {formatValue(shownValue)}
      </Text>
      <Text variant="secondary" color="secondary" isCentered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', paddingHorizontal: 4, paddingVertical: 12 },
  value: { fontSize: 26 },
});
