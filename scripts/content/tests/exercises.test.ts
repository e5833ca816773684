import type { Exercise } from '@/modules/course/data/schema';
import { CHOICE, CONJUGATION, FILL, MATCH, SUFFIX, TILES } from '@/modules/grading/tests/fixtures';

import { createLesson, createUnit, joinMessages } from './fixtures';
import { checkAnswers } from '../checks/answers';
import { checkAudio } from '../checks/audio';
import { checkExerciseFormat } from '../checks/exerciseFormat';
import { checkExplanations } from '../checks/explanations';

const VALID_EXERCISES = [FILL, CHOICE, TILES, SUFFIX, CONJUGATION, MATCH];
const LISTENING: Exercise = { ...FILL, type: 'listening', audio: 'u01-l1-01.m4a' };

function withExplanations(...explanations: [string, string][]): Exercise {
  return { ...FILL, explanations: explanations.map(([pattern, text]) => ({ pattern, text })) };
}

describe('checkExerciseFormat', () => {
  test('passes valid exercises', () => {
    expect(checkExerciseFormat(createUnit([...VALID_EXERCISES, LISTENING]))).toEqual([]);
  });

  test('names the file and the exercise', () => {
    expect(checkExerciseFormat(createUnit([{ ...FILL, prompt: 'Okulda.' }]))).toEqual([
      {
        file: 'content/units/01/unit.json',
        location: 'u01-l1-01',
        message: 'blanks in prompt: found 0, expected 1',
      },
    ]);
  });

  test.each<[string, Exercise]>([
    ['prompt contains markup', { ...TILES, prompt: '**I** am going.' }],
    ['is not one of the options', { ...CHOICE, answers: ['kitap'] }],
    ['repeats after normalization', { ...CHOICE, options: ['kitabım', 'Kitabım.', 'kitap'] }],
    ['blanks in sentence', { ...CHOICE, sentence: '___ ve ___' }],
    ['replace whole words', { ...FILL, prompt: 'Çocuğ___ okulda.' }],
    ['glossary gives away', { ...FILL, glossary: { çocuğum: 'my child' } }],
    ['must be one word', { ...TILES, options: ['ben', 'okula', 'gidiyorum.'] }],
    ['chips: found 2', { ...SUFFIX, chips: { ım: 'my', da: 'in' } }],
    ['chip "-lar"', { ...SUFFIX, chips: { ...SUFFIX.chips, '-lar': 'plural' } }],
    ['characters in meaning', { ...SUFFIX, chips: { ...SUFFIX.chips, lar: 'more than one' } }],
    ['answers: found 3', { ...MATCH, answers: ['I', 'you', 'we'] }],
    ['cannot hold alternatives', { ...MATCH, answers: ['{I|me}', 'you', 'we', 'you'] }],
    ['pair "sen = you" is repeated', { ...MATCH, options: ['ben', 'sen', 'biz', 'sen'] }],
    ['expected at most 26', { ...MATCH, answers: ['I'.repeat(27), 'you', 'we', 'you'] }],
    ['audio must be named', { ...LISTENING, id: 'u01-l1-02' }],
    ['must be spelled out', { ...LISTENING, answers: ['Saat 5.'] }],
  ])('reports: %s', (message, exercise) => {
    expect(joinMessages(checkExerciseFormat(createUnit([exercise])))).toContain(message);
  });
});

describe('checkAnswers', () => {
  test('passes valid exercises', () => {
    expect(checkAnswers(createUnit(VALID_EXERCISES))).toEqual([]);
  });

  test.each<[string, Exercise]>([
    ['expansions: found 512', { ...FILL, answers: ['{a|b}'.repeat(9)] }],
    ['nested or unbalanced', { ...FILL, answers: ['{a|{b|c}}'] }],
    ['the grader rejects', { ...FILL, answers: ['{çocuğum|}'] }],
    ['tiles cannot build "eve gidiyorum"', { ...TILES, answers: ['{okula|eve} gidiyorum'] }],
    ['tiles cannot build "okula okula"', { ...TILES, answers: ['okula okula'] }],
    ['chips cannot build', { ...SUFFIX, alteredStem: undefined }],
    ['only by a circumflex', { ...FILL, answers: ['kâr'] }],
  ])('reports: %s', (message, exercise) => {
    expect(joinMessages(checkAnswers(createUnit([exercise])))).toContain(message);
  });
});

describe('checkExplanations', () => {
  test('passes a typed exercise with a pattern', () => {
    const exercise = withExplanations(['çocuk', 'Add **-um**.'], ['*', 'Rule.']);
    expect(checkExplanations(createUnit([exercise]))).toEqual([]);
  });

  test.each<[string, Exercise]>([
    ['* explanation is missing', withExplanations(['çocuk', 'Text.'])],
    ['needs a pattern', FILL],
    ['pattern "*" is repeated', withExplanations(['*', 'One.'], ['*', 'Two.'])],
    ['must be plain words', withExplanations(['{ev|eve}', 'Text.'])],
    ['occurs in the accepted answer', withExplanations(['Çocuğum', 'Text.'])],
    ['other than paired **bold**', withExplanations(['*', 'Add **-um.'])],
    ['expected at most 220', withExplanations(['*', 'a'.repeat(221)])],
  ])('reports: %s', (message, exercise) => {
    expect(joinMessages(checkExplanations(createUnit([exercise])))).toContain(message);
  });

  test('reports markup in a tip', () => {
    const unit = createUnit([], { lessons: [createLesson([], { tipText: 'Use *ev*.' })] });
    expect(joinMessages(checkExplanations(unit))).toContain('tipText has markup');
  });
});

describe('checkAudio', () => {
  test('passes a clip that exists', () => {
    expect(checkAudio([createUnit([LISTENING])], ['u01-l1-01.m4a'])).toEqual([]);
  });

  test('reports a missing clip', () => {
    expect(joinMessages(checkAudio([createUnit([LISTENING])], []))).toContain('is missing');
  });

  test('reports an unused clip', () => {
    expect(joinMessages(checkAudio([], ['u01-l1-01.m4a']))).toContain('no exercise uses');
  });
});
