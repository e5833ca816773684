import { createSeed, type RandomSource } from '@/lib/random';
import type { Level } from '@/modules/course/data/levels';
import { getCourseProgress } from '@/modules/course/logic/progress';
import type { AppData } from '@/state/schema';

import { putAttempt } from './attempts';
import { drawSkipTest } from './drawSkipTest';
import { selectFinderLevel } from './levelFinder';
import { isRetestDue } from './outcome';
import { drawSingleQuestion } from './questionPool';
import { PROBE_LENGTH, RECENT_TEST_COUNT } from './rules';

function createAttemptFields(questionIds: string[], random: RandomSource) {
  return { seed: createSeed(random), questionIds, answers: [], isFinished: false };
}

/** Returns the questions whose answers the learner may have just seen, oldest first. */
function listRecentIds({ placement }: AppData): string[] {
  return [
    ...placement.recentTests.flatMap((test) => test.questionIds),
    ...(placement.attempt?.questionIds ?? []),
  ];
}

/** The questions count as recent at once, so leaving and starting again draws new ones. */
export function startSkipTest(data: AppData, level: Level, random: RandomSource): AppData {
  const { attempt: previous, recentTests } = data.placement;
  const levelTests = recentTests.filter((test) => test.level === level);
  const questionIds = drawSkipTest({
    level,
    progress: getCourseProgress(data),
    // This level's own tests go last, so that a forced repeat comes from another attempt.
    recentIds: [...listRecentIds(data), ...levelTests.flatMap((test) => test.questionIds)],
    random,
  });
  const newTest = { level, questionIds };
  const expiredTests = [...levelTests, newTest].slice(0, -RECENT_TEST_COUNT);
  return {
    ...data,
    placement: {
      recentTests: [...recentTests, newTest].filter((test) => !expiredTests.includes(test)),
      attempt: {
        kind: 'test',
        level,
        isRetest: previous?.kind === 'test' && previous.level === level && isRetestDue(previous),
        hasDeclinedStop: false,
        unlockedLessonCount: 0,
        ...createAttemptFields(questionIds, random),
      },
    },
  };
}

export function startFinder(data: AppData, random: RandomSource): AppData {
  const level = selectFinderLevel({ questionIds: [], answers: [] }, getCourseProgress(data));
  const questionId = drawSingleQuestion(level, listRecentIds(data), random);
  return putAttempt(data, { kind: 'finder', ...createAttemptFields([questionId], random) });
}

export function startProbe(data: AppData, level: Level, random: RandomSource): AppData {
  const questionIds: string[] = [];
  while (questionIds.length < PROBE_LENGTH) {
    questionIds.push(drawSingleQuestion(level, [...listRecentIds(data), ...questionIds], random));
  }
  return putAttempt(data, {
    kind: 'probe',
    level,
    ...createAttemptFields(questionIds.sort(), random),
  });
}
