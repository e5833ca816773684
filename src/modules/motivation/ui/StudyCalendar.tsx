import { format } from 'date-fns/format';
import { useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { SectionCard } from '@/components/SectionCard';
import { Text } from '@/components/Text';
import { addLocalDays, parseLocalDate, type LocalDate } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { createThemedStyles } from '@/lib/theme';
import type { AppData } from '@/state/schema';

import { HeatMap } from './HeatMap';
import {
  DAYS_PER_PAGE,
  getCalendarStart,
  getPageStart,
  listPageDates,
  WEEKS_PER_PAGE,
} from '../logic/calendar';
import { getDayTotals, isGoalMet, type DayLog } from '../logic/days';

function formatDate(date: LocalDate, pattern: string): string {
  return format(parseLocalDate(date), pattern);
}

function describeDay(log: DayLog, today: LocalDate) {
  const isToday = log.date === today;
  const title = isToday ? 'Today' : formatDate(log.date, 'EEE d MMM yyyy');
  const xp = isGoalMet(log) ? `${log.xp} XP · goal met` : `${log.xp} of ${log.goal} XP`;
  return {
    title,
    xp: log.xp === 0 && !isToday ? 'No study' : xp,
    activity: `${formatCount(log.lessons, 'lesson')} · ${formatCount(log.cardsReviewed, 'card')}`,
  };
}

export function StudyCalendar({ data, today }: { data: AppData; today: LocalDate }) {
  const styles = useStyles();
  // Undefined follows today, across midnight too.
  const [pickedDate, setPickedDate] = useState<LocalDate>();
  const selectedDate = pickedDate && pickedDate < today ? pickedDate : today;
  const calendarStart = getCalendarStart(data, today);
  const pageStart = getPageStart(selectedDate, today);
  const dates = listPageDates(pageStart, today);
  const hasEarlierPage = pageStart > calendarStart;
  const hasLaterPage = !dates.includes(today);
  const day = describeDay(getDayTotals(data, selectedDate, today), today);

  function selectDate(requestedDate: LocalDate): void {
    const date = requestedDate < today ? requestedDate : today;
    setPickedDate(date === today ? undefined : date);
    const { title, xp, activity } = describeDay(getDayTotals(data, date, today), today);
    AccessibilityInfo.announceForAccessibility(`${title}. ${xp}. ${activity}.`);
  }
  const moveSelection = (dayCount: number) => selectDate(addLocalDays(selectedDate, dayCount));

  const range = hasLaterPage
    ? `${formatDate(pageStart, 'MMM')} – ${formatDate(dates.at(-1)!, 'MMM yyyy')}`
    : `Last ${WEEKS_PER_PAGE} weeks`;
  return (
    <SectionCard title="Study calendar" detail={range}>
      <HeatMap
        logs={dates.map((date) => getDayTotals(data, date, today))}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      <View style={styles.day}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel="Previous day"
          isDisabled={selectedDate <= calendarStart}
          onPress={() => moveSelection(-1)}
        />
        <View style={styles.figures}>
          <Text variant="strong" isCentered>
            {day.title}
          </Text>
          <Text variant="label" color="green" isCentered>
            {day.xp}
          </Text>
          <Text variant="secondary" color="secondary" isCentered>
            {day.activity}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel="Next day"
          isDisabled={selectedDate === today}
          onPress={() => moveSelection(1)}
        />
      </View>
      {(hasEarlierPage || hasLaterPage) && (
        <View style={styles.pager}>
          <Button
            label="Earlier weeks"
            variant="link"
            isDisabled={!hasEarlierPage}
            onPress={() => moveSelection(-DAYS_PER_PAGE)}
          />
          <Button
            label="Later weeks"
            variant="link"
            isDisabled={!hasLaterPage}
            onPress={() => moveSelection(DAYS_PER_PAGE)}
          />
        </View>
      )}
    </SectionCard>
  );
}

const useStyles = createThemedStyles((theme) => ({
  day: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderRadius: 12,
    backgroundColor: theme.muted,
  },
  figures: { flex: 1 },
  pager: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginVertical: -8,
  },
}));
