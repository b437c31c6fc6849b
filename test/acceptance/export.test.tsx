import { screen } from 'expo-router/testing-library';
import JSZip from 'jszip';

import { readBytes, STORAGE_RESERVE_BYTES, writeBytes } from '@/src/storage/files';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';

import { createFakeServices } from '../fakes/createFakeServices';
import {
  listExportFiles,
  readEncodedAudio,
  stallEncoder,
  TONE_CLIP,
} from '../utilities/exportJobs';
import { openExportScreen, pressExport } from '../utilities/exportScreen';
import { createFreeTierServices } from '../utilities/freeTier';
import { createStampedLyrics } from '../utilities/lyrics';
import { advanceTimers, pressButton, pressControl, renderApp } from '../utilities/renderApp';
import { measureStereoLoudness } from '../utilities/stereoLoudness';
import { storeIdea } from '../utilities/storedIdeas';

const LYRICS = createStampedLyrics([['Über den Dächern', 12]]);

describe('opening', () => {
  it("opens from the editor's header", async () => {
    const services = createFakeServices();
    const idea = storeIdea(services, { lanes: [{ clips: [TONE_CLIP] }] });
    await renderApp(services, `/idea/${idea.id}`);

    await pressButton('Export');

    expect(screen).toHavePathname(`/export/${idea.id}`);
  });

  it('estimates the size of each audio format', async () => {
    const lane = { clips: [{ ...TONE_CLIP, startSec: 83 }] };
    await openExportScreen({ lanes: [lane, lane, { ...lane, muted: true }] });

    expect(screen.getByText('Small, plays anywhere · 2.0 MB')).toBeOnTheScreen();
    expect(screen.getByText('Lossless, 24-bit · 22 MB')).toBeOnTheScreen();
    expect(screen.getByText('2 WAV files · 44 MB')).toBeOnTheScreen();
  });

  it('names a soloed lane', async () => {
    await openExportScreen({ lanes: [{ name: 'Hook', solo: true, clips: [TONE_CLIP] }, {}] });

    expect(screen.getByText('Hook is soloed')).toBeOnTheScreen();
  });

  it.each([
    ['missing', (fileSystem, uri) => fileSystem.remove(uri)],
    [
      'truncated',
      (fileSystem, uri) => writeBytes(fileSystem, uri, readBytes(fileSystem, uri).subarray(0, 999)),
    ],
  ])('warns of a clip whose file is %s', async (_, damageFile) => {
    const services = createFakeServices();
    const idea = storeIdea(services, { lanes: [{ clips: [TONE_CLIP] }] });
    const directory = getIdeaDirectory(services.fileSystem, idea.id);
    damageFile(services.fileSystem, getAudioUri(directory, idea.audioFiles[0]));

    await renderApp(services, `/export/${idea.id}`);

    expect(screen.getByText('Some audio is missing')).toBeOnTheScreen();
  });

  it('says that an empty idea has nothing to export', async () => {
    await openExportScreen({ lanes: [{}] });

    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
  });

  it('disables the mix of an idea whose lanes are all muted', async () => {
    await openExportScreen({ lanes: [{ muted: true, clips: [TONE_CLIP] }] });

    expect(screen.getByRole('radio', { name: /^AAC mix/ })).toBeDisabled();
    expect(screen.getByText('Everything is muted')).toBeOnTheScreen();
  });

  it('selects the lyrics of an idea without audio', async () => {
    await openExportScreen({ lanes: [{}], ...LYRICS });

    expect(screen.getByRole('radio', { name: /^Lyrics/ })).toBeChecked();
  });
});

