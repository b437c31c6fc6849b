import { fireEvent, screen } from 'expo-router/testing-library';

import { overwriteManifest } from '@/dev/scenarios/damagedLibrary';
import { getAudioUri, getIdeaDirectory } from '@/src/storage/libraryLayout';

import { createFakeServices } from '../fakes/createFakeServices';
import { copyStorage } from '../utilities/copyStorage';
import { queueTextFile, queueToneFile, stallDecoder } from '../utilities/pickedFiles';
import {
  advanceTime,
  advanceTimers,
  pressButton,
  renderApp,
  restartApp,
} from '../utilities/renderApp';
import { createSineSignal, measurePeak, sampleSignal } from '../utilities/signals';
import { readStoredIdeas, storeIdea } from '../utilities/storedIdeas';

const ONE_SECOND = sampleSignal(createSineSignal(220, 0.5), 1);

/** Returns the services with the storage that a kill during a first take leaves. */
async function killDuringTake() {
  const services = await renderApp();
  await pressButton('Record now');
  await advanceTime(services, 1.5);
  return { ...services, fileSystem: copyStorage(services.fileSystem) };
}

describe('cards', () => {
  it('shows the empty state on a new install', async () => {
    await renderApp();
    expect(screen.getByText('No ideas yet — tap + to record')).toBeOnTheScreen();
  });

  it('shows the name, tempo, date, duration and tags of an idea', async () => {
    const services = createFakeServices();
    storeIdea(services, {
      name: 'Slow Burn',
      bpm: 78,
      createdAt: '2020-03-15T12:00:00.000Z',
      tags: ['hook', 'demo', 'rnb'],
      lanes: [{ clips: [{ samples: ONE_SECOND, startSec: 83 }] }],
    });
    await renderApp(services);
    expect(screen.getByRole('button', { name: /^Slow Burn/ })).toHaveTextContent(
      ['Slow Burn', '78 BPM · Mar 2020 · 1:24', '#hook', '#demo', '+1'].join(''),
    );
  });

  it('counts a second tag that does not fit beside the first', async () => {
    const services = createFakeServices();
    storeIdea(services, { name: 'Slow Burn', tags: ['needsabridge', 'demo'] });
    await renderApp(services);
    expect(screen.getByRole('button', { name: /^Slow Burn/ })).toHaveTextContent(
      /#needsabridge\+1$/,
    );
  });

  it('lists the newest idea first', async () => {
    const services = createFakeServices();
    storeIdea(services, { name: 'Song B', createdAt: '2020-02-01T12:00:00.000Z' });
    storeIdea(services, { name: 'Song C', createdAt: '2020-03-01T12:00:00.000Z' });
    storeIdea(services, { name: 'Song A', createdAt: '2020-01-01T12:00:00.000Z' });
    await renderApp(services);
    const names = screen.getAllByText(/^Song/).map((text) => text.props.children);
    expect(names).toEqual(['Song C', 'Song B', 'Song A']);
  });

  it('does not list a deleted idea', async () => {
    const services = createFakeServices();
    storeIdea(services, { deletedAt: new Date().toISOString() });
    await renderApp(services);
    expect(screen.getByText(/^No ideas yet/)).toBeOnTheScreen();
  });

  it('opens the editor on a tap', async () => {
    const services = createFakeServices();
    const idea = storeIdea(services);
    await renderApp(services);
    await pressButton(/^Night Drive/);
    expect(screen).toHavePathname(`/idea/${idea.id}`);
  });
});

