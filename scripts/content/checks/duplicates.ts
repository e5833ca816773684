import type { Exercise } from '@/modules/course/data/schema';
import { normalizeAnswer, normalizeWords } from '@/modules/grading/logic/normalize';

import type { LoadedUnit, Problem } from '../types';
import { getExercises, getUnitFile } from './helpers';
import { getMainTurkishText } from './turkishText';

const MAX_EXPLANATION_USE_COUNT = 10;
const MIN_SENTENCE_WORD_COUNT = 3;

interface Occurrence {
  file: string;
  exercise: Exercise;
}

/** A sentence is a duplicate in any exercise type; a word or short phrase only in the same task. */
function getExerciseKey(exercise: Exercise): string {
  const words = normalizeWords(getMainTurkishText(exercise), 'tr');
  if (words.length >= MIN_SENTENCE_WORD_COUNT) return words.join(' ');
  const question = exercise.type === 'mc' ? normalizeAnswer(exercise.prompt, 'en') : '';
  return [`${exercise.type}:`, question, ...words].filter(Boolean).join(' ');
}

function groupOccurrences(
  occurrences: Occurrence[],
  getKeys: (exercise: Exercise) => string[]
): [string, Occurrence[]][] {
  const groups = new Map<string, Occurrence[]>();
  for (const occurrence of occurrences) {
    for (const key of getKeys(occurrence.exercise)) {
      groups.set(key, [...(groups.get(key) ?? []), occurrence]);
    }
  }
  return [...groups];
}

export function checkDuplicates(units: LoadedUnit[]): Problem[] {
  const occurrences = units.flatMap((loadedUnit) =>
    getExercises(loadedUnit.unit).map((exercise) => ({ file: getUnitFile(loadedUnit), exercise }))
  );

  const exerciseProblems = groupOccurrences(occurrences, (exercise) => [getExerciseKey(exercise)])
    .filter(([, group]) => group.length > 1)
    .flatMap(([key, group]) =>
      group.map(({ file, exercise }) => {
        const otherIds = group.flatMap((other) =>
          other.exercise === exercise ? [] : [other.exercise.id]
        );
        const message = `duplicates ${otherIds.join(', ')} ("${key}")`;
        return { file, location: exercise.id, message };
      })
    );

  const explanationProblems = groupOccurrences(occurrences, ({ explanations }) =>
    explanations.map(({ text }) => text)
  )
    .filter(([, group]) => group.length > MAX_EXPLANATION_USE_COUNT)
    .flatMap(([text, group]) =>
      group.map(({ file, exercise }) => ({
        file,
        location: exercise.id,
        message: `explanation is used ${group.length} times, expected at most ${MAX_EXPLANATION_USE_COUNT}: "${text}"`,
      }))
    );

  return [...exerciseProblems, ...explanationProblems];
}
