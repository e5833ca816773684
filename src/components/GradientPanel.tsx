import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { createStarPath } from '@/lib/starPath';
import { fixedColors, useTheme, type GradientName } from '@/lib/theme';

const TILE_SIZE = 56;
const OUTER_STAR = createStarPath(28, 28, 28);
const INNER_STAR = createStarPath(28, 28, 10);

interface GradientPanelProps {
  gradient?: GradientName;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A gradient with the star tile pattern. It carries white text. */
export function GradientPanel({ gradient = 'brand', children, style }: GradientPanelProps) {
  const theme = useTheme();
  const patternId = useId();
  return (
    <LinearGradient colors={theme.gradients[gradient]} style={[styles.panel, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={TILE_SIZE}
              height={TILE_SIZE}
              patternUnits="userSpaceOnUse"
            >
              <Path
                d={OUTER_STAR}
                fill="none"
                stroke={fixedColors.headerPattern}
                strokeWidth={1.2}
              />
              <Path d={INNER_STAR} fill={fixedColors.headerPattern} />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </LinearGradient>
  );
}

/** The panel at the top of a `GradientScrollArea`, with rounded lower corners. */
export function GradientHeader({ style, ...props }: GradientPanelProps) {
  return <GradientPanel style={[styles.header, style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  header: { padding: 20, borderBottomLeftRadius: 28, borderBottomRightRadius: 28 },
});
