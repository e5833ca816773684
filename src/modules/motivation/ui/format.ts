import { isUnlocked, type AchievementStatus } from '../logic/achievements';

/** Formats an integer with thousands separators: "12,500". */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-GB');
}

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
