import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getExerciseUnitId, getUnit } from '@/modules/course/data/outline';
import type { Exercise } from '@/modules/course/data/schema';
import { Explanation } from '@/modules/exercise/ui/Explanation';
import { MarkedAnswer } from '@/modules/exercise/ui/MarkedAnswer';
import {
  getAnswerLanguage,
  getCorrectResponse,
  gradeExercise,
  joinSequence,
} from '@/modules/grading/logic/gradeExercise';
import type { ExerciseResponse } from '@/modules/grading/logic/types';

function describeResponse(exercise: Exercise, response: ExerciseResponse | null): string {
  if (response?.kind === 'text') return response.text;
  if (response?.kind === 'choice') return response.option;
  return response?.kind === 'sequence' ? joinSequence(exercise, response.items) : 'I don’t know';
}

/** Returns the question's Turkish and English parts. */
function splitQuestion(exercise: Exercise): { turkish?: string; english: string } {
  if (exercise.type === 'fill') return { turkish: exercise.prompt, english: exercise.translation };
  if (exercise.type === 'reading') return { turkish: exercise.passage, english: exercise.prompt };
  return {
    turkish: exercise.type === 'mc' ? exercise.sentence : undefined,
    english: exercise.prompt,
  };
}

interface AnswerCardProps {
  number: number;
  exercise: Exercise;
  response: ExerciseResponse | null;
  isCorrect: boolean;
}

export function AnswerCard({ number, exercise, response, isCorrect }: AnswerCardProps) {
  const feedback = gradeExercise(exercise, response ?? getCorrectResponse(exercise));
  const { turkish, english } = splitQuestion(exercise);
  const tone = isCorrect ? 'green' : 'red';
  const language = getAnswerLanguage(exercise);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={tone} />
        <Text role="heading" variant="label" color={tone}>
          {number}. {isCorrect ? 'Right' : 'Missed'}
        </Text>
        <Text variant="secondary" color="secondary" numberOfLines={1} style={styles.topic}>
          {getUnit(getExerciseUnitId(exercise.id)).topic}
        </Text>
      </View>
      <View>
        {turkish && (
          <Text variant={exercise.type === 'reading' ? 'body' : 'large'} language="tr">
            {turkish}
          </Text>
        )}
        <Text variant={turkish ? 'body' : 'large'} color={turkish ? 'secondary' : 'primary'}>
          {english}
        </Text>
      </View>
      <View>
        <Text variant="caption" color="secondary">
          Your answer
        </Text>
        <Text variant="strong" color={tone} language={response ? language : 'en'}>
          {describeResponse(exercise, response)}
        </Text>
      </View>
      {!isCorrect && (
        <View>
          <Text variant="caption" color="secondary">
            Correct answer
          </Text>
          <MarkedAnswer variant="strong" segments={feedback.correctAnswer} language={language} />
        </View>
      )}
      <Explanation exerciseId={exercise.id} feedback={feedback} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  topic: { flex: 1, textAlign: 'right' },
});
