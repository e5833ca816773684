import type { Achievement, AchievementMetric } from '@/modules/course/data/schema';

import { ACHIEVEMENTS_FILE } from '../paths';
import type { Content, Problem } from '../types';
import { findRepeatedValues, inspectIcon, inspectRange, toProblems } from './helpers';

const ACHIEVEMENT_COUNT = 32;

type CheckedContent = Pick<Content, 'achievements' | 'units' | 'words' | 'conversations'>;

/** Returns the highest value of each metric that the size of the content limits. */
function getMetricLimits(content: CheckedContent): Partial<Record<AchievementMetric, number>> {
  const lessonCount = content.units.flatMap(({ unit }) => unit.lessons).length;
  return {
    lessonsPlayed: lessonCount,
    perfectLessons: lessonCount,
    reviewsPassed: content.units.length,
    wordsMet: content.words.length,
    conversationsFinished: content.conversations.length,
  };
}

export function checkAchievements(content: CheckedContent): Problem[] {
  const { achievements } = content;
  const metricLimits = getMetricLimits(content);
  const inspectUniqueness = (field: string, getKey: (achievement: Achievement) => string) =>
    findRepeatedValues(achievements.map(getKey)).map((key) => `${field} "${key}" is repeated`);

  const listProblems = toProblems(ACHIEVEMENTS_FILE, undefined, [
    inspectRange('achievements', achievements.length, ACHIEVEMENT_COUNT, ACHIEVEMENT_COUNT),
    ...inspectUniqueness('id', ({ id }) => id),
    ...inspectUniqueness('title', ({ title }) => title),
    ...inspectUniqueness('icon', ({ icon }) => icon),
    ...inspectUniqueness('rule', ({ rule }) => `${rule.metric} ${rule.threshold}`),
  ]);
  const achievementProblems = achievements.flatMap(({ id, icon, description, rule }) => {
    const { metric, threshold } = rule;
    const statedNumbers = description.replaceAll(',', '').match(/\d+/g)?.map(Number) ?? [1];
    return toProblems(ACHIEVEMENTS_FILE, id, [
      // A locked badge draws the outlined glyph.
      inspectIcon(icon) || inspectIcon(`${icon}-outline`),
      inspectRange(`threshold of ${metric}`, threshold, 0, metricLimits[metric]),
      !statedNumbers.includes(threshold) && `description does not state threshold ${threshold}`,
    ]);
  });
  return [...listProblems, ...achievementProblems];
}
