import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { serializeBackup } from '@/modules/backup/logic/serializeBackup';
import { buildCollections } from '@/state/records';
import { chooseFile } from '@tests/support/browser/backupFiles';
import {
  expect,
  getText,
  openApp,
  openWithStorage,
  pressButton,
  readAppData,
  test,
} from '@tests/support/browser/test';
import { createLearner, playLessons } from '@tests/support/learner';

import { createFiveYearLearner, createThreeWeekLearner } from '../../dev/fixtures/learners';

async function readRecords(page: Page) {
  const data = await readAppData(page);
  return buildCollections((type) => data[type]);
}

test('acceptance 9: export, reinstall and import restore the streak, cards and progress', async ({
  page,
}, testInfo) => {
  await openApp(page, createThreeWeekLearner(new Date()), '/settings');
  await pressButton(page, /^Export a backup/);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Save to a file'),
  ]);
  const path = testInfo.outputPath(download.suggestedFilename());
  await download.saveAs(path);
  await expect(getText(page, 'Backup saved')).toBeVisible();
  const recordsBefore = await readRecords(page);

  await openWithStorage(page, {});
  await pressButton(page, 'Restore my progress');
  await chooseFile(page, /^From a backup file/, { path });
  await pressButton(page, 'Restore');
  await expect(getText(page, 'Backup imported')).toBeVisible();
  expect(await readRecords(page)).toEqual(recordsBefore);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('img', { name: 'Streak: 12 days' })).toBeVisible();
});

test('acceptance 10: importing a text file shows an error and changes nothing', async ({
  page,
}, testInfo) => {
  const path = testInfo.outputPath('notes.txt');
  await writeFile(path, 'hello');
  await openApp(page, playLessons(createLearner(), 3), '/settings');
  await getText(page, 'Import a backup').waitFor();
  const dataBefore = await readAppData(page);
  await chooseFile(page, /^Import a backup/, { path });
  await expect(getText(page, 'Not a valid backup')).toBeVisible();
  await pressButton(page, 'OK');
  expect(await readAppData(page)).toEqual(dataBefore);
});

test('a five-year backup with a byte order mark imports as application/octet-stream', async ({
  page,
}) => {
  const learner = createFiveYearLearner(new Date());
  await openApp(page, createLearner(), '/settings');
  await chooseFile(page, /^Import a backup/, {
    text: `\uFEFF${serializeBackup(learner, new Date())}`,
  });
  await pressButton(page, 'Replace my progress');
  await expect(getText(page, 'Backup imported')).toBeVisible();
  expect(await readRecords(page)).toEqual(buildCollections((type) => learner[type]));
});
