import { darkTheme, fixedColors, solidColors } from '@/lib/theme';

import type { WidgetContent } from '../logic/timeline';

export interface WidgetPalette {
  gradientTop: string;
  gradientBottom: string;
  text: string;
  accent: string;
}

/** Everything that either layout draws. iOS stores it as a property list, which has no null. */
export interface WidgetProps {
  streakLabel: string;
  word: string;
  meaning: string;
  example: string;
  exampleMeaning: string;
  summary: string;
  palettes: Record<'light' | 'dark', WidgetPalette>;
}

function createPalette(gradientTop: string, gradientBottom: string): WidgetPalette {
  return { gradientTop, gradientBottom, text: fixedColors.white, accent: fixedColors.gold };
}

export function createWidgetProps({ streak, word }: WidgetContent): WidgetProps {
  const streakLabel = `${streak}-day streak`;
  return {
    streakLabel,
    word: word.tr,
    meaning: word.en,
    example: word.exTr,
    exampleMeaning: word.exEn,
    summary: `${streakLabel}. Word of the day: ${word.tr}, ${word.en}.`,
    palettes: {
      light: createPalette(solidColors.green.edge, solidColors.green.fill),
      dark: createPalette(darkTheme.gradients.brand[0], darkTheme.gradients.brand[1]),
    },
  };
}
