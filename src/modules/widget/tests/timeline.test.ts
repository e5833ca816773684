import { addStreak } from '@tests/support/addStreak';
import { createLearner } from '@tests/support/learner';
import { setTimeZone } from '@tests/support/timeZone';

import { createTimeline, TIMELINE_DAY_COUNT } from '../logic/timeline';

test.each(['Europe/Istanbul', 'America/New_York', 'Pacific/Auckland'])(
  'in %s, a streak of 5 last met on 10 January shows on the 11th and is 0 on the 12th',
  (timeZone) => {
    setTimeZone(timeZone);
    const timeline = createTimeline(addStreak(createLearner(), 5, '2027-01-10'), '2027-01-10');
    expect(timeline.slice(0, 3)).toMatchObject([
      { startTime: new Date(2027, 0, 10), content: { word: { id: 11 }, streak: 5 } },
      { startTime: new Date(2027, 0, 11), content: { word: { id: 12 }, streak: 5 } },
      { startTime: new Date(2027, 0, 12), content: { word: { id: 13 }, streak: 0 } },
    ]);
  }
);

test('every entry starts at local midnight across a clock change', () => {
  setTimeZone('Europe/Berlin');
  const hours = createTimeline(createLearner(), '2027-03-27').map(({ startTime }) =>
    startTime.getHours()
  );
  expect(hours).toEqual(Array(TIMELINE_DAY_COUNT).fill(0));
});
