import { defineConfig } from '@playwright/test';

import { findChromium } from './scripts/chromium';

const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8090';
const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'dev/dist';

export default defineConfig({
  outputDir: `test-results/${PREVIEW_PORT}`,
  fullyParallel: true,
  // The tests mostly wait for animations, so three workers pay off even on two cores.
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screens', testDir: 'tests/screens' },
  ],
  webServer: {
    command: `sirv ${PREVIEW_DIRECTORY} --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
    url: `http://127.0.0.1:${PREVIEW_PORT}`,
  },
});
