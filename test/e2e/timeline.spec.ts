import type { Page } from '@playwright/test';

import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { encodeWav } from '@/test/utilities/encodedAudio';
import { createSineSignal, sampleSignal } from '@/test/utilities/signals';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

import { expect } from './support/fixtures';
import { pickFile } from './support/pickFile';
import { copyFileSystem } from './support/previewFiles';
import { test } from './support/timelineFixtures';
import {
  dragAndHold,
  dragFinger,
  moveFingers,
  pinchFingers,
  pressAndHold,
  sendTouch,
} from './support/touchInput';

const BEAT_LANE_INDEX = 1;

/** Each stored clip as `[laneIndex, startSec, endSec]`, to 10 ms, in order of time. */
async function readClips(page: Page) {
  const [{ lanes, clips }] = readStoredIdeas({ fileSystem: await copyFileSystem(page) });
  return clips
    .sort((first, second) => first.startSec - second.startSec)
    .map((clip) => [
      lanes.findIndex((lane) => lane.id === clip.laneId),
      Number(clip.startSec.toFixed(2)),
      Number(getClipEndSec(clip).toFixed(2)),
    ]);
}

// A tone has no tempo, so the idea stays at 90 BPM, where three beats last two seconds.
test.beforeEach('import and select a two-second tone', async ({ page, openScenario, timeline }) => {
  await openScenario('new-install');
  const tone = encodeWav([sampleSignal(createSineSignal(220, 0.5), 2)]);
  await pickFile(page.getByRole('button', { name: /^Import/ }), 'tone.wav', tone);
  await page.getByRole('slider', { name: 'Beat clip' }).tap();
  await expect(timeline.getButton('Trim')).toBeVisible();
});

test('drags a clip along the grid and onto another lane', async ({
  page,
  devToolsSession,
  timeline,
}) => {
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 0.5);

  await dragFinger(devToolsSession, from, await timeline.getLanePoint(0, 2.6));

  await expect.poll(() => readClips(page)).toEqual([[0, 2, 4]]);
});

test('scrolls while a dragged clip is held at the edge', async ({ devToolsSession, timeline }) => {
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 0.5);

  await moveFingers(devToolsSession, [[from, await timeline.getLanePoint(BEAT_LANE_INDEX, 4)]]);

  await expect.poll(() => timeline.getPlayheadSec()).toBeGreaterThan(8);
});

test('follows the playhead again after a clip is deleted during its drag', async ({
  page,
  devToolsSession,
  timeline,
}) => {
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 0.5);
  await dragAndHold(devToolsSession, from, await timeline.getLanePoint(BEAT_LANE_INDEX, 1.5));
  await timeline.getButton('Delete').dispatchEvent('click');
  await sendTouch(devToolsSession, 'touchEnd');
  await timeline.tapButton('Undo');

  await timeline.scrubNear(3);

  const clip = page.getByRole('slider', { name: 'Beat clip' });
  await expect.poll(async () => (await clip.boundingBox())!.x).toBeLessThan(from.x - 100);
});

test('trims a clip with its end handle', async ({ page, devToolsSession, timeline }) => {
  await timeline.tapButton('Trim');
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 2.1);

  await dragFinger(devToolsSession, from, await timeline.getLanePoint(BEAT_LANE_INDEX, 1.4));

  await expect.poll(() => readClips(page)).toEqual([[BEAT_LANE_INDEX, 0, 1.33]]);
});

test('splits a clip where a swipe beside it has put the playhead', async ({
  page,
  devToolsSession,
  timeline,
}) => {
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 3.5);
  await dragFinger(devToolsSession, from, await timeline.getLanePoint(BEAT_LANE_INDEX, 2.3));

  await timeline.tapButton('Split');

  const splitSec = expect.closeTo(await timeline.getPlayheadSec(), 1);
  await expect
    .poll(() => readClips(page))
    .toEqual([
      [BEAT_LANE_INDEX, 0, splitSec],
      [BEAT_LANE_INDEX, splitSec, 2],
    ]);
});

test('punches in between markers that were drawn on the loop strip', async ({
  page,
  devToolsSession,
  timeline,
}) => {
  const from = await timeline.getLoopStripPoint(0.67);
  await dragFinger(devToolsSession, from, await timeline.getLoopStripPoint(1.33));
  await timeline.tapSwitch('Loop region');
  await timeline.tapSwitch('Punch-in');
  await timeline.tapButton('Beat');

  await timeline.tapButton('Record');

  await expect
    .poll(() => readClips(page))
    .toEqual([
      [BEAT_LANE_INDEX, 0, 0.67],
      [BEAT_LANE_INDEX, 0.67, 1.33],
      [BEAT_LANE_INDEX, 1.33, 2],
    ]);
});

test('deletes a clip from its long-press menu', async ({ page, devToolsSession, timeline }) => {
  await pressAndHold(devToolsSession, await timeline.getLanePoint(BEAT_LANE_INDEX, 1));

  await page.getByTestId('clip-menu').getByRole('button', { name: 'Delete' }).tap();

  await expect.poll(() => readClips(page)).toEqual([]);
});

test('undoes a drag', async ({ page, devToolsSession, timeline }) => {
  const from = await timeline.getLanePoint(BEAT_LANE_INDEX, 0.5);
  await dragFinger(devToolsSession, from, await timeline.getLanePoint(0, 0.5));

  await timeline.tapButton('Undo');

  await expect(timeline.getButton('Redo')).toBeEnabled();
  expect(await readClips(page)).toEqual([[BEAT_LANE_INDEX, 0, 2]]);
});

test('zooms on a pinch that starts with one finger on the clip', async ({
  page,
  devToolsSession,
  timeline,
}) => {
  const clip = page.getByRole('slider', { name: 'Beat clip' });
  const getClipWidth = async () => (await clip.boundingBox())!.width;
  const initialWidth = await getClipWidth();

  await pinchFingers(devToolsSession, await timeline.getLanePoint(BEAT_LANE_INDEX, 0), 60, 300);

  await expect.poll(getClipWidth).toBeGreaterThan(2 * initialWidth);
});
