import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerField, type AnswerFieldHandle } from '@/components/AnswerField';
import { LetterBar } from '@/components/LetterBar';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { useIsKeyboardVisible } from '@/components/useIsKeyboardVisible';
import { getAnswerLanguage } from '@/modules/grading/logic/gradeExercise';

import { AudioControls } from './AudioControls';
import { ExerciseLayout } from './ExerciseLayout';
import { PromptText } from './PromptText';
import { SpeechBubble } from './SpeechBubble';
import { getResult, type ExerciseProps } from './types';

type TypedExerciseProps = ExerciseProps<'fill' | 'transTrEn' | 'transEnTr' | 'listening'>;

function TypedPrompt({ exercise }: Pick<TypedExerciseProps, 'exercise'>) {
  switch (exercise.type) {
    case 'fill':
      return (
        <>
          <PromptText text={exercise.prompt} language="tr" />
          <Text color="secondary" style={styles.translation}>
            {exercise.translation}
          </Text>
          {exercise.lemma && (
            <View style={styles.lemma}>
              <Text variant="secondary" color="secondary">
                Use
              </Text>
              <Pill label={exercise.lemma} language="tr" />
            </View>
          )}
        </>
      );
    case 'listening':
      return (
        <>
          <PromptText text={exercise.prompt} language="en" />
          <AudioControls clipName={exercise.audio} />
        </>
      );
    case 'transTrEn':
      return <SpeechBubble text={exercise.prompt} language="tr" />;
    case 'transEnTr':
      return <SpeechBubble text={exercise.prompt} language="en" />;
  }
}

export function TypedExercise({
  exercise,
  response,
  feedback,
  isTest,
  secondaryAction,
  onChange,
  onSubmit,
}: TypedExerciseProps) {
  const fieldRef = useRef<AnswerFieldHandle>(null);
  const [isFocused, setIsFocused] = useState(false);
  const isCompact = useIsCompactScreen();
  const isKeyboardVisible = useIsKeyboardVisible();
  const language = getAnswerLanguage(exercise);
  const isSentence = exercise.type !== 'fill';
  return (
    <ExerciseLayout
      exercise={exercise}
      isTest={isTest}
      prompt={<TypedPrompt exercise={exercise} />}
      visibleInputOffset={isFocused || feedback ? Infinity : undefined}
    >
      <AnswerField
        ref={fieldRef}
        accessibilityLabel="Your answer"
        accessibilityLanguage={language}
        placeholder={language === 'tr' ? 'Type in Turkish' : 'Type in English'}
        value={response?.kind === 'text' ? response.text : ''}
        result={getResult(feedback)}
        // On a short phone the keyboard would cover the prompt before it is read.
        autoFocus={!isCompact && !feedback && exercise.type !== 'listening'}
        multiline={isSentence}
        blurOnSubmit
        enterKeyHint="done"
        onChangeText={(text) => onChange({ kind: 'text', text })}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={isSentence && [styles.sentenceField, isCompact && styles.compactSentenceField]}
      />
      {language === 'tr' && !feedback && (
        <LetterBar onInsert={(letter) => fieldRef.current?.insertText(letter)} />
      )}
      {!feedback && !isKeyboardVisible && secondaryAction}
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  translation: { fontSize: 17, lineHeight: 24 },
  lemma: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  sentenceField: { minHeight: 104, maxHeight: 160, textAlignVertical: 'top' },
  compactSentenceField: { minHeight: 80, maxHeight: 80 },
});
