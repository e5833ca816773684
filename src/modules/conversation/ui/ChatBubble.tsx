import { useState } from 'react';
import { View } from 'react-native';

import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { createThemedStyles, solidColors } from '@/lib/theme';

interface ChatBubbleProps {
  /** Absent for the learner's own lines. */
  speaker?: string;
  text: string;
  translation: string;
  /** What the voice says, if not `text`: a typed line is spoken in its corrected form. */
  spokenText?: string;
}

/** One line of a conversation. A tap shows or hides its translation. */
export function ChatBubble({ speaker, text, translation, spokenText = text }: ChatBubbleProps) {
  const styles = useStyles();
  const [isTranslated, setIsTranslated] = useState(false);
  const isCompact = useIsCompactScreen();
  const isLearner = speaker === undefined;
  return (
    <View style={[styles.row, isLearner && styles.learnerRow]}>
      <Touchable
        accessibilityLabel={`${speaker ?? 'You'}: ${text}${isTranslated ? ` ${translation}` : ''}`}
        accessibilityLanguage="tr"
        accessibilityHint={isTranslated ? 'Hides the translation' : 'Shows the translation'}
        aria-expanded={isTranslated}
        onPress={() => setIsTranslated(!isTranslated)}
        style={[styles.bubble, isLearner ? styles.learnerBubble : styles.partnerBubble]}
      >
        {speaker && (
          <Text variant="caption" color="violet">
            {speaker}
          </Text>
        )}
        <Text
          variant="large"
          color={isLearner ? 'white' : 'primary'}
          language="tr"
          style={isCompact && styles.compactText}
        >
          {text}
        </Text>
        {isTranslated && (
          <Text
            variant="secondary"
            color={isLearner ? 'white' : 'secondary'}
            style={styles.translation}
          >
            {translation}
          </Text>
        )}
      </Touchable>
      <SpeakButton text={spokenText} tone={isLearner ? 'blue' : 'violet'} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
  },
  learnerRow: { alignSelf: 'flex-end', flexDirection: 'row-reverse' },
  bubble: {
    flexShrink: 1,
    minHeight: 44,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 18,
  },
  partnerBubble: {
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
    boxShadow: theme.cardShadow,
  },
  learnerBubble: { borderBottomRightRadius: 4, backgroundColor: solidColors.blue.fill },
  compactText: { fontSize: 16, lineHeight: 23 },
  translation: { marginTop: 4 },
}));
