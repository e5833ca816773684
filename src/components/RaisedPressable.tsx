import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme, type Theme, type Tone } from '@/lib/theme';

import type { TouchableProps } from './Touchable';

export interface SurfaceColors {
  fill: string;
  edge: string;
}

export function getSurfaceColors(theme: Theme, tone?: Tone): SurfaceColors {
  if (!tone) return { fill: theme.card, edge: theme.controlBorder };
  return { fill: theme.tones[tone].badge, edge: theme.tones[tone].border };
}

interface RaisedPressableProps extends TouchableProps {
  children: ReactNode;
  /** Tints the surface. Without it the surface has the card colour. */
  tone?: Tone;
  /** An opaque surface with no outline. Overrides `tone`. */
  solidColors?: SurfaceColors;
  /** To fill a stretched row, add `flexGrow`. It is no default: native Yoga grows it without limit in a wrapping row. */
  faceStyle?: StyleProp<ViewStyle>;
}

/** The base of buttons, options, tiles and keys: a surface with a 4 pt edge that sinks when pressed. */
export function RaisedPressable({
  children,
  tone,
  solidColors,
  faceStyle,
  role = 'button',
  ...props
}: RaisedPressableProps) {
  const theme = useTheme();
  const { fill, edge } = solidColors ?? getSurfaceColors(theme, tone);
  const faceColors = {
    backgroundColor: fill,
    borderColor: solidColors ? fill : edge,
  };
  return (
    <Pressable role={role} {...props}>
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: edge }]} />
          <View
            style={[
              styles.face,
              solidColors && styles.solidFace,
              faceColors,
              faceStyle,
              pressed && { transform: [{ translateY: solidColors ? 4 : 2 }] },
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  edge: { position: 'absolute', top: 4, right: 0, bottom: 0, left: 0, borderRadius: 14 },
  face: {
    minHeight: 46,
    marginBottom: 2,
    borderWidth: 2,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
  },
  solidFace: { marginBottom: 4 },
});
