import type { Word } from '@/modules/course/data/schema';
import { incrementCounter, raiseCounter } from '@/modules/motivation/logic/counters';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import type { AppData } from '@/state/schema';

import type { Answer } from './round';

/** The score is also the XP earned. */
export function getScore(answers: Answer[]): number {
  return answers.filter((answer) => answer.isCorrect).length;
}

export function listMissedWords(answers: Answer[]): Word[] {
  return [...new Set(answers.filter((answer) => !answer.isCorrect).map(({ word }) => word))];
}

/** A round without answers does not count as played. */
export function recordRound(data: AppData, answers: Answer[], now: Date): AppData {
  if (answers.length === 0) return data;
  const score = getScore(answers);
  const countedData = incrementCounter(data, 'speedRoundsPlayed', now);
  return applyXpEvent(raiseCounter(countedData, 'speedRoundBest', score, now), { xp: score }, now);
}
