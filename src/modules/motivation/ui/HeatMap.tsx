import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '@/components/Text';
import { parseLocalDate, type LocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { useTheme } from '@/lib/theme';

import { getHeatColors } from './heatColors';
import { DAYS_PER_WEEK, getHeatLevel, WEEKS_PER_PAGE, type HeatLevel } from '../logic/calendar';
import { isGoalMet, type DayLog } from '../logic/days';

/** The side of a day's cell in viewBox units. */
const CELL_SIZE = 20;
const CELL_INSET = 2;
/** A month that starts in a later column has no room for its name. */
const LAST_LABELLED_COLUMN = WEEKS_PER_PAGE - 2;
const LEGEND: { level: HeatLevel; label: string }[] = [
  { level: 'partial', label: 'Some XP' },
  { level: 'met', label: 'Goal met' },
  { level: 'doubled', label: '2× goal' },
];

function getColumn(dayIndex: number): number {
  return Math.floor(dayIndex / DAYS_PER_WEEK);
}

function getCellFrame(dayIndex: number, inset: number) {
  return {
    x: getColumn(dayIndex) * CELL_SIZE + inset,
    y: (dayIndex % DAYS_PER_WEEK) * CELL_SIZE + inset,
    width: CELL_SIZE - 2 * inset,
    height: CELL_SIZE - 2 * inset,
    rx: 6 - inset,
  };
}

function MonthLabels({ logs }: { logs: DayLog[] }) {
  return (
    <View aria-hidden style={styles.months}>
      {logs.map(
        ({ date }, index) =>
          date.endsWith('-01') && (
            <Text
              key={date}
              variant="caption"
              color="secondary"
              allowFontScaling={false}
              style={[
                styles.month,
                getColumn(index) > LAST_LABELLED_COLUMN
                  ? styles.lastMonth
                  : { left: `${(100 * getColumn(index)) / WEEKS_PER_PAGE}%` },
              ]}
            >
              {format(parseLocalDate(date), 'MMM')}
            </Text>
          )
      )}
    </View>
  );
}

interface HeatMapProps {
  /** Consecutive days from a Monday. Each column is a week. */
  logs: DayLog[];
  selectedDate: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** Its cells are smaller than a finger, so the grid is one touch area with no dead gaps. */
export function HeatMap({ logs, selectedDate, onSelectDate }: HeatMapProps) {
  const theme = useTheme();
  const heatColors = getHeatColors(theme);
  const [gridWidth, setGridWidth] = useState(0);
  const studiedDays = formatCount(logs.filter((log) => log.xp > 0).length, 'day');
  const metDays = formatCount(logs.filter(isGoalMet).length, 'day');

  function selectTouchedDate({ nativeEvent }: GestureResponderEvent): void {
    const cellWidth = gridWidth / WEEKS_PER_PAGE;
    const column = Math.floor(nativeEvent.locationX / cellWidth);
    const row = Math.floor(nativeEvent.locationY / cellWidth);
    const log = row >= 0 && row < DAYS_PER_WEEK ? logs[column * DAYS_PER_WEEK + row] : undefined;
    if (log) onSelectDate(log.date);
  }

  return (
    <View style={styles.map}>
      <MonthLabels logs={logs} />
      <View
        accessible
        role="img"
        accessibilityLabel={`Heat map: studied on ${studiedDays}, goal met on ${metDays}`}
        onLayout={({ nativeEvent }) => setGridWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedDate}
        style={styles.grid}
      >
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WEEKS_PER_PAGE * CELL_SIZE} ${DAYS_PER_WEEK * CELL_SIZE}`}
        >
          {logs.map((log, index) => (
            <Rect
              key={log.date}
              {...getCellFrame(index, CELL_INSET)}
              fill={heatColors[getHeatLevel(log)]}
            />
          ))}
          <Rect
            {...getCellFrame(
              logs.findIndex((log) => log.date === selectedDate),
              1
            )}
            fill="none"
            stroke={theme.text}
            strokeWidth={2}
          />
        </Svg>
      </View>
      <View aria-hidden style={styles.legend}>
        {LEGEND.map(({ level, label }) => (
          <View key={level} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: heatColors[level] }]} />
            <Text variant="caption" color="secondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { gap: 4 },
  months: { height: 16 },
  month: { position: 'absolute', paddingHorizontal: 2 },
  lastMonth: { right: 0 },
  // `box-only` makes the grid the touch target, which `locationX` is relative to.
  grid: { aspectRatio: WEEKS_PER_PAGE / DAYS_PER_WEEK, pointerEvents: 'box-only' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, padding: 2 },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
