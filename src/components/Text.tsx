import {
  Dimensions,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import { fontFamilies } from '@/lib/fonts';
import { fixedColors, useTheme, type Theme, type Tone } from '@/lib/theme';

export type TextColor = 'primary' | 'secondary' | keyof typeof fixedColors | Tone;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: TextColor;
  /** Tells screen readers how to pronounce the text. */
  language?: 'tr' | 'en';
  isCentered?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Large type grows less than body text, as in the platforms' own type scales. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  display: 1.4,
  title: 1.4,
  heading: 1.7,
};

export function getTextColor(theme: Theme, color: TextColor): string {
  if (color === 'primary') return theme.text;
  if (color === 'secondary') return theme.secondaryText;
  if (color in fixedColors) return fixedColors[color as keyof typeof fixedColors];
  return theme.tones[color as Tone].text;
}

export function Text({
  variant = 'body',
  color = 'primary',
  language,
  isCentered,
  maxFontSizeMultiplier = MAX_FONT_SCALES[variant] ?? 2,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  // A fixed line height does not follow the font when Android caps it or iOS shrinks it to fit.
  const hasNaturalLineHeight =
    props.adjustsFontSizeToFit || Dimensions.get('window').fontScale > maxFontSizeMultiplier;
  return (
    <NativeText
      accessibilityLanguage={language}
      lang={language}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[
        textStyles[variant],
        { color: getTextColor(theme, color) },
        isCentered && styles.centered,
        style,
        hasNaturalLineHeight && styles.naturalLineHeight,
      ]}
      {...props}
    />
  );
}

export const textStyles = StyleSheet.create({
  display: { fontFamily: fontFamilies.black, fontSize: 38, lineHeight: 52 },
  title: { fontFamily: fontFamilies.black, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 27 },
  large: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fontFamilies.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: fontFamilies.bold, fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fontFamilies.bold, fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  naturalLineHeight: { lineHeight: undefined },
});
