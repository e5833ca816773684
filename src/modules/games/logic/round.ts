import type { RandomSource } from '@/lib/random';
import type { Word } from '@/modules/course/data/schema';

import { createQuestion, createWordQueue, type Question } from './questions';

export const ROUND_DURATION_MS = 60_000;
export const COUNTDOWN_MS = 3000;
export const CORRECT_FEEDBACK_MS = 300;
/** Multiplied by the number of consecutive misses, so that random tapping scores little. */
export const MISS_FEEDBACK_MS = 2000;
export const MAX_MISS_FEEDBACK_MS = 5000;

export interface Answer {
  word: Word;
  selectedWord: Word;
  isCorrect: boolean;
}

export interface Round {
  phase: 'countdown' | 'question' | 'feedback' | 'paused' | 'finished';
  countdownRemainingMs: number;
  feedbackRemainingMs: number;
  consecutiveMissCount: number;
  remainingMs: number;
  words: Word[];
  wordQueue: Word[];
  /** Undefined until the first countdown ends. */
  question?: Question;
  questionCount: number;
  answers: Answer[];
}

export function createRound(
  words: Word[],
  metWordIds: ReadonlySet<number>,
  random: RandomSource
): Round {
  return {
    phase: 'countdown',
    countdownRemainingMs: COUNTDOWN_MS,
    feedbackRemainingMs: 0,
    consecutiveMissCount: 0,
    remainingMs: ROUND_DURATION_MS,
    words,
    wordQueue: createWordQueue(words, metWordIds, random),
    questionCount: 0,
    answers: [],
  };
}

function askNextQuestion(round: Round, random: RandomSource): Round {
  const word = round.wordQueue[round.questionCount % round.wordQueue.length];
  if (!word) throw new RangeError('wordQueue is empty');
  return {
    ...round,
    phase: 'question',
    question: createQuestion(word, round.words, random),
    questionCount: round.questionCount + 1,
  };
}

export function finishRound(round: Round): Round {
  return { ...round, phase: 'finished' };
}

function advanceCountdown(round: Round, elapsedMs: number, random: RandomSource): Round {
  const countdownRemainingMs = Math.max(0, round.countdownRemainingMs - elapsedMs);
  const nextRound = { ...round, countdownRemainingMs };
  if (countdownRemainingMs > 0) return nextRound;
  // Feedback resumes after a pause, so that pausing cannot skip it.
  if (round.feedbackRemainingMs > 0) return { ...nextRound, phase: 'feedback' };
  return askNextQuestion(nextRound, random);
}

/** Moves the round on by `elapsedMs`. The 60 seconds run during questions and their feedback. */
export function advanceClock(round: Round, elapsedMs: number, random: RandomSource): Round {
  const { phase } = round;
  if (phase === 'paused' || phase === 'finished') return round;
  if (phase === 'countdown') return advanceCountdown(round, elapsedMs, random);
  const nextRound = {
    ...round,
    feedbackRemainingMs: Math.max(0, round.feedbackRemainingMs - elapsedMs),
    remainingMs: Math.max(0, round.remainingMs - elapsedMs),
  };
  if (nextRound.remainingMs === 0) return finishRound(nextRound);
  const isFeedbackOver = phase === 'feedback' && nextRound.feedbackRemainingMs === 0;
  return isFeedbackOver ? askNextQuestion(nextRound, random) : nextRound;
}

/** Returns `round` itself unless a question is open, so that a double tap counts once. */
export function selectOption(round: Round, selectedWord: Word): Round {
  if (round.phase !== 'question' || !round.question) return round;
  const { word } = round.question;
  const isCorrect = selectedWord.id === word.id;
  const consecutiveMissCount = isCorrect ? 0 : round.consecutiveMissCount + 1;
  return {
    ...round,
    phase: 'feedback',
    feedbackRemainingMs: isCorrect
      ? CORRECT_FEEDBACK_MS
      : Math.min(consecutiveMissCount * MISS_FEEDBACK_MS, MAX_MISS_FEEDBACK_MS),
    consecutiveMissCount,
    answers: [...round.answers, { word, selectedWord, isCorrect }],
  };
}

/** An open question is replaced on resuming, so that a pause gives no thinking time. */
export function pauseRound(round: Round): Round {
  return round.phase === 'finished' ? round : { ...round, phase: 'paused' };
}

export function resumeRound(round: Round): Round {
  if (round.phase !== 'paused') return round;
  return { ...round, phase: 'countdown', countdownRemainingMs: COUNTDOWN_MS };
}
