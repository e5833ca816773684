import type { Page } from '@playwright/test';

import { loadExercise } from '@/modules/course/data/content';
import type { Exercise, ExerciseOf } from '@/modules/course/data/schema';

import { createResponse } from '../learner';
import { expect, getButton, pressButton } from './test';

export async function getShownExercise(page: Page): Promise<Exercise> {
  const testId = await page.getByTestId(/^exercise-/).getAttribute('data-testid');
  return loadExercise(testId!.replace('exercise-', ''));
}

async function matchPairs(page: Page, exercise: ExerciseOf<'match'>, isCorrect: boolean) {
  const pairs = exercise.options.map((option, index) => [option, exercise.answers[index]]);
  if (!isCorrect) pairs.unshift([exercise.options[0], exercise.answers[1]]);
  for (const name of pairs.flat()) {
    await page.getByRole('checkbox', { name, exact: true, disabled: false }).first().click();
  }
}

/** Enters a right or wrong response to the exercise on screen, without checking it. */
export async function enterResponse(page: Page, isCorrect: boolean): Promise<Exercise> {
  const exercise = await getShownExercise(page);
  const response = createResponse(exercise.id, isCorrect);
  if (exercise.type === 'match') await matchPairs(page, exercise, isCorrect);
  if (response.kind === 'text') await page.getByRole('textbox').fill(response.text);
  if (response.kind === 'choice')
    await page.getByRole('radio', { name: response.option, exact: true }).click();
  if (response.kind === 'cells') {
    for (const [index, cell] of response.cells.entries())
      await page.getByRole('textbox').nth(index).fill(cell);
  }
  if (response.kind === 'sequence') {
    const isSuffix = exercise.type === 'suffix';
    const bank = page.getByRole('group', { name: isSuffix ? 'Suffixes' : 'Word bank' });
    for (const item of response.items)
      await getButton(bank, isSuffix ? `-${item}` : item)
        .first()
        .click();
  }
  return exercise;
}

export async function checkResponse(page: Page, isCorrect: boolean): Promise<void> {
  await pressButton(page, 'Check');
  await expect(
    page.getByRole('heading', { name: isCorrect ? 'Correct' : 'Not quite', exact: true })
  ).toBeVisible();
}

/** Answers and continues through `exerciseCount` exercises, the first `wrongCount` wrongly. */
export async function playExercises(
  page: Page,
  exerciseCount: number,
  wrongCount = 0
): Promise<void> {
  for (let index = 0; index < exerciseCount; index += 1) {
    await enterResponse(page, index >= wrongCount);
    await checkResponse(page, index >= wrongCount);
    await pressButton(page, 'Continue');
  }
}

/** Answers `correctCount` test questions rightly, then `skippedCount` with "I don't know". */
export async function answerQuestions(
  page: Page,
  correctCount: number,
  skippedCount = 0
): Promise<void> {
  for (let index = 0; index < correctCount; index += 1) {
    await enterResponse(page, true);
    await pressButton(page, /^(Next|Finish)$/);
  }
  for (let index = 0; index < skippedCount; index += 1) await pressButton(page, 'I don’t know');
}
