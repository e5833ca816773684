import type { Page } from '@playwright/test';

import { getStreak } from '@/modules/motivation/logic/streak';
import { setReminderOn } from '@/modules/reminders/logic/planReminders';
import { getSettings, putSetting } from '@/modules/settings/logic/settings';
import { playExercises } from '@tests/support/browser/exercises';
import {
  expect,
  getText,
  openApp,
  openTab,
  pressButton,
  readAppData,
  test,
} from '@tests/support/browser/test';
import { createLearner, NOW, startRun } from '@tests/support/learner';

import appConfig from '../../app.json';

const remindedLearner = setReminderOn(createLearner(), true);

function getReminderSwitch(page: Page) {
  return page.getByRole('switch', { name: 'Daily reminder' });
}

/** Returns the scheduled reminders as sorted `day H:m` strings. */
function listReminderTimes(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    recordingNotifier.scheduled
      .map(({ date }) => `${date.getDate()} ${date.getHours()}:${date.getMinutes()}`)
      .sort()
  );
}

function createWeekTimes(firstDay: number, time: string): string[] {
  return Array.from({ length: 7 }, (_, index) => `${firstDay + index} ${time}`);
}

test.beforeEach(({ page }) => page.clock.install({ time: NOW }));

test('acceptance 7: meeting the goal cancels today’s reminder and increments the streak', async ({
  page,
}) => {
  const data = putSetting(remindedLearner, 'xpGoal', 10, NOW);
  await openApp(page, data);
  await expect.poll(() => listReminderTimes(page)).toEqual(createWeekTimes(13, '19:0'));
  await pressButton(page, 'Start lesson');
  await pressButton(page, 'Start');
  await playExercises(page, startRun(data, { kind: 'lesson', lessonId: 1 }).run.queue.length);
  await expect.poll(() => listReminderTimes(page)).toEqual(createWeekTimes(13, '19:0').slice(1));
  await expect.poll(async () => getStreak(await readAppData(page), '2027-01-13')).toBe(1);
});

test('settings survive a relaunch and move the reminders', async ({ page }) => {
  await openApp(page, createLearner(), '/settings');
  await page.getByRole('switch', { name: 'Haptics' }).click();
  await pressButton(page, /^New cards/);
  await pressButton(page, 'Fewer new cards');
  await pressButton(page, 'Done');
  await getReminderSwitch(page).click();
  await pressButton(page, /^Reminder time/);
  await page.getByRole('radio', { name: '08:00' }).click();
  await pressButton(page, 'Earlier hour');
  await pressButton(page, 'Later minute');
  await pressButton(page, 'Save');
  await expect.poll(() => listReminderTimes(page)).toEqual(createWeekTimes(14, '7:5'));

  await page.reload();
  await expect(getReminderSwitch(page)).toBeChecked();
  expect(getSettings(await readAppData(page))).toMatchObject({
    haptics: false,
    newPerDay: 9,
    reminderTime: '07:05',
  });
});

test('a denied permission keeps the reminder off and links to system settings', async ({
  page,
}) => {
  await openApp(page, createLearner(), '/settings');
  await page.evaluate(() => (recordingNotifier.permissionStatus = 'denied'));
  await getReminderSwitch(page).click();
  await pressButton(page, 'Open phone settings');
  await expect(getReminderSwitch(page)).not.toBeChecked();
  expect(await page.evaluate(() => recordingNotifier.calls)).toContain('openSystemSettings');
});

test('a tapped word reminder opens Home', async ({ page }) => {
  await openApp(page, remindedLearner);
  await openTab(page, 'Games');
  await page.evaluate(() => recordingNotifier.simulateTap('word'));
  await expect(getText(page, 'Word of the day')).toBeVisible();
});

test('a nudge that launches the app opens the course, even before the fonts load', async ({
  page,
}) => {
  await page.route('**/*.ttf', async (route) => {
    await page.waitForTimeout(1500);
    await route.continue();
  });
  await page.addInitScript(() => {
    Object.defineProperty(globalThis, 'recordingNotifier', {
      set: (notifier: typeof recordingNotifier) => notifier.simulateTap('nudge'),
    });
  });
  await openApp(page, remindedLearner);
  await expect(page.getByRole('tab', { name: 'Course' })).toHaveAttribute('aria-selected', 'true');
});

test('About shows the version of app.json', async ({ page }) => {
  await openApp(page, createLearner(), '/settings');
  await pressButton(page, /^About Adım/);
  await expect(getText(page, `Version ${appConfig.expo.version}`)).toBeVisible();
});
