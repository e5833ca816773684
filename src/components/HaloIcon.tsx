import { solidColors, useTheme, type Tone } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Star } from './Star';

/** A large icon on a solid star, inside a tinted one. */
export function HaloIcon({ icon, tone }: { icon: IconName; tone: Tone }) {
  const theme = useTheme();
  return (
    <Star size={148} fill={theme.tones[tone].badge}>
      <Star size={96} fill={solidColors[tone].fill}>
        <Icon name={icon} size={40} color="white" />
      </Star>
    </Star>
  );
}
