import { createLearner } from '@tests/support/learner';
import { setTimeZone } from '@tests/support/timeZone';

import { meetGoalOn, TODAY } from './fixtures';
import { getCalendarStart, getHeatLevel, getPageStart, listPageDates } from '../logic/calendar';
import { createEmptyDayLog } from '../logic/days';

test.each([
  [0, 'none'],
  [19, 'partial'],
  [20, 'met'],
  [40, 'doubled'],
])('%i XP against a goal of 20 is %s', (xp, expectedLevel) => {
  expect(getHeatLevel({ ...createEmptyDayLog(TODAY, 20), xp })).toBe(expectedLevel);
});

test.each([
  [TODAY, '2026-09-21'],
  ['2026-09-21', '2026-09-21'],
  ['2026-09-20', '2026-05-25'],
])('%s is on the page that starts on %s', (date, expectedStart) => {
  expect(getPageStart(date, TODAY)).toBe(expectedStart);
});

test('a page lists each date up to today once, across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const dates = listPageDates('2026-09-21', TODAY);
  expect([new Set(dates).size, dates.at(-1)]).toEqual([16 * 7 + 3, TODAY]);
});

test('the calendar starts on the page of the first day log', () => {
  expect(getCalendarStart(meetGoalOn(createLearner(), ['2026-07-01']), TODAY)).toBe('2026-05-25');
});
