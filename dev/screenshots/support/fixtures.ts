import path from 'node:path';

import type { Page } from '@playwright/test';

import { test as previewTest, expect } from '@/test/e2e/support/fixtures';
import { emulatePhone, REGULAR_PHONE, SMALL_PHONE } from '@/test/e2e/support/phones';

import { findAccessibilityViolations } from './accessibility';
import { writeContactSheet, type Screenshot } from './contactSheet';

export const OUTPUT_DIRECTORY = path.join(__dirname, '../../../screenshots');
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Longer than the app's animations. They run in JavaScript, where Playwright cannot end them. */
export const ANIMATION_WAIT_MS = 300;

type Fixtures = {
  /**
   * Captures the page on both phones in light and dark, and checks its accessibility. The test
   * file's name gives the screen: `screenshots/<screen>/<stateName>.png` shows all four.
   */
  captureState: (stateName: string) => Promise<void>;
};

type WorkerFixtures = {
  /** Lays out the contact sheets. Tests share it, because opening a page is slow. */
  sheetPage: Page;
};

export const test = previewTest.extend<Fixtures, WorkerFixtures>({
  sheetPage: [
    async ({ browser }, provide) => {
      const viewport = { width: 1600, height: 900 };
      const page = await browser.newPage({ viewport, deviceScaleFactor: 1, isMobile: false });
      await provide(page);
      await page.close();
    },
    { scope: 'worker' },
  ],

  captureState: async ({ sheetPage, page, devToolsSession }, provide, testInfo) => {
    const screenName = path.basename(testInfo.file, '.screenshots.ts');

    await provide(async (stateName) => {
      const statePath = path.join(OUTPUT_DIRECTORY, screenName, stateName);
      const screenshots: Screenshot[] = [];
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        // The regular phone is last, so that the test continues on it.
        for (const phone of [SMALL_PHONE, REGULAR_PHONE]) {
          await emulatePhone(page, devToolsSession, phone);
          await page.waitForTimeout(ANIMATION_WAIT_MS);
          const { width, height } = phone.viewport;
          const outputPath = path.join(statePath, `${colorScheme}-${width}x${height}.png`);
          screenshots.push({
            png: await page.screenshot({ path: outputPath }),
            widthPoints: width,
          });
        }
        const violations = await findAccessibilityViolations(page);
        expect.soft(violations, `accessibility of ${stateName} in ${colorScheme}`).toEqual([]);
      }
      await writeContactSheet(sheetPage, screenshots, `${statePath}.png`);
    });
  },
});

export { expect };
