import type { Exercise } from '@/modules/course/data/schema';

import {
  CHOICE,
  CONJUGATION,
  FILL,
  formatSegments,
  GENERAL_TEXT,
  MATCH,
  SUFFIX,
  TILES,
} from './fixtures';
import {
  getCorrectResponse,
  getModelAnswer,
  gradeExercise,
  isResponseCorrect,
} from '../logic/gradeExercise';
import { isMatchingPair } from '../logic/pairs';
import { findSuffixSolution, getSuffixSegments } from '../logic/suffixWord';
import type { ExerciseResponse } from '../logic/types';

function gradeText(exercise: Exercise, text: string) {
  return gradeExercise(exercise, { kind: 'text', text });
}

function gradeSequence(exercise: Exercise, ...items: string[]) {
  return gradeExercise(exercise, { kind: 'sequence', items });
}

function addPattern(exercise: Exercise, pattern: string): Exercise {
  return { ...exercise, explanations: [...exercise.explanations, { pattern, text: 'Own text.' }] };
}

test.each([FILL, CHOICE, TILES, SUFFIX, CONJUGATION, MATCH])(
  'gives the correct response to $type the general explanation',
  (exercise) => {
    expect(gradeExercise(exercise, getCorrectResponse(exercise))).toMatchObject({
      isCorrect: true,
      explanation: GENERAL_TEXT,
    });
  }
);

test.each([
  [TILES, 'Ben okula gidiyorum.'],
  [CONJUGATION, 'geldim, geldin, geldi, geldik, geldiniz, geldiler'],
  [MATCH, 'ben = I, sen = you, biz = we, siz = you'],
])('formats model answer %#', (exercise, expected) => {
  expect(getModelAnswer(exercise)).toBe(expected);
});

test.each<[Exercise, ExerciseResponse]>([
  [FILL, { kind: 'text', text: 'cocugum' }],
  [CHOICE, { kind: 'choice', option: 'kitapım' }],
  [TILES, { kind: 'sequence', items: ['gidiyorum'] }],
  [SUFFIX, { kind: 'sequence', items: ['ta'] }],
  [CONJUGATION, { kind: 'cells', cells: ['geldim'] }],
  [MATCH, { kind: 'pairs', mistakeCount: 1 }],
])('isResponseCorrect separates correct and wrong response %#', (exercise, wrongResponse) => {
  expect(isResponseCorrect(exercise, getCorrectResponse(exercise))).toBe(true);
  expect(isResponseCorrect(exercise, wrongResponse)).toBe(false);
});

test('throws on a response of the wrong kind', () => {
  expect(() => gradeText(MATCH, 'ben')).toThrow('u01-l1-01');
});

describe('explanation order', () => {
  test('prefers a pattern to a diagnosis', () => {
    expect(gradeText(addPattern(FILL, 'çocukum'), 'Çocukum.').explanation).toBe('Own text.');
  });

  test('matches a pattern only as whole words', () => {
    expect(gradeText(addPattern(FILL, 'çocuk'), 'çocuklar').explanation).toBe(GENERAL_TEXT);
  });

  test('matches an English pattern inside a contraction', () => {
    const exercise: Exercise = { ...FILL, type: 'transTrEn', answers: ['He is here'] };
    expect(gradeText(addPattern(exercise, 'not'), "he isn't here").explanation).toBe('Own text.');
  });

  test('prefers a diagnosis to the general explanation', () => {
    expect(gradeText(FILL, 'çocukum').explanation).toBe(
      'A final **k** usually softens to **ğ** before a vowel: **çocuk** → **çocuğum**.'
    );
  });

  test('keeps the diacritics hint beside a pattern', () => {
    expect(gradeText(addPattern(FILL, 'cocugum'), 'cocugum')).toMatchObject({
      explanation: 'Own text.',
      hint: 'Check ç and ğ.',
      cause: 'diacritics',
    });
  });

  test('follows a word-level cause with the general explanation', () => {
    expect(gradeSequence(TILES, 'ben', 'gidiyorum').explanation).toBe(
      `Your answer leaves out **okula**. ${GENERAL_TEXT}`
    );
  });
});

