import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Star } from './Star';
import type { TextColor } from './Text';

interface StarRowProps {
  icon: IconName;
  fill: string;
  iconColor?: TextColor;
  children: ReactNode;
}

/** The top of a card: an icon on a star, with `children` stacked beside it. */
export function StarRow({ icon, fill, iconColor = 'white', children }: StarRowProps) {
  return (
    <View style={styles.row}>
      <Star size={56} fill={fill}>
        <Icon name={icon} size={24} color={iconColor} />
      </Star>
      <View style={styles.text}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
