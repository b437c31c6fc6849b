import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';

import { redirectSystemPath } from '@/app/+native-intent';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createPackBytes, renderStoredIdea, storeSong } from '../utilities/archives';
import { encodeWav } from '../utilities/encodedAudio';
import { createFreeTierServices } from '../utilities/freeTier';
import { queueTextFile } from '../utilities/pickedFiles';
import { advanceTime, advanceTimers, pressButton, renderApp } from '../utilities/renderApp';
import { createSineSignal, sampleSignal } from '../utilities/signals';
import { readStoredIdeas } from '../utilities/storedIdeas';

const BEAT = encodeWav([sampleSignal(createSineSignal(220, 0.5), 0.5)]);
/** Reanimated registers the editor's frame callbacks in timers, which must run before it closes. */
const FRAME_MS = 17;
let pack: Uint8Array;

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createFakeServices();
  pack = await createPackBytes(services, storeSong(services));
});

/** Waits for the sender's share sheet, then starts a second phone whose picker has that file. */
async function moveToSecondPhone({ shareSheet }: FakeServices, initialUrl: string) {
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1), { timeout: 10_000 });
  screen.unmount();
  await advanceTimers();
  const receiver = await renderApp(createFakeServices(), initialUrl);
  receiver.filePicker.queueFile(shareSheet.sharedFiles[0].name, shareSheet.sharedFiles[0].bytes);
  return receiver;
}

async function sendFile(services: FakeServices, name: string, bytes: Uint8Array) {
  act(() => services.incomingFiles.sendFile(name, bytes));
  await advanceTimers();
}

async function waitForEditor(ideaName: string | RegExp) {
  await screen.findByRole('header', { name: ideaName });
  await advanceTimers(FRAME_MS);
  expect(screen.getByRole('button', { name: 'Close idea' })).toBeOnTheScreen();
}

describe('packs', () => {
  it('check 9: an exported pack opens on a second phone with the same lanes, clips and lyrics', async () => {
    const sender = createFakeServices();
    const song = storeSong(sender);
    await renderApp(sender, `/idea/${song.id}`);
    await pressButton('Export');
    fireEvent.press(await screen.findByRole('radio', { name: /^Idea pack/ }));
    await pressButton('Export idea pack');
    const receiver = await moveToSecondPhone(sender, '/');

    await pressButton(/^Import/);

    await waitForEditor('Night Drive');
    const [idea] = readStoredIdeas(receiver);
    const setIdeaId = (record) => ({ ...record, ideaId: idea.id });
    expect(idea.id).not.toBe(song.id);
    expect(idea).toMatchObject({
      lanes: song.lanes.map(setIdeaId),
      clips: song.clips,
      sections: song.sections.map(setIdeaId),
      lyricLines: song.lyricLines.map(setIdeaId),
    });
    expect(renderStoredIdea(receiver, idea).equals(renderStoredIdea(sender, song))).toBe(true);
  });

  it('says that a damaged pack cannot be opened', async () => {
    const services = await renderApp();
    services.filePicker.queueFile('Song.sixteens', pack.subarray(0, 5000));

    await pressButton(/^Import/);

    expect(await screen.findByText("This pack can't be opened")).toBeOnTheScreen();
  });

  it('adds no idea at the free limit', async () => {
    const services = await renderApp(await createFreeTierServices(3));
    await sendFile(services, 'Song.sixteens', pack);

    await pressButton('Close');

    expect(await screen.findByText(/^A pack opens as a new idea/)).toBeOnTheScreen();
    expect(readStoredIdeas(services)).toHaveLength(3);
  });

  it('opens the pack after a purchase at the free limit', async () => {
    const services = await renderApp(await createFreeTierServices(3));
    await sendFile(services, 'Song.sixteens', pack);

    await pressButton(/^Get Pro/);

    await waitForEditor(/^Night Drive/);
  });
});

describe('files from other apps', () => {
  it.each([
    ['content://messenger/item/7', true, '/'],
    ['file:///Inbox/Song.sixteens', false, null],
    ['sixteens://expo-sharing', false, null],
    ['sixteens://new-idea', false, 'sixteens://new-idea'],
  ])('routes %s (initial: %s) to %s', (path, initial, expectedPath) => {
    expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
  });

  it('opens a pack on a cold start', async () => {
    const services = createFakeServices();
    services.incomingFiles.sendFile('Shared file', pack);

    await renderApp(services);

    await waitForEditor('Night Drive');
  });

  it.each(['/', '/new-idea', '/backup'])(
    'starts an idea with a beat that arrives on %s',
    async (url) => {
      const services = await renderApp(createFakeServices(), url);

      await sendFile(services, 'beat.wav', BEAT);

      await waitForEditor(/^Idea \d/);
      expect(readStoredIdeas(services)).toMatchObject([
        { audioFiles: [{ originalName: 'beat.wav' }] },
      ]);
    },
  );

  it('opens several files in turn', async () => {
    const services = createFakeServices();
    services.incomingFiles.sendFile('beat.wav', BEAT);
    services.incomingFiles.sendFile('Song.sixteens', pack);

    await renderApp(services);

    await waitForEditor('Night Drive');
    expect(readStoredIdeas(services)).toHaveLength(2);
  });

  it('waits for a running take to end', async () => {
    const services = await renderApp();
    await pressButton('Record now');
    await advanceTime(services, 0.5);

    await sendFile(services, 'Song.sixteens', pack);
    await advanceTime(services, 1.5);
    fireEvent.press(screen.getByRole('button', { name: 'Stop recording' }));
    await advanceTimers(FRAME_MS);

    await waitForEditor('Night Drive');
    const recordedIdea = readStoredIdeas(services).find(({ name }) => name !== 'Night Drive');
    expect(recordedIdea.audioFiles[0].durationSec).toBeGreaterThan(1.5);
  });
});

describe('Backup screen', () => {
  it('moves the library to a second phone', async () => {
    const sender = createFakeServices();
    storeSong(sender);
    await renderApp(sender, '/backup');
    await pressButton(/^Create zip/);
    const receiver = await moveToSecondPhone(sender, '/backup');

    await pressButton(/^Import zip/);
    await pressButton('Restore');

    expect(await screen.findByText('1 idea restored')).toBeOnTheScreen();
    expect(readStoredIdeas(receiver)).toEqual(readStoredIdeas(sender));
  });

  it('has nothing to zip on a new install', async () => {
    await renderApp(createFakeServices(), '/backup');

    expect(screen.getByRole('button', { name: /^Create zip/ })).toBeDisabled();
  });

  it.each([
    ['a pack', () => pack, 'Night Drive'],
    ['audio', () => BEAT, /^Idea \d/],
  ])('recognises %s by its content', async (_title, getBytes, expectedName) => {
    const services = await renderApp(createFakeServices(), '/backup');
    services.filePicker.queueFile('backup.zip', getBytes());

    await pressButton(/^Import zip/);

    await waitForEditor(expectedName);
  });

  it('says that another file is no backup', async () => {
    queueTextFile(await renderApp(createFakeServices(), '/backup'));

    await pressButton(/^Import zip/);

    expect(await screen.findByText("This backup can't be opened")).toBeOnTheScreen();
  });
});
