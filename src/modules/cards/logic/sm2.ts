import { addLocalDays, toDayNumber, type LocalDate } from '@/lib/dates';

import type { CardState } from './cards';

export const GRADES = ['again', 'hard', 'good', 'easy'] as const;
export type Grade = (typeof GRADES)[number];

const QUALITIES: Record<Grade, number> = { again: 1, hard: 3, good: 4, easy: 5 };
const MIN_EF = 1.3;
const MAX_INTERVAL_DAYS = 36_500;
/** The stored format accepts only four-digit years. */
const MAX_DUE_DATE = '9999-12-31';

/** Removes binary floating-point error, by which 25 × 2.3 would round to 57 instead of 58. */
function roundDecimal(value: number): number {
  return Number(value.toFixed(6));
}

function getUncappedInterval({ interval, ef }: CardState, nextReps: number): number {
  if (nextReps <= 1) return 1;
  if (nextReps === 2) return 6;
  // An imported card may have `interval` 0.
  return Math.max(1, Math.round(roundDecimal(interval * ef)));
}

/** Applies SM-2. The interval uses the old `ef`, which is then updated for every grade. */
export function scheduleCard(card: CardState, grade: Grade, today: LocalDate): CardState {
  const isLapse = grade === 'again';
  const reps = isLapse ? 0 : card.reps + 1;
  const interval = Math.min(
    getUncappedInterval(card, reps),
    MAX_INTERVAL_DAYS,
    toDayNumber(MAX_DUE_DATE) - toDayNumber(today)
  );
  const qualityGap = 5 - QUALITIES[grade];
  const ef = card.ef + 0.1 - qualityGap * (0.08 + qualityGap * 0.02);
  return {
    ...card,
    state: reps >= 2 ? 'review' : 'learning',
    ef: Math.max(MIN_EF, roundDecimal(ef)),
    interval,
    reps,
    due: addLocalDays(today, interval),
    lapses: card.lapses + (isLapse ? 1 : 0),
  };
}

/** Returns the interval, in days, that each grade would give `card`. */
export function previewIntervals(
  card: CardState,
  today: LocalDate
): { grade: Grade; interval: number }[] {
  return GRADES.map((grade) => ({ grade, interval: scheduleCard(card, grade, today).interval }));
}
