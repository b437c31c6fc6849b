import path from 'node:path';

import { mergeTests } from '@playwright/test';

import { test as timelineTest } from '@/test/e2e/support/timelineFixtures';

import { writeContactSheet, type Screenshot } from './support/contactSheet';
import { ANIMATION_WAIT_MS, test as screenshotTest } from './support/fixtures';

const OUTPUT_PATH = path.join(__dirname, '../../docs/images/screens.png');
const SCREEN_WIDTH_POINTS = 300;
const HOOK_LANE_INDEX = 1;
const HOOK_SEC = 12.6;

const test = mergeTests(screenshotTest, timelineTest);
test.use({ colorScheme: 'dark' });

test('README image', async ({ sheetPage, page, openScenario, timeline }) => {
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
  await timeline.tapSwitch('Loop region');
  await timeline.scrubNear(HOOK_SEC);
  await timeline.tapLane(HOOK_LANE_INDEX, HOOK_SEC);
  await captureScreen();

  await page.getByRole('tab', { name: 'Mixer' }).tap();
  await timeline.tapButton('Play');
  await page.getByText(/^Peak −\d/).waitFor();
  await captureScreen();

  await page.getByRole('tab', { name: 'Lyrics' }).tap();
  await timeline.tapButton('Rhymes');
  await page.getByTestId('Perfect rhymes').waitFor();
  await captureScreen();

  await timeline.tapButton('Export');
  await page.getByRole('radio', { name: /^9:16/ }).tap();
  await captureScreen();

  await writeContactSheet(sheetPage, screenshots, OUTPUT_PATH);
});
