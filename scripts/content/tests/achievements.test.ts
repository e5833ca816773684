import type { Achievement } from '@/modules/course/data/schema';

import { createUnit, joinMessages } from './fixtures';
import { checkAchievements } from '../checks/achievements';

const SAMPLE: Achievement = {
  id: 'first-lesson',
  title: 'First step',
  description: 'Finish a lesson.',
  icon: 'footsteps',
  rule: { metric: 'lessonsPlayed', threshold: 1 },
};

function checkSamples(...achievements: Achievement[]): string {
  return joinMessages(
    checkAchievements({ achievements, units: [createUnit()], words: [], conversations: [] })
  );
}

test('reports only the count for one valid achievement', () => {
  expect(checkSamples(SAMPLE)).toBe('achievements: found 1, expected 32');
});

test.each(['id', 'title', 'icon', 'rule'])('reports a repeated %s', (field) => {
  expect(checkSamples(SAMPLE, SAMPLE)).toMatch(new RegExp(`^${field} ".+" is repeated$`, 'm'));
});

test.each<[string, Partial<Achievement>, string]>([
  ['an unknown icon', { icon: 'teapot' }, 'icon "teapot"'],
  ['an icon without an outline', { icon: 'logo-apple' }, 'icon "logo-apple-outline"'],
  [
    'an unreachable threshold',
    { rule: { metric: 'lessonsPlayed', threshold: 2 } },
    'threshold of lessonsPlayed: found 2, expected at most 1',
  ],
  ['a misleading description', { description: 'Finish 5 lessons.' }, 'does not state threshold 1'],
])('reports %s', (_, overrides, expectedMessage) => {
  expect(checkSamples({ ...SAMPLE, ...overrides })).toContain(expectedMessage);
});
