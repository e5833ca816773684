import type { RandomSource } from '@/lib/random';
import type { Word } from '@/modules/course/data/schema';

import { createQuestion, createWordQueue, type Question } from './questions';

export const ROUND_DURATION_MS = 60_000;
export const COUNTDOWN_MS = 3000;
/** Multiplied by the number of consecutive misses, so that random tapping soon ends the round. */
export const MISS_PENALTY_MS = 3000;
export const CORRECT_FEEDBACK_MS = 300;
export const WRONG_FEEDBACK_MS = 1000;

export interface Answer {
  word: Word;
  selectedWord: Word;
  isCorrect: boolean;
  penaltyMs: number;
}

export interface Round {
  phase: 'countdown' | 'question' | 'feedback' | 'paused' | 'finished';
  /** The time left of the countdown or the feedback. */
  phaseRemainingMs: number;
  remainingMs: number;
  words: Word[];
  wordQueue: Word[];
  /** Undefined until the countdown ends, and from a pause until the next one ends. */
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
    phaseRemainingMs: COUNTDOWN_MS,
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

/** Moves the round on by `elapsedMs`. The 60 seconds run during questions and their feedback. */
export function advanceClock(round: Round, elapsedMs: number, random: RandomSource): Round {
  const { phase } = round;
  if (phase === 'paused' || phase === 'finished') return round;
  const nextRound = {
    ...round,
    phaseRemainingMs: Math.max(0, round.phaseRemainingMs - elapsedMs),
    remainingMs: Math.max(0, round.remainingMs - (phase === 'countdown' ? 0 : elapsedMs)),
  };
  if (nextRound.phaseRemainingMs > 0) return nextRound;
  if (nextRound.remainingMs === 0) return finishRound(nextRound);
  return phase === 'question' ? nextRound : askNextQuestion(nextRound, random);
}

/** Returns `round` itself unless a question is open, so that a double tap counts once. */
export function selectOption(round: Round, selectedWord: Word): Round {
  if (round.phase !== 'question' || !round.question) return round;
  const { word } = round.question;
  const isCorrect = selectedWord.id === word.id;
  const penaltyMs = isCorrect ? 0 : (round.answers.at(-1)?.penaltyMs ?? 0) + MISS_PENALTY_MS;
  return {
    ...round,
    phase: 'feedback',
    phaseRemainingMs: isCorrect ? CORRECT_FEEDBACK_MS : WRONG_FEEDBACK_MS,
    remainingMs: Math.max(0, round.remainingMs - penaltyMs),
    answers: [...round.answers, { word, selectedWord, isCorrect, penaltyMs }],
  };
}

/** Drops the open question, so that a pause gives no thinking time. */
export function pauseRound(round: Round): Round {
  return round.phase === 'finished' ? round : { ...round, phase: 'paused', question: undefined };
}

export function resumeRound(round: Round): Round {
  if (round.phase !== 'paused') return round;
  return { ...round, phase: 'countdown', phaseRemainingMs: COUNTDOWN_MS };
}
