import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export type Tone = 'green' | 'red' | 'blue' | 'amber' | 'violet';
export type Gradient = readonly [string, string, ...string[]];

interface ToneColors {
  /** Readable on the page, a card, `tint` and `badge`. */
  text: string;
  tint: string;
  badge: string;
  border: string;
}

/** Colours that are the same in both themes. */
export const fixedColors = {
  white: '#FFFFFF',
  ink: '#111827',
  gold: '#FCD34D',
  onGold: '#451A03',
  flame: '#F59E0B',
  mint: '#A7F3D0',
  slate: '#374151',
  emerald: '#34D399',
  sky: '#60A5FA',
  scrim: 'rgba(3, 7, 18, 0.6)',
  headerPanel: 'rgba(0, 0, 0, 0.24)',
  headerTrack: 'rgba(255, 255, 255, 0.22)',
  headerPattern: 'rgba(255, 255, 255, 0.07)',
} as const;

/** Fills that carry white text, each with its darker edge. */
export const solidColors: Record<Tone, { fill: string; edge: string }> = {
  green: { fill: '#047857', edge: '#064E3B' },
  red: { fill: '#B91C1C', edge: '#7F1D1D' },
  blue: { fill: '#2563EB', edge: '#1E40AF' },
  amber: { fill: '#C2410C', edge: '#7C2D12' },
  violet: { fill: '#6D28D9', edge: '#4C1D95' },
};

/** The hue of each CEFR level. Each carries white text. */
export const levelColors = {
  A1: '#047857',
  A2: '#0E7490',
  B1: '#1D4ED8',
  B2: '#6D28D9',
  C1: '#BE185D',
  C2: '#B45309',
} as const;

export const lightTheme = {
  isDark: false,
  page: '#F9FAFB',
  card: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#D1D5DB',
  muted: '#F3F4F6',
  text: '#111827',
  secondaryText: '#4B5563',
  subtleIcon: '#6B7280',
  progress: '#10B981',
  cardShadow: '0 2px 8px rgba(17, 24, 39, 0.06)',
  tones: {
    green: { text: '#047857', tint: '#ECFDF5', badge: '#D1FAE5', border: '#6EE7B7' },
    red: { text: '#B91C1C', tint: '#FEF2F2', badge: '#FEE2E2', border: '#FCA5A5' },
    blue: { text: '#1D4ED8', tint: '#EFF6FF', badge: '#DBEAFE', border: '#93C5FD' },
    amber: { text: '#92400E', tint: '#FFFBEB', badge: '#FEF3C7', border: '#FCD34D' },
    violet: { text: '#6D28D9', tint: '#F5F3FF', badge: '#EDE9FE', border: '#C4B5FD' },
  } as Record<Tone, ToneColors>,
  gradients: {
    brand: ['#065F46', '#047857', '#058560'],
    test: ['#111827', '#1F2937'],
    games: ['#4C1D95', '#6D28D9'],
    A1: ['#065F46', levelColors.A1],
    A2: ['#155E75', levelColors.A2],
    B1: ['#1E3A8A', levelColors.B1],
    B2: ['#4C1D95', levelColors.B2],
    C1: ['#831843', levelColors.C1],
    C2: ['#7C2D12', levelColors.C2],
  } as Record<'brand' | 'test' | 'games' | keyof typeof levelColors, Gradient>,
};

export type Theme = typeof lightTheme;
export type GradientName = keyof Theme['gradients'];

export const darkTheme: Theme = {
  isDark: true,
  page: '#111827',
  card: '#1F2937',
  border: '#374151',
  controlBorder: '#4B5563',
  muted: '#273244',
  text: '#F9FAFB',
  secondaryText: '#9CA3AF',
  subtleIcon: '#9CA3AF',
  progress: '#34D399',
  cardShadow: '0 2px 8px rgba(0, 0, 0, 0.2)',
  tones: {
    green: { text: '#6EE7B7', tint: '#022C22', badge: '#064E3B', border: '#047857' },
    red: { text: '#FCA5A5', tint: '#450A0A', badge: '#691616', border: '#991B1B' },
    blue: { text: '#93C5FD', tint: '#172554', badge: '#1E3477', border: '#3B82F6' },
    amber: { text: '#FCD34D', tint: '#451A03', badge: '#632A08', border: '#92400E' },
    violet: { text: '#C4B5FD', tint: '#2E1065', badge: '#41198A', border: '#6D28D9' },
  },
  gradients: {
    brand: ['#022C22', '#065F46'],
    test: ['#030712', '#1F2937'],
    games: ['#2E1065', '#4C1D95'],
    A1: ['#022C22', '#065F46'],
    A2: ['#083344', '#155E75'],
    B1: ['#172554', '#1E40AF'],
    B2: ['#2E1065', '#5B21B6'],
    C1: ['#500724', '#9D174D'],
    C2: ['#431407', '#92400E'],
  },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
