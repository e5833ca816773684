import type { Locator, Page } from '@playwright/test';

import {
  checkResponse,
  enterResponse,
  getShownExercise,
  playExercises,
} from '@tests/support/browser/exercises';
import { completeSetup } from '@tests/support/browser/onboarding';
import {
  expect,
  getButton,
  getText,
  openApp,
  pressButton,
  test,
} from '@tests/support/browser/test';
import { SAMPLE_EXERCISE_IDS } from '@tests/support/exerciseSamples';
import { createLearner, createLearnerWithMisses, playLessons } from '@tests/support/learner';

const SPRING_MS = 500;

async function dragTile(page: Page, tile: Locator, target: Locator) {
  await page.waitForTimeout(SPRING_MS);
  const from = (await tile.boundingBox())!;
  const to = (await target.boundingBox())!;
  await page.mouse.move(from.x + from.width / 2, from.y + from.height / 2);
  await page.mouse.down();
  await page.mouse.move(to.x + 4, to.y + 24, { steps: 20 });
  await page.mouse.up();
}

function getTileGroups(page: Page) {
  return {
    answer: page.getByRole('group', { name: 'Your answer' }),
    bank: page.getByRole('group', { name: 'Word bank' }),
  };
}

function openExercise(page: Page, exerciseId: string) {
  return openApp(page, createLearnerWithMisses([exerciseId]), '/practise');
}

test('acceptance 1: offline from a fresh install, lesson 1 earns XP and opens lesson 2', async ({
  page,
}) => {
  await completeSetup(page, 'Start at A1');
  await pressButton(page, 'Start lesson');
  await pressButton(page, 'Start');
  await playExercises(page, 13);
  await expect(page.getByRole('img', { name: 'XP: +15' })).toBeVisible();
  await pressButton(page, 'Continue');
  const rows = page.getByTestId('unit-1').getByRole('button');
  await expect(rows.nth(0)).toHaveAccessibleName(/Done · 100%$/);
  await expect(rows.nth(1)).toHaveAccessibleName(/available$/);
});

test('acceptance 2: the letter bar inserts ş at the cursor and keeps the focus', async ({
  page,
}) => {
  await openExercise(page, 'u01-l1-13');
  const field = page.getByRole('textbox');
  await field.pressSequentially('teekkür');
  for (let count = 0; count < 5; count += 1) await field.press('ArrowLeft');
  await pressButton(page, 'ş');
  await expect(field).toHaveValue('teşekkür');
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 3);
});

test('acceptance 3: gunaydin for günaydın is wrong, with a hint on diacritics', async ({
  page,
}) => {
  await openExercise(page, 'u01-l1-08');
  await page.getByRole('textbox').fill('gunaydin');
  await checkResponse(page, false);
  await expect(page.getByTestId('feedback')).toContainText(/Check ü and ı/);
});

test('acceptance 4: a missed exercise appears in Practise and leaves it when fixed', async ({
  page,
}) => {
  await openApp(page, createLearner());
  await pressButton(page, 'Start lesson');
  await pressButton(page, 'Start');
  const missedExercise = await enterResponse(page, false);
  await checkResponse(page, false);
  await pressButton(page, 'Close');
  await pressButton(page, 'Leave');
  await pressButton(page, 'Practise, 1 missed');
  expect(await getShownExercise(page)).toEqual(missedExercise);
  await playExercises(page, 1);
  await pressButton(page, 'Continue');
  await expect(getButton(page, 'Practise, 0 missed')).toBeVisible();
});

