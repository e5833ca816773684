/** Schemas of the content files. Scripts validate with them; the app imports only the types. */
import { z } from 'zod';

import { LEVELS } from './levels';

export const SCENE_NAMES = [
  'istanbul',
  'ferry',
  'tea',
  'coffee',
  'meal',
  'bazaar',
  'cats',
  'house',
  'festival',
  'ruins',
  'cappadocia',
  'shadowTheatre',
  'hamam',
  'village',
  'caravan',
  'mosque',
  'tiles',
  'carpet',
  'highlands',
  'coast',
  'fortress',
  'manuscript',
  'press',
  'music',
  'dervish',
  'train',
] as const;

const text = z.string().trim().min(1);
const language = z.enum(['tr', 'en']);

const exerciseFields = {
  id: z.string().regex(/^u\d\d-l\d-\d\d$/),
  prompt: text,
  answers: z.array(text).min(1),
  explanations: z.array(z.strictObject({ pattern: text, text })).min(1),
  /** Turkish word → English meaning, for words not taught yet. Tests hide it. */
  glossary: z.record(text, text).optional(),
};

const choiceFields = {
  ...exerciseFields,
  options: z.array(text).min(3).max(4),
  optionLanguage: language,
  answers: z.array(text).length(1),
};

export const exerciseSchema = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('mc'), ...choiceFields, sentence: text.optional() }),
  z.strictObject({ type: z.literal('reading'), ...choiceFields, passage: text }),
  z.strictObject({
    type: z.literal('fill'),
    ...exerciseFields,
    translation: text,
    lemma: text.optional(),
  }),
  z.strictObject({ type: z.literal('transTrEn'), ...exerciseFields }),
  z.strictObject({ type: z.literal('transEnTr'), ...exerciseFields }),
  z.strictObject({
    type: z.literal('tiles'),
    ...exerciseFields,
    options: z.array(text).min(3).max(12),
  }),
  z.strictObject({
    type: z.literal('suffix'),
    ...exerciseFields,
    stem: text,
    stemMeaning: text,
    /** Replaces `stem` when the first chip starts with a vowel: kitap → kitab. */
    alteredStem: text.optional(),
    /** Suffix → meaning, for the needed suffixes and the distractors alike. */
    chips: z.record(text, text),
  }),
  z.strictObject({
    type: z.literal('conjugation'),
    ...exerciseFields,
    lemma: text,
    translation: text,
    /** Labels the rows benim … onların instead of ben … onlar. */
    isPossessive: z.boolean().optional(),
    answers: z.array(text).length(6),
  }),
  z.strictObject({
    type: z.literal('match'),
    ...exerciseFields,
    /** The Turkish column. `options[i]` pairs with the English `answers[i]`. */
    options: z.array(text).min(4).max(5),
  }),
  z.strictObject({
    type: z.literal('listening'),
    ...exerciseFields,
    audio: z.string().regex(/^u\d\d-l\d-\d\d\.m4a$/),
    translation: text,
    /** espeak-ng input with `[[phoneme]]` overrides. Defaults to the first answer. */
    speech: text.optional(),
  }),
]);

export const lessonSchema = z.strictObject({
  id: z.int().min(1),
  title: text.max(32),
  /** A few Turkish forms shown under the title on the course map. */
  sample: text.max(32),
  tipText: text.max(320),
  newWords: z
    .array(z.strictObject({ tr: text, en: text }))
    .min(5)
    .max(8),
  exercises: z.array(exerciseSchema),
});

export const unitSchema = z.strictObject({
  id: z.int().min(1),
  level: z.enum(LEVELS),
  title: text.max(28),
  /** The grammar topic in plain English. It titles the guide. */
  topic: text.max(40),
  /** An Ionicons glyph name. */
  icon: text,
  scene: z.enum(SCENE_NAMES),
  lessons: z.array(lessonSchema),
});

export const wordSchema = z.strictObject({
  id: z.int().min(1),
  tr: text,
  en: text,
  pos: z.enum([
    'noun',
    'verb',
    'adjective',
    'adverb',
    'pronoun',
    'number',
    'postposition',
    'conjunction',
    'determiner',
    'particle',
    'interjection',
  ]),
  /** Third-person present continuous, aorist, past, future and reported past. Verbs only. */
  forms: z.array(text).length(5).optional(),
  exTr: text,
  exEn: text,
  freqRank: z.int().min(1),
});

export const conversationSchema = z.strictObject({
  id: z.int().min(1),
  level: z.enum(['A1', 'A2', 'B1', 'B2']),
  title: text.max(28),
  setting: text,
  /** An Ionicons glyph name. */
  icon: text,
  /** The first node starts the conversation. A node without replies is an ending. */
  nodes: z.array(
    z.strictObject({
      id: text,
      speaker: text,
      text,
      translation: text,
      replies: z.array(
        z.strictObject({ text, translation: text, accept: z.array(text), next: text })
      ),
    })
  ),
});

export const achievementSchema = z.strictObject({
  /** Learners' records refer to it, so it never changes once released. */
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: text.max(14),
  description: text.max(60),
  /** An Ionicons glyph name. */
  icon: text,
  /** The achievement unlocks when the metric reaches the threshold. */
  rule: z.strictObject({
    metric: z.enum([
      'lessonsPlayed',
      'perfectLessons',
      'reviewsPassed',
      'bestStreak',
      'totalXp',
      'bestDayXp',
      'wordsMet',
      'cardsReviewed',
      'missedItemsFixed',
      'speedRoundsPlayed',
      'speedRoundBest',
      'conversationsFinished',
    ]),
    threshold: z.int().min(1),
  }),
});

export type SceneName = (typeof SCENE_NAMES)[number];
export type Language = z.infer<typeof language>;
export type Exercise = z.infer<typeof exerciseSchema>;
export type ExerciseType = Exercise['type'];
export type ExerciseOf<Type extends ExerciseType> = Extract<Exercise, { type: Type }>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Unit = z.infer<typeof unitSchema>;
export type Word = z.infer<typeof wordSchema>;
export type Conversation = z.infer<typeof conversationSchema>;
export type Achievement = z.infer<typeof achievementSchema>;
export type AchievementMetric = Achievement['rule']['metric'];
