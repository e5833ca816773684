import { Icon, type IconName } from '@/components/Icon';
import { Star } from '@/components/Star';
import { solidColors, useTheme } from '@/lib/theme';
import type { Achievement } from '@/modules/course/data/schema';

import { getCategory } from './achievementCategories';

interface AchievementBadgeProps {
  achievement: Achievement;
  isUnlocked: boolean;
  size: number;
}

/** A coloured star once unlocked, and a grey one with an outlined icon until then. */
export function AchievementBadge({ achievement, isUnlocked, size }: AchievementBadgeProps) {
  const theme = useTheme();
  const { tone } = getCategory(achievement);
  const icon = (isUnlocked ? achievement.icon : `${achievement.icon}-outline`) as IconName;
  return (
    <Star size={size} fill={isUnlocked ? solidColors[tone].fill : theme.border}>
      <Icon name={icon} size={size * 0.42} color={isUnlocked ? 'white' : 'secondary'} />
    </Star>
  );
}
