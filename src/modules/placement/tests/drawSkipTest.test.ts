import * as fc from 'fast-check';

import { createRandomSource } from '@/lib/random';
import { loadExercise } from '@/modules/course/data/content';
import type { Level } from '@/modules/course/data/levels';
import { getExerciseUnitId, getUnit, LESSONS, listLevelUnits } from '@/modules/course/data/outline';
import { getCourseProgress, isUnitFinished } from '@/modules/course/logic/progress';
import type { AppData } from '@/state/schema';

import { createLearnerWithLessons, testSituation } from './progressArbitrary';
import { listUnfinishedEarlierLevels } from '../logic/drawSkipTest';
import { getQuestionLevel } from '../logic/levelFinder';
import { listEligibleExercises } from '../logic/questionPool';
import { startSkipTest } from '../logic/startAttempt';

const ATTEMPT_COUNT = 5;

interface DrawnTest {
  data: AppData;
  level: Level;
  questionIds: string[];
  earlierTests: string[][];
}

/** Asserts on five attempts in a row, for any progress state. */
function assertEveryDraw(assertDraw: (test: DrawnTest) => void) {
  fc.assert(
    fc.property(testSituation, ({ data, level, seed }) => {
      const random = createRandomSource(seed);
      const earlierTests: string[][] = [];
      let nextData = data;
      while (earlierTests.length < ATTEMPT_COUNT) {
        nextData = startSkipTest(nextData, level, random);
        const { questionIds } = nextData.placement.attempt!;
        assertDraw({ data, level, questionIds, earlierTests });
        earlierTests.push(questionIds);
      }
    }),
    { seed: 1, numRuns: 100 }
  );
}

function countTypes(questionIds: string[], types: string[]) {
  return questionIds.filter((questionId) => types.includes(loadExercise(questionId).type)).length;
}

test('a test has 20 distinct questions', () => {
  assertEveryDraw(({ questionIds }) => {
    expect([questionIds.length, new Set(questionIds).size]).toEqual([20, 20]);
  });
});

test('a test has at least 8 typed questions, at most 6 choices and no other types', () => {
  assertEveryDraw(({ questionIds }) => {
    expect(countTypes(questionIds, ['fill'])).toBeGreaterThanOrEqual(8);
    expect(countTypes(questionIds, ['mc', 'reading'])).toBeLessThanOrEqual(6);
    expect(countTypes(questionIds, ['fill', 'suffix', 'tiles', 'mc', 'reading'])).toBe(20);
  });
});

test('every unfinished unit of the level is covered', () => {
  assertEveryDraw(({ data, level, questionIds }) => {
    const unfinishedUnits = listLevelUnits(level).filter(
      (unit) => !isUnitFinished(getCourseProgress(data), unit)
    );
    expect(questionIds.map(getExerciseUnitId)).toEqual(
      expect.arrayContaining(unfinishedUnits.map(({ id }) => id))
    );
  });
});

test('4 questions come from unfinished earlier levels, if there are any', () => {
  assertEveryDraw(({ data, level, questionIds }) => {
    const earlierLevels = listUnfinishedEarlierLevels(getCourseProgress(data), level);
    const otherLevels = questionIds
      .map(getQuestionLevel)
      .filter((questionLevel) => questionLevel !== level);
    expect(otherLevels).toHaveLength(earlierLevels.length > 0 ? 4 : 0);
    expect(earlierLevels).toEqual(expect.arrayContaining(otherLevels));
  });
});

test('no unit gives more than a third of its eligible exercises', () => {
  assertEveryDraw(({ questionIds }) => {
    const unitIds = questionIds.map(getExerciseUnitId);
    for (const unitId of new Set(unitIds)) {
      expect(unitIds.filter((id) => id === unitId).length * 3).toBeLessThanOrEqual(
        listEligibleExercises(getUnit(unitId)).length
      );
    }
  });
});

test('a retake repeats no question from the last two attempts', () => {
  assertEveryDraw(({ questionIds, earlierTests }) => {
    const recentIds = earlierTests.slice(-2).flat();
    expect(questionIds.filter((questionId) => recentIds.includes(questionId))).toEqual([]);
  });
});

test('a retake repeats no question after tests of another level used the rest of a unit', () => {
  const lessonIds = LESSONS.map(({ id }) => id).filter((id) => id < getUnit(54).lessons[2]!.id);
  const learner = createLearnerWithLessons(lessonIds);
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const random = createRandomSource(seed);
      let data = learner;
      const [first, second, , , retake] = (['C1', 'C1', 'C2', 'C2', 'C1'] as const).map((level) => {
        data = startSkipTest(data, level, random);
        return data.placement.attempt!.questionIds;
      });
      const recentIds = [...first!, ...second!];
      expect(retake!.filter((questionId) => recentIds.includes(questionId))).toEqual([]);
    }),
    { seed: 1, numRuns: 100 }
  );
});

test('questions are in lesson order', () => {
  assertEveryDraw(({ questionIds }) => {
    const positions = questionIds.map((questionId) => Number(questionId.replace(/\D/g, '')));
    expect(positions).toEqual([...positions].sort((first, second) => first - second));
  });
});
