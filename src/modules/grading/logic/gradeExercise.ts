import type { Exercise, ExerciseOf, Language } from '@/modules/course/data/schema';

import { getDisplayAnswer, restoreSentenceCase } from './alternatives';
import { gradeTextAnswer, type TextGrade } from './gradeTextAnswer';
import { findNearestAnswer } from './nearestAnswer';
import { normalizeAnswer } from './normalize';
import { findMatchingExplanations, getGeneralExplanation } from './patterns';
import { findSuffixSolution, getSuffixSegments } from './suffixWord';
import { findTileSolution } from './tileSentence';
import type { AnswerContext, Cause, ExerciseResponse, Feedback } from './types';

export const BLANK = '___';

/** Causes that name a difference but no rule, so the exercise's general explanation follows. */
const WORD_LEVEL_CAUSES: readonly Cause[] = ['missingWord', 'extraWord', 'wordOrder'];

export function getAnswerLanguage(exercise: Exercise): Language {
  if (exercise.type === 'mc' || exercise.type === 'reading') return exercise.optionLanguage;
  return exercise.type === 'transTrEn' || exercise.type === 'match' ? 'en' : 'tr';
}

function getDisplayAnswers(exercise: Exercise): string[] {
  const language = getAnswerLanguage(exercise);
  return exercise.answers.map((answer) =>
    restoreSentenceCase(getDisplayAnswer(answer), answer, language)
  );
}

/** Returns the first accepted answer as one line of display text. */
export function getModelAnswer(exercise: Exercise): string {
  const answers = getDisplayAnswers(exercise);
  if (exercise.type === 'conjugation') return answers.join(', ');
  if (exercise.type === 'match') {
    return exercise.options.map((option, index) => `${option} = ${answers[index]}`).join(', ');
  }
  return answers[0] ?? '';
}

export function getCorrectResponse(exercise: Exercise): ExerciseResponse {
  switch (exercise.type) {
    case 'mc':
    case 'reading':
      return { kind: 'choice', option: getModelAnswer(exercise) };
    case 'tiles':
      return {
        kind: 'sequence',
        items: findTileSolution(exercise, getModelAnswer(exercise)) ?? [],
      };
    case 'suffix':
      return { kind: 'sequence', items: findSuffixSolution(exercise) ?? [] };
    case 'conjugation':
      return { kind: 'cells', cells: getDisplayAnswers(exercise) };
    case 'match':
      return { kind: 'pairs', mistakeCount: 0 };
    default:
      return { kind: 'text', text: getModelAnswer(exercise) };
  }
}

function getAnswerContext(exercise: Exercise): AnswerContext {
  switch (exercise.type) {
    case 'fill':
      return { lemma: exercise.lemma, precedingText: exercise.prompt.split(BLANK)[0] };
    case 'mc':
      return exercise.sentence?.includes(BLANK)
        ? { precedingText: exercise.sentence.split(BLANK)[0] }
        : {};
    case 'suffix':
      return { lemma: exercise.stem };
    case 'conjugation':
      return { lemma: exercise.lemma };
    default:
      return {};
  }
}

function gradeInput(exercise: Exercise, input: string, acceptedAnswers: string[]): TextGrade {
  return gradeTextAnswer({
    input,
    acceptedAnswers,
    language: getAnswerLanguage(exercise),
    context: getAnswerContext(exercise),
  });
}

function selectExplanation(exercise: Exercise, input: string, grade: TextGrade): string {
  const generalExplanation = getGeneralExplanation(exercise);
  if (grade.isCorrect) return generalExplanation;
  const [ownExplanation] = findMatchingExplanations(exercise, input, getAnswerLanguage(exercise));
  if (ownExplanation) return ownExplanation.text;
  if (!grade.diagnosis) return generalExplanation;
  const { cause, explanation } = grade.diagnosis;
  return WORD_LEVEL_CAUSES.includes(cause) ? `${explanation} ${generalExplanation}` : explanation;
}

