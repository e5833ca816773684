import * as fc from 'fast-check';

import { addLocalDays } from '@/lib/dates';
import { recordDataSchemas } from '@/state/schema';
import { createReviewCard, TODAY } from '@tests/support/cardLearner';
import { setTimeZone } from '@tests/support/timeZone';

import { createNewCard } from '../logic/cards';
import { GRADES, scheduleCard } from '../logic/sm2';

const NEW_CARD = createNewCard({ wordId: 1, direction: 'trEn' });
const gradesArbitrary = fc.array(fc.constantFrom(...GRADES), {
  minLength: 1,
  maxLength: 60,
  size: 'max',
});

test.each([
  ['again', { interval: 1, ef: 1.96, reps: 0, lapses: 1, state: 'learning' }],
  ['hard', { interval: 15, ef: 2.36, reps: 3, lapses: 0, state: 'review' }],
  ['good', { interval: 15, ef: 2.5, reps: 3, lapses: 0, state: 'review' }],
  ['easy', { interval: 15, ef: 2.6, reps: 3, lapses: 0, state: 'review' }],
] as const)('%s on ef 2.5, reps 2 and interval 6', (grade, expected) => {
  expect(scheduleCard(createReviewCard(1), grade, TODAY)).toMatchObject({
    ...expected,
    due: addLocalDays(TODAY, expected.interval),
  });
});

test('an interval that is exactly half-way rounds up', () => {
  const card = createReviewCard(1, { interval: 25, ef: 2.3 });
  expect(scheduleCard(card, 'good', TODAY).interval).toBe(58);
});

test('an imported review card with interval 0 is next due tomorrow', () => {
  expect(scheduleCard(createReviewCard(1, { interval: 0 }), 'good', TODAY).interval).toBe(1);
});

test('due dates count calendar days across a clock change', () => {
  setTimeZone('America/New_York');
  const card = createReviewCard(1, { reps: 1 });
  expect(scheduleCard(card, 'good', '2026-10-31').due).toBe('2026-11-06');
});

test('ef never falls below 1.3', () => {
  fc.assert(
    fc.property(gradesArbitrary, (grades) => {
      const card = grades.reduce(
        (previous, grade) => scheduleCard(previous, grade, TODAY),
        NEW_CARD
      );
      expect(card.ef).toBeGreaterThanOrEqual(1.3);
    }),
    { seed: 1 }
  );
});

describe('the interval cap', () => {
  test('is 100 years', () => {
    const card = createReviewCard(1, { interval: Number.MAX_SAFE_INTEGER, ef: 1e300 });
    expect(scheduleCard(card, 'easy', TODAY).interval).toBe(36_500);
  });

  test('ends at the last four-digit year', () => {
    const card = createReviewCard(1, { interval: 5000 });
    expect(scheduleCard(card, 'easy', '9998-12-31')).toMatchObject({
      interval: 365,
      due: '9999-12-31',
    });
  });

  test('keeps a card storable through 200 Easy grades, each on its due date', () => {
    let card = createReviewCard(1);
    for (let count = 0; count < 200; count += 1) card = scheduleCard(card, 'easy', card.due);
    expect(recordDataSchemas.cards.parse(card).due).toBe('9999-12-31');
  });
});
