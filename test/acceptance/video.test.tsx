import { act, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { listExportFiles, readEncodedAudio, stallEncoder } from '../utilities/exportJobs';
import { openExportScreen, pressExport } from '../utilities/exportScreen';
import { createFreeTierServices } from '../utilities/freeTier';
import { createStampedLyrics } from '../utilities/lyrics';
import { advanceTimers, pressButton, pressControl } from '../utilities/renderApp';

const LYRICS = createStampedLyrics([['Über den Dächern', 0.5]]);
const WATERMARK = 'Made with Sixteens';

async function openVideoOptions(...parameters: Parameters<typeof openExportScreen>) {
  const services = await openExportScreen(...parameters);
  await pressControl('radio', /^9:16/);
  return services;
}

function countFramesWithText({ mediaEncoder }, text: string) {
  return mediaEncoder.frameTexts.filter((texts) => texts.includes(text)).length;
}

it.each([
  [/^9:16/, 1920],
  [/^1:1/, 1080],
])('encodes one second of %s as 30 frames of 1080 x %d', async (formatName, height) => {
  const { mediaEncoder } = await openExportScreen();

  await pressControl('radio', formatName);
  await pressExport();

  expect(mediaEncoder.settings.video).toMatchObject({ width: 1080, height, frameRate: 30 });
  expect(mediaEncoder.frames).toHaveLength(30);
});

it('gives the two shapes different file names', async () => {
  const { shareSheet } = await openVideoOptions();

  await pressExport();
  await pressControl('radio', /^1:1/);
  await pressExport();

  expect(shareSheet.sharedFiles.map((file) => file.name)).toEqual([
    'Night Drive 120bpm.mp4',
    'Night Drive 120bpm square.mp4',
  ]);
});

it("check 8: puts the watermark on every frame of a free user's video", async () => {
  const services = await openVideoOptions({}, await createFreeTierServices());

  await pressExport();

  expect(countFramesWithText(services, WATERMARK)).toBe(30);
});

it("check 8: shows only the name and the tempo in a Pro user's video", async () => {
  const { mediaEncoder } = await openVideoOptions();

  await pressExport();

  expect(new Set(mediaEncoder.frameTexts.flat())).toEqual(new Set(['Night Drive', '120 BPM']));
});

it('shows a stamped line as a caption from its stamp', async () => {
  const services = await openVideoOptions(LYRICS);

  await pressExport();

  expect(countFramesWithText(services, 'Über den Dächern')).toBe(15);
});

it('keeps the tempo after a very long name', async () => {
  const { mediaEncoder } = await openVideoOptions({ ...LYRICS, name: 'a'.repeat(300) });

  await pressExport();

  expect(mediaEncoder.frameTexts[0]).toEqual([`${'a'.repeat(80)}… · 120 BPM`]);
});

it('leaves the captions out when they are turned off', async () => {
  const services = await openVideoOptions(LYRICS);

  await pressControl('switch', 'Captions');
  await pressExport();

  expect(services.mediaEncoder.frameTexts.at(-1)).toEqual(['Night Drive', '120 BPM']);
});

it('has the same mastered audio as the AAC mix', async () => {
  const { mediaEncoder } = await openExportScreen();
  await pressControl('switch', /^Master/);
  await pressExport();
  const aacPcm = Buffer.concat(mediaEncoder.pcmChunks);

  await pressControl('radio', /^1:1/);
  await pressExport();

  expect(Buffer.concat(mediaEncoder.pcmChunks).equals(aacPcm)).toBe(true);
});

it('exports only the loop region', async () => {
  const loopRegion = { startSec: 0.25, endSec: 0.75, enabled: false };
  const services = await openVideoOptions({ loopRegion });

  await pressControl('radio', 'Loop');
  await pressExport();

  expect(readEncodedAudio(services)[0]).toHaveLength(22_050);
  expect(services.mediaEncoder.frames).toHaveLength(15);
});

it('fails if the cover photo is never displayed', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await openVideoOptions({ coverUri: 'cover.jpg' });
  await pressButton('Export video');
  await advanceTimers(100);

  await advanceTimers(20_000);

  expect(screen.getByText('Export failed')).toBeOnTheScreen();
});

it('leaves no file when the screen closes during a capture', async () => {
  const services = await openVideoOptions();
  await pressButton('Export video');

  await pressButton('Close');

  expect(listExportFiles(services)).toEqual([]);
});

it('plays the captions in the preview', async () => {
  await openVideoOptions(LYRICS);

  await advanceTimers(600);

  expect(screen.getByText('Über den Dächern', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('offers a retry after the app was in the background', async () => {
  const addListener = jest.mocked(AppState.addEventListener).mockClear();
  stallEncoder(await openVideoOptions());
  await pressButton('Export video');

  await act(async () => addListener.mock.calls.forEach(([, listener]) => listener('background')));

  expect(screen.getByText('The video was interrupted')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
