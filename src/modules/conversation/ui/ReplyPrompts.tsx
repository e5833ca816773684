import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { Reply } from '../data/content';

/** The replies in English, so that a learner who types knows what the partner can understand. */
export function ReplyPrompts({ replies }: { replies: Reply[] }) {
  return (
    <Card tone="blue" style={styles.card}>
      <Text role="heading" variant="label" color="blue">
        Say one of these in Turkish
      </Text>
      {replies.map(({ text, translation }) => (
        <View key={text} style={styles.row}>
          <Icon name="chatbubble-outline" size={16} color="blue" />
          <Text style={styles.text}>{translation}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, marginTop: 'auto', padding: 12 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
