import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'accessibilityLabel'> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
}

/** A flat pressable area that dims while pressed. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