test('one lesson plays all ten types, with tiles placed and reordered by dragging', async ({
  page,
}) => {
  await openApp(page, playLessons(createLearner(), 22), '/lesson/23');
  await pressButton(page, 'Start');
  const playedTypes = new Set<string>();
  for (let index = 0; index < 13; index += 1) {
    const { type } = await getShownExercise(page);
    playedTypes.add(type);
    if (type === 'tiles') {
      const { answer, bank } = getTileGroups(page);
      await pressButton(bank, 'küçük');
      await pressButton(bank, 'bebeğimiz');
      await dragTile(page, getButton(answer, 'bebeğimiz'), getButton(answer, 'küçük'));
      await dragTile(page, getButton(bank, 'çok'), getButton(answer, 'küçük'));
      await expect(answer.getByRole('button')).toHaveText(['bebeğimiz', 'çok', 'küçük']);
    } else {
      await enterResponse(page, true);
    }
    await checkResponse(page, true);
    await pressButton(page, 'Continue');
  }
  expect(playedTypes.size).toBe(10);
  await expect(getText(page, 'Perfect. Lesson complete.')).toBeVisible();
});

test('dragging a tile back to the bank removes it', async ({ page }) => {
  await openExercise(page, SAMPLE_EXERCISE_IDS.tiles);
  const { answer, bank } = getTileGroups(page);
  await pressButton(bank, 'çok');
  await dragTile(page, getButton(answer, 'çok'), bank);
  await expect(getButton(bank, 'çok')).toBeVisible();
});

test('the return key moves from cell to cell of a conjugation table', async ({ page }) => {
  await openExercise(page, SAMPLE_EXERCISE_IDS.conjugation);
  await page.getByRole('textbox', { name: 'benim' }).press('Enter');
  await expect(page.getByRole('textbox', { name: 'senin' })).toBeFocused();
});

test('all seven letter keys fit a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openExercise(page, SAMPLE_EXERCISE_IDS.fill);
  for (const letter of 'çğıİöşü')
    await expect(getButton(page, letter)).toBeInViewport({ ratio: 1 });
});

test('the field, the letter bar and Check stay in view in the space above a keyboard', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openExercise(page, SAMPLE_EXERCISE_IDS.transEnTr);
  await page.getByRole('textbox').focus();
  await page.setViewportSize({ width: 320, height: 568 - 20 - 253 });
  for (const control of [
    page.getByRole('textbox'),
    getButton(page, 'ş'),
    getButton(page, 'Check'),
  ]) {
    await expect(control).toBeInViewport({ ratio: 1 });
  }
});

test('a bundled clip plays', async ({ page }) => {
  await page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function playAndReport() {
      this.addEventListener('ended', () => document.body.setAttribute('data-ended', this.src));
      return play.call(this);
    };
  });
  await openExercise(page, SAMPLE_EXERCISE_IDS.listening);
  await pressButton(page, 'Play audio');
  await expect(page.locator('body')).toHaveAttribute('data-ended', /u06-l3-06/);
});

test('a reload resumes at the same exercise with its feedback', async ({ page }) => {
  await openApp(page, createLearner(), '/lesson/1');
  await pressButton(page, 'Start');
  await playExercises(page, 2);
  const exercise = await enterResponse(page, false);
  await checkResponse(page, false);
  await page.reload();
  expect(await getShownExercise(page)).toEqual(exercise);
  await expect(getText(page, 'Not quite')).toBeVisible();
});

test('the course map opens at the current lesson', async ({ page }) => {
  await openApp(page, playLessons(createLearner(), 38), '/course');
  await expect(
    page.getByTestId('unit-10').getByRole('button', { name: /available$/ })
  ).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, /^Already know A1/)).toBeInViewport({ ratio: 1 });
});

async function doubleTap(page: Page, target: Locator) {
  await target.click({ trial: true });
  await target.hover();
  for (let count = 0; count < 2; count += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.waitForTimeout(80);
  }
}

test('a double tap that leaves a screen presses nothing on the next one', async ({ page }) => {
  await openApp(page, createLearner());
  await pressButton(page, 'Practise, 0 missed');
  await doubleTap(page, getButton(page, 'Done'));
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('a double tap that opens a sheet leaves it open', async ({ page }) => {
  await openExercise(page, SAMPLE_EXERCISE_IDS.mc);
  await doubleTap(page, getButton(page, 'Close'));
  await expect(getButton(page, 'Keep going')).toBeVisible();
});
