import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { useTheme, type Tone } from '@/lib/theme';

import type { CardState } from '../logic/cards';
import { STATE_LABELS } from '../logic/labels';

const STATE_TONES = { new: 'blue', learning: 'amber', review: 'green' } satisfies Record<
  CardState['state'],
  Tone
>;

/** A card's state as one text node, which keeps list rows light. `prefix` names its direction. */
export function StateTag({ state, prefix }: { state: CardState['state']; prefix?: string }) {
  const tone = STATE_TONES[state];
  const backgroundColor = useTheme().tones[tone].badge;
  return (
    <Text
      variant="caption"
      color={tone}
      maxFontSizeMultiplier={1.4}
      style={[styles.tag, { backgroundColor }]}
    >
      {prefix ? `${prefix} · ${STATE_LABELS[state]}` : STATE_LABELS[state]}
    </Text>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: 11, overflow: 'hidden' },
});
