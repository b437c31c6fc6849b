import type { Page } from '@playwright/test';

import { VIDEO_LAYOUTS, type VideoLayout } from '@/src/export/video/videoLayouts';
import { measureRms } from '@/test/utilities/signals';

import {
  buyProForExport,
  decodeAudio,
  downloadExport,
  ONE_BAR_IDEA_ID,
} from './support/exportPage';
import { expect, test } from './support/fixtures';
import { pickFile } from './support/pickFile';

/** Plays the file in Chromium, and counts the white pixels of two areas at one second. */
async function inspectVideo(page: Page, bytes: Buffer, layout: VideoLayout) {
  const picture = await page.evaluate(
    async ({ fileBytes, areas }) => {
      const video = document.createElement('video');
      video.src = URL.createObjectURL(new Blob([fileBytes], { type: 'video/mp4' }));
      await new Promise((resolve) => (video.onloadeddata = resolve));
      video.currentTime = 1;
      await new Promise((resolve) => (video.onseeked = resolve));

      const context = new OffscreenCanvas(video.videoWidth, video.videoHeight).getContext('2d');
      context.drawImage(video, 0, 0);
      const [textPixelCount, watermarkPixelCount] = areas.map(({ x, y, width, height }) => {
        const { data } = context.getImageData(x, y, width, height);
        return data.filter((value, index) => index % 4 === 1 && value > 200).length;
      });
      const size = [video.videoWidth, video.videoHeight];
      return { size, durationSec: video.duration, textPixelCount, watermarkPixelCount };
    },
    { fileBytes: new Uint8Array(bytes), areas: [layout.text, layout.watermark] },
  );
  const [left] = await decodeAudio(page, bytes);
  return { ...picture, audioRms: measureRms(left) };
}

function expectWholeIdea(video: Awaited<ReturnType<typeof inspectVideo>>) {
  expect(video.durationSec).toBeCloseTo(2, 1);
  expect(video.audioRms).toBeGreaterThan(0.01);
  expect(video.textPixelCount).toBeGreaterThan(1000);
}

/** Uses a screenshot as the photo. */
async function chooseCoverPhoto(page: Page) {
  await page.getByRole('button', { name: 'Change cover' }).tap();
  await pickFile(page.getByText('Choose Photo'), 'photo.png', await page.screenshot());
  await page.getByTestId('cover-photo').waitFor();
}

test("a free user's 9:16 video has the watermark", async ({ page, openScenario }) => {
  await openScenario('trial-expired', `/export/${ONE_BAR_IDEA_ID}`);

  const { bytes } = await downloadExport(page, /^9:16/);

  const video = await inspectVideo(page, bytes, VIDEO_LAYOUTS.portrait.cover);
  expectWholeIdea(video);
  expect(video.size).toEqual([1080, 1920]);
  expect(video.watermarkPixelCount).toBeGreaterThan(1000);
});

test("a Pro user's 1:1 video with a photo has no watermark", async ({ page, openScenario }) => {
  await openScenario('trial-expired', `/details/${ONE_BAR_IDEA_ID}`);
  await chooseCoverPhoto(page);
  await page.goto(`/export/${ONE_BAR_IDEA_ID}`);
  await page.getByRole('radio', { name: /^1:1/ }).tap();
  await page.getByRole('radio', { name: 'Waveform' }).tap();
  await page.getByRole('button', { name: 'Enlarge the preview' }).tap();
  await page.getByRole('button', { name: 'Remove the watermark' }).tap();
  await buyProForExport(page);

  const { bytes } = await downloadExport(page, /^1:1/);

  const video = await inspectVideo(page, bytes, VIDEO_LAYOUTS.square.waveform);
  expectWholeIdea(video);
  expect(video.size).toEqual([1080, 1080]);
  expect(video.watermarkPixelCount).toBe(0);
});
