import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { listWeekDates, parseLocalDate, WEEKDAY_INITIALS, type LocalDate } from '@/lib/dates';
import { formatNumber } from '@/lib/format';
import { fixedColors, useTheme } from '@/lib/theme';
import { getSettings } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';

import { getHeatColors } from './heatColors';
import { getHeatLevel } from '../logic/calendar';
import { getDayTotals, isGoalMet, type DayLog } from '../logic/days';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_PERCENT = 8.5;
/** The chart's top is at least this multiple of the goal, so that the goal line is never its edge. */
const MIN_SCALE_RATIO = 1.4;

function describeDay(log: DayLog): string {
  const weekday = format(parseLocalDate(log.date), 'EEEE');
  return `${weekday}: ${log.xp} XP${isGoalMet(log) ? ', goal met' : ''}`;
}

export function WeeklyChart({ data, today }: { data: AppData; today: LocalDate }) {
  const heatColors = getHeatColors(useTheme());
  const { xpGoal } = getSettings(data);
  const logs = listWeekDates(today).map((date) => getDayTotals(data, date, today));
  const weekXp = logs.reduce((total, log) => total + log.xp, 0);
  const maxXp = Math.max(xpGoal * MIN_SCALE_RATIO, ...logs.map((log) => log.xp));
  const toHeight = (xp: number) => Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * xp) / maxXp);
  const goalY = CHART_HEIGHT - toHeight(xpGoal);
  const label = logs
    .filter((log) => log.date <= today)
    .map(describeDay)
    .join('. ');
  return (
    <SectionCard title="This week" detail={`${formatNumber(weekXp)} XP · goal ${xpGoal} a day`}>
      <View accessible role="img" accessibilityLabel={label} style={styles.chart}>
        <Svg width="100%" height={CHART_HEIGHT}>
          <Line
            x1="0"
            x2="100%"
            y1={goalY}
            y2={goalY}
            stroke={fixedColors.flame}
            strokeWidth={2}
            strokeDasharray="5 4"
          />
          {logs.map((log, index) => (
            <Rect
              key={log.date}
              x={`${(100 * (index + 0.5)) / logs.length - BAR_WIDTH_PERCENT / 2}%`}
              y={CHART_HEIGHT - toHeight(log.xp)}
              width={`${BAR_WIDTH_PERCENT}%`}
              height={toHeight(log.xp)}
              rx={Math.min(7, toHeight(log.xp) / 2)}
              fill={heatColors[getHeatLevel(log)]}
            />
          ))}
        </Svg>
        <View style={styles.axis}>
          {logs.map((log, index) => (
            <View key={log.date} style={styles.day}>
              <Text
                variant="label"
                color={log.date === today ? 'green' : 'primary'}
                maxFontSizeMultiplier={1.4}
                style={log.date === today && styles.today}
              >
                {WEEKDAY_INITIALS[index]}
              </Text>
              {log.xp > 0 && (
                <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.4}>
                  {log.xp}
                </Text>
              )}
            </View>
          ))}
        </View>
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  chart: { gap: 6 },
  axis: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center' },
  today: { textDecorationLine: 'underline' },
});
