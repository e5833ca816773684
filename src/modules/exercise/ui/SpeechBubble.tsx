import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { solidColors } from '@/lib/theme';

import { PromptText } from './PromptText';

/** The sentence to translate. A short phone has no room for the bubble. */
export function SpeechBubble({ text, language }: { text: string; language: 'tr' | 'en' }) {
  if (useIsCompactScreen()) return <PromptText text={text} language={language} />;
  return (
    <View style={styles.row}>
      <Star size={64} fill={solidColors.blue.fill}>
        <Icon name="chatbubble-ellipses" size={27} color="white" />
      </Star>
      <Card style={styles.bubble}>
        <Text variant="heading" language={language}>
          {text}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 12, marginTop: 4 },
  bubble: { flex: 1, borderBottomLeftRadius: 4 },
});
