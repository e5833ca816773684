import { getStreak } from '@/modules/motivation/logic/streak';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { addStreak } from '@tests/support/addStreak';
import { createLearner, NOW } from '@tests/support/learner';

import { setXpGoal } from '../logic/xpGoal';

test('a goal lowered to today’s XP still counts as met tomorrow', () => {
  const data = setXpGoal(applyXpEvent(createLearner(), { xp: 10 }, NOW), 10, NOW);
  expect(getStreak(data, '2027-01-14')).toBe(1);
});

test('a goal lowered to the XP of another device still counts as met tomorrow', () => {
  const { dayLogs } = applyXpEvent(createLearner('device2'), { xp: 10 }, NOW);
  const data = setXpGoal({ ...createLearner(), dayLogs }, 10, NOW);
  expect(getStreak(data, '2027-01-14')).toBe(1);
});

test('a raised goal rewrites today’s log and no earlier one', () => {
  const data = setXpGoal(addStreak(createLearner(), 3, '2027-01-13'), 50, NOW);
  expect(Object.values(data.dayLogs).map((log) => log.data.goal)).toEqual([20, 20, 50]);
});

test('a raised goal leaves another device’s log for today alone, and creates none', () => {
  const { dayLogs } = addStreak(createLearner('device2'), 1, '2027-01-13');
  expect(setXpGoal({ ...createLearner(), dayLogs }, 50, NOW).dayLogs).toBe(dayLogs);
});
