import { randomUUID } from 'node:crypto';

import type { APIRequestContext, Page } from '@playwright/test';

import { addLocalDays } from '@/lib/dates';

import { startApiServer, type ApiServer } from '../support/browser/apiServer';
import { inspectScreen } from '../support/browser/inspectScreen';
import { expect, pressButton, test } from '../support/browser/test';

const PORT = 8092;
const PASSWORD = 'merhaba dünya';
const SUMMARY_DATE = '2026-03-13';
const SUMMARY = {
  date: SUMMARY_DATE,
  streak: 12,
  level: 'A2',
  lessonCount: 47,
  totalLessonCount: 226,
  wordCount: 118,
  totalXp: 2640,
  xpGoal: 30,
  xpByDate: Object.fromEntries(
    Array.from({ length: 70 }, (_, index) => [
      addLocalDays(SUMMARY_DATE, -index),
      index < 12 ? 30 + index * 4 : ((index * index) % 11) * 7,
    ])
  ),
};

let server: ApiServer;

// The tests share one server, so they run in one worker.
test.describe.configure({ mode: 'default' });
test.use({ baseURL: `http://127.0.0.1:${PORT}` });
test.beforeAll(async () => {
  server = await startApiServer(PORT);
});
test.afterAll(() => server.stop());

/** Returns the e-mail address of a new profile, which holds `summary` if one is given. */
async function createProfile(request: APIRequestContext, summary?: object): Promise<string> {
  const email = `deniz.${randomUUID().slice(0, 4)}@example.com`;
  const response = await request.post('/auth/signup', { data: { email, password: PASSWORD } });
  const { token } = await response.json();
  const record = { type: 'summary', id: 'summary', updatedAt: new Date(), data: summary };
  await request.post('/sync', {
    headers: { Authorization: `Bearer ${token}` },
    data: { since: null, records: summary ? [record] : [] },
    failOnStatusCode: true,
  });
  return email;
}

async function signIn(page: Page, email: string, password = PASSWORD): Promise<void> {
  await page.goto('/');
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password').fill(password);
  await pressButton(page, 'Sign in');
}

async function inspectPage(page: Page, heading: string, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await page.setViewportSize({ width: 320, height: 568 });
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await inspectScreen(page, `website-${name}`);
}

/** Chromium logs each error status to the console. This asserts and removes that entry. */
function consumeStatusError(problems: string[], statusCode: number): void {
  expect(problems.splice(0)).toEqual([expect.stringContaining(`status of ${statusCode}`)]);
}

test('shows the synced progress until the learner signs out', async ({ page, request }) => {
  await signIn(page, await createProfile(request, SUMMARY));
  await expect(page.getByRole('banner').getByRole('listitem')).toHaveText([
    '12 Day streak',
    '2,640 Total XP',
    '118 Words',
  ]);
  await expect(page.getByText('47 of 226 lessons done')).toBeVisible();
  await expect(page.getByTitle('13 March 2026: 30 XP')).toBeVisible();
  await inspectPage(page, 'Level A2', 'progress');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('status')).toHaveText('You have signed out.');
  await page.goto('/');
  await inspectPage(page, 'Sign in', 'sign-in');
});

test('signing out leaves no progress in the history and no session cookie', async ({
  page,
  context,
  request,
}) => {
  await signIn(page, await createProfile(request, SUMMARY));
  await pressButton(page, 'Sign out');
  await page.getByRole('status').waitFor();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await context.cookies()).map(({ name }) => name)).toEqual(['adim_csrf']);
});

test('shows a completed course', async ({ page, request }) => {
  const summary = { ...SUMMARY, level: null, lessonCount: 226, streak: 1204, totalXp: 128_450 };
  await signIn(page, await createProfile(request, summary));
  await inspectPage(page, 'Course complete', 'complete');
});

test('keeps the e-mail address after a wrong password', async ({ page, request, problems }) => {
  const email = await createProfile(request);
  await signIn(page, email, 'wrong password');
  await expect(page.getByRole('alert')).toContainText('not right');
  await expect(page.getByLabel('E-mail')).toHaveValue(email);
  await inspectPage(page, 'Sign in', 'sign-in-error');
  consumeStatusError(problems, 401);
});

test('resets the password through a single-use link', async ({ page, request, problems }) => {
  const email = await createProfile(request);
  await page.goto('/');
  await page.getByRole('link', { name: 'Forgotten your password?' }).click();
  await inspectPage(page, 'Reset your password', 'forgot');
  await page.getByLabel('E-mail').fill(email);
  await pressButton(page, 'Send the link');
  await inspectPage(page, 'Check your e-mail', 'sent');

  const findLink = () => server.getOutput().match(/http\S+reset-password\S+/)?.[0];
  await expect.poll(findLink).toBeDefined();
  await page.goto(findLink()!);
  await inspectPage(page, 'Choose a new password', 'reset');
  await page.getByLabel('New password').fill('a new password');
  await pressButton(page, 'Change password');
  await expect(page.getByRole('status')).toContainText('has been changed');
  await signIn(page, email, 'a new password');
  await inspectPage(page, 'Nothing to show yet', 'empty');

  await page.goto(findLink()!);
  await inspectPage(page, 'This link has expired', 'expired');
  consumeStatusError(problems, 401);
});

test('deletes the profile after a confirmation', async ({ page, request }) => {
  const email = await createProfile(request, SUMMARY);
  await signIn(page, email);
  await page.getByRole('link', { name: 'Delete profile' }).click();
  await inspectPage(page, 'Delete your profile?', 'delete');
  await page.getByLabel('Password').fill(PASSWORD);
  await pressButton(page, 'Delete profile');

  await expect(page.getByRole('status')).toContainText('has been deleted');
  await inspectPage(page, 'Sign in', 'deleted');
  const response = await request.post('/auth/login', { data: { email, password: PASSWORD } });
  expect(response.status()).toBe(401);
});

test('shows an error page for an unknown path', async ({ page, problems }) => {
  await page.goto('/unknown');
  await inspectPage(page, 'That didn’t work', 'not-found');
  consumeStatusError(problems, 404);
});
