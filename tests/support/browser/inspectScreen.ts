import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './test';

const ANIMATION_MS = 1100;
const RELAYOUT_MS = 250;
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

async function listViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/**
 * Checks the screen with axe in both themes. With SCREENSHOT_DIRECTORY set, it also saves
 * `<name>.<width>.<theme>.png` for a small and a large phone.
 */
export async function inspectScreen(page: Page, name: string): Promise<void> {
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
  await page.waitForTimeout(ANIMATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RELAYOUT_MS);
    expect.soft(await listViolations(page), `${name} in ${colorScheme}`).toEqual([]);
    for (const viewport of outputDirectory ? VIEWPORTS : []) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(RELAYOUT_MS);
      await page.screenshot({
        path: `${outputDirectory}/${name}.${viewport.width}.${colorScheme}.png`,
      });
    }
  }
}
