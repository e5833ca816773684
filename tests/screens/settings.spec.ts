import { setReminderOn } from '@/modules/reminders/logic/planReminders';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { getButton, getText, openApp, pressButton, test } from '@tests/support/browser/test';
import { createLearner } from '@tests/support/learner';

test('settings and its sheets', async ({ page }) => {
  await openApp(page, setReminderOn(createLearner(), true), '/settings');
  await getButton(page, /^Daily goal/).waitFor();
  await inspectScreen(page, 'settings');
  await pressButton(page, /^Daily goal/);
  await inspectScreen(page, 'settings-goal');
  await pressButton(page, 'Done');
  await pressButton(page, /^New cards/);
  await inspectScreen(page, 'settings-new-cards');
  await pressButton(page, 'Done');
  await pressButton(page, /^Card direction/);
  await inspectScreen(page, 'settings-direction');
  await pressButton(page, 'Done');
  await pressButton(page, /^Reminder time/);
  await inspectScreen(page, 'settings-time');
});

test('denied notification permission', async ({ page }) => {
  await openApp(page, createLearner(), '/settings');
  await page.evaluate(() => (recordingNotifier.permissionStatus = 'denied'));
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, /^About Adım/).scrollIntoViewIfNeeded();
  await inspectScreen(page, 'settings-denied');
});

test('about', async ({ page }) => {
  await openApp(page, createLearner(), '/about');
  await getText(page, 'Privacy').waitFor();
  await inspectScreen(page, 'about');
  await getText(page, 'Icons').scrollIntoViewIfNeeded();
  await inspectScreen(page, 'about-credits');
});
