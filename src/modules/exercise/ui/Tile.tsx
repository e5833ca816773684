import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { createThemedStyles, type Tone } from '@/lib/theme';

interface TileProps {
  text: string;
  accessibilityHint?: string;
  tone?: Tone;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

function useTileStyles() {
  const styles = useStyles();
  return useIsCompactScreen()
    ? { ...styles, face: styles.compactFace, text: styles.compactText }
    : styles;
}

/** A Turkish word or suffix that the learner places. */
export function Tile({ text, tone, isDisabled, onPress, ...props }: TileProps) {
  const styles = useTileStyles();
  return (
    <RaisedPressable
      accessibilityLabel={text}
      accessibilityLanguage="tr"
      tone={tone}
      disabled={isDisabled}
      onPress={() => onPress()}
      faceStyle={styles.face}
      {...props}
    >
      <Text variant="strong" color={tone} language="tr" selectable={false} style={styles.text}>
        {text}
      </Text>
    </RaisedPressable>
  );
}

/** The grey slot that a placed tile leaves in the bank. Its hidden text gives it the tile's size. */
export function TileSlot({ text, style }: Pick<TileProps, 'text' | 'style'>) {
  const styles = useTileStyles();
  return (
    <View aria-hidden style={[styles.face, styles.slot, style]}>
      <Text variant="strong" style={[styles.text, styles.hidden]}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  face: { minWidth: 48, paddingHorizontal: 12 },
  text: { fontSize: 18, lineHeight: 24 },
  compactFace: { minWidth: 44, paddingHorizontal: 7 },
  compactText: { fontSize: 16, lineHeight: 22 },
  slot: {
    minHeight: 48,
    borderWidth: 2,
    borderRadius: 14,
    borderColor: theme.border,
    backgroundColor: theme.border,
  },
  hidden: { opacity: 0 },
}));
