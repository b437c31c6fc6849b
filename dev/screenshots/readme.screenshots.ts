import path from 'node:path';

import { test } from '@/test/e2e/support/timelineFixtures';

import { writeContactSheet, type Screenshot } from './support/contactSheet';
import { ANIMATION_WAIT_MS } from './support/fixtures';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screens.png');
const SCREEN_WIDTH_POINTS = 300;
const HOOK_LANE_INDEX = 1;
const HOOK_SEC = 13.6;

test.use({ colorScheme: 'dark' });

test('README image', async ({ browser, page, openScenario, timeline }) => {
  const screenshots: Screenshot[] = [];
  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(ANIMATION_WAIT_MS);
    screenshots.push({ png: await page.screenshot(), widthPoints: SCREEN_WIDTH_POINTS });
  }

  await openScenario('demo');
  const ideaCard = page.getByRole('button', { name: /^Night Drive/ });
  await ideaCard.waitFor();
  await captureScreen();

  await ideaCard.tap();
  await timeline.scrubNear(HOOK_SEC);
  await timeline.tapLane(HOOK_LANE_INDEX, HOOK_SEC);
  await captureScreen();

  await page.getByRole('tab', { name: 'Mixer' }).tap();
  await captureScreen();

  await page.getByRole('tab', { name: 'Lyrics' }).tap();
  await timeline.tapButton('Rhymes');
  await page.getByTestId('Perfect rhymes').waitFor();
  await captureScreen();

  await timeline.tapButton('Export');
  await page.getByRole('radio', { name: /^9:16/ }).tap();
  await captureScreen();

  await writeContactSheet(browser, screenshots, OUTPUT_PATH);
});
