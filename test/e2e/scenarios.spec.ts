import { measurePeak } from '@/test/utilities/signals';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { expect, test } from './support/fixtures';
import { copyFileSystem } from './support/previewFiles';

test('opens the demo library by default', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Kitchen freestyle/ })).toBeVisible();
});

test('keeps the scenario at an address that does not name one', async ({ page, openScenario }) => {
  await openScenario('large-idea');

  await page.goto('/');

  await expect(page.getByRole('button', { name: /^Posse cut.*10:00/ })).toBeVisible();
});

test('gives each scenario its own storage', async ({ page, openScenario }) => {
  await openScenario('damaged-library');

  await openScenario('large-library');

  await expect(page.getByRole('button', { name: /^Golden hour/ })).toBeVisible();
  await expect(page.getByText('Night Drive')).toBeHidden();
});

test('records a generated voice until the storage is full', async ({ page, openScenario }) => {
  await openScenario('storage-full');

  await page.getByRole('button', { name: 'Record now' }).tap();

  await expect(page.getByText('Your phone is out of space')).toBeVisible();
  const fileSystem = await copyFileSystem(page);
  const [idea] = readStoredIdeas({ fileSystem });
  expect(measurePeak(readCoveredSamples({ fileSystem }, idea, idea.takes[0]))).toBeGreaterThan(0.1);
});
