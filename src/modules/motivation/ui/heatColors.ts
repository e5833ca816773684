import { fixedColors, type Theme } from '@/lib/theme';

import type { HeatLevel } from '../logic/calendar';

/** Each level contrasts more with the card than the one before, so hue is never the only signal. */
export function getHeatColors({
  isDark,
  border,
  progress,
  tones,
}: Theme): Record<HeatLevel, string> {
  return {
    none: border,
    partial: tones.green.border,
    met: progress,
    doubled: isDark ? fixedColors.mint : tones.green.text,
  };
}