describe('formats', () => {
  it('shares an AAC mix at 192 kbps under the name and tempo of the idea', async () => {
    const services = await openExportScreen({ name: 'AC/DC', bpm: 92.5 });

    await pressExport();

    expect(services.mediaEncoder.settings).toMatchObject({ audioBitRate: 192_000, video: null });
    expect(services.shareSheet.sharedFiles).toMatchObject([{ name: 'AC-DC 92.5bpm.m4a' }]);
  });

  it('shares a stereo WAV mix at 44.1 kHz and 24 bits', async () => {
    const services = await openExportScreen();

    await pressControl('radio', /^WAV mix/);
    await pressExport();

    const bytes = Buffer.from(services.shareSheet.sharedFiles[0].bytes);
    expect({
      channelCount: bytes.readUInt16LE(22),
      sampleRate: bytes.readUInt32LE(24),
      bitDepth: bytes.readUInt16LE(34),
    }).toEqual({ channelCount: 2, sampleRate: 44_100, bitDepth: 24 });
  });

  it('encodes the same samples as the WAV mix has', async () => {
    const services = await openExportScreen();
    await pressExport();

    await pressControl('radio', /^WAV mix/);
    await pressExport();

    const wavPcm = services.shareSheet.sharedFiles[1].bytes.subarray(44);
    expect(Buffer.concat(services.mediaEncoder.pcmChunks).equals(wavPcm)).toBe(true);
  });

  it('brings the mix to -14 LUFS with Master on', async () => {
    const services = await openExportScreen();

    await pressControl('switch', /^Master/);
    await pressExport();

    const { loudnessLufs } = measureStereoLoudness(services.audioDsp, readEncodedAudio(services));
    expect(Math.abs(loudnessLufs + 14)).toBeLessThan(0.3);
  });

  it('shares one zip with a stem for each unmuted lane', async () => {
    const lanes = [{ name: 'Hook' }, { name: 'Verse', muted: true }, { name: 'Hook' }];
    const services = await openExportScreen({
      lanes: lanes.map((lane) => ({ ...lane, clips: [TONE_CLIP] })),
    });

    await pressControl('radio', /^Stems/);
    await pressExport();

    const zip = await JSZip.loadAsync(services.shareSheet.sharedFiles[0].bytes);
    expect(Object.keys(zip.files)).toEqual(['01 Hook.wav', '02 Hook.wav']);
  });

  it.each([false, true])('puts the note into a pack if its switch is on (%s)', async (isOn) => {
    const note = { ideaId: LYRICS.sections[0].ideaId, body: 'An octave up' };
    const services = await openExportScreen({ note });
    await pressControl('radio', /^Idea pack/);

    if (isOn) await pressControl('switch', /^Include notes/);
    await pressExport();

    expect(Buffer.from(services.shareSheet.sharedFiles[0].bytes).includes(note.body)).toBe(isOn);
  });

  it.each([
    [/^Lyrics/, 'Night Drive 120bpm.txt', '\nÜber den Dächern'],
    [/^Timed lyrics/, 'Night Drive 120bpm.lrc', '[00:12.00]Über den Dächern'],
  ])('shares %s as %s', async (formatName, expectedName, expectedText) => {
    const services = await openExportScreen(LYRICS);

    await pressControl('radio', formatName);
    await pressExport();

    const [{ name, bytes }] = services.shareSheet.sharedFiles;
    expect(name).toBe(expectedName);
    expect(Buffer.from(bytes).toString()).toContain(expectedText);
  });

  it('copies the lyrics', async () => {
    const services = await openExportScreen(LYRICS);

    await pressControl('radio', /^Lyrics/);
    await pressButton('Copy lyrics');

    expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('Dächern'));
  });
});

describe('jobs', () => {
  it('shares a finished export again', async () => {
    const services = await openExportScreen();
    await pressExport();

    await pressButton('Share');

    expect(services.shareSheet.sharedFiles).toHaveLength(2);
  });

  it.each(['Cancel', 'Close'])('leaves no file after %s', async (buttonName) => {
    const services = await openExportScreen();
    const resumeEncoder = stallEncoder(services);
    await pressButton('Export AAC mix');

    await pressButton(buttonName);
    resumeEncoder();
    await advanceTimers();

    expect(screen.getByText('Export cancelled')).toBeOnTheScreen();
    expect(listExportFiles(services)).toEqual([]);
  });

  it('says how much storage an export needs', async () => {
    const services = await openExportScreen();
    services.fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES);

    await pressExport();

    expect(screen.getByText(/needs at least 8.7 MB/)).toBeOnTheScreen();
  });

  it('exports on Try again after the encoder failed', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const services = await openExportScreen();
    jest.spyOn(services.mediaEncoder, 'finishFile').mockRejectedValueOnce(new Error('codec'));
    await pressExport();

    await pressExport('Try again');

    expect(services.shareSheet.sharedFiles).toHaveLength(1);
  });
});

describe('without Pro', () => {
  it.each([
    ['radio', /^WAV mix.*, Pro$/],
    ['radio', /^Stems.*, Pro$/],
    ['radio', /^Idea pack.*, Pro$/],
    ['switch', /^Master.*, Pro$/],
  ] as const)('opens the Paywall from the %s %s', async (role, name) => {
    await openExportScreen({}, await createFreeTierServices());

    await pressControl(role, name);

    expect(screen).toHavePathname('/paywall');
  });
});
