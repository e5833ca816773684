import type { LocalDate } from '@/lib/dates';
import { getMetWordIds } from '@/modules/cards/logic/metWords';
import { countDoneConversations } from '@/modules/conversation/logic/progress';
import { findLesson, findUnit } from '@/modules/course/data/outline';
import type { AchievementMetric } from '@/modules/course/data/schema';
import { getCourseProgress } from '@/modules/course/logic/progress';
import { listRecordData } from '@/state/records';
import type { AppData } from '@/state/schema';

import { getCounterBest, getCounterTotal } from './counters';
import { getLifetimeTotals, getTotalXp } from './days';
import { getBestStreak } from './streak';

/** Returns the best accuracy of each played lesson. A tested-out lesson has none. */
function listLessonAccuracies(data: AppData): number[] {
  return [...getCourseProgress(data).values()]
    .filter((result) => findLesson(result.lessonId))
    .map((result) => result.bestAccuracy)
    .filter((accuracy) => accuracy !== null);
}

function countPassedReviews(data: AppData): number {
  const unitIds = listRecordData(data.reviewResults).map((result) => result.unitId);
  return new Set(unitIds.filter(findUnit)).size;
}

/** Imported or synced records whose ids the content lacks count towards no metric. */
const METRIC_READERS: Record<AchievementMetric, (data: AppData, today: LocalDate) => number> = {
  lessonsPlayed: (data) => listLessonAccuracies(data).length,
  perfectLessons: (data) => listLessonAccuracies(data).filter((accuracy) => accuracy === 1).length,
  reviewsPassed: countPassedReviews,
  bestStreak: getBestStreak,
  totalXp: getTotalXp,
  bestDayXp: (data) => getLifetimeTotals(data).bestDayXp,
  wordsMet: (data) => getMetWordIds(data).size,
  cardsReviewed: (data) => getLifetimeTotals(data).cardsReviewed,
  missedItemsFixed: (data) => getCounterTotal(data, 'missedItemsFixed'),
  speedRoundsPlayed: (data) => getCounterTotal(data, 'speedRoundsPlayed'),
  speedRoundBest: (data) => getCounterBest(data, 'speedRoundBest'),
  conversationsFinished: countDoneConversations,
};

/** Returns a function that computes each metric on first use, over the records of all devices. */
export function createMetricReader(data: AppData, today: LocalDate) {
  const values: Partial<Record<AchievementMetric, number>> = {};
  return (metric: AchievementMetric): number =>
    (values[metric] ??= METRIC_READERS[metric](data, today));
}
