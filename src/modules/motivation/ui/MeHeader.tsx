import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { GradientHeader } from '@/components/GradientPanel';
import { HeaderStat } from '@/components/HeaderStat';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/lib/dates';
import { getMetWordIds } from '@/modules/cards/logic/metWords';
import type { AppData } from '@/state/schema';

import { getTotalXp } from '../logic/days';
import { getStreak } from '../logic/streak';

export function MeHeader({ data, today }: { data: AppData; today: LocalDate }) {
  return (
    <GradientHeader style={styles.header}>
      <View style={styles.titleRow}>
        <Text role="heading" variant="title" color="white">
          Me
        </Text>
        <IconButton
          icon="settings-outline"
          color="white"
          accessibilityLabel="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </View>
      <View style={styles.stats}>
        <HeaderStat icon="flame" label="Day streak" value={getStreak(data, today)} />
        <HeaderStat icon="flash" label="Total XP" value={getTotalXp(data)} />
        <HeaderStat icon="albums" label="Words" value={getMetWordIds(data).size} />
      </View>
    </GradientHeader>
  );
}

const styles = StyleSheet.create({
  header: { gap: 12, paddingTop: 16 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -8,
  },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
