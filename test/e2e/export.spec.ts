import type { Page } from '@playwright/test';
import JSZip from 'jszip';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { measurePeak, measureRms } from '@/test/utilities/signals';
import { measureStereoLoudness } from '@/test/utilities/stereoLoudness';

import {
  buyProForExport,
  decodeAudio,
  downloadExport,
  ONE_BAR_IDEA_ID,
} from './support/exportPage';
import { expect, test } from './support/fixtures';

async function downloadAudio(page: Page, formatName: RegExp) {
  const { name, bytes } = await downloadExport(page, formatName);
  return { name, channels: await decodeAudio(page, bytes) };
}

test('exports each audio format without a lane that was muted in the Mixer', async ({
  page,
  openScenario,
}) => {
  await openScenario('trial-expired', `/idea/${ONE_BAR_IDEA_ID}`);
  await page.getByRole('tab', { name: 'Mixer' }).tap();
  await page.getByRole('switch', { name: 'Mute Double' }).tap();
  await page.getByRole('button', { name: 'Export', exact: true }).tap();
  await page.getByRole('radio', { name: /^WAV mix/ }).tap();
  await buyProForExport(page);

  const wav = await downloadAudio(page, /^WAV mix/);
  const [left, right] = wav.channels;
  await test.step('the WAV mix has only the left lane', () => {
    expect([wav.name, left.length]).toEqual(['Nachtbus 120bpm.wav', 88_200]);
    expect(measurePeak(left)).toBeGreaterThan(0.1);
    expect(measurePeak(right)).toBe(0);
  });

  await test.step('the AAC mix matches the WAV mix', async () => {
    const aac = await downloadAudio(page, /^AAC mix/);
    const residual = left.map((sample, index) => sample - aac.channels[0][index]);
    expect(aac.name).toBe('Nachtbus 120bpm.m4a');
    expect(measureRms(residual)).toBeLessThan(0.1 * measureRms(left));
  });

  await test.step('the stems have the one unmuted lane', async () => {
    const { bytes } = await downloadExport(page, /^Stems/);
    const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
    expect(Object.keys(zip.files)).toEqual(['01 Lead.wav']);
    const [stem] = await decodeAudio(page, await zip.files['01 Lead.wav'].async('nodebuffer'));
    expect(measureRms(stem)).toBeCloseTo(measureRms(left), 4);
  });
});

test('meets the loudness and true-peak targets after AAC encoding', async ({
  page,
  openScenario,
}) => {
  await openScenario('trial-expired', `/export/${ONE_BAR_IDEA_ID}`);
  await page.getByRole('switch', { name: /^Master/ }).tap();
  await buyProForExport(page);

  const { channels } = await downloadAudio(page, /^AAC mix/);

  const { loudnessLufs, truePeakDbtp } = measureStereoLoudness(createNodeAudioDsp(), channels);
  expect(Math.abs(loudnessLufs + 14)).toBeLessThan(0.3);
  expect(truePeakDbtp).toBeLessThanOrEqual(-1);
});
