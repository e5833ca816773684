import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';
import type { Tone } from '@/lib/theme';

export type PairStatus = 'idle' | 'selected' | 'matched' | 'mismatched';

const STATUS_TONES: Record<PairStatus, Tone | undefined> = {
  idle: undefined,
  selected: 'blue',
  matched: 'green',
  mismatched: 'red',
};

interface PairTileProps {
  text: string;
  language: 'tr' | 'en';
  status: PairStatus;
  onPress: () => void;
}

/** One side of a pair. A matched tile flashes green and then fades. */
export function PairTile({ text, language, status, onPress }: PairTileProps) {
  const isMatched = status === 'matched';
  const tone = STATUS_TONES[status];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isMatched ? withDelay(300, withTiming(0.45)) : 1,
  }));
  return (
    <Animated.View style={[styles.frame, fadeStyle]}>
      <RaisedPressable
        role="checkbox"
        aria-checked={status === 'selected' || isMatched}
        accessibilityLabel={text}
        accessibilityLanguage={language}
        disabled={isMatched}
        tone={tone}
        onPress={() => onPress()}
        style={styles.tile}
        faceStyle={styles.face}
      >
        {(isMatched || status === 'mismatched') && (
          <View style={styles.verdict}>
            <Icon name={isMatched ? 'checkmark' : 'close'} size={14} color={tone} />
          </View>
        )}
        <Text
          variant="strong"
          color={tone}
          language={language}
          isCentered
          style={hasLongWord(text) && styles.smallText}
        >
          {text}
        </Text>
      </RaisedPressable>
    </Animated.View>
  );
}

function hasLongWord(text: string): boolean {
  return /\S{13}/.test(text);
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  tile: { flexGrow: 1 },
  face: { flexGrow: 1, minHeight: 58, paddingHorizontal: 4, paddingVertical: 6 },
  verdict: { position: 'absolute', top: 2, right: 4 },
  smallText: { fontSize: 14, lineHeight: 19 },
});
