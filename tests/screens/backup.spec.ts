import { serializeBackup } from '@/modules/backup/logic/serializeBackup';
import { chooseFile } from '@tests/support/browser/backupFiles';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { openApp, pressButton, test } from '@tests/support/browser/test';
import { createLearner, playLessons } from '@tests/support/learner';

import { createThreeWeekLearner } from '../../dev/fixtures/learners';

const createBackupText = () => serializeBackup(createThreeWeekLearner(new Date()), new Date());

test('export and import in Settings', async ({ page }) => {
  await openApp(page, playLessons(createLearner(), 3, new Date()), '/settings');
  await pressButton(page, /^Export a backup/);
  await inspectScreen(page, 'backup-export');
  await pressButton(page, 'Save to a file');
  await inspectScreen(page, 'backup-saved');
  await pressButton(page, 'Done');
  await chooseFile(page, /^Import a backup/, { text: 'hello' });
  await inspectScreen(page, 'backup-invalid');
  await pressButton(page, 'OK');
  await chooseFile(page, /^Import a backup/, { text: createBackupText() });
  await inspectScreen(page, 'backup-confirm');
  await pressButton(page, 'Replace my progress');
  await inspectScreen(page, 'backup-imported');
});

test('restoring during onboarding', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'Restore my progress');
  await inspectScreen(page, 'restore');
  await chooseFile(page, /^From a backup file/, { text: createBackupText() });
  await inspectScreen(page, 'restore-confirm');
});
