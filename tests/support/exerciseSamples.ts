import type { ExerciseType } from '@/modules/course/data/schema';

/** One exercise of each type, from lesson 23. */
export const SAMPLE_EXERCISE_IDS: Record<ExerciseType, string> = {
  match: 'u06-l3-01',
  mc: 'u06-l3-03',
  suffix: 'u06-l3-04',
  transTrEn: 'u06-l3-05',
  listening: 'u06-l3-06',
  fill: 'u06-l3-07',
  tiles: 'u06-l3-08',
  reading: 'u06-l3-09',
  conjugation: 'u06-l3-11',
  transEnTr: 'u06-l3-13',
};
