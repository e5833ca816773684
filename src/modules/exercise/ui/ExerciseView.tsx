import { ChoiceExercise } from './ChoiceExercise';
import { ConjugationExercise } from './ConjugationExercise';
import { MatchExercise } from './MatchExercise';
import { SuffixExercise } from './SuffixExercise';
import { TilesExercise } from './TilesExercise';
import { TypedExercise } from './TypedExercise';
import type { ExerciseProps } from './types';

/** Shows an exercise's prompt and input. Give it a new `key` for each exercise. */
export function ExerciseView({ exercise, ...props }: ExerciseProps) {
  switch (exercise.type) {
    case 'mc':
    case 'reading':
      return <ChoiceExercise exercise={exercise} {...props} />;
    case 'fill':
    case 'transTrEn':
    case 'transEnTr':
    case 'listening':
      return <TypedExercise exercise={exercise} {...props} />;
    case 'tiles':
      return <TilesExercise exercise={exercise} {...props} />;
    case 'suffix':
      return <SuffixExercise exercise={exercise} {...props} />;
    case 'conjugation':
      return <ConjugationExercise exercise={exercise} {...props} />;
    case 'match':
      return <MatchExercise exercise={exercise} {...props} />;
  }
}
