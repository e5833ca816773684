import * as fc from 'fast-check';

import { loadExercise } from '@/modules/course/data/content';
import { getLesson, getUnit, LESSONS } from '@/modules/course/data/outline';
import {
  findNextLesson,
  findReviewAccuracy,
  getCourseProgress,
  getLessonStatus,
  isReviewOpen,
} from '@/modules/course/logic/progress';
import { getTotalXp } from '@/modules/motivation/logic/days';
import {
  createLearner,
  createLearnerWithMisses,
  createResponse,
  NOW,
  playExercise,
  playLesson,
  playLessons,
  playRun,
  startRun,
} from '@tests/support/learner';

import { listMissedExerciseIds } from '../logic/missedItems';
import { advanceRun, skipListening, submitResponse } from '../logic/playRun';
import { findRun } from '../logic/runs';
import { getAccuracy } from '../logic/score';

const LESSON_1 = { kind: 'lesson', lessonId: 1 } as const;
const PRACTISE = { kind: 'practise' } as const;
const [firstId, secondId] = getLesson(1).exerciseIds as [string, string];

describe('a lesson', () => {
  test.each([
    [0, 15, 'available'],
    [1, 10, 'available'],
    [5, 10, 'available'],
    [6, 0, 'locked'],
  ])('with %i of 13 wrong earns %i XP and leaves the next lesson %s', (wrongCount, xp, status) => {
    const data = playLesson(createLearner(), 1, wrongCount);
    expect([getTotalXp(data), getLessonStatus(getCourseProgress(data), 2)]).toEqual([xp, status]);
  });

  test('earns its XP again on a replay', () => {
    expect(getTotalXp(playLesson(playLesson(createLearner(), 1), 1))).toBe(30);
  });

  test('keeps the best accuracy of any series of replays', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(13), { maxLength: 4 }), (wrongCounts) => {
        const data = [4, ...wrongCounts].reduce(
          (learner, wrongCount) => playLesson(learner, 1, wrongCount),
          createLearner()
        );
        expect(getCourseProgress(data).get(1)?.bestAccuracy).toBe(
          (13 - Math.min(4, ...wrongCounts)) / 13
        );
      }),
      { seed: 1, numRuns: 30 }
    );
  });

  test('saves a miss as soon as it is checked', () => {
    const { data } = submitResponse(
      startRun(createLearner(), LESSON_1),
      createResponse(firstId, false),
      NOW
    );
    expect(listMissedExerciseIds(data)).toEqual([firstId]);
  });

  test('clears a missed item that it gets right', () => {
    expect(listMissedExerciseIds(playLesson(createLearnerWithMisses([firstId]), 1))).toEqual([]);
  });

  test('is stored at the exercise that it has reached', () => {
    const { data } = playExercise(startRun(createLearner(), LESSON_1), true);
    expect(findRun(data, LESSON_1)?.queue[0]).toBe(secondId);
  });

  test('ignores a second response to a checked exercise', () => {
    const step = submitResponse(
      startRun(createLearner(), LESSON_1),
      createResponse(firstId, false),
      NOW
    );
    expect(submitResponse(step, createResponse(firstId, true), NOW)).toEqual(step);
  });

  test('ignores a second Continue after its last exercise', () => {
    const step = playRun(createLearner(), LESSON_1);
    expect(advanceRun(step, NOW)).toEqual(step);
  });

  test('with 2 listening exercises skipped and 5 of 8 right is done at 62.5%, with 3 misses', () => {
    const exerciseIds = getUnit(1).lessons.flatMap((lesson) => lesson.exerciseIds);
    const isListening = (exerciseId: string) => loadExercise(exerciseId).type === 'listening';
    const otherIds = exerciseIds.filter((exerciseId) => !isListening(exerciseId)).slice(0, 8);
    const { data, run } = startRun(createLearner(), LESSON_1);
    let step = skipListening(
      {
        data,
        run: { ...run, queue: [...exerciseIds.filter(isListening).slice(0, 2), ...otherIds] },
      },
      NOW
    );
    while (step.run.queue.length > 0) step = playExercise(step, step.run.results.length >= 3);
    expect(getAccuracy(step.run)).toBe(0.625);
    expect(getLessonStatus(getCourseProgress(step.data), 1)).toBe('done');
    expect(listMissedExerciseIds(step.data)).toEqual(otherIds.slice(0, 3));
  });
});

describe('Practise', () => {
  test('asks a wrong answer again at the end', () => {
    const { run } = playExercise(
      startRun(createLearnerWithMisses([firstId, secondId]), PRACTISE),
      false
    );
    expect(run.queue).toEqual([secondId, firstId]);
  });

  test('earns 2 XP for each fixed item, however many tries it took', () => {
    expect(
      getTotalXp(playRun(createLearnerWithMisses([firstId, secondId]), PRACTISE, 3).data)
    ).toBe(4);
  });

  test('leaves a tombstone for a fixed item', () => {
    const { data } = playRun(createLearnerWithMisses([firstId]), PRACTISE);
    expect(data.missedItems[firstId]?.data.isFixed).toBe(true);
  });

  test('leaves out an exercise that the course no longer has', () => {
    expect(startRun(createLearnerWithMisses(['u01-l9-99', firstId]), PRACTISE).run.queue).toEqual([
      firstId,
    ]);
  });
});

describe('a unit review', () => {
  const REVIEW = { kind: 'review', unitId: 1 } as const;

  test.each([
    [3, false],
    [4, true],
  ])('after %i of 4 lessons is open: %s', (lessonCount, isOpen) => {
    expect(
      isReviewOpen(getCourseProgress(playLessons(createLearner(), lessonCount)), getUnit(1))
    ).toBe(isOpen);
  });

  test('asks 15 exercises, missed ones first', () => {
    const { queue } = startRun(createLearnerWithMisses([secondId]), REVIEW).run;
    expect([new Set(queue).size, queue[0]]).toEqual([15, secondId]);
  });

  test('is scored like a lesson', () => {
    const { data } = playRun(createLearner(), REVIEW, 6);
    expect([findReviewAccuracy(data, 1), getTotalXp(data)]).toEqual([0.6, 10]);
  });
});

test('all 226 lessons play in order from a fresh state to course complete', () => {
  let data = createLearner();
  for (const { id } of LESSONS) {
    expect(getLessonStatus(getCourseProgress(data), id)).toBe('available');
    data = playLesson(data, id);
  }
  expect(findNextLesson(getCourseProgress(data))).toBeUndefined();
  expect(getTotalXp(data)).toBe(226 * 15);
});
