import { Star } from '@/components/Star';
import { Text, type TextColor } from '@/components/Text';
import { levelColors } from '@/lib/theme';

import type { Level } from '../data/levels';

interface LevelStarProps {
  level: Level;
  size: number;
  /** Defaults to the level's own hue. */
  fill?: string;
  textColor?: TextColor;
}

export function LevelStar({
  level,
  size,
  fill = levelColors[level],
  textColor = 'white',
}: LevelStarProps) {
  return (
    <Star size={size} fill={fill}>
      <Text
        aria-hidden
        variant="strong"
        color={textColor}
        allowFontScaling={false}
        style={{ fontSize: size * 0.32, lineHeight: size * 0.44 }}
      >
        {level}
      </Text>
    </Star>
  );
}
