import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { createLaunchOptions } from './test/e2e/support/chromium';
import { REGULAR_PHONE } from './test/e2e/support/phones';

// Playwright empties its output directory, so each run has its own. Workers inherit the id.
process.env.PLAYWRIGHT_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: path.join(__dirname, 'test-results', process.env.PLAYWRIGHT_RUN_ID),
  globalSetup: process.env.PREVIEW_URL ? [] : require.resolve('./test/e2e/support/servePreview'),
  // Audio runs in real time, so more workers would starve each other on a small machine.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: createLaunchOptions(),
    viewport: REGULAR_PHONE.viewport,
    isMobile: true,
    hasTouch: true,
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
});
