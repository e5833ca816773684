import type { Page } from '@playwright/test';

import { getCourseProgress } from '@/modules/course/logic/progress';
import { answerQuestions, getShownExercise } from '@tests/support/browser/exercises';
import { completeSetup } from '@tests/support/browser/onboarding';
import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  readAppData,
  test,
} from '@tests/support/browser/test';
import { createLearner } from '@tests/support/learner';

async function startTest(page: Page, level: string) {
  await openApp(page, createLearner(), '/course');
  await page.getByRole('radio', { name: level }).click();
  await pressButton(page, new RegExp(`^Already know ${level}`));
  await pressButton(page, 'Start the test');
}

async function countDoneLessons(page: Page) {
  return getCourseProgress(await readAppData(page)).size;
}

test('acceptance 8: 85% on the A1 skip test marks every A1 lesson done', async ({ page }) => {
  await startTest(page, 'A1');
  await answerQuestions(page, 17, 3);
  await expect(getText(page, '85%')).toBeVisible();
  await pressButton(page, 'Start A2');
  await page.getByRole('radio', { name: 'A1' }).click();
  await expect(page.getByTestId('unit-1').getByText('Tested out')).toHaveCount(4);
  expect(await countDoneLessons(page)).toBe(48);
});

test('15 of 20 marks nothing and offers a fresh test', async ({ page }) => {
  await startTest(page, 'A1');
  await answerQuestions(page, 15, 5);
  await expect(getButton(page, 'Try a fresh test')).toBeVisible();
  expect(await countDoneLessons(page)).toBe(0);
});

test('16 of 20 passes', async ({ page }) => {
  await startTest(page, 'A1');
  await answerQuestions(page, 16, 4);
  await expect(getText(page, 'You start at A2')).toBeVisible();
  expect(await countDoneLessons(page)).toBe(48);
});

test('passing B1 from a fresh install opens only the first B2 lesson', async ({ page }) => {
  await completeSetup(page, 'Take placement test');
  await page.getByRole('radio', { name: /^B1/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Start the test');
  await answerQuestions(page, 20);
  await pressButton(page, 'Start B2');
  const rows = page.getByTestId('unit-37').getByRole('button');
  await expect(rows.nth(0)).toHaveAccessibleName(/available$/);
  await expect(rows.nth(1)).toHaveAccessibleName(/locked$/);
  expect(await countDoneLessons(page)).toBe(144);
});

test('a fail leads to a pass one level down', async ({ page }) => {
  await startTest(page, 'A2');
  await answerQuestions(page, 0, 5);
  await pressButton(page, 'Stop and see my result');
  await pressButton(page, 'Try the A1 test');
  await pressButton(page, 'Start the test');
  await answerQuestions(page, 20);
  await expect(getText(page, 'You start at A2')).toBeVisible();
});

test('a reload in mid-test resumes at the same question with the same score', async ({ page }) => {
  await startTest(page, 'A1');
  await answerQuestions(page, 6, 1);
  const question = await getShownExercise(page);
  await page.reload();
  expect(await getShownExercise(page)).toEqual(question);
  await answerQuestions(page, 13);
  await expect(getText(page, '19 of 20')).toBeVisible();
});

test('leaving a test during onboarding ends on Home at lesson 1', async ({ page }) => {
  await completeSetup(page, 'Take placement test');
  await pressButton(page, 'Continue');
  await answerQuestions(page, 2);
  await pressButton(page, 'Close');
  await pressButton(page, 'Leave');
  await pressButton(page, 'Close');
  await expect(getText(page, 'A1 · Unit 1 · Lesson 1 of 4')).toBeVisible();
});

test('Find my level sends a beginner to A1', async ({ page }) => {
  await completeSetup(page, 'Take placement test');
  await pressButton(page, 'Continue');
  await answerQuestions(page, 0, 8);
  await expect(page.getByRole('heading', { name: 'Start at A1' })).toBeVisible();
});
