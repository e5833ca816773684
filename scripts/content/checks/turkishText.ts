import type { Exercise } from '@/modules/course/data/schema';
import { BLANK, getModelAnswer } from '@/modules/grading/logic/gradeExercise';

/** Returns the Turkish that `exercise` is about, with its blank filled by the model answer. */
export function getMainTurkishText(exercise: Exercise): string {
  const answer = getModelAnswer(exercise);
  switch (exercise.type) {
    case 'mc': {
      const turkishAnswer = exercise.optionLanguage === 'tr' ? answer : '';
      return exercise.sentence?.replace(BLANK, turkishAnswer.replace(/^-/, '')) ?? turkishAnswer;
    }
    case 'reading':
      return exercise.passage;
    case 'fill':
      return exercise.prompt.replace(BLANK, answer);
    case 'transTrEn':
      return exercise.prompt;
    case 'match':
      return [...exercise.options].sort().join(', ');
    default:
      return answer;
  }
}
