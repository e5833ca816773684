import { toLocalDate, type LocalDate } from '@/lib/dates';
import { applyXpEvent, type XpEvent } from '@/modules/motivation/logic/xp';
import type { AppData } from '@/state/schema';

import { getCard, getCardId, putCard, type CardKey, type CardState } from './cards';
import { buildQueue, listDueCards, listNewCards } from './queue';
import { scheduleCard, type Grade } from './sm2';

const XP_PER_REVIEW = 1;

interface Review {
  /** The card before it was graded. */
  card: CardState;
  grade: Grade;
  date: LocalDate;
}

/** A run lives in memory only, because each grade is stored at once. */
export interface StudyRun {
  /** The first card is on screen. */
  queue: CardKey[];
  reviews: Review[];
  /** The queue before the last grade, while that grade can be undone. */
  undoQueue?: CardKey[];
}

export interface StudyStep {
  data: AppData;
  run: StudyRun;
}

export function createStudyRun(data: AppData, today: LocalDate): StudyRun {
  return { queue: buildQueue(data, today), reviews: [] };
}

/** `sign` is 1 to reward the review and -1 to take the reward back. */
function createXpEvent({ card, date }: Review, sign: 1 | -1): XpEvent {
  return {
    xp: sign * XP_PER_REVIEW,
    cardsReviewed: sign,
    newCardsIntroduced: card.state === 'new' ? sign : 0,
    date,
  };
}

/** Drops the cards that a sync has graded or moved outside the quota since the run began. */
function removeStaleCards(
  queue: CardKey[],
  reviews: Review[],
  data: AppData,
  today: LocalDate
): CardKey[] {
  const lapsedCards = reviews.filter(({ grade }) => grade === 'again').map(({ card }) => card);
  const validIds = new Set(
    [...listDueCards(data, today), ...listNewCards(data, today), ...lapsedCards].map(getCardId)
  );
  return queue.filter((key) => validIds.has(getCardId(key)));
}

/** Moves the first card of a word other than `wordId` to the front, if there is one. */
function promoteOtherWord(queue: CardKey[], wordId: number): CardKey[] {
  const nextKey = queue.find((key) => key.wordId !== wordId);
  return nextKey ? [nextKey, ...queue.filter((key) => key !== nextKey)] : queue;
}

/** Grades the card on screen. Again moves it to the end of the queue. */
export function gradeCard({ data, run }: StudyStep, grade: Grade, now: Date): StudyStep {
  const [key, ...laterKeys] = run.queue;
  if (!key) return { data, run };
  const today = toLocalDate(now);
  const review = { card: getCard(data.cards, key), grade, date: today };
  const reviews = [...run.reviews, review];
  const scheduledData = putCard(data, scheduleCard(review.card, grade, today), now);
  const nextData = applyXpEvent(scheduledData, createXpEvent(review, 1), now);
  const pendingKeys = grade === 'again' ? [...laterKeys, key] : laterKeys;
  const queue = removeStaleCards(pendingKeys, reviews, nextData, today);
  return {
    data: nextData,
    run: { queue: promoteOtherWord(queue, key.wordId), reviews, undoQueue: run.queue },
  };
}

/** Writes the card's earlier state as a new edit, and refunds the day on which it was graded. */
export function undoGrade({ data, run }: StudyStep, now: Date): StudyStep {
  const review = run.reviews.at(-1);
  if (!review || !run.undoQueue) return { data, run };
  return {
    data: applyXpEvent(putCard(data, review.card, now), createXpEvent(review, -1), now),
    run: { queue: run.undoQueue, reviews: run.reviews.slice(0, -1) },
  };
}

export function getRunTotals({ reviews }: StudyRun) {
  const recalledCount = reviews.filter(({ grade }) => grade !== 'again').length;
  return {
    xp: reviews.length * XP_PER_REVIEW,
    /** A card leaves the queue with its only grade other than Again. */
    finishedCount: recalledCount,
    recallRate: recalledCount / Math.max(1, reviews.length),
  };
}
