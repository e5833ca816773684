import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Star } from '@/components/Star';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { solidColors } from '@/lib/theme';

/** The sentence to translate. */
export function SpeechBubble({ text, language }: { text: string; language: 'tr' | 'en' }) {
  const starSize = useIsCompactScreen() ? 44 : 64;
  return (
    <View style={styles.row}>
      <Star size={starSize} fill={solidColors.blue.fill}>
        <Icon name="chatbubble-ellipses" size={starSize * 0.42} color="white" />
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
