import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { getButton } from '@/test/e2e/support/buttons';
import { pickFile } from '@/test/e2e/support/pickFile';

import { test } from './support/fixtures';

test.describe.configure({ timeout: 300_000 });

async function tapButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await getButton(page, name).tap();
}

/** Runs in the page. Returns a skyline at sunset as a PNG file in base64. */
function drawPhoto() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1200 });
  const context = canvas.getContext('2d')!;
  const gradient = context.createRadialGradient(800, 800, 120, 800, 800, 900);
  ['#FFE29A', '#F0654F', '#21194D'].forEach((color, index) =>
    gradient.addColorStop(index / 2, color),
  );
  context.fillStyle = gradient;
  context.fillRect(0, 0, 1600, 1200);
  context.fillStyle = '#120C2B';
  for (let index = 0; index < 18; index++)
    context.fillRect(index * 90, 720 + ((index * 137) % 260), 84, 600);
  return canvas.toDataURL().split(',')[1];
}

test('playback and search', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await tapButtons(page, 'Play Night Drive');
  await captureState('grid-playing');
  await tapButtons(page, 'Show as list');
  await page.getByTestId('feed-waveform').tap({ position: { x: 120, y: 50 } });
  await captureState('list-playing');
  await page.getByLabel('Search ideas').fill('#verse');
  await captureState('searching');
  await page.getByLabel('Search ideas').fill('saxophone');
  await captureState('no-results');
  await tapButtons(page, 'Clear search');
  await page.getByRole('radio', { name: /^Features/ }).tap();
  await captureState('empty-folder');
});

test('menu, selection and Recently Deleted', async ({ page, openScenario, captureState }) => {
  await openScenario('demo');
  await tapButtons(page, 'Options for Night Drive');
  await captureState('menu');
  await tapButtons(page, 'Move to Folder');
  await captureState('move-to-folder');
  await tapButtons(page, 'Close', 'Select ideas');
  await page.getByRole('checkbox', { name: /^Night Drive/ }).tap();
  await captureState('selecting-grid');
  await tapButtons(page, 'Done', 'Show as list', 'Select ideas');
  for (const name of [/^Kitchen/, /^Slow Burn/]) await page.getByRole('checkbox', { name }).tap();
  await captureState('selecting-list');
  await tapButtons(page, 'Delete selected ideas', 'Delete 2', 'Folders');
  await captureState('folders');
  await tapButtons(page, 'Options for Hooks', 'Rename');
  await page.getByLabel('Folder name').fill('Mixtape');
  await captureState('folder-rename');
  await tapButtons(page, 'Cancel', 'Options for Hooks', 'Delete Folder');
  await captureState('folder-confirm');
  await tapButtons(page, 'Cancel', /^Recently Deleted/);
  await captureState('recently-deleted');
  await tapButtons(page, 'Delete all');
  await captureState('recently-deleted-confirm');
  await tapButtons(page, 'Delete');
  await captureState('recently-deleted-empty');
});

test('damaged ideas and no folders', async ({ page, openScenario, captureState }) => {
  await openScenario('damaged-library');
  await tapButtons(page, 'Show as list');
  await captureState('damaged-list');
  await tapButtons(page, 'Folders');
  await captureState('folders-empty');
});

test('Idea Details', async ({ page, openScenario, captureState }) => {
  await openScenario('demo', `/details/${getSeededIdeaId(0)}`);
  await captureState('details');
  await tapButtons(page, 'Tags');
  await captureState('details-tags');
  await tapButtons(page, 'Close', 'Change cover');
  const photo = Buffer.from(await page.evaluate(drawPhoto), 'base64');
  await pickFile(getButton(page, 'Choose Photo'), 'skyline.png', photo);
  await getButton(page, 'Change cover').getByTestId('cover-photo').waitFor();
  await captureState('details-photo');
  await tapButtons(page, 'Delete Idea');
  await captureState('details-confirm-delete');
  await tapButtons(page, 'Delete', /^Options for Last train/, 'Idea Details');
  // Playwright dismisses the stand-in's permission prompt.
  await tapButtons(page, 'Change cover', 'Take Photo');
  await captureState('details-camera-denied');
});

test('Settings', async ({ page, openScenario, captureState }) => {
  await openScenario('demo', '/settings');
  await captureState('settings');
  await tapButtons(page, /^Appearance/);
  await captureState('settings-appearance');
  await tapButtons(page, 'Close', 'Privacy');
  await captureState('privacy');
  await tapButtons(page, 'Back');
  await page.getByText('Version', { exact: true }).scrollIntoViewIfNeeded();
  await captureState('settings-about');
  await tapButtons(page, 'Licences');
  await captureState('licences');
  await tapButtons(page, /^FFmpeg/);
  await captureState('licence-text');
});
