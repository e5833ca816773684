import { fixedColors, solidColors } from '@/lib/theme';

import { Star } from './Star';
import { Text } from './Text';

/** The white star with an "a", for gradient panels. */
export function Logo({ size }: { size: number }) {
  const letterStyle = {
    color: solidColors.green.fill,
    fontSize: size * 0.52,
    lineHeight: size * 0.7,
    marginTop: -size * 0.08,
  };
  return (
    <Star size={size} fill={fixedColors.white}>
      <Text aria-hidden variant="display" allowFontScaling={false} style={letterStyle}>
        a
      </Text>
    </Star>
  );
}
