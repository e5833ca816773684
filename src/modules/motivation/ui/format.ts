import { formatNumber } from '@/lib/format';

import { isUnlocked, type AchievementStatus } from '../logic/achievements';

export function formatProgress({ achievement, value }: AchievementStatus): string {
  return `${formatNumber(value)} of ${formatNumber(achievement.rule.threshold)}`;
}

export function formatAchievementLabel(status: AchievementStatus): string {
  const state = isUnlocked(status) ? 'unlocked' : `locked, ${formatProgress(status)}`;
  return `${status.achievement.title}, ${state}`;
}

export function formatUnlockCount(statuses: AchievementStatus[]): string {
  return `${statuses.filter(isUnlocked).length} of ${statuses.length}`;
}
