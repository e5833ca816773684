import type { ExerciseOf } from '@/modules/course/data/schema';

import { gradeTextAnswer } from '../logic/gradeTextAnswer';
import type { AnswerContext, MarkedSegment } from '../logic/types';

export const GENERAL_TEXT = 'The general rule.';

const base = { id: 'u01-l1-01', explanations: [{ pattern: '*', text: GENERAL_TEXT }] };

export const FILL: ExerciseOf<'fill'> = {
  ...base,
  type: 'fill',
  prompt: 'Benim ___ okulda.',
  translation: 'My child is at school.',
  lemma: 'çocuk',
  answers: ['çocuğum'],
};

export const CHOICE: ExerciseOf<'mc'> = {
  ...base,
  type: 'mc',
  prompt: 'Which one means “my book”?',
  options: ['kitabım', 'kitapım', 'kitabın'],
  optionLanguage: 'tr',
  answers: ['kitabım'],
};

export const TILES: ExerciseOf<'tiles'> = {
  ...base,
  type: 'tiles',
  prompt: 'I am going to school.',
  options: ['ben', 'okula', 'gidiyorum', 'okulda'],
  answers: ['{Ben |}okula gidiyorum.'],
};

export const SUFFIX: ExerciseOf<'suffix'> = {
  ...base,
  type: 'suffix',
  prompt: 'in my cupboard',
  stem: 'dolap',
  stemMeaning: 'cupboard',
  alteredStem: 'dolab',
  chips: { ım: 'my', im: 'my', da: 'in', de: 'in', ta: 'in' },
  answers: ['dolabımda'],
};

export const CONJUGATION: ExerciseOf<'conjugation'> = {
  ...base,
  type: 'conjugation',
  prompt: 'Past',
  lemma: 'gelmek',
  translation: 'to come',
  answers: ['geldim', 'geldin', 'geldi', 'geldik', 'geldiniz', '{geldiler|geldi}'],
};

export const MATCH: ExerciseOf<'match'> = {
  ...base,
  type: 'match',
  prompt: 'Match the pairs',
  options: ['ben', 'sen', 'biz', 'siz'],
  answers: ['I', 'you', 'we', 'you'],
};

export function gradeTurkish(input: string, answer: string, context?: AnswerContext) {
  return gradeTextAnswer({ input, acceptedAnswers: [answer], language: 'tr', context });
}

export function gradeEnglish(input: string, answer: string) {
  return gradeTextAnswer({ input, acceptedAnswers: [answer], language: 'en' });
}

/** Puts marked segments in square brackets. */
export function formatSegments(segments: MarkedSegment[]): string {
  return segments.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
}
