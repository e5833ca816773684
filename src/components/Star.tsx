import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStarPath } from '@/lib/starPath';

const STAR_PATH = createStarPath(50, 50, 46);

interface StarProps {
  size: number;
  fill: string;
  children?: ReactNode;
}

/** The eight-pointed star, with `children` centred on it. */
export function Star({ size, fill, children }: StarProps) {
  return (
    <View style={[styles.star, { width: size, height: size }]}>
      <Svg
        aria-hidden
        viewBox="0 0 100 100"
        width={size}
        height={size}
        style={StyleSheet.absoluteFill}
      >
        <Path d={STAR_PATH} fill={fill} stroke={fill} strokeWidth={8} strokeLinejoin="round" />
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center', justifyContent: 'center' } });
