import * as z from 'zod';

import { LEVELS } from '@/modules/course/data/levels';
import { responseSchema } from '@/modules/lesson/data/schema';

const level = z.enum(LEVELS);

const attemptFields = {
  seed: z.int(),
  /** The finder adds its questions one at a time. */
  questionIds: z.array(z.string()),
  /** One for each question answered so far. `response` is null for "I don't know". */
  answers: z.array(z.object({ response: responseSchema.nullable(), isCorrect: z.boolean() })),
  /** A finished attempt is kept, so that its result survives a kill. */
  isFinished: z.boolean(),
};

const attemptSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('finder'), ...attemptFields }),
  /** Four questions from `level`, offered after passing the level below. */
  z.object({ kind: z.literal('probe'), level, ...attemptFields }),
  z.object({
    kind: z.literal('test'),
    level,
    isRetest: z.boolean(),
    /** The learner chose to carry on after a pass went out of reach. */
    hasDeclinedStop: z.boolean(),
    unlockedLessonCount: z.int().min(0),
    ...attemptFields,
  }),
]);

export const placementSchema = z.object({
  attempt: attemptSchema.nullable(),
  /** The last two tests of each level, oldest first. */
  recentTests: z.array(z.object({ level, questionIds: z.array(z.string()) })),
});

export type Attempt = z.infer<typeof attemptSchema>;
export type AttemptOf<Kind extends Attempt['kind']> = Extract<Attempt, { kind: Kind }>;
