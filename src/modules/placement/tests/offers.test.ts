import { createRandomSource } from '@/lib/random';
import { loadExercise } from '@/modules/course/data/content';
import { LEVELS } from '@/modules/course/data/levels';
import { getCourseProgress } from '@/modules/course/logic/progress';
import type { AppData } from '@/state/schema';
import { answerAttempt, createLearner, NOW, takeSkipTest } from '@tests/support/learner';

import {
  answerQuestion,
  declineStop,
  getCurrentQuestionId,
  stopAttempt,
} from '../logic/answerQuestion';
import { getQuestionLevel } from '../logic/levelFinder';
import { findOffer, isStopOffered } from '../logic/outcome';
import { startFinder, startProbe, startSkipTest } from '../logic/startAttempt';

const learner = createLearner();
const random = createRandomSource(1);

function getOffer(data: AppData) {
  return findOffer(data.placement.attempt!, getCourseProgress(data));
}

/** Answers the finder rightly in the first `masteredCount` levels and wrongly above. */
function takeFinder(data: AppData, masteredCount: number) {
  let nextData = startFinder(data, random);
  while (!nextData.placement.attempt!.isFinished) {
    const level = getQuestionLevel(getCurrentQuestionId(nextData.placement.attempt!)!);
    nextData = answerAttempt(nextData, LEVELS.indexOf(level) < masteredCount ? 1 : 0, 1);
  }
  return nextData;
}

describe('the finder', () => {
  test.each([1, 2, 3, 4, 5, 6])(
    'recommends the top level of a learner who knows %i',
    (masteredCount) => {
      expect(getOffer(takeFinder(learner, masteredCount))).toEqual({
        kind: 'test',
        level: LEVELS[masteredCount - 1],
      });
    }
  );

  test('offers no test to a beginner', () => {
    expect(getOffer(takeFinder(learner, 0))).toBeUndefined();
  });

  test('asks 8 distinct questions', () => {
    expect(new Set(takeFinder(learner, 3).placement.attempt!.questionIds).size).toBe(8);
  });

  test('marks nothing', () => {
    expect({ ...takeFinder(learner, 6), placement: learner.placement }).toEqual(learner);
  });

  test('asks nothing from a finished level', () => {
    const { questionIds } = takeFinder(takeSkipTest(learner, 'B1', 20), 0).placement.attempt!;
    expect(['B2', 'C1', 'C2']).toEqual(expect.arrayContaining(questionIds.map(getQuestionLevel)));
  });
});

describe('after a test', () => {
  test.each([
    ['B1', 16, { kind: 'probe', level: 'B2' }],
    ['B1', 15, { kind: 'retest', level: 'B1' }],
    ['B1', 14, { kind: 'retest', level: 'B1' }],
    ['B1', 13, { kind: 'stepDown', level: 'A2' }],
    ['A1', 13, undefined],
    ['C2', 20, undefined],
  ] as const)('%s with %i right offers %j', (level, score, expectedOffer) => {
    expect(getOffer(takeSkipTest(learner, level, score))).toEqual(expectedOffer);
  });

  test('a second near miss offers the level below', () => {
    expect(getOffer(takeSkipTest(takeSkipTest(learner, 'B1', 15), 'B1', 15))).toEqual({
      kind: 'stepDown',
      level: 'A2',
    });
  });

  test('a finished level below is not offered', () => {
    expect(getOffer(takeSkipTest(takeSkipTest(learner, 'A2', 20), 'B1', 5))).toBeUndefined();
  });
});

test.each([
  [3, { kind: 'test', level: 'B1' }],
  [2, undefined],
])('%i of 4 from the next level offers %j', (score, expectedOffer) => {
  expect(getOffer(answerAttempt(startProbe(learner, 'B1', random), score))).toEqual(expectedOffer);
});

describe('stopping early', () => {
  const started = startSkipTest(learner, 'A2', random);

  test.each([
    [4, false],
    [5, true],
  ])('after %i misses is offered: %s', (missCount, isOffered) => {
    expect(isStopOffered(answerAttempt(started, 0, missCount).placement.attempt!)).toBe(isOffered);
  });

  test('is offered only once', () => {
    const data = answerAttempt(declineStop(answerAttempt(started, 0, 5)), 0, 1);
    expect(isStopOffered(data.placement.attempt!)).toBe(false);
  });

  test('finishes the test as a fail', () => {
    expect(getOffer(stopAttempt(answerAttempt(started, 0, 5), NOW))).toEqual({
      kind: 'stepDown',
      level: 'A1',
    });
  });
});

test('a second answer to the same question is ignored', () => {
  const started = startSkipTest(learner, 'A1', random);
  const answer = { questionId: started.placement.attempt!.questionIds[0]!, response: null };
  const answered = answerQuestion(started, answer, NOW, random);
  expect(answerQuestion(answered, answer, NOW, random)).toBe(answered);
});

test('right choices and no typing never pass', () => {
  let data = startSkipTest(learner, 'A1', random);
  for (const questionId of data.placement.attempt!.questionIds) {
    data = answerAttempt(data, loadExercise(questionId).type === 'fill' ? 0 : 1, 1);
  }
  expect(getCourseProgress(data).size).toBe(0);
});
