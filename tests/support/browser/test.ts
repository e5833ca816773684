import {
  test as base,
  expect,
  type BrowserContext,
  type Locator,
  type Page,
} from '@playwright/test';

import type { AppData } from '@/state/schema';
import { loadAppData } from '@/state/storage';

import { createMemoryStore, serializeAppData } from '../memoryStore';

/** Blocks non-local requests, and returns a live list of those and of console errors and warnings. */
export async function watchContext(context: BrowserContext): Promise<string[]> {
  const problems: string[] = [];
  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => {
      problems.push(`Non-local request: ${route.request().url()}`);
      return route.abort();
    }
  );
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) problems.push(message.text());
  });
  context.on('weberror', (webError) => problems.push(String(webError.error().stack)));
  return problems;
}

export const test = base.extend<{ problems: string[] }>({
  problems: [
    async ({ context }, runTest) => {
      const problems = await watchContext(context);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

/** Replaces the browser's storage with `values` and opens `path`. */
export async function openWithStorage(
  page: Page,
  values: Record<string, string>,
  path = '/'
): Promise<void> {
  await page.goto('/metadata.json');
  await page.evaluate((entries) => {
    localStorage.clear();
    Object.assign(localStorage, entries);
  }, values);
  await page.goto(path);
}

export async function openApp(page: Page, data: AppData, path = '/'): Promise<void> {
  const values = { ...(await serializeAppData(data)), 'secure:deviceId': data.device.deviceId };
  await openWithStorage(page, values, path);
}

export async function readAppData(page: Page): Promise<AppData> {
  const values = await page.evaluate(() => ({ ...localStorage }));
  return (await loadAppData(createMemoryStore(values))).data;
}

/** A string `name` must match exactly. */
export function getButton(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export async function pressButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  await getButton(scope, name).click();
}

/** Screens under the current one stay in the page, so this matches visible text only. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}
