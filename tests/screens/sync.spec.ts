import type { Page } from '@playwright/test';
import { getResponse } from 'msw';

import { endSession, startSession } from '@/modules/sync/logic/session';
import { inspectScreen } from '@tests/support/browser/inspectScreen';
import { discardRequestErrors, submitLogin } from '@tests/support/browser/profile';
import { getText, openApp, pressButton, test } from '@tests/support/browser/test';
import { API_URL, createFakeApi, TEST_LOGIN, type FakeApi } from '@tests/support/fakeApi';
import { createLearner, playLessons } from '@tests/support/learner';

/** Answers the page's API requests from the fake, which holds the profile of `TEST_LOGIN`. */
async function routeToFakeApi(page: Page): Promise<FakeApi> {
  const api = createFakeApi();
  api.addUser(TEST_LOGIN);
  await page.routeWebSocket(/\/sync\/live/, () => undefined);
  await page.route(`${API_URL}/**`, async (route) => {
    const request = route.request();
    const init = { method: request.method(), headers: request.headers(), body: request.postData() };
    const response = (await getResponse(api.handlers, new Request(request.url(), init)))!;
    await route.fulfill({ status: response.status, body: await response.text() });
  });
  return api;
}

test('signing in', async ({ page, problems }) => {
  await routeToFakeApi(page);
  const previousProfile = { userId: 'previous', email: 'can@example.com' };
  await openApp(page, endSession(startSession(createLearner(), previousProfile)), '/profile');
  await getText(page, 'Pick up anywhere').waitFor();
  await inspectScreen(page, 'profile-sign-in');
  await pressButton(page, 'Create a profile');
  await submitLogin(page, { email: 'ayse', password: 'short' }, 'Create profile');
  await inspectScreen(page, 'profile-sign-up-invalid');
  await pressButton(page, 'Back to sign in');
  await submitLogin(page, { ...TEST_LOGIN, password: 'wrong password' }, 'Sign in');
  await inspectScreen(page, 'profile-wrong-password');
  await pressButton(page, 'Forgotten your password?');
  await inspectScreen(page, 'profile-reset');
  await pressButton(page, 'Send the link');
  await submitLogin(page, TEST_LOGIN, 'Sign in');
  await inspectScreen(page, 'profile-different-user');
  discardRequestErrors(problems);
});

test('the signed-in states', async ({ page, problems }) => {
  const api = await routeToFakeApi(page);
  const syncUrl = `${API_URL}/sync`;
  await openApp(page, playLessons(createLearner(), 2), '/profile');
  await page.route(syncUrl, (route) => route.abort(), { times: 1 });
  await submitLogin(page, TEST_LOGIN, 'Sign in');
  await getText(page, 'Can’t reach the server').waitFor();
  await inspectScreen(page, 'profile-offline');
  await page.route(syncUrl, (route) => route.fulfill({ status: 500 }), { times: 1 });
  await pressButton(page, 'Sync now');
  await inspectScreen(page, 'profile-refused');
  await pressButton(page, 'Sync now');
  await getText(page, 'Up to date').waitFor();
  await inspectScreen(page, 'profile-synced');
  await pressButton(page, 'Delete profile');
  await inspectScreen(page, 'profile-delete');
  api.usersByEmail.clear();
  await pressButton(page, 'Delete my profile');
  await getText(page, /^Sign in again/).waitFor();
  await inspectScreen(page, 'profile-expired');
  await page.route(syncUrl, () => undefined);
  api.addUser(TEST_LOGIN);
  await submitLogin(page, TEST_LOGIN, 'Sign in');
  await pressButton(page, 'Add to this profile');
  await inspectScreen(page, 'profile-syncing');
  discardRequestErrors(problems);
});
