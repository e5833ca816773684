import type { Tone } from '@/lib/theme';
import type { Achievement, AchievementMetric } from '@/modules/course/data/schema';

export interface AchievementCategory {
  title: string;
  tone: Tone;
}

const COURSE: AchievementCategory = { title: 'Course', tone: 'green' };
const HABIT: AchievementCategory = { title: 'Streak and XP', tone: 'amber' };
const WORDS: AchievementCategory = { title: 'Words', tone: 'blue' };
const GAMES: AchievementCategory = { title: 'Games and practice', tone: 'violet' };

export const ACHIEVEMENT_CATEGORIES = [COURSE, HABIT, WORDS, GAMES];

const CATEGORIES_BY_METRIC: Record<AchievementMetric, AchievementCategory> = {
  lessonsPlayed: COURSE,
  perfectLessons: COURSE,
  reviewsPassed: COURSE,
  bestStreak: HABIT,
  totalXp: HABIT,
  bestDayXp: HABIT,
  wordsMet: WORDS,
  cardsReviewed: WORDS,
  missedItemsFixed: GAMES,
  speedRoundsPlayed: GAMES,
  speedRoundBest: GAMES,
  conversationsFinished: GAMES,
};

export function getCategory({ rule }: Achievement): AchievementCategory {
  return CATEGORIES_BY_METRIC[rule.metric];
}
