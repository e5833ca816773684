import { StyleSheet, View } from 'react-native';

import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

const TURKISH_LETTERS = ['ç', 'ğ', 'ı', 'İ', 'ö', 'ş', 'ü'];

export function LetterBar({ onInsert }: { onInsert: (letter: string) => void }) {
  return (
    <View role="toolbar" accessibilityLabel="Turkish letters" style={styles.bar}>
      {TURKISH_LETTERS.map((letter) => (
        <RaisedPressable
          key={letter}
          accessibilityLabel={letter}
          accessibilityLanguage="tr"
          onPress={() => onInsert(letter)}
          style={styles.key}
          faceStyle={styles.face}
        >
          <Text variant="heading" language="tr" maxFontSizeMultiplier={1.4}>
            {letter}
          </Text>
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 5 },
  key: { flex: 1 },
  face: { minHeight: 44, borderWidth: 1 },
});
