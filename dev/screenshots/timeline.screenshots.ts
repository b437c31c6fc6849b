import { mergeTests } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { test as timelineTest } from '@/test/e2e/support/timelineFixtures';
import { moveFingers, pinchFingers, pressAndHold } from '@/test/e2e/support/touchInput';

import { test as screenshotTest } from './support/fixtures';

const FIRST_IDEA_PATH = `/idea/${getSeededIdeaId(0)}`;
const HOOK_LANE_INDEX = 1;
const HOOK_SEC = 12.6;

const test = mergeTests(screenshotTest, timelineTest);

test.describe('at the hook', () => {
  test.beforeEach(async ({ openScenario, timeline }) => {
    await openScenario('demo', FIRST_IDEA_PATH);
    await timeline.tapSwitch('Loop region');
    await timeline.scrubNear(HOOK_SEC);
    await timeline.tapLane(HOOK_LANE_INDEX, HOOK_SEC);
  });

  test('clip selected and rename', async ({ page, captureState }) => {
    await captureState('clip-selected');
    await page.getByRole('button', { name: 'Rename idea' }).tap();
    await captureState('rename');
  });

  test('tools', async ({ timeline, captureState }) => {
    test.slow();
    for (const toolName of ['Trim', 'Fade', 'Loop', 'Takes', 'Gain', 'Nudge']) {
      await timeline.tapButton(toolName);
      await captureState(toolName.toLowerCase());
      await timeline.tapButton('Done');
    }
  });

  test('long-press menu', async ({ page, devToolsSession, timeline, captureState }) => {
    await pressAndHold(devToolsSession, await timeline.getLanePoint(HOOK_LANE_INDEX, HOOK_SEC));
    await page.getByTestId('clip-menu').waitFor();
    await captureState('long-press-menu');
  });

  test('dragging', async ({ devToolsSession, timeline, captureState }) => {
    const from = await timeline.getLanePoint(HOOK_LANE_INDEX, HOOK_SEC);
    await moveFingers(devToolsSession, [[from, await timeline.getLanePoint(0, HOOK_SEC + 1.3)]]);
    await captureState('dragging');
  });

  test('lane menu', async ({ timeline, captureState }) => {
    await timeline.tapButton('Hook');
    await captureState('lane-menu');
  });

  test('tempo', async ({ timeline, captureState }) => {
    await timeline.tapButton('Idea menu');
    await timeline.tapButton('Tempo and Count-in');
    await captureState('tempo');
  });

  test('all takes', async ({ timeline, captureState }) => {
    await timeline.tapButton('Idea menu');
    await timeline.tapButton('All Takes');
    await captureState('all-takes');
  });

  test('loop region and punch-in', async ({ devToolsSession, timeline, captureState }) => {
    await timeline.tapLane(0, HOOK_SEC);
    await pinchFingers(devToolsSession, await timeline.getLanePoint(2, HOOK_SEC), 300, 100);
    await captureState('loop-region');
    await timeline.tapSwitch('Punch-in');
    await captureState('punch-in');
  });

  test('playing', async ({ timeline, captureState }) => {
    await timeline.tapLane(0, HOOK_SEC);
    await timeline.tapSwitch('Metronome');
    await timeline.tapButton('Play');
    await captureState('playing');
  });

  test('recording and interrupted', async ({ page, timeline, captureState }) => {
    await timeline.tapButton('Record');
    await page.getByRole('timer').waitFor();
    await page.getByRole('timer').waitFor({ state: 'detached' });
    await captureState('recording');
    await page.evaluate(() => window.preview.raiseInterruption());
    await page.getByText('Recording was interrupted').waitFor();
    await captureState('interrupted');
  });

  test('count-in', async ({ page, timeline, captureState }) => {
    // The slowest and longest count-in lasts long enough for all four screenshots.
    await timeline.tapButton('Idea menu');
    await timeline.tapButton('Tempo and Count-in');
    await page.getByRole('textbox', { name: 'BPM' }).fill('40');
    await page.getByRole('radio', { name: '2 bars' }).tap();
    await timeline.tapButton('Close');
    await timeline.tapButton('Record');
    await page.getByRole('timer').waitFor();
    await captureState('count-in');
  });
});

test('no clips', async ({ page, openScenario, timeline, captureState }) => {
  await openScenario('demo', `/idea/${getSeededIdeaId(3)}`);
  await page.evaluate(() => window.preview.changeRoute('speaker'));
  await page.getByRole('button', { name: /, selected$/ }).tap();
  await timeline.tapButton('Delete Lane');
  await captureState('no-clips');
});

test('16 lanes', async ({ page, openScenario, timeline, captureState }) => {
  await openScenario('large-idea', FIRST_IDEA_PATH);
  await timeline.scrubNear(12);
  await page.getByRole('button', { name: 'Add lane' }).scrollIntoViewIfNeeded();
  await captureState('16-lanes');
});

test('microphone denied', async ({ openScenario, captureState }) => {
  await openScenario('microphone-denied', FIRST_IDEA_PATH);
  await captureState('microphone-denied');
});

test('storage full', async ({ page, openScenario, timeline, captureState }) => {
  await openScenario('storage-full', FIRST_IDEA_PATH);
  await timeline.tapButton('Record');
  await page.getByText('Your phone is out of space').waitFor();
  await captureState('storage-full');
});

test('damaged ideas', async ({ openScenario, captureState }) => {
  await openScenario('damaged-library', `/idea/${getSeededIdeaId(1)}`);
  await captureState('missing-audio');
  await openScenario('damaged-library', `/idea/${getSeededIdeaId(2)}`);
  await captureState('unreadable');
});
