import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SAMPLE_RATE } from '@/common/limits';
import { synthesizeBeat } from '@/dev/music/beat';
import { listJournalUris, readJournal } from '@/src/recording/takeJournal';
import { getFileSize } from '@/src/storage/files';
import { countStoredFrames } from '@/src/storage/wavFormat';
import { encodeMp3 } from '@/test/utilities/encodedAudio';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { getButton } from './support/buttons';
import { addFileMicrophone } from './support/chromium';
import { expect, test } from './support/fixtures';
import { encodeMelodyWav, MELODY, MELODY_DURATION_SEC, transcribeMelody } from './support/melody';
import { pickFile } from './support/pickFile';
import { copyFileSystem } from './support/previewFiles';

/** The melody loops, so a take of this duration holds all of it twice, wherever it starts. */
const TAKE_DURATION_SEC = 3 * MELODY_DURATION_SEC;

test.use({
  hasMicrophone: true,
  launchOptions: [
    async ({ launchOptions }, provide, { project }) => {
      const microphoneWavPath = path.join(project.outputDir, 'melody.wav');
      await mkdir(project.outputDir, { recursive: true });
      await writeFile(microphoneWavPath, encodeMelodyWav());
      await provide(addFileMicrophone(launchOptions, microphoneWavPath));
    },
    { scope: 'worker' },
  ],
});

/** Returns the duration of the running take that has reached its file. */
async function readRecordedSec(page: Page) {
  const fileSystem = await copyFileSystem(page);
  const [journal] = listJournalUris(fileSystem).map((uri) => readJournal(fileSystem, uri));
  if (journal?.status !== 'valid') return 0;
  const { plan, inSec } = journal.value;
  const takeUri = fileSystem.listFileUris().find((uri) => uri.endsWith(`${plan.audioFileId}.wav`));
  if (!takeUri) return 0;
  return countStoredFrames(getFileSize(fileSystem, takeUri), 1) / SAMPLE_RATE - inSec;
}

async function waitForRecordedAudio(page: Page) {
  await expect.poll(() => readRecordedSec(page)).toBeGreaterThan(TAKE_DURATION_SEC);
}

/** Returns the notes in each stored take. */
async function transcribeStoredTakes(page: Page) {
  const fileSystem = await copyFileSystem(page);
  return readStoredIdeas({ fileSystem }).flatMap((idea) =>
    idea.takes.map((take) => transcribeMelody(readCoveredSamples({ fileSystem }, idea, take))),
  );
}

test('keeps a take that was recorded over an imported MP3 after a reload', async ({
  page,
  openScenario,
}) => {
  const beatMp3 = await encodeMp3([synthesizeBeat({ bpm: 120, rootNote: 57 }, 'boomBap')]);
  await openScenario('new-install');

  await getButton(page, 'New idea').tap();
  await pickFile(getButton(page, 'Choose a beat'), 'loop.mp3', beatMp3);
  await getButton(page, 'Remove the beat').waitFor();
  await getButton(page, 'REC').tap();
  await waitForRecordedAudio(page);
  await getButton(page, 'Stop recording').tap();
  await getButton(page, 'Close idea').tap();
  await getButton(page, /^Idea \d{4}/).waitFor();
  await page.reload();

  await expect(getButton(page, /^Idea \d{4}/)).toBeVisible();
  expect(readStoredIdeas({ fileSystem: await copyFileSystem(page) })).toMatchObject([
    { audioFiles: [{ originalName: 'loop.mp3', durationSec: 8 }, { source: 'recording' }] },
  ]);
  expect(await transcribeStoredTakes(page)).toEqual([expect.stringContaining(MELODY)]);
});

test('recovers a take after a reload during the recording', async ({ page, openScenario }) => {
  await openScenario('new-install');

  await getButton(page, 'Record now').tap();
  await waitForRecordedAudio(page);
  await page.goto('/');

  await expect(page.getByText('Take recovered')).toBeVisible();
  expect(await transcribeStoredTakes(page)).toEqual([expect.stringContaining(MELODY)]);
});

test('saves a take that an interruption stops', async ({ page, openScenario }) => {
  await openScenario('new-install');

  await getButton(page, 'Record now').tap();
  await waitForRecordedAudio(page);
  await page.evaluate(() => window.preview.raiseInterruption());

  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  expect(await transcribeStoredTakes(page)).toEqual([expect.stringContaining(MELODY)]);
});
