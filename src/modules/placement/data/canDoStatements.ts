import type { Level } from '@/modules/course/data/levels';

export const CAN_DO_STATEMENTS: Record<Level, string> = {
  A1: 'I can introduce myself, order food and say where things are.',
  A2: 'I can talk about what I did, what I plan and what I need.',
  B1: 'I can give opinions and reasons, and say what I would do if…',
  B2: 'I can follow the news, report what people said and argue a point.',
  C1: 'I can handle official and academic texts, and everyday idioms.',
  C2: 'I can enjoy literature, legal language, proverbs and irony.',
};
