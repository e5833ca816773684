import type { Page } from '@playwright/test';

import { pressButton } from './test';

/** Goes through onboarding on a fresh install with the default choices. */
export async function completeSetup(
  page: Page,
  start: 'Start at A1' | 'Take placement test'
): Promise<void> {
  await page.goto('/');
  await pressButton(page, 'Get started');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue');
  await pressButton(page, start);
}
