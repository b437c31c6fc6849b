import { startPlayback } from '@/src/actions/audio/playback';
import { joinUri } from '@/src/services/FileSystem';
import { createRuntime } from '@/src/state/runtime';
import { readBytes, writeText } from '@/src/storage/files';
import { getAudioUri, getIdeaDirectory, getPeaksUri } from '@/src/storage/libraryLayout';
import { loadPeaks } from '@/src/storage/loadPeaks';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { collectKillStates, copyStorage, truncateFile } from '@/test/utilities/copyStorage';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream } from '@/test/utilities/recordTake';
import { sampleSignal } from '@/test/utilities/signals';
import { readStoredIdeas, storeIdea } from '@/test/utilities/storedIdeas';

import { loadLibrary } from './loadLibrary';
import { updateIdea } from './updateIdea';

const TWO_LANES = [0.25, 0.125].map((value) => ({
  clips: [{ samples: sampleSignal(() => value, 1) }],
}));

const getManifestUri = ({ fileSystem }, idea, revision) =>
  joinUri(getIdeaDirectory(fileSystem, idea.id), `idea.${revision}.json`);
const renameIdea = (runtime, { id }, name) =>
  updateIdea(runtime, id, (idea) => ({ ...idea, name }));

async function playMiddleSample(services, idea) {
  const { runtime } = await launchRuntime(services);
  await startPlayback(runtime, idea.id);
  advanceStream(services, 0.6);
  return services.audioOutput.getLatestStreamAudio().left[22_050];
}

describe('saving', () => {
  it('keeps the two newest revisions', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea();

    ['A', 'B', 'C'].forEach((name) => renameIdea(runtime, idea, name));

    expect(services.fileSystem.listFileUris()).toEqual(
      [3, 4].map((revision) => getManifestUri(services, idea, revision)),
    );
  });

  it('leaves the old or the new value after a kill at any write', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea();
    renameIdea(runtime, idea, 'Old');
    const killStates = collectKillStates(services.fileSystem);

    renameIdea(runtime, idea, 'New');

    const names = killStates.map((fileSystem) => readStoredIdeas({ fileSystem })[0].name);
    expect([...new Set(names)]).toEqual(['Old', 'New']);
  });

  it('keeps the last valid revision when the one after it is cut short', async () => {
    const services = createFakeServices();
    const idea = storeIdea(services);
    writeText(services.fileSystem, getManifestUri(services, idea, 2), '{"formatVer');
    const { runtime } = await launchRuntime(services);

    renameIdea(runtime, idea, 'New');

    expect(services.fileSystem.exists(getManifestUri(services, idea, 1))).toBe(true);
  });

  it('keeps a rename when a task that started earlier finishes', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea();
    const task = Promise.resolve('Berlin').then((placeName) =>
      updateIdea(runtime, idea.id, (current) => ({ ...current, placeName })),
    );

    renameIdea(runtime, idea, 'New');
    await task;

    expect(readStoredIdeas(services)).toMatchObject([{ name: 'New', placeName: 'Berlin' }]);
  });
});

describe('loading', () => {
  it('opens the previous revision when the newest is cut short', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea({ name: 'Old' });
    renameIdea(runtime, idea, 'New');

    truncateFile(services.fileSystem, getManifestUri(services, idea, 2), 200);

    expect(readStoredIdeas(services)).toMatchObject([{ name: 'Old' }]);
  });

  describe.each([
    ['invalid', 'not JSON'],
    ['newerFormat', '{"formatVersion":2,"song":{}}'],
  ])('with an idea that is unreadable (%s)', (expectedReason, manifestText) => {
    function storeUnreadableIdea() {
      const services = createFakeServices();
      const idea = storeIdea(services, { lanes: TWO_LANES });
      writeText(services.fileSystem, getManifestUri(services, idea, 1), manifestText);
      return { services, idea };
    }

    it('reports it and opens the others', async () => {
      const { services, idea } = storeUnreadableIdea();
      const otherIdea = storeIdea(services);

      const { runtime } = await launchRuntime(services);

      const { ideas, unreadableIdeas } = runtime.libraryStore.getState();
      expect(ideas).toEqual({ [otherIdea.id]: otherIdea });
      expect(unreadableIdeas).toEqual({ [idea.id]: expectedReason });
    });

    it('changes no file', async () => {
      const { services } = storeUnreadableIdea();
      services.fileSystem.onChange = jest.fn();

      await launchRuntime(services);

      expect(services.fileSystem.onChange).not.toHaveBeenCalled();
    });
  });

  it('does not fall back from a newer format to an older revision', async () => {
    const services = createFakeServices();
    const idea = storeIdea(services);
    writeText(services.fileSystem, getManifestUri(services, idea, 2), '{"formatVersion":2}');

    const { runtime } = await launchRuntime(services);

    expect(runtime.libraryStore.getState().unreadableIdeas).toEqual({ [idea.id]: 'newerFormat' });
  });

  it('plays the other lanes when an audio file is missing', async () => {
    const services = createFakeServices();
    const idea = storeIdea(services, { lanes: TWO_LANES });

    services.fileSystem.remove(
      getAudioUri(getIdeaDirectory(services.fileSystem, idea.id), idea.audioFiles[0]),
    );

    expect(await playMiddleSample(services, idea)).toBeCloseTo(0.125, 4);
  });

  it("plays after the app's directory moved and the cache was emptied", async () => {
    const services = createFakeServices();
    const idea = storeIdea(services, { lanes: TWO_LANES });

    const fileSystem = copyStorage(services.fileSystem, 'memory://updated-app');

    expect(await playMiddleSample(createFakeServices({ fileSystem }), idea)).toBeCloseTo(0.375, 4);
  });

  it('computes the peaks again when their file is cut short', () => {
    const services = createFakeServices();
    const { id, audioFiles } = storeIdea(services, { lanes: TWO_LANES });
    const directory = getIdeaDirectory(services.fileSystem, id);
    const expectedPeaks = readBytes(services.fileSystem, getPeaksUri(directory, audioFiles[0]));

    truncateFile(services.fileSystem, getPeaksUri(directory, audioFiles[0]), 10);

    expect(loadPeaks(services, directory, audioFiles[0])).toEqual(expectedPeaks);
  });

  it('loads the newest ideas first', () => {
    jest.useFakeTimers();
    const services = createFakeServices();
    const ideas = Array.from({ length: 20 }, (_, index) =>
      storeIdea(services, { createdAt: new Date(2027, 0, 1 + index).toISOString() }),
    );
    const runtime = createRuntime(services);

    void loadLibrary(runtime);

    expect(Object.values(runtime.libraryStore.getState().ideas)).toEqual(
      ideas.slice(-10).reverse(),
    );
  });
});

it('loads the ideas when a temporary file cannot be removed', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const services = createFakeServices();
  const { id } = storeIdea(services);
  jest.spyOn(services.fileSystem, 'remove').mockImplementation(() => {
    throw new Error('EBUSY');
  });

  const { runtime } = await launchRuntime(services);

  expect(Object.keys(runtime.libraryStore.getState().ideas)).toEqual([id]);
});
