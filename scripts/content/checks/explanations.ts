import type { Exercise, ExerciseType } from '@/modules/course/data/schema';
import { getAnswerLanguage } from '@/modules/grading/logic/gradeExercise';
import { findMatchingExplanations, GENERAL_PATTERN } from '@/modules/grading/logic/patterns';

import type { LoadedUnit, Problem } from '../types';
import {
  checkEachExercise,
  type Finding,
  findRepeatedValues,
  getExpansions,
  getUnitFile,
  inspectRange,
  toProblems,
} from './helpers';

const MAX_EXPLANATION_LENGTH = 220;
const TYPES_NEEDING_PATTERNS: ExerciseType[] = ['fill', 'transEnTr', 'transTrEn'];

function removeBold(text: string): string {
  return text.replace(/\*\*([^*]+)\*\*/g, '$1');
}

function inspectMarkup(subject: string, text: string): Finding {
  return /[*`]|~~/.test(removeBold(text)) && `${subject} has markup other than paired **bold**`;
}

function inspectPatternsInAnswers(exercise: Exercise): Finding[] {
  const answersByPattern = new Map<string, string>();
  for (const answer of getExpansions(exercise.answers)) {
    const matches = findMatchingExplanations(exercise, answer, getAnswerLanguage(exercise));
    for (const { pattern } of matches) answersByPattern.set(pattern, answer);
  }
  return [...answersByPattern].map(
    ([pattern, answer]) => `pattern "${pattern}" occurs in the accepted answer "${answer}"`
  );
}

function inspectExplanations(exercise: Exercise): Finding[] {
  const patterns = exercise.explanations.map(({ pattern }) => pattern);
  const specificPatterns = patterns.filter((pattern) => pattern !== GENERAL_PATTERN);
  return [
    !patterns.includes(GENERAL_PATTERN) && 'the * explanation is missing',
    TYPES_NEEDING_PATTERNS.includes(exercise.type) &&
      specificPatterns.length === 0 &&
      'a typed exercise needs a pattern besides *',
    ...findRepeatedValues(patterns).map((pattern) => `pattern "${pattern}" is repeated`),
    ...specificPatterns.map(
      (pattern) => /[{|}*]/.test(pattern) && `pattern "${pattern}" must be plain words`
    ),
    ...inspectPatternsInAnswers(exercise),
    ...exercise.explanations.flatMap(({ pattern, text }) => {
      const subject = `explanation "${pattern}"`;
      return [
        inspectMarkup(subject, text),
        inspectRange(
          `characters in ${subject}`,
          removeBold(text).length,
          0,
          MAX_EXPLANATION_LENGTH
        ),
      ];
    }),
  ];
}

export function checkExplanations(loadedUnit: LoadedUnit): Problem[] {
  const tipProblems = loadedUnit.unit.lessons.flatMap(({ id, tipText }) =>
    toProblems(getUnitFile(loadedUnit), `lesson ${id}`, [inspectMarkup('tipText', tipText)])
  );
  return [...tipProblems, ...checkEachExercise(loadedUnit, inspectExplanations)];
}