describe('damage', () => {
  it.each([
    ['is cut short', '{"formatVersion":1,"idea":{', "This idea can't be opened"],
    ['has a newer format', '{"formatVersion":99}', 'Update Sixteens to open this'],
  ])('lists an idea whose manifest %s beside the others', async (_, manifest, expectedText) => {
    const services = createFakeServices();
    storeIdea(services, { name: 'Intact' });
    overwriteManifest(services.fileSystem, storeIdea(services), manifest);
    await renderApp(services);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByText('Intact')).toBeOnTheScreen();
  });

  it('marks an idea with a missing audio file', async () => {
    const services = createFakeServices();
    const { id, audioFiles } = storeIdea(services, {
      lanes: [{ clips: [{ samples: ONE_SECOND }] }],
    });
    const { fileSystem } = services;
    fileSystem.remove(getAudioUri(getIdeaDirectory(fileSystem, id), audioFiles[0]));
    await renderApp(services);
    expect(screen.getByRole('button', { name: /^Night Drive, Audio missing/ })).toBeOnTheScreen();
  });

  it('reports a take that was recovered after a kill, until that is dismissed', async () => {
    await restartApp(await killDuringTake());
    expect(screen.getByText('Take recovered')).toBeOnTheScreen();
    await pressButton('Dismiss');
    expect(screen.queryByText(/recovered/i)).toBeNull();
  });

  it('saves an unsaved idea on "Retry" once there is space', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const services = await killDuringTake();
    services.fileSystem.setAvailableBytes(0);
    await restartApp(services);
    services.fileSystem.setAvailableBytes(2 ** 30);
    await pressButton('Retry');
    expect(readStoredIdeas(services)).toHaveLength(1);
    expect(screen.queryByText("Changes aren't saved yet")).toBeNull();
  });
});

describe('microphone button', () => {
  it('records without a count-in', async () => {
    const services = await renderApp();
    await pressButton('Record now');
    await advanceTime(services, 1);
    expect(services.microphone.isCapturing).toBe(true);
    expect(measurePeak(services.audioOutput.getPlayedAudio().left)).toBe(0);
  });

  it('makes one idea with one take on a double tap', async () => {
    const services = await renderApp();
    const button = screen.getByRole('button', { name: 'Record now' });
    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime(services, 1.5);
    await pressButton('Stop recording');
    expect(readStoredIdeas(services).map((idea) => idea.takes.length)).toEqual([1]);
  });

  it('links to the system settings after the microphone is refused', async () => {
    const services = await renderApp();
    services.microphone.promptAnswer = 'denied';
    await pressButton('Record now');
    await pressButton('Open Settings');
    expect(screen).toHavePathname('/');
    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

describe('import button', () => {
  it('makes an idea from the picked file and opens it', async () => {
    const services = await renderApp();
    queueToneFile(services, 'sample.wav', 1);
    await pressButton('Import audio');
    const ideas = readStoredIdeas(services);
    expect(ideas).toMatchObject([{ audioFiles: [{ originalName: 'sample.wav', durationSec: 1 }] }]);
    expect(screen).toHavePathname(`/idea/${ideas[0].id}`);
  });

  it('leaves no file behind when the import is cancelled', async () => {
    const services = await renderApp();
    const resumeDecoder = stallDecoder(services);
    queueToneFile(services, 'sample.wav', 1);
    await pressButton('Import audio');
    await pressButton('Cancel');
    resumeDecoder();
    await advanceTimers();
    expect(screen.queryByText('Importing audio')).toBeNull();
    expect(services.fileSystem.listFileUris()).toEqual([]);
  });

  it('names the cause when the file is not audio', async () => {
    queueTextFile(await renderApp());
    await pressButton('Import audio');
    expect(screen.getByText(/isn't an audio file/)).toBeOnTheScreen();
  });
});

describe('returning to the feed', () => {
  it('works from an unknown route', async () => {
    await renderApp(createFakeServices(), '/unknown');
    await pressButton('Back to Ideas');
    expect(screen.getByRole('header', { name: 'Ideas' })).toBeOnTheScreen();
  });

  it('works after a screen throws', async () => {
    const spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest
        .spyOn(jest.requireActual('@/src/components/TempoControl'), 'TempoControl')
        .mockImplementation(() => {
          throw new Error('TempoControl failed to render');
        }),
    ];
    await renderApp();
    await pressButton('New idea');
    await pressButton('Back to Ideas');
    spies.forEach((spy) => spy.mockRestore());
    expect(screen.getByRole('header', { name: 'Ideas' })).toBeOnTheScreen();
  });
});
