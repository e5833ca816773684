import type { Page } from '@playwright/test';

import { pressButton } from './test';

export async function submitLogin(
  page: Page,
  { email, password }: { email: string; password: string },
  buttonName: 'Sign in' | 'Create profile'
): Promise<void> {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, buttonName);
}

/** Chromium logs each failed request. This removes those lines, for a test that provokes them. */
export function discardRequestErrors(problems: string[]): void {
  const otherProblems = problems.filter(
    (problem) => !/^(Failed to load resource|WebSocket connection to)/.test(problem)
  );
  problems.splice(0, problems.length, ...otherProblems);
}
