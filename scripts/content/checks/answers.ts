import type { Exercise } from '@/modules/course/data/schema';
import { expandAlternatives } from '@/modules/grading/logic/alternatives';
import { getAnswerLanguage } from '@/modules/grading/logic/gradeExercise';
import { gradeTextAnswer } from '@/modules/grading/logic/gradeTextAnswer';
import { normalizeAnswer, stripCircumflexes } from '@/modules/grading/logic/normalize';
import { findSuffixSolution } from '@/modules/grading/logic/suffixWord';
import { findTileSolution } from '@/modules/grading/logic/tileSentence';

import type { LoadedUnit, Problem } from '../types';
import {
  checkEachExercise,
  countExpansions,
  type Finding,
  inspectRange,
  MAX_EXPANSION_COUNT,
} from './helpers';

/** Words whose meaning depends on a circumflex, which the grader ignores. */
const CIRCUMFLEX_HOMOGRAPHS = ['kar', 'hala', 'adet', 'alem', 'aşık', 'yar', 'şura', 'varis'];

export function inspectAlternatives(answers: string[]): Finding[] {
  return [
    inspectRange('expansions', countExpansions(answers), 0, MAX_EXPANSION_COUNT),
    ...answers.map(
      (answer) =>
        /[{|}*]/.test(answer.replace(/\{[^{}*]*\}/g, '')) &&
        `answer "${answer}" has nested or unbalanced alternatives, or markup`
    ),
  ];
}

function inspectExpansion(exercise: Exercise, answer: string, input: string): Finding {
  const language = getAnswerLanguage(exercise);
  if (!gradeTextAnswer({ input, acceptedAnswers: [answer], language }).isCorrect) {
    return `the grader rejects the accepted answer "${input}"`;
  }
  switch (exercise.type) {
    case 'tiles':
      return !findTileSolution(exercise, input) && `the tiles cannot build "${input}"`;
    case 'suffix':
      return !findSuffixSolution(exercise, input) && `the stem and chips cannot build "${input}"`;
    case 'fill':
    case 'transEnTr':
    case 'listening':
      return (
        CIRCUMFLEX_HOMOGRAPHS.includes(stripCircumflexes(normalizeAnswer(input, 'tr'))) &&
        `typed answer "${input}" differs from another word only by a circumflex`
      );
    default:
      return undefined;
  }
}

export function checkAnswers(loadedUnit: LoadedUnit): Problem[] {
  return checkEachExercise(loadedUnit, (exercise) => {
    const syntaxFindings = inspectAlternatives(exercise.answers);
    if (syntaxFindings.some(Boolean)) return syntaxFindings;
    // One finding for each entry: a missing tile would otherwise repeat for every expansion.
    return exercise.answers.map((answer) =>
      expandAlternatives(answer)
        .map((expansion) => inspectExpansion(exercise, answer, expansion))
        .find(Boolean)
    );
  });
}
