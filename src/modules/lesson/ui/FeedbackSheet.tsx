import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { stripBoldMarkers } from '@/components/RichText';
import { ScrollArea } from '@/components/ScrollArea';
import { SlideUp } from '@/components/SlideUp';
import { SpeakButton } from '@/components/SpeakButton';
import { Text } from '@/components/Text';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useIsCompactScreen } from '@/components/useIsCompactScreen';
import { useTheme } from '@/lib/theme';
import type { Exercise } from '@/modules/course/data/schema';
import { Explanation } from '@/modules/exercise/ui/Explanation';
import { joinSegments, MarkedAnswer } from '@/modules/exercise/ui/MarkedAnswer';
import { getAnswerLanguage } from '@/modules/grading/logic/gradeExercise';
import type { Feedback } from '@/modules/grading/logic/types';

interface FeedbackSheetProps {
  exercise: Exercise;
  feedback: Feedback;
  onContinue: () => void;
}

export function FeedbackSheet({ exercise, feedback, onContinue }: FeedbackSheetProps) {
  const { isCorrect, correctAnswer, hint, explanation } = feedback;
  const tone = isCorrect ? 'green' : 'red';
  const colors = useTheme().tones[tone];
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactScreen();
  const title = isCorrect ? 'Correct' : 'Not quite';
  const language = getAnswerLanguage(exercise);
  const answerText = joinSegments(correctAnswer);
  const isAnswerShown = !isCorrect && answerText !== '';
  useAnnouncement(
    [title, isAnswerShown && `Correct answer: ${answerText}`, hint, stripBoldMarkers(explanation)]
      .filter(Boolean)
      .join('. ')
  );

  return (
    <SlideUp
      testID="feedback"
      style={[
        styles.sheet,
        isCompact && styles.compactSheet,
        {
          backgroundColor: colors.tint,
          borderColor: colors.border,
          paddingBottom: insets.bottom + 12,
        },
      ]}
    >
      <View style={styles.titleRow}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} size={30} color={tone} />
        <Text role="heading" variant="title" color={tone} style={styles.title}>
          {title}
        </Text>
        {language === 'tr' && answerText !== '' && <SpeakButton text={answerText} tone={tone} />}
      </View>
      <ScrollArea contentContainerStyle={styles.details}>
        {isAnswerShown && (
          <View>
            <Text variant="label" color="secondary">
              Correct answer
            </Text>
            <MarkedAnswer segments={correctAnswer} language={language} />
          </View>
        )}
        {exercise.type === 'listening' && <Text color="secondary">“{exercise.translation}”</Text>}
        {exercise.type === 'match' && !isCorrect && (
          <Text variant="secondary">
            {exercise.options
              .map((option, index) => `${option} = ${exercise.answers[index]}`)
              .join(' · ')}
          </Text>
        )}
        <Explanation exerciseId={exercise.id} feedback={feedback} />
      </ScrollArea>
      <Button label="Continue" tone={tone} onPress={onContinue} hasTapGuard />
    </SlideUp>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '62%',
    gap: 10,
    paddingHorizontal: 20,
    paddingTop: 14,
    borderTopWidth: 2,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  compactSheet: { maxHeight: '68%', gap: 6, paddingHorizontal: 16, paddingTop: 6 },
  titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1, fontSize: 24 },
  details: { gap: 8 },
});
