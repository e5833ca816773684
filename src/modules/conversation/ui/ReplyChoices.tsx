import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Text } from '@/components/Text';
import { useTapGuard } from '@/components/useTapGuard';

import type { Reply } from '../data/content';

interface ReplyChoicesProps {
  replies: Reply[];
  onSelect: (reply: Reply) => void;
}

export function ReplyChoices({ replies, onSelect }: ReplyChoicesProps) {
  const isGuarding = useTapGuard();
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <View style={styles.choices}>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="secondary">
          Choose your reply
        </Text>
        <Button
          variant="link"
          tone="blue"
          icon="language"
          label={isTranslated ? 'Hide English' : 'Show English'}
          onPress={() => setIsTranslated(!isTranslated)}
        />
      </View>
      {replies.map((reply) => (
        <RaisedPressable
          key={reply.text}
          accessibilityLabel={isTranslated ? `${reply.text} ${reply.translation}` : reply.text}
          accessibilityLanguage="tr"
          disabled={isGuarding}
          onPress={() => onSelect(reply)}
          faceStyle={styles.face}
        >
          <Text variant="strong" language="tr">
            {reply.text}
          </Text>
          {isTranslated && (
            <Text variant="secondary" color="secondary">
              {reply.translation}
            </Text>
          )}
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 8, marginTop: 'auto' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -4,
  },
  face: { minHeight: 52, alignItems: 'flex-start', paddingHorizontal: 14, paddingVertical: 10 },
});
