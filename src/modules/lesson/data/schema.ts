import * as z from 'zod';

export const responseSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string() }),
  z.object({ kind: z.literal('choice'), option: z.string() }),
  z.object({ kind: z.literal('sequence'), items: z.array(z.string()) }),
  z.object({ kind: z.literal('cells'), cells: z.array(z.string()) }),
  z.object({ kind: z.literal('pairs'), mistakeCount: z.int().min(0) }),
]);

const runTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('lesson'), lessonId: z.int() }),
  z.object({ kind: z.literal('review'), unitId: z.int() }),
  z.object({ kind: z.literal('practise') }),
]);

/** A lesson, review or Practise session in progress. It is stored, so that it survives a kill. */
export const runSchema = z.object({
  target: runTargetSchema,
  /** Seeds the order of options and tiles. */
  seed: z.int(),
  /** The exercises still to show. The first is on screen. */
  queue: z.array(z.string()),
  /** The checked response to the exercise on screen, while its feedback shows. */
  response: responseSchema.nullable(),
  results: z.array(z.object({ exerciseId: z.string(), isCorrect: z.boolean() })),
  xp: z.int().min(0),
  elapsedMs: z.number().min(0),
  lastActiveAt: z.number(),
});

export type RunTarget = z.infer<typeof runTargetSchema>;
export type Run = z.infer<typeof runSchema>;
