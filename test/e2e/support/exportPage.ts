import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { ONE_BAR_IDEA } from '@/dev/scenarios/oneBarIdea';

/** An idea of the `trial-expired` scenario. */
export const ONE_BAR_IDEA_ID = getSeededIdeaId(ONE_BAR_IDEA.feedIndex);

/** Buys Pro on the open Paywall, and waits for the Export screen behind it. */
export async function buyProForExport(page: Page) {
  const buyButton = page.getByRole('button', { name: /^Get Pro/ });
  await buyButton.tap();
  await page.getByRole('radiogroup', { name: 'Format' }).waitFor();
}

/** Exports a format from the Export screen. The preview's share sheet downloads the file. */
export async function downloadExport(page: Page, formatName: RegExp) {
  await page.getByRole('radio', { name: formatName }).tap();
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: 120_000 }),
    page.getByRole('button', { name: /^Export / }).tap(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Decodes the audio of a file with Chromium, and returns its channels at 44.1 kHz. */
export async function decodeAudio(page: Page, bytes: Buffer) {
  return page.evaluate(async (fileBytes) => {
    const context = new OfflineAudioContext(2, 1, 44_100);
    const buffer = await context.decodeAudioData(fileBytes.slice().buffer);
    return [buffer.getChannelData(0), buffer.getChannelData(1)];
  }, new Uint8Array(bytes));
}
