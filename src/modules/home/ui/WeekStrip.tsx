import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { listWeekDates, WEEKDAY_INITIALS } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { fixedColors } from '@/lib/theme';
import { getDayTotals, isGoalMet, type DayLog } from '@/modules/motivation/logic/days';
import { useAppData } from '@/state/store';
import { useToday } from '@/state/today';

function getDayStatus(log: DayLog): 'met' | 'studied' | 'empty' {
  if (isGoalMet(log)) return 'met';
  return log.xp > 0 ? 'studied' : 'empty';
}

/** This week's days, ticked where the goal was met and dotted where some XP was earned. */
export function WeekStrip() {
  const today = useToday();
  const dates = listWeekDates(today);
  const statuses = useAppData(
    useShallow((data) => dates.map((date) => getDayStatus(getDayTotals(data, date, today))))
  );
  const metDays = formatCount(statuses.filter((status) => status === 'met').length, 'day');
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Goal met on ${metDays} this week`}
      style={styles.strip}
    >
      {dates.map((date, index) => (
        <View key={date} style={styles.day}>
          <Text variant="caption" color="white" allowFontScaling={false}>
            {WEEKDAY_INITIALS[index]}
          </Text>
          <View
            style={[
              styles.dot,
              date === today && styles.todayDot,
              statuses[index] === 'met' && styles.metDot,
            ]}
          >
            {statuses[index] === 'met' && <Icon name="checkmark" size={14} color="ink" />}
            {statuses[index] === 'studied' && <View style={styles.studiedMark} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  day: { flex: 1, maxWidth: 27, alignItems: 'center', gap: 3 },
  dot: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: 14,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: fixedColors.headerTrack,
  },
  todayDot: { borderWidth: 2, borderColor: fixedColors.gold },
  studiedMark: { width: 8, height: 8, borderRadius: 4, backgroundColor: fixedColors.gold },
  metDot: { backgroundColor: fixedColors.white },
});
