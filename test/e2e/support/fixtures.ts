import { test as baseTest, expect, type CDPSession } from '@playwright/test';

import type { ScenarioName } from '@/dev/scenarios/scenarios';
import { startTemporaryDevServer, type DevServer } from '@/dev/server/startDevServer';

import { emulatePhone, REGULAR_PHONE } from './phones';

type Fixtures = {
  /** An option. Without a microphone, the preview records its generated voice. */
  hasMicrophone: boolean;
  /** A Chrome DevTools Protocol session with the page, such as for multi-touch input. */
  devToolsSession: CDPSession;
  /** Opens `path` and waits for the app. Each test starts with empty storage. */
  openScenario: (scenario: ScenarioName, path?: string) => Promise<void>;
};

type WorkerFixtures = {
  /** The dev API on a temporary database. The page uses it, except in the `offline` scenario. */
  api: DevServer;
};

function hideMediaDevices(): void {
  if (window.isSecureContext) navigator.mediaDevices.enumerateDevices = async () => [];
}

export const test = baseTest.extend<Fixtures, WorkerFixtures>({
  api: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provide) => {
      const api = await startTemporaryDevServer();
      await provide(api);
      await api.stop();
    },
    { scope: 'worker' },
  ],

  hasMicrophone: [false, { option: true }],

  // A test fails on an uncaught exception or a `console.error` in the page.
  page: async ({ api, page, hasMicrophone }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      // Chromium itself logs each 4xx response, and the API's refusals are part of its protocol.
      const isApiResponse = message.location().url.startsWith(`${api.url}/`);
      if (message.type() === 'error' && !isApiResponse) errors.push(message.text());
    });
    // Otherwise a running Metro reloads the page when a file changes.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    if (!hasMicrophone) await page.addInitScript(hideMediaDevices);
    await page.addInitScript((url) => void (window.previewApiUrl = url), api.url);
    await provide(page);
    expect(errors, 'errors in the page').toEqual([]);
  },

  devToolsSession: async ({ context, page }, provide) => provide(await context.newCDPSession(page)),

  openScenario: async ({ page, devToolsSession }, provide) => {
    await emulatePhone(page, devToolsSession, REGULAR_PHONE);
    await provide(async (scenario, path = '/') => {
      await page.goto(`${path}${path.includes('?') ? '&' : '?'}scenario=${scenario}`);
      await page.locator('#root').getByRole('button').first().waitFor();
    });
  },
});

export { expect };
