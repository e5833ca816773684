import type { Page } from '@playwright/test';

import { getLesson } from '@/modules/course/data/outline';
import { getTotalXp } from '@/modules/motivation/logic/days';
import { applyXpEvent } from '@/modules/motivation/logic/xp';
import { countQueuedRecords } from '@/modules/sync/logic/queue';
import type { AppData } from '@/state/schema';
import { startApiServer, type ApiServer } from '@tests/support/browser/apiServer';
import { playExercises } from '@tests/support/browser/exercises';
import { discardRequestErrors, submitLogin } from '@tests/support/browser/profile';
import {
  test as base,
  expect,
  getButton,
  getText,
  openApp,
  openTab,
  pressButton,
  readAppData,
  watchContext,
} from '@tests/support/browser/test';
import { createLearner, playLessons, startRun } from '@tests/support/learner';

import { createFiveYearLearner } from '../../dev/fixtures/learners';

/** The port in the preview build's server address. */
const API_PORT = 8091;

type Login = { email: string; password: string };

/** `page` is device A. `pageB` is device B, in a browser context of its own. */
const test = base.extend<{ pageB: Page; login: Login }>({
  pageB: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const problems = await watchContext(context);
    await runTest(await context.newPage());
    await context.close();
    discardRequestErrors(problems);
    expect(problems).toEqual([]);
  },
  login: async ({ browserName }, runTest, { testId }) =>
    runTest({ email: `${browserName}-${testId}@example.com`, password: 'correct horse' }),
});

test.describe.configure({ mode: 'default' });

let server: ApiServer;
test.beforeAll(async () => {
  server = await startApiServer(API_PORT);
});
test.afterAll(() => server.stop());

async function signUp(page: Page, data: AppData, login: Login): Promise<void> {
  await openApp(page, data, '/profile');
  await pressButton(page, 'Create a profile');
  await submitLogin(page, login, 'Create profile');
  await expect(getText(page, 'Up to date')).toBeVisible({ timeout: 30_000 });
}

async function restoreFromProfile(page: Page, login: Login): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Restore my progress');
  await pressButton(page, /^From my profile/);
  await submitLogin(page, login, 'Sign in');
  await expect(getText(page, 'Up to date')).toBeVisible({ timeout: 30_000 });
}

async function completeFirstLesson(page: Page): Promise<void> {
  const { run } = startRun(createLearner(), { kind: 'lesson', lessonId: 1 });
  await pressButton(page, 'Start');
  await playExercises(page, run.queue.length);
}

const readTotalXp = async (page: Page) => getTotalXp(await readAppData(page));
const readQueuedCount = async (page: Page) => countQueuedRecords(await readAppData(page));

test('acceptance 12: a lesson completed on device A shows as done on device B after a sync', async ({
  page,
  pageB,
  login,
}) => {
  // A mocked socket without messages leaves "Sync now" as the only way for device B to receive the lesson.
  await pageB.routeWebSocket(/\/sync\/live/, () => undefined);
  await signUp(page, createLearner('a'), login);
  await restoreFromProfile(pageB, login);

  await page.goto('/lesson/1');
  await completeFirstLesson(page);
  await expect.poll(() => readTotalXp(page)).toBe(15);
  await expect.poll(() => readQueuedCount(page)).toBe(0);
  expect(await readTotalXp(pageB)).toBe(0);

  await pressButton(pageB, 'Sync now');
  await pressButton(pageB, 'Continue');
  await openTab(pageB, 'Course');
  await expect(getButton(pageB, `${getLesson(1).title}, Done · 100%`)).toBeVisible();
});

test('an open device receives new XP through the socket, and then both stop sending requests', async ({
  page,
  pageB,
  login,
}) => {
  await signUp(page, applyXpEvent(createLearner('a'), { xp: 15 }, new Date()), login);
  await openApp(pageB, applyXpEvent(createLearner('b'), { xp: 10 }, new Date()), '/profile');
  await submitLogin(pageB, login, 'Sign in');
  await expect.poll(() => Promise.all([page, pageB].map(readTotalXp))).toEqual([25, 25]);

  await page.waitForTimeout(2000);
  const requestUrls: string[] = [];
  for (const device of [page, pageB])
    device.on('request', (request) => requestUrls.push(request.url()));
  await page.waitForTimeout(2000);
  expect(requestUrls).toEqual([]);
});

test('five years of study reach a fresh install and the progress page', async ({
  page,
  pageB,
  login,
}) => {
  const learner = createFiveYearLearner(new Date());
  await signUp(page, learner, login);
  await restoreFromProfile(pageB, login);
  await expect.poll(() => readTotalXp(pageB)).toBe(getTotalXp(learner));
  expect((await readAppData(pageB)).cards).toEqual((await readAppData(page)).cards);

  await pageB.goto(server.url);
  await pageB.getByLabel(/e-mail/i).fill(login.email);
  await pageB.getByLabel(/^password/i).fill(login.password);
  await pressButton(pageB, 'Sign in');
  await expect(pageB.getByRole('main')).toContainText('226');
});

test('a sync that fails offline is retried on reconnecting', async ({
  page,
  context,
  problems,
  login,
}) => {
  await signUp(page, createLearner('a'), login);
  await context.setOffline(true);
  await pressButton(page, 'Sync now');
  await expect(getText(page, 'Can’t reach the server')).toBeVisible();
  await context.setOffline(false);
  await expect(getText(page, 'Up to date')).toBeVisible();
  discardRequestErrors(problems);
});

test('deleting the profile keeps local data and asks the other device to sign in again', async ({
  page,
  pageB,
  problems,
  login,
}) => {
  await signUp(page, playLessons(createLearner('a'), 2), login);
  await restoreFromProfile(pageB, login);
  await pressButton(page, 'Delete profile');
  await pressButton(page, 'Delete my profile');
  await expect(getText(page, /^Your profile has been deleted/)).toBeVisible();
  await pageB.reload();
  await expect(getText(pageB, /^Sign in again/)).toBeVisible();
  expect(await Promise.all([page, pageB].map(readTotalXp))).toEqual([30, 30]);
  discardRequestErrors(problems);
});

test('without a profile, a lesson makes no network request', async ({ page }) => {
  const requestTypes = new Set<string>();
  page.on('websocket', () => requestTypes.add('websocket'));
  page.on('request', (request) => requestTypes.add(request.resourceType()));
  await openApp(page, createLearner(), '/lesson/1');
  await completeFirstLesson(page);
  await expect.poll(() => readTotalXp(page)).toBe(15);
  expect(['fetch', 'xhr', 'websocket'].filter((type) => requestTypes.has(type))).toEqual([]);
});
