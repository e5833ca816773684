import { addMissedItem } from '@/modules/lesson/logic/missedItems';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { checkResponse, enterResponse } from '@tests/support/browser/exercises';
import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  test,
} from '@tests/support/browser/test';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';

import { createNewLearner, createThreeWeekLearner } from '../../dev/fixtures/learners';

/** A Friday. */
const NOW = new Date(2027, 0, 15, 12);

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('a tap on the heat map shows that day’s figures', async ({ page }) => {
  await openApp(page, createThreeWeekLearner(NOW), '/me');
  const heatMap = page.getByRole('img', { name: /^Heat map/ });
  const cellWidth = (await heatMap.boundingBox())!.width / 17;
  await heatMap.click({ position: { x: 15.5 * cellWidth, y: 1.5 * cellWidth } });
  await expect(getText(page, 'Tue 5 Jan 2027')).toBeVisible();
  await expect(getText(page, /^\d+ XP · goal met$/)).toBeVisible();
});

test('the grid holds 32 achievements, each with a detail sheet', async ({ page }) => {
  await openApp(page, createThreeWeekLearner(NOW), '/me');
  await pressButton(page, 'See all achievements');
  await expect(getButton(page, /, (un)?locked/)).toHaveCount(32);
  await pressButton(page, 'Full moon, locked, 12 of 30');
  await expect(getText(page, 'Meet your daily goal 30 days in a row.')).toBeVisible();
});

test('the banner clears the prompt, lets taps through and is not shown again', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const learner = addMissedItem(createNewLearner(), SAMPLE_EXERCISE_IDS.mc, NOW);
  await openApp(page, applyXpEvent(learner, { xp: 18 }, NOW), '/practise');
  const exercise = await enterResponse(page, true);
  const closeBox = (await getButton(page, 'Close').boundingBox())!;
  await checkResponse(page, true);

  const banner = page.getByTestId('celebration');
  await expect(banner).toContainText('Daily goal met!');
  const bannerBox = (await banner.boundingBox())!;
  const promptBox = (await getText(page, exercise.prompt).boundingBox())!;
  expect(bannerBox.y + bannerBox.height).toBeLessThanOrEqual(promptBox.y);
  await page.mouse.click(closeBox.x + closeBox.width / 2, closeBox.y + closeBox.height / 2);
  await expect(page.getByRole('dialog')).toBeVisible();
  await expect(banner).toBeHidden();

  await page.goto('/');
  await expect(getText(page, 'Today’s goal is met')).toBeVisible();
  expect(await banner.count()).toBe(0);
});

test('Home rolls over at midnight and keeps the streak', async ({ page }) => {
  await openApp(page, applyXpEvent(createThreeWeekLearner(NOW), { xp: 15 }, NOW));
  await expect(page.getByRole('img', { name: '30 of 30 XP today' })).toBeVisible();
  await page.clock.fastForward('12:02:00');
  await expect(page.getByRole('img', { name: '0 of 30 XP today', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Streak: 13 days' })).toBeVisible();
});