describe('choices', () => {
  test('diagnoses a distractor', () => {
    expect(gradeExercise(CHOICE, { kind: 'choice', option: 'kitapım' })).toMatchObject({
      isCorrect: false,
      cause: 'consonantSoftening',
    });
  });

  test('rejects a distractor that differs only by a circumflex', () => {
    const exercise = { ...CHOICE, options: ['kâr', 'kar', 'kır'], answers: ['kâr'] };
    expect(gradeExercise(exercise, { kind: 'choice', option: 'kar' }).isCorrect).toBe(false);
  });

  test('does not call a shorter option a missing word', () => {
    const exercise = { ...CHOICE, options: ['Ev mi?', 'Ev.', 'Evde.'], answers: ['Ev mi?'] };
    expect(gradeExercise(exercise, { kind: 'choice', option: 'Ev.' }).cause).toBeUndefined();
  });
});

describe('tiles', () => {
  test('accepts the sentence with and without an optional tile', () => {
    expect(gradeSequence(TILES, 'ben', 'okula', 'gidiyorum').isCorrect).toBe(true);
    expect(gradeSequence(TILES, 'okula', 'gidiyorum').isCorrect).toBe(true);
  });

  test('grades tiles in the order shown', () => {
    const exercise = { ...TILES, options: ['içiyorum', 'çay', 'su'], answers: ['Çay içiyorum.'] };
    expect(gradeSequence(exercise, 'içiyorum', 'çay').isCorrect).toBe(false);
    expect(gradeSequence(exercise, 'çay', 'içiyorum').isCorrect).toBe(true);
  });

  test('needs both copies of a repeated tile', () => {
    const options = ['yavaş', 'yavaş', 'yürü'];
    const exercise = { ...TILES, options, answers: ['Yavaş yavaş yürü.'] };
    expect(gradeSequence(exercise, ...options).isCorrect).toBe(true);
    expect(gradeSequence(exercise, 'yavaş', 'yürü').isCorrect).toBe(false);
  });
});

describe('suffixes', () => {
  test.each([
    [[], ['dolap']],
    [['ta'], ['dolap', 'ta']],
    [['ım'], ['dolab', 'ım']],
  ])('alters the stem only before a vowel: %j', (chips, expected) => {
    expect(getSuffixSegments(SUFFIX, chips)).toEqual(expected);
  });

  test('backtracks from a chip that is only a prefix of the needed one', () => {
    const exercise = { ...SUFFIX, chips: { ım: 'my', ımız: 'our' }, answers: ['dolabımız'] };
    expect(findSuffixSolution(exercise)).toEqual(['ımız']);
  });

  test('finds no solution when a chip is needed twice', () => {
    expect(findSuffixSolution({ ...SUFFIX, answers: ['dolabımım'] })).toBeUndefined();
  });

  test('diagnoses a wrong chip', () => {
    expect(gradeSequence(SUFFIX, 'ım', 'de').cause).toBe('vowelHarmony');
  });
});

describe('conjugation', () => {
  const cells = ['geldim', 'geltin', 'geldi', '', 'geldiniz', 'geldi'];
  const feedback = gradeExercise(CONJUGATION, { kind: 'cells', cells });

  test('marks each cell', () => {
    const verdicts = feedback.cellResults?.map(({ isCorrect }) => isCorrect);
    expect(verdicts).toEqual([true, false, true, false, true, true]);
  });

  test('explains the first wrong cell', () => {
    expect(feedback).toMatchObject({ isCorrect: false, cause: 'consonantAssimilation' });
    expect(formatSegments(feedback.correctAnswer)).toBe('gel[d]in');
  });
});

describe('pairs', () => {
  test('matches either of two entries that read alike', () => {
    expect(isMatchingPair(MATCH, 'sen', 'you')).toBe(true);
    expect(isMatchingPair(MATCH, 'siz', 'you')).toBe(true);
  });

  test('rejects the entry of another pair', () => {
    expect(isMatchingPair(MATCH, 'biz', 'you')).toBe(false);
  });

  test('is wrong after one wrong pair', () => {
    expect(gradeExercise(MATCH, { kind: 'pairs', mistakeCount: 1 }).isCorrect).toBe(false);
  });
});
