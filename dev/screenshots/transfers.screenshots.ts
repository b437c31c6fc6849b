import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { tapButton } from '@/test/e2e/support/buttons';
import { pickFile } from '@/test/e2e/support/pickFile';
import { createPackBytes, editZip } from '@/test/utilities/archives';
import { createConstant, createMixFixture } from '@/test/utilities/renderedMix';

import { test } from './support/fixtures';

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, '../../test/fixtures', fileName));
}

async function sendFile(page: Page, name: string, bytes: Uint8Array): Promise<void> {
  const file = { name, bytes: new Uint8Array(bytes) };
  await page.evaluate((sent) => window.preview.sendFile(sent.name, sent.bytes), file);
}

/** Stops the next transfer for good, at its first yield after it has shown some progress. */
async function stallTransfer(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { setTimeout: startTimer } = window;
    window.setTimeout = ((callback, delayMs, ...rest) => {
      const percent = document.querySelector('[aria-valuenow]')?.ariaValueNow;
      const isTargetYield = delayMs === 0 && Number(percent) > 5;
      if (!isTargetYield) return startTimer(callback, delayMs, ...rest);
      window.setTimeout = startTimer;
      return 0;
    }) as typeof setTimeout;
  });
}

test('backup and restore', async ({ page, openScenario, captureState }) => {
  await openScenario('demo', '/backup');
  await captureState('never-backed-up');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, /^Create zip/),
  ]);
  await page.getByText('Backup ready').waitFor();
  await captureState('backup-done');

  const bytes = await editZip(readFileSync(await download.path()), (files) => {
    const [changed, damaged] = [0, 2].map((index) => `ideas/${getSeededIdeaId(index)}/idea.json`);
    files[changed] = Buffer.from(files[changed].toString().replace('"bpm":92', '"bpm":90'));
    files[damaged].fill(0);
  });
  await pickFile(page.getByRole('button', { name: /^Import zip/ }), 'backup.zip', bytes);
  await tapButton(page, 'Restore');
  await page.getByText('Restore incomplete').waitFor();
  await captureState('restore-incomplete');
});

test('backup running', async ({ page, openScenario, captureState }) => {
  await openScenario('demo', '/backup');
  await stallTransfer(page);
  await tapButton(page, /^Create zip/);
  await page.getByText(/\d%$/).waitFor();
  await captureState('backup-running');
});

test('restore on a new install', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/backup');
  await captureState('no-ideas');
  await sendFile(page, 'backup.zip', readFixture('backup-v1.zip'));
  await page.getByText('Restore this backup?').waitFor();
  await captureState('restore-question');
  await tapButton(page, 'Restore');
  await page.getByText('Backup restored').waitFor();
  await captureState('restore-summary');
});

test('backup of a damaged library', async ({ page, openScenario, captureState }) => {
  await openScenario('damaged-library', '/backup');
  await tapButton(page, /^Create zip/);
  await page.getByText('Backup ready').waitFor();
  await captureState('backup-with-gaps');
});

test('backup failed', async ({ page, openScenario, captureState }) => {
  await openScenario('storage-full', '/backup');
  await tapButton(page, /^Create zip/);
  await page.getByText('Backup failed').waitFor();
  await captureState('backup-failed');
});

test('pack refused', async ({ page, openScenario, captureState }) => {
  const pack = readFixture('pack-v1.sixteens');
  await openScenario('trial-expired');
  await sendFile(page, 'Song.sixteens', pack.subarray(0, 1000));
  await page.getByText("This pack can't be opened").waitFor();
  await captureState('pack-invalid');
  await tapButton(page, 'OK');

  await sendFile(page, 'Song.sixteens', pack);
  await tapButton(page, 'Close');
  await page.getByText(/^A pack opens as a new idea/).waitFor();
  await captureState('pack-idea-limit');
});

test('pack opening', async ({ page, openScenario, captureState }) => {
  const { services, idea } = createMixFixture({
    lanes: [{ clips: [{ samples: createConstant(0.5, 300) }] }],
  });
  const bytes = await createPackBytes(services, idea);
  await openScenario('new-install');
  await stallTransfer(page);
  await pickFile(page.getByRole('button', { name: /^Import/ }), 'Song.sixteens', bytes);
  await page.getByText(/\d%$/).waitFor();
  await captureState('pack-opening');
});
