import * as fc from 'fast-check';

import { addLocalDays, toLocalDate } from '@/lib/dates';
import { putSetting } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';
import { createLearner, NOW } from '@tests/support/learner';
import { setTimeZone } from '@tests/support/timeZone';

import { GOAL, meetGoalOn, switchDevice, TODAY } from './fixtures';
import { getDayTotals, isGoalMet } from '../logic/days';
import { getBestStreak, getStreak } from '../logic/streak';
import { applyXpEvent } from '../logic/xp';

describe.each([
  ['Europe/Berlin', ['2027-03-27', '2027-03-28', '2027-03-29']],
  ['America/New_York', ['2026-10-31', '2026-11-01', '2026-11-02']],
])('across the clock change in %s', (timeZone, dates) => {
  test.each(['00:01', '12:00', '23:59'])('goals met at %s make a streak of 3', (time) => {
    setTimeZone(timeZone);
    const times = dates.map((date) => new Date(`${date}T${time}`));
    const data = times.reduce(
      (next, now) => applyXpEvent(next, { xp: GOAL }, now),
      createLearner()
    );
    expect(new Set(times.map((now) => now.getTimezoneOffset())).size).toBe(2);
    expect(getStreak(data, toLocalDate(times.at(-1)!))).toBe(3);
  });
});

describe('after flying from Istanbul to New York', () => {
  function travelWest(): AppData {
    setTimeZone('Europe/Istanbul');
    let data = applyXpEvent(createLearner(), { xp: GOAL }, new Date('2027-05-09T12:00+03:00'));
    data = applyXpEvent(data, { xp: GOAL }, new Date('2027-05-10T00:30+03:00'));
    setTimeZone('America/New_York');
    return applyXpEvent(data, { xp: 5 }, new Date('2027-05-10T00:45+03:00'));
  }

  test('new XP goes to 9 May', () => {
    expect(getDayTotals(travelWest(), '2027-05-09', '2027-05-09').xp).toBe(GOAL + 5);
  });

  test('the streak is 1 on 9 May and 2 on 10 May', () => {
    const data = travelWest();
    expect([getStreak(data, '2027-05-09'), getStreak(data, '2027-05-10')]).toEqual([1, 2]);
  });

  test('the best streak does not count 10 May early', () => {
    expect(getBestStreak(travelWest(), '2027-05-09')).toBe(1);
  });
});

test('an unmet day breaks the streak only when it is over', () => {
  const data = meetGoalOn(createLearner(), ['2027-01-10', '2027-01-11']);
  expect([getStreak(data, '2027-01-12'), getStreak(data, '2027-01-13')]).toEqual([2, 0]);
});

test('raising the goal leaves earlier days met and applies to today', () => {
  const data = meetGoalOn(createLearner(), [addLocalDays(TODAY, -1), TODAY]);
  expect(getStreak(putSetting(data, 'xpGoal', 50, NOW), TODAY)).toBe(1);
});

test('XP from two devices adds up to the goal', () => {
  const firstData = applyXpEvent(createLearner(), { xp: 15 }, NOW);
  const totals = getDayTotals(applyXpEvent(switchDevice(firstData), { xp: 10 }, NOW), TODAY, TODAY);
  expect([totals.xp, isGoalMet(totals)]).toEqual([25, true]);
});

test('a past day uses the lowest goal of its devices', () => {
  const firstData = applyXpEvent(createLearner(), { xp: 15 }, NOW);
  const secondData = putSetting(switchDevice(firstData), 'xpGoal', 50, NOW);
  expect(getStreak(applyXpEvent(secondData, { xp: 10 }, NOW), addLocalDays(TODAY, 1))).toBe(1);
});

test('an undo after midnight takes the XP from the original day', () => {
  const yesterday = addLocalDays(TODAY, -1);
  const data = applyXpEvent(
    meetGoalOn(createLearner(), [yesterday]),
    { xp: -1, date: yesterday },
    NOW
  );
  expect(getDayTotals(data, yesterday, TODAY).xp).toBe(GOAL - 1);
});

test('both streaks equal the runs of met days in any history', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1, maxLength: 20 }), (metFlags) => {
      const dates = metFlags.flatMap((isMet, age) => (isMet ? [addLocalDays(TODAY, -age)] : []));
      const data = meetGoalOn(createLearner(), dates);
      const runLengths = metFlags
        .map(Number)
        .join('')
        .split('0')
        .map((run) => run.length);
      expect(getStreak(data, TODAY)).toBe(runLengths[metFlags[0] ? 0 : 1]);
      expect(getBestStreak(data, TODAY)).toBe(Math.max(...runLengths));
    }),
    { seed: 1, numRuns: 100 }
  );
});
