import { Fragment } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { useTheme } from '@/lib/theme';
import { BLANK } from '@/modules/grading/logic/gradeExercise';

const MAX_TITLE_LENGTH = 44;

/** The main text of an exercise. It shrinks for long sentences, and draws `___` as a line. */
export function PromptText({ text, language }: { text: string; language: 'tr' | 'en' }) {
  const theme = useTheme();
  const isTitle = !useIsCompactScreen() && text.length <= MAX_TITLE_LENGTH;
  return (
    <Text
      variant={isTitle ? 'title' : 'heading'}
      language={language}
      style={isTitle && styles.title}
    >
      {text.split(BLANK).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <NativeText style={[styles.blank, { color: theme.tones.blue.text }]}>
              {BLANK.repeat(2)}
            </NativeText>
          )}
          {part}
        </Fragment>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  blank: { letterSpacing: -0.5 },
  title: { fontSize: 26, lineHeight: 34 },
});
