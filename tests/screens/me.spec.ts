import type { Page } from '@playwright/test';

import { addMissedItem } from '@/modules/lesson/logic/missedItems';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { putSetting } from '@/modules/settings/logic/settings';
import { checkResponse, enterResponse, playExercises } from '@tests/support/browser/exercises';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { expect, getButton, openApp, pressButton, test } from '@tests/support/browser/test';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import { playExercise, startRun } from '@tests/support/learner';

import {
  createFiveYearLearner,
  createNewLearner,
  createThreeWeekLearner,
} from '../../dev/fixtures/learners';

const NOW = new Date(2027, 0, 15, 12);

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

/** Drops the banner's multi-second timers, so that it stays for the length of an inspection. */
async function disableLongTimers(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { setTimeout } = window;
    Object.assign(window, {
      setTimeout: (handler: () => void, delayMs = 0) =>
        delayMs > 3000 ? 0 : setTimeout(handler, delayMs),
    });
  });
}

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('Me on the first day', async ({ page }) => {
  await openApp(page, createNewLearner(), '/me');
  await getButton(page, 'Start a lesson').waitFor();
  await inspectScreen(page, 'me-first-day');
});

test('Me and achievements after three weeks', async ({ page }) => {
  await openApp(page, createThreeWeekLearner(NOW), '/me');
  await getButton(page, 'Settings').waitFor();
  await inspectScreen(page, 'me-three-weeks');
  await pressButton(page, 'Previous day');
  await scrollToHeading(page, 'Achievements');
  await inspectScreen(page, 'me-three-weeks-end');
  await pressButton(page, 'See all achievements');
  await inspectScreen(page, 'achievements');
  await pressButton(page, /^On your way/);
  await inspectScreen(page, 'achievement-unlocked');
  await pressButton(page, 'Close');
  await pressButton(page, /^Full moon/);
  await inspectScreen(page, 'achievement-locked');
});

test('Me after five years', async ({ page }) => {
  await openApp(page, createFiveYearLearner(NOW), '/me');
  await pressButton(page, 'Earlier weeks');
  await scrollToHeading(page, 'Me');
  await inspectScreen(page, 'me-five-years');
});

test('the goal and two achievements at the end of a lesson', async ({ page }) => {
  const learner = putSetting(createNewLearner(), 'xpGoal', 10, NOW);
  let step = startRun(learner, { kind: 'lesson', lessonId: 1 }, NOW);
  while (step.run.queue.length > 1) step = playExercise(step, true, NOW);
  await openApp(page, step.data, '/lesson/1');
  await disableLongTimers(page);
  await playExercises(page, 1);
  await expect(page.getByTestId('celebration')).toBeVisible();
  await inspectScreen(page, 'celebration-summary');
});

test('the goal met during Practise', async ({ page }) => {
  const learner = addMissedItem(createNewLearner(), SAMPLE_EXERCISE_IDS.mc, NOW);
  await openApp(page, applyXpEvent(learner, { xp: 18 }, NOW), '/practise');
  await disableLongTimers(page);
  await enterResponse(page, true);
  await checkResponse(page, true);
  await expect(page.getByTestId('celebration')).toBeVisible();
  await inspectScreen(page, 'celebration-exercise');
});
