import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterFirstFrame } from '@/components/AfterFirstFrame';
import { Card } from '@/components/Card';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useToday } from '@/state/today';

import { WordSheet } from './WordSheet';
import { getWordOfTheDay } from '../logic/wordOfTheDay';

function WordOfTheDay() {
  const word = getWordOfTheDay(useToday());
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`Word of the day: ${word.tr}, ${word.en}`}
        onPress={() => setIsSheetOpen(true)}
        style={styles.text}
      >
        <Text variant="label" color="amber">
          Word of the day
        </Text>
        <View style={styles.wordRow}>
          <Text variant="title" language="tr">
            {word.tr}
          </Text>
          <Text color="secondary" style={styles.translation}>
            {word.en}
          </Text>
        </View>
        <Text language="tr">{word.exTr}</Text>
        <Text variant="secondary" color="secondary">
          {word.exEn}
        </Text>
      </Touchable>
      <View style={styles.speakSlot}>
        <SpeakButton text={word.tr} tone="amber" />
      </View>
      {isSheetOpen && <WordSheet word={word} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** The first frame draws only the empty card, so that launch does not wait for words.json. */
export function WordOfTheDayCard() {
  return (
    <Card tone="amber" style={styles.card}>
      <AfterFirstFrame render={() => <WordOfTheDay />} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The height of the four lines of text with the card's padding and border.
  card: { minHeight: 131, flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
  wordRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  translation: { flexShrink: 1 },
  // Keeps the text from reflowing when the voice lookup resolves.
  speakSlot: { width: 44 },
});
