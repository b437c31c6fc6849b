import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screenshots.ts',
  fullyParallel: true,
  // A test captures up to ten states.
  timeout: 480_000,
  use: { deviceScaleFactor: 2 },
});
