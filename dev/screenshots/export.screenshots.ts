import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { downloadExport } from '@/test/e2e/support/exportPage';

import { test } from './support/fixtures';

const EXPORT_PATH = `/export/${getSeededIdeaId(0)}`;

/** The AAC encoder's worker then gets no input, so an export stays at its encoding step. */
async function stallEncoder(page: Page) {
  await page.evaluate(() => void (Worker.prototype.postMessage = () => {}));
}

test('free', async ({ page, openScenario, captureState }) => {
  await openScenario('trial-expired', EXPORT_PATH);
  await captureState('free');
  await page.getByRole('radio', { name: /^9:16/ }).tap();
  await captureState('video');
  await page.getByRole('button', { name: 'Enlarge the preview' }).tap();
  await captureState('video-preview');
});

test('Pro', async ({ page, openScenario, captureState }) => {
  await openScenario('demo', EXPORT_PATH);
  await page.getByRole('radio', { name: /^1:1/ }).tap();
  await page.getByRole('radio', { name: 'Waveform' }).tap();
  await captureState('pro');
  await downloadExport(page, /^Idea pack/);
  await captureState('done');

  await stallEncoder(page);
  await page.getByRole('radio', { name: /^AAC mix/ }).tap();
  await page.getByRole('button', { name: 'Export AAC mix' }).tap();
  await page.getByText('50%').waitFor();
  await captureState('rendering');
  await page.getByRole('button', { name: 'Cancel' }).tap();
  await captureState('cancelled');
});

test('failed, with a soloed lane', async ({ page, openScenario, captureState }) => {
  await openScenario('storage-full', `/idea/${getSeededIdeaId(0)}/mixer`);
  await page.getByRole('switch', { name: 'Solo Verse' }).tap();
  await page.getByRole('button', { name: 'Export', exact: true }).tap();
  await page.getByRole('button', { name: 'Export AAC mix' }).tap();
  await page.getByText('Not enough storage').waitFor();
  await captureState('failed');
});

test('nothing to export', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install');
  await page.getByRole('button', { name: 'Record now' }).tap();
  await page.waitForTimeout(1500);
  await page.getByRole('button', { name: 'Stop recording' }).tap();
  await page.getByRole('button', { name: 'Undo' }).tap();
  await page.getByRole('button', { name: 'Export', exact: true }).tap();
  await captureState('nothing-to-export');
});
