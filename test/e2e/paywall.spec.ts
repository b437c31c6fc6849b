import { readStoredIdeas } from '@/test/utilities/storedIdeas';

import { tapButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { copyFileSystem } from './support/previewFiles';
import { signIn } from './support/signIn';

test('goes from the idea limit through a purchase to a fourth idea', async ({
  page,
  openScenario,
}) => {
  await openScenario('trial-expired');

  await tapButton(page, 'New idea');
  await expect(page.getByText('the free version holds 3 ideas')).toBeVisible();
  await tapButton(page, 'Get Pro · $14.99');
  await page.getByRole('radio', { name: 'Off' }).tap();
  await tapButton(page, 'REC');
  await expect(page.getByLabel('Position')).toHaveAttribute('aria-valuetext', /0:0[1-9]|0:[1-5]/);
  await tapButton(page, 'Stop recording');
  await tapButton(page, 'Close idea');

  await expect(page.getByRole('button', { name: /^Idea \d{4}/ })).toBeVisible();
  expect(readStoredIdeas({ fileSystem: await copyFileSystem(page) })).toHaveLength(4);
});

test('keeps Pro after a reload', async ({ page, openScenario }) => {
  await openScenario('new-install', '/paywall');
  await tapButton(page, /^Get Pro/);
  await page.getByText('Pro is yours').waitFor();

  await page.reload();

  await expect(page.getByText('Pro is yours')).toBeVisible();
});

test('starts the Cloud Sync trial after a sign-in', async ({ api, page, openScenario }) => {
  await openScenario('new-install', '/paywall');

  await tapButton(page, 'Try 7 days free');
  await signIn(page, api, 'sync-trial@sixteens.test');

  await expect(page.getByText(/^Free until/)).toBeVisible();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});