function createFeedback(exercise: Exercise, input: string, grade: TextGrade): Feedback {
  return {
    isCorrect: grade.isCorrect,
    correctAnswer: grade.correctAnswer,
    explanation: selectExplanation(exercise, input, grade),
    hint: grade.hint,
    cause: grade.diagnosis?.cause,
  };
}

function gradeText(exercise: Exercise, input: string): Feedback {
  return createFeedback(exercise, input, gradeInput(exercise, input, exercise.answers));
}

/** A distractor is wrong even where typing it would be accepted, as `kar` is for `kâr`. */
function isOptionCorrect(exercise: Exercise, option: string): boolean {
  const language = getAnswerLanguage(exercise);
  return normalizeAnswer(option, language) === normalizeAnswer(getModelAnswer(exercise), language);
}

function gradeChoice(exercise: Exercise, option: string): Feedback {
  const { correctAnswer, diagnosis, hint } = gradeInput(exercise, option, exercise.answers);
  // Options that differ in their words differ in meaning, which no diagnosis explains.
  const isFormError =
    exercise.type === 'mc' &&
    exercise.optionLanguage === 'tr' &&
    diagnosis !== undefined &&
    !WORD_LEVEL_CAUSES.includes(diagnosis.cause);
  return createFeedback(exercise, option, {
    isCorrect: isOptionCorrect(exercise, option),
    correctAnswer,
    diagnosis: isFormError ? diagnosis : undefined,
    hint: isFormError ? hint : undefined,
  });
}

function gradeCells(exercise: ExerciseOf<'conjugation'>, cells: string[]): Feedback {
  const results = exercise.answers.map((answer, index) => {
    const input = cells[index] ?? '';
    return createFeedback(exercise, input, gradeInput(exercise, input, [answer]));
  });
  const cellResults = results.map(({ isCorrect, correctAnswer }) => ({ isCorrect, correctAnswer }));
  const firstWrongResult = results.find(({ isCorrect }) => !isCorrect);
  if (firstWrongResult) return { ...firstWrongResult, cellResults };
  return {
    isCorrect: true,
    correctAnswer: [{ text: getModelAnswer(exercise), isMarked: false }],
    explanation: getGeneralExplanation(exercise),
    hint: results.find(({ hint }) => hint)?.hint,
    cellResults,
  };
}

/** Returns the word or sentence that the placed chips or tiles in `items` spell. */
export function joinSequence(exercise: Exercise, items: string[]): string {
  return exercise.type === 'suffix' ? getSuffixSegments(exercise, items).join('') : items.join(' ');
}

/** Throws when `response.kind` cannot answer `exercise.type`. */
export function gradeExercise(exercise: Exercise, response: ExerciseResponse): Feedback {
  if (exercise.type === 'match') {
    if (response.kind === 'pairs') {
      const explanation = getGeneralExplanation(exercise);
      return { isCorrect: response.mistakeCount === 0, correctAnswer: [], explanation };
    }
  } else if (exercise.type === 'conjugation') {
    if (response.kind === 'cells') return gradeCells(exercise, response.cells);
  } else if (response.kind === 'sequence') {
    return gradeText(exercise, joinSequence(exercise, response.items));
  } else if (response.kind === 'choice') {
    return gradeChoice(exercise, response.option);
  } else if (response.kind === 'text') {
    return gradeText(exercise, response.text);
  }
  throw new Error(
    `Response kind "${response.kind}" does not fit exercise ${exercise.id} of type "${exercise.type}"`
  );
}

/** Returns the verdict of `gradeExercise` without the cost of marking and diagnosing the answer. */
export function isResponseCorrect(exercise: Exercise, response: ExerciseResponse): boolean {
  if (response.kind === 'cells' || response.kind === 'pairs') {
    return gradeExercise(exercise, response).isCorrect;
  }
  if (response.kind === 'choice') return isOptionCorrect(exercise, response.option);
  const input = response.kind === 'text' ? response.text : joinSequence(exercise, response.items);
  return findNearestAnswer(input, exercise.answers, getAnswerLanguage(exercise)).isMatch;
}
