import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/lib/format';
import { fixedColors } from '@/lib/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A figure on a gradient header. Several in a row share the width. */
export function HeaderStat({
  icon,
  label,
  value,
}: {
  icon: IconName;
  label: string;
  value: number;
}) {
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${label}: ${formatNumber(value)}`}
      style={styles.stat}
    >
      <View style={styles.statValue}>
        <Icon name={icon} size={18} color="gold" />
        <Text variant="heading" color="white">
          {formatNumber(value)}
        </Text>
      </View>
      <Text variant="label" color="white">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stat: {
    flexGrow: 1,
    minWidth: '30%',
    padding: 10,
    borderRadius: 14,
    backgroundColor: fixedColors.headerPanel,
  },
  statValue: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
