import { loadUnitTexts } from '@/modules/course/data/content';
import { UNITS } from '@/modules/course/data/outline';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import {
  getButton,
  openApp,
  openTab,
  openWithStorage,
  pressButton,
  test,
} from '@tests/support/browser/test';
import { createLearner, playLesson, playLessons, takeSkipTest } from '@tests/support/learner';
import { serializeAppData } from '@tests/support/memoryStore';

test('onboarding and the first Home', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Get started').waitFor();
  await inspectScreen(page, 'onboarding-1-welcome');
  await pressButton(page, 'Get started');
  await inspectScreen(page, 'onboarding-2-goal');
  await pressButton(page, 'Continue');
  await inspectScreen(page, 'onboarding-3-cards');
  await pressButton(page, 'Continue');
  await inspectScreen(page, 'onboarding-4-start');
  await pressButton(page, 'Start at A1');
  await inspectScreen(page, 'home-first-day');
});

test('Home and the map in mid-course', async ({ page }) => {
  await openApp(page, playLesson(playLessons(createLearner(), 20), 21, 1, new Date()));
  await getButton(page, 'Start lesson').waitFor();
  await inspectScreen(page, 'home-mid-course');
  await openTab(page, 'Course');
  await inspectScreen(page, 'course-mid-course');
  await pressButton(page, /^When k becomes ğ/);
  await inspectScreen(page, 'course-locked-lesson');
});

test('Home and the map when the course is complete', async ({ page }) => {
  await openApp(page, takeSkipTest(createLearner(), 'C2', 20));
  await getButton(page, 'Revisit a unit').waitFor();
  await inspectScreen(page, 'home-course-complete');
  await openTab(page, 'Course');
  await inspectScreen(page, 'course-complete');
});

test('guide', async ({ page }) => {
  await openApp(page, createLearner(), '/guide/19');
  await page.getByRole('table').first().waitFor();
  await inspectScreen(page, 'guide-top');
  await page
    .getByRole('table')
    .first()
    .evaluate((table) => table.scrollIntoView());
  await inspectScreen(page, 'guide-table');
});

test('the table with the longest words', async ({ page }) => {
  const getWidth = (row: string) =>
    row
      .split('|')
      .reduce((width, cell) => width + Math.max(...cell.split(' ').map((word) => word.length)), 0);
  const [widestRow] = UNITS.flatMap(({ id }) =>
    (loadUnitTexts(id).grammarMd.replaceAll('**', '').match(/^\|.*/gm) ?? []).map((row) => ({
      id,
      row,
    }))
  ).sort((first, second) => getWidth(second.row) - getWidth(first.row));
  await openApp(page, createLearner(), `/guide/${widestRow!.id}`);
  await page
    .getByRole('table')
    .filter({ hasText: widestRow!.row.split('|')[2]!.trim() })
    .first()
    .evaluate((table) => table.scrollIntoView());
  await inspectScreen(page, 'longest-table');
});

for (const [name, path] of Object.entries({
  interlude: '/interlude/2',
  'lesson-locked': '/lesson/9',
  'not-found': '/lesson/999',
})) {
  test(name, async ({ page }) => {
    await openApp(page, createLearner(), path);
    await page.getByRole('heading').first().waitFor();
    await inspectScreen(page, name);
  });
}

test('unreadable stored data', async ({ page }) => {
  await openWithStorage(page, {
    ...(await serializeAppData(createLearner())),
    'adim:dayLogs:a': '{',
  });
  await getButton(page, 'Try again').waitFor();
  await inspectScreen(page, 'storage-unreadable');
});

test('failed write', async ({ page }) => {
  await openApp(page, createLearner(), '/placement/A1');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Quota exceeded');
    };
  });
  await pressButton(page, 'Start the test');
  await inspectScreen(page, 'storage-failed-write');
});
