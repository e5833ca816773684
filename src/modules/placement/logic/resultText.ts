import { formatCount } from '@/lib/format';
import type { Level } from '@/modules/course/data/levels';
import { findCurrentLevel, type CourseProgress } from '@/modules/course/logic/progress';

import { findOffer, getScore, getVerdict, type Offer } from './outcome';
import { PASS_SCORE } from './rules';
import type { Attempt, AttemptOf } from '../data/schema';

interface ResultText {
  title: string;
  subtitle: string;
}

export function describeLevelRange(lastLevel: Level, firstLevel = lastLevel): string {
  return firstLevel === lastLevel ? lastLevel : `${firstLevel}–${lastLevel}`;
}

function describeTestResult(test: AttemptOf<'test'>, progress: CourseProgress): ResultText {
  const currentLevel = findCurrentLevel(progress);
  const offer = findOffer(test, progress);
  const verdict = getVerdict(test);
  if (verdict === 'pass') {
    const lessons = formatCount(test.unlockedLessonCount, 'lesson');
    return {
      title: currentLevel ? `You start at ${currentLevel}` : 'Course complete',
      subtitle: `${lessons} marked done, up to the end of ${test.level}`,
    };
  }
  if (offer?.kind === 'retest') {
    return {
      title: 'So close!',
      subtitle: `${formatCount(PASS_SCORE - getScore(test), 'more right answer')} would have passed. Try once more, with new questions.`,
    };
  }
  const advice = offer
    ? `Pass the ${offer.level} test to start at ${test.level}.`
    : `The ${test.level} lessons will fill the gaps.`;
  return {
    title: verdict === 'nearMiss' ? `Nearly ${test.level}` : `Not ${test.level} yet`,
    subtitle: `A pass takes ${PASS_SCORE}. Nothing has changed. ${advice}`,
  };
}

export function describeResult(attempt: Attempt, progress: CourseProgress): ResultText {
  if (attempt.kind === 'test') return describeTestResult(attempt, progress);
  const offer = findOffer(attempt, progress);
  if (offer) {
    return {
      title: `You seem to know ${offer.level}`,
      subtitle: `Pass the ${offer.level} skip test to mark its lessons done.`,
    };
  }
  const currentLevel = findCurrentLevel(progress) ?? 'C2';
  return progress.size === 0
    ? { title: 'Start at A1', subtitle: 'The first lessons will give you a firm footing.' }
    : {
        title: `${currentLevel} is right for you`,
        subtitle: 'There is plenty in it for you to learn.',
      };
}

export function getOfferLabel({ kind, level }: Offer): string {
  const labels: Record<Offer['kind'], string> = {
    test: `Take the ${level} skip test`,
    retest: 'Try a fresh test',
    stepDown: `Try the ${level} test`,
    probe: `Could I skip ${level} too?`,
  };
  return labels[kind];
}
