import type { Exercise, ExerciseOf } from '@/modules/course/data/schema';
import { BLANK, getModelAnswer } from '@/modules/grading/logic/gradeExercise';
import { normalizeAnswer } from '@/modules/grading/logic/normalize';

import type { LoadedUnit, Problem } from '../types';
import { checkEachExercise, type Finding, findRepeatedValues, inspectRange } from './helpers';

const MAX_CHIP_MEANING_LENGTH = 12;
const MAX_PAIR_SIDE_LENGTH = 26;

function countBlanks(text: string): number {
  return text.split(BLANK).length - 1;
}

function inspectMarkup(exercise: Exercise): Finding[] {
  const fields = Object.entries(exercise).filter(
    ([name]) => !['answers', 'explanations', 'speech'].includes(name)
  );
  return fields.map(
    ([name, value]) =>
      [value].flat().some((text) => typeof text === 'string' && /[*`{|}]|~~/.test(text)) &&
      `${name} contains markup or alternatives`
  );
}

function inspectChoice(exercise: ExerciseOf<'mc' | 'reading'>): Finding[] {
  const [answer = ''] = exercise.answers;
  const options = exercise.options.map((option) =>
    normalizeAnswer(option, exercise.optionLanguage)
  );
  const sentence = exercise.type === 'mc' ? (exercise.sentence ?? '') : '';
  return [
    !exercise.options.includes(answer) && `answer "${answer}" is not one of the options`,
    ...findRepeatedValues(options).map((text) => `option "${text}" repeats after normalization`),
    inspectRange('blanks in sentence', countBlanks(sentence), 0, 1),
  ];
}

function inspectFill(exercise: ExerciseOf<'fill'>): Finding[] {
  const answer = normalizeAnswer(getModelAnswer(exercise), 'tr');
  return [
    inspectRange('blanks in prompt', countBlanks(exercise.prompt), 1, 1),
    /[\p{L}_]___|___\p{L}/u.test(exercise.prompt) &&
      'the blank must be ___ and replace whole words',
    Object.keys(exercise.glossary ?? {}).some((word) => normalizeAnswer(word, 'tr') === answer) &&
      `glossary gives away the answer "${answer}"`,
  ];
}

function inspectTiles({ options }: ExerciseOf<'tiles'>): Finding[] {
  return options.map(
    (tile) =>
      !/^[\p{L}\d]+(['’-]\p{L}+)*$/u.test(tile) &&
      `tile "${tile}" must be one word without punctuation`
  );
}

function inspectChips({ chips }: ExerciseOf<'suffix'>): Finding[] {
  return [
    inspectRange('chips', Object.keys(chips).length, 5, 8),
    ...Object.entries(chips).flatMap(([chip, meaning]) => [
      !/^['’]?\p{L}+$/u.test(chip) && `chip "${chip}" must be letters after an optional apostrophe`,
      inspectRange(
        `characters in meaning "${meaning}"`,
        meaning.length,
        0,
        MAX_CHIP_MEANING_LENGTH
      ),
    ]),
  ];
}

function inspectPairs({ options, answers }: ExerciseOf<'match'>): Finding[] {
  const pairs = options.map(
    (option, index) =>
      `${normalizeAnswer(option, 'tr')} = ${normalizeAnswer(answers[index] ?? '', 'en')}`
  );
  return [
    inspectRange('answers', answers.length, options.length, options.length),
    answers.some((answer) => answer.includes('{')) && 'match answers cannot hold alternatives',
    ...findRepeatedValues(pairs).map((pair) => `pair "${pair}" is repeated`),
    ...[...options, ...answers].map((side) =>
      inspectRange(`characters in "${side}"`, side.length, 0, MAX_PAIR_SIDE_LENGTH)
    ),
  ];
}

function inspectListening(exercise: ExerciseOf<'listening'>): Finding[] {
  return [
    exercise.audio !== `${exercise.id}.m4a` && `audio must be named ${exercise.id}.m4a`,
    /\d/.test(getModelAnswer(exercise)) && 'numbers in a dictation must be spelled out',
  ];
}

function inspectTypeFields(exercise: Exercise): Finding[] {
  switch (exercise.type) {
    case 'mc':
    case 'reading':
      return inspectChoice(exercise);
    case 'fill':
      return inspectFill(exercise);
    case 'tiles':
      return inspectTiles(exercise);
    case 'suffix':
      return inspectChips(exercise);
    case 'match':
      return inspectPairs(exercise);
    case 'listening':
      return inspectListening(exercise);
    default:
      return [];
  }
}

export function checkExerciseFormat(loadedUnit: LoadedUnit): Problem[] {
  return checkEachExercise(loadedUnit, (exercise) => [
    ...inspectMarkup(exercise),
    ...inspectTypeFields(exercise),
  ]);
}
