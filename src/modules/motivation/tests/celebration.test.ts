import { applyBackup } from '@/modules/backup/logic/applyBackup';
import { parseBackup } from '@/modules/backup/logic/parseBackup';
import { serializeBackup } from '@/modules/backup/logic/serializeBackup';
import { putSetting } from '@/modules/settings/logic/settings';
import type { AppData } from '@/state/schema';
import { createLearner, NOW, playLesson } from '@tests/support/learner';

import { GOAL, meetGoalOn, switchDevice, TODAY } from './fixtures';
import { ACHIEVEMENTS } from '../data/achievements';
import { describeCelebration, findCelebration } from '../logic/celebration';
import { applyXpEvent } from '../logic/xp';

const BELOW_GOAL = applyXpEvent(createLearner(), { xp: GOAL - 1 }, NOW);

test('the XP that meets the goal celebrates the new streak', () => {
  const before = meetGoalOn(BELOW_GOAL, ['2027-01-12']);
  const after = applyXpEvent(before, { xp: 1 }, NOW);
  expect(findCelebration(before, after, TODAY)).toEqual({ streak: 2, achievements: [] });
});

test('XP after the goal celebrates nothing', () => {
  const before = meetGoalOn(createLearner(), [TODAY]);
  expect(findCelebration(before, applyXpEvent(before, { xp: 1 }, NOW), TODAY)).toBeUndefined();
});

test('only new achievements are celebrated', () => {
  const before = playLesson(createLearner(), 1, 1);
  const { achievements } = findCelebration(before, playLesson(before, 2), TODAY)!;
  expect(achievements.map(({ id }) => id)).toEqual(['first-perfect']);
});

test.each<[string, (data: AppData) => AppData]>([
  ['a sync', (data) => ({ ...playLesson(switchDevice(data), 1), device: data.device })],
  [
    'an import',
    (data) => applyBackup(data, parseBackup(serializeBackup(playLesson(data, 1), NOW)), 'device3'),
  ],
  ['a lower goal', (data) => applyXpEvent(putSetting(data, 'xpGoal', 10, NOW), { xp: 0 }, NOW)],
])('a goal met through %s is not celebrated', (_, transition) => {
  expect(findCelebration(BELOW_GOAL, transition(BELOW_GOAL), TODAY)).toBeUndefined();
});

test.each([
  [3, 0, 'Daily goal met!', '3-day streak'],
  [undefined, 1, 'First step', 'Achievement unlocked'],
  [undefined, 2, 'First step, On your way', '2 achievements unlocked'],
  [3, 1, 'Goal met! 3-day streak', 'First step unlocked'],
  [3, 2, 'Goal met! 3-day streak', '2 achievements unlocked'],
])('streak %s with %i achievements reads "%s"', (streak, achievementCount, title, detail) => {
  const achievements = ACHIEVEMENTS.slice(0, achievementCount);
  expect(describeCelebration({ streak, achievements })).toMatchObject({ title, detail });
});
