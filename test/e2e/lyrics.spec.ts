import type { Page } from '@playwright/test';

import { getSeededIdeaId } from '@/dev/scenarios/IdeaDescription';

import { listSections, listStamps } from '../utilities/lyrics';
import { readStoredIdeas } from '../utilities/storedIdeas';
import { getButton } from './support/buttons';
import { expect, test } from './support/fixtures';
import { copyFileSystem } from './support/previewFiles';

/** An idea with a beat and no lyrics. */
const IDEA_ID = getSeededIdeaId(1);

async function readIdea(page: Page) {
  return readStoredIdeas({ fileSystem: await copyFileSystem(page) }).find(
    ({ id }) => id === IDEA_ID,
  )!;
}

test.beforeEach(async ({ page, openScenario }) => {
  await openScenario('demo', `/idea/${IDEA_ID}`);
  await page.getByRole('tab', { name: 'Lyrics' }).tap();
  await getButton(page, 'Start writing').tap();
  await expect(page.getByLabel('Lyric line')).toBeFocused();
});

test('writes, rhymes and stamps a verse', async ({ page }) => {
  await page.keyboard.type('A quarter to four\n');
  await getButton(page, 'Rhymes').tap();
  await getButton(page, 'door').tap();

  await getButton(page, 'Select line: A quarter to four').tap();
  await getButton(page, /^Stamp/).tap();
  await getButton(page, 'Play').tap();
  await getButton(page, /^Stamp (?!0:00)/).tap();

  await expect(page.getByLabel('Lyric line, playing')).toHaveValue('door');
  const idea = await readIdea(page);
  expect(listSections(idea)).toEqual([['Verse 1', 'A quarter to four', 'door']]);
  expect(listStamps(idea).map((stampSec) => Math.sign(stampSec ?? -1))).toEqual([0, 1]);
});

test('keeps the caret through a split and a join', async ({ page }) => {
  await page.keyboard.type('ad');
  await page.keyboard.press('ArrowLeft');

  await page.keyboard.type('\nc');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('b');

  await expect(page.getByLabel('Lyric line')).toHaveValue('abcd');
});

test.describe('with more lines than fit', () => {
  test.beforeEach(({ page }) => page.keyboard.insertText(`${'Another line\n'.repeat(40)}The end`));

  test('keeps the focused line in view', async ({ page }) => {
    await expect(page.getByLabel('Lyric line').last()).toBeInViewport({ ratio: 1 });
  });

  test('scrolls the playing line into view', async ({ page }) => {
    await getButton(page, 'Hide keyboard').tap();
    await getButton(page, /^Stamp/).tap();
    await getButton(page, 'Select line: Another line').first().tap();
    await expect(page.getByLabel('Lyric line').last()).not.toBeInViewport();

    await getButton(page, 'Play').tap();

    await expect(page.getByLabel('Lyric line, playing')).toBeInViewport({ ratio: 1 });
  });
});
