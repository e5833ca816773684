import * as fc from 'fast-check';

import { createRandomSource } from '@/lib/random';
import { getUnit } from '@/modules/course/data/outline';
import {
  findNextLesson,
  getCourseProgress,
  getLessonStatus,
  isReviewOpen,
} from '@/modules/course/logic/progress';
import { listMissedExerciseIds } from '@/modules/lesson/logic/missedItems';
import { getSettings } from '@/modules/settings/logic/settings';
import {
  answerAttempt,
  createLearner,
  playLesson,
  playLessons,
  takeSkipTest,
} from '@tests/support/learner';
import { simulateKills } from '@tests/support/simulateKills';

import { testSituation } from './progressArbitrary';
import { startSkipTest } from '../logic/startAttempt';

const learner = createLearner();

test('15 of 20 changes nothing but the record of attempts', () => {
  expect({ ...takeSkipTest(learner, 'A1', 15), placement: learner.placement }).toEqual(learner);
});

test.each([16, 17])('%i of 20 on A1 finishes A1 and opens only the first A2 lesson', (score) => {
  const progress = getCourseProgress(takeSkipTest(learner, 'A1', score));
  expect([progress.size, getLessonStatus(progress, 49), getLessonStatus(progress, 50)]).toEqual([
    48,
    'available',
    'locked',
  ]);
});

test('passing C2 completes the course', () => {
  expect(findNextLesson(getCourseProgress(takeSkipTest(learner, 'C2', 16)))).toBeUndefined();
});

describe('a pass', () => {
  const passed = takeSkipTest(learner, 'A2', 17);

  test('adds no XP, lesson counts or achievements', () => {
    expect([passed.dayLogs, passed.achievements]).toEqual([{}, {}]);
  });

  test('sends the missed questions to Practise', () => {
    expect(listMissedExerciseIds(passed)).toEqual(passed.placement.attempt!.questionIds.slice(17));
  });

  test('opens the unit reviews', () => {
    expect(isReviewOpen(getCourseProgress(passed), getUnit(24))).toBe(true);
  });

  test('sets placementDone', () => {
    expect(getSettings(passed).placementDone).toBe(true);
  });

  test('leaves tested-out lessons playable for an accuracy', () => {
    expect(getCourseProgress(playLesson(passed, 30)).get(30)?.bestAccuracy).toBe(1);
  });
});

test('a played lesson keeps its accuracy and date through a fail and a pass', () => {
  const studied = playLesson(
    playLessons(learner, 4, new Date(2026, 5, 1)),
    5,
    1,
    new Date(2026, 5, 2)
  );
  const tested = takeSkipTest(takeSkipTest(studied, 'A1', 5), 'A1', 20);
  expect(getCourseProgress(tested).get(5)).toEqual({
    lessonId: 5,
    bestAccuracy: 12 / 13,
    completedAt: new Date(2026, 5, 2).getTime(),
  });
});

test('no result ever lowers progress', () => {
  fc.assert(
    fc.property(testSituation, fc.nat(20), ({ data, level }, score) => {
      expect(takeSkipTest(data, level, score).lessonResults).toMatchObject(data.lessonResults);
    }),
    { seed: 1, numRuns: 100 }
  );
});

test('a kill during the write of a pass leaves all of it or none', async () => {
  await fc.assert(
    fc.asyncProperty(testSituation, async ({ data, level, seed }) => {
      const before = answerAttempt(startSkipTest(data, level, createRandomSource(seed)), 17, 19);
      const after = answerAttempt(before, 0);
      expect(getCourseProgress(after).size).toBeGreaterThan(getCourseProgress(before).size);
      for (const state of await simulateKills(before, after))
        expect([before, after]).toContainEqual(state);
    }),
    { seed: 1, numRuns: 10 }
  );
});
