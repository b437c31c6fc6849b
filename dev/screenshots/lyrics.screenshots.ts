import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { RHYMES_TIMEOUT_MS } from '@/src/sync/publicApi';
import { tapButton } from '@/test/e2e/support/buttons';

import { test } from './support/fixtures';

const LYRICS_PATH = `/idea/${getSeededIdeaId(0)}/lyrics`;

async function lookUpUnknownWord(page: Page) {
  await page.getByLabel('Lyric line').last().fill('Engine going brrt');
  await tapButton(page, 'Rhymes');
}

test('empty', async ({ openScenario, captureState }) => {
  await openScenario('demo', `/idea/${getSeededIdeaId(1)}/lyrics`);
  await captureState('empty');
});

test('rhymes offline', async ({ page, openScenario, captureState }) => {
  await openScenario('offline', LYRICS_PATH);
  await lookUpUnknownWord(page);
  await page.getByText('Rhymes need a connection').waitFor();
  await captureState('rhymes-offline');
});

test.describe('with lyrics', () => {
  test.beforeEach(({ openScenario }) => openScenario('demo', LYRICS_PATH));

  test('playing', async ({ page, captureState }) => {
    await tapButton(page, 'Go to 0:13');
    await tapButton(page, 'Play');
    await captureState('playing');
  });

  test('rhymes and typing', async ({ page, captureState }) => {
    await tapButton(page, 'Rhymes');
    await page.getByTestId('Perfect rhymes').waitFor();
    await captureState('rhymes-found');
    await page
      .getByLabel('Lyric line')
      .last()
      .fill('Half a tank and a point to prove, and the whole city starting to move');
    await captureState('typing');
  });

  test('rhymes loading', async ({ page, captureState }) => {
    // The request gets neither a response nor its timeout.
    await page.route(/\/rhymes\?/, () => {});
    await page.evaluate(`{
      const setTimer = setTimeout;
      window.setTimeout = (callback, delayMs, ...parameters) =>
        delayMs === ${RHYMES_TIMEOUT_MS} ? 0 : setTimer(callback, delayMs, ...parameters);
      undefined;
    }`);
    await tapButton(page, 'Rhymes');
    await captureState('rhymes-loading');
  });

  test('no rhymes', async ({ page, captureState }) => {
    await lookUpUnknownWord(page);
    await page.getByText('No rhymes found').waitFor();
    await captureState('rhymes-none');
  });

  test('sheets', async ({ page, captureState }) => {
    test.slow();
    const buttonNames = {
      'section-menu': 'Hook, section menu',
      'new-section': 'Add section',
      notes: /^Notes/,
    };
    for (const [stateName, buttonName] of Object.entries(buttonNames)) {
      await tapButton(page, buttonName);
      await captureState(stateName);
      await tapButton(page, 'Close');
    }
  });

  test('recording prompt', async ({ page, captureState }) => {
    await page.getByRole('switch', { name: 'Loop region' }).tap();
    await page.getByRole('tab', { name: 'Timeline' }).tap();
    await tapButton(page, 'Record');
    await page.getByTestId('prompt-current-line').waitFor();
    await captureState('recording-prompt');
  });
});
