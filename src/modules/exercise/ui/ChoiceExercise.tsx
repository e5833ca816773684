import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { OptionButton } from '@/components/OptionButton';
import { Text } from '@/components/Text';

import { ExerciseLayout } from './ExerciseLayout';
import { PromptText } from './PromptText';
import type { ExerciseProps } from './types';
import { useShuffled } from './useShuffled';

function ChoicePrompt({ exercise }: Pick<ExerciseProps<'mc' | 'reading'>, 'exercise'>) {
  if (exercise.type === 'reading') {
    return (
      <>
        <Card style={styles.passage}>
          <Text language="tr" style={styles.passageText}>
            {exercise.passage}
          </Text>
        </Card>
        <Text variant="heading">{exercise.prompt}</Text>
      </>
    );
  }
  if (!exercise.sentence) return <PromptText text={exercise.prompt} language="en" />;
  return (
    <>
      <PromptText text={exercise.sentence} language="tr" />
      <Text color="secondary" style={styles.question}>
        {exercise.prompt}
      </Text>
    </>
  );
}

export function ChoiceExercise({
  exercise,
  seed,
  response,
  feedback,
  isTest,
  onChange,
}: ExerciseProps<'mc' | 'reading'>) {
  const options = useShuffled(exercise.options, seed);
  const selectedOption = response?.kind === 'choice' ? response.option : undefined;

  function getOptionResult(option: string): 'correct' | 'wrong' | undefined {
    if (!feedback) return undefined;
    if (exercise.answers.includes(option)) return 'correct';
    return option === selectedOption ? 'wrong' : undefined;
  }

  return (
    <ExerciseLayout
      exercise={exercise}
      isTest={isTest}
      prompt={<ChoicePrompt exercise={exercise} />}
    >
      <View role="radiogroup" accessibilityLabel="Answers" style={styles.options}>
        {options.map((option) => (
          <OptionButton
            key={option}
            label={option}
            language={exercise.optionLanguage}
            isSelected={option === selectedOption}
            result={getOptionResult(option)}
            isDisabled={feedback !== undefined}
            onPress={() => onChange({ kind: 'choice', option })}
          />
        ))}
      </View>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({
  passage: { marginBottom: 8 },
  passageText: { fontSize: 17, lineHeight: 26 },
  question: { fontSize: 17, lineHeight: 24 },
  options: { gap: 10 },
});
