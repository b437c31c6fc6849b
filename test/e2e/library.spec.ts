import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';
import { getIdeaDurationSec } from '@/src/domain/idea';

import { renderStoredIdea } from '../utilities/archives';
import { readStoredIdeas } from '../utilities/storedIdeas';
import { getButton } from './support/buttons';
import { downloadExport } from './support/exportPage';
import { expect, test as previewTest } from './support/fixtures';
import { pickFile } from './support/pickFile';
import { copyFileSystem } from './support/previewFiles';

const test = previewTest.extend<{ secondPage: Page }>({
  /** A new install in a browser profile of its own. */
  secondPage: async ({ api, browser }, provide) => {
    const context = await browser.newContext();
    await context.routeWebSocket(/.*/, () => {});
    await context.addInitScript((url) => void (window.previewApiUrl = url), api.url);
    const page = await context.newPage();
    await page.goto('/?scenario=new-install');
    await provide(page);
    await context.close();
  },
});

function getIdeaCards(page: Page) {
  return getButton(page, /, \d+ BPM, /);
}

async function renderNewestIdea(page: Page) {
  const services = { fileSystem: await copyFileSystem(page), audioDsp: createNodeAudioDsp() };
  const [idea] = readStoredIdeas(services);
  return renderStoredIdea(services, idea, getIdeaDurationSec(idea));
}

test('a search for a tag shows only the ideas with that tag', async ({ page, openScenario }) => {
  await openScenario('demo');

  await page.getByRole('textbox', { name: 'Search ideas' }).fill('#hook');

  await expect(getIdeaCards(page)).toHaveCount(2);
  await expect(getButton(page, /^(Night Drive|Slow Burn), /)).toHaveCount(2);
});

test('a pack renders the same samples in another profile', async ({
  page,
  openScenario,
  secondPage,
}) => {
  await openScenario('demo', `/export/${getSeededIdeaId(0)}`);
  const { name, bytes } = await downloadExport(page, /^Idea pack/);

  await pickFile(getButton(secondPage, /^Import/), name, bytes);

  await expect(getButton(secondPage, 'Close idea')).toBeVisible();
  expect((await renderNewestIdea(secondPage)).equals(await renderNewestIdea(page))).toBe(true);
});

test('a backup brings ideas and folders to another profile', async ({
  page,
  openScenario,
  secondPage,
}) => {
  await openScenario('demo');
  await getButton(page, 'Settings').tap();
  await getButton(page, 'Backup').tap();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, /^Create zip/).tap(),
  ]);

  const bytes = await readFile(await download.path());
  await pickFile(getButton(secondPage, /^Import/), download.suggestedFilename(), bytes);
  await getButton(secondPage, 'Restore').tap();
  await getButton(secondPage, 'Done').tap();

  await expect(getIdeaCards(secondPage)).toHaveCount(6);
  await expect(secondPage.getByRole('radio', { name: 'Mixtape, 3 ideas' })).toBeVisible();
});
