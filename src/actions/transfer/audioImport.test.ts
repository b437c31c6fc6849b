import { synthesizeBeat } from '@/dev/music/beat';
import { seekTo } from '@/src/actions/audio/playback';
import { getOpenIdea, undoEdit } from '@/src/actions/editor/editIdea';
import { closeIdea } from '@/src/actions/editor/openIdea';
import { encodeWav } from '@/test/utilities/encodedAudio';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { createConstant } from '@/test/utilities/renderedMix';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import {
  createIdeaFromImport,
  discardImport,
  importAudioOntoLane,
  pickAndImportAudio,
} from './audioImport';

const sampleWav = encodeWav([createConstant(0.25, 0.5)]);
const beatWav = encodeWav([synthesizeBeat({ bpm: 104, rootNote: 45 }, 'boomBap')]);

describe('a new idea', () => {
  async function launchWithImport(bytes: Uint8Array) {
    const { runtime, services } = await launchRuntime();
    services.filePicker.queueFile('beat.wav', bytes);
    await pickAndImportAudio(runtime);
    return { runtime, services };
  }

  it.each([
    ['the detected tempo', beatWav, undefined, 104],
    ['the tempo that the user set', beatWav, 52, 52],
    ['90 BPM without a steady beat', sampleWav, undefined, 90],
  ])('is saved with %s', async (_, bytes, bpm, expectedBpm) => {
    const { runtime, services } = await launchWithImport(bytes);

    const id = createIdeaFromImport(runtime, bpm);

    expect(readStoredIdeas(services)).toMatchObject([{ id, bpm: expectedBpm }]);
  });

  it('leaves no file outside its own directory', async () => {
    const { runtime, services } = await launchWithImport(sampleWav);

    const id = createIdeaFromImport(runtime)!;

    expect(services.fileSystem.listFileUris().filter((uri) => !uri.includes(id))).toEqual([]);
  });

  it('fails and leaves no file if storage is full when it is saved', async () => {
    const { runtime, services } = await launchWithImport(sampleWav);
    services.fileSystem.setAvailableBytes(0);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    createIdeaFromImport(runtime);

    expect(runtime.importStore.getState()).toMatchObject({
      message: expect.stringContaining('storage'),
    });
    expect(services.fileSystem.listFileUris()).toEqual([]);
  });

  it('keeps its ready import if the picker is cancelled', async () => {
    const { runtime } = await launchWithImport(sampleWav);

    await pickAndImportAudio(runtime);

    expect(runtime.importStore.getState().status).toBe('ready');
  });

  it("removes the picker's copy of a file that is not audio", async () => {
    const { runtime, services } = await launchWithImport(Buffer.from('Verse one'));

    expect(runtime.importStore.getState().status).toBe('failed');
    expect(services.fileSystem.listFileUris()).toEqual([]);
  });

  it('leaves no file if its ready import is discarded', async () => {
    const { runtime, services } = await launchWithImport(sampleWav);

    discardImport(runtime);

    expect(services.fileSystem.listFileUris()).toEqual([]);
  });
});

it.each([0, 0.05, 0.5, 1])('leaves no file if cancelled at progress %d', async (minProgress) => {
  const { runtime, services } = await launchRuntime();
  services.filePicker.queueFile('beat.wav', sampleWav);
  runtime.importStore.subscribe((state) => {
    if (state.status === 'importing' && (state.progress ?? 0) >= minProgress)
      discardImport(runtime);
  });

  await pickAndImportAudio(runtime);
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.importStore.getState()).toEqual({ status: 'idle' });
  expect(services.fileSystem.listFileUris()).toEqual([]);
});

it('resolves a cancelled import without waiting for the decoder', async () => {
  const { runtime, services } = await launchRuntime();
  services.filePicker.queueFile('beat.wav', sampleWav);
  jest.spyOn(services.audioDecoder, 'decodeFile').mockReturnValue(new Promise(() => {}));
  const result = pickAndImportAudio(runtime);
  await jest.advanceTimersByTimeAsync(0);

  discardImport(runtime);

  expect(await result).toBeNull();
});

describe('importAudioOntoLane', () => {
  it('saves a clip with the audio at the playhead', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea({ lanes: [{}, {}] });
    services.filePicker.queueFile('sample.wav', sampleWav);
    seekTo(runtime, 1.3);

    await importAudioOntoLane(runtime, idea.lanes[1].id);

    const [storedIdea] = readStoredIdeas(services);
    expect(storedIdea.clips).toMatchObject([{ laneId: idea.lanes[1].id, startSec: 1.3 }]);
    expect(readCoveredSamples(services, storedIdea, storedIdea.clips[0])[0]).toBe(0.25);
  });

  it.each([
    ['sets the tempo of an empty idea', [], 104],
    ['keeps the tempo of an idea with a clip', [{ samples: createConstant(0.1, 1) }], 120],
  ])('%s', async (_, clips, expectedBpm) => {
    const { runtime, services, idea } = await launchWithOpenIdea({ bpm: 120, lanes: [{ clips }] });
    services.filePicker.queueFile('beat.wav', beatWav);

    await importAudioOntoLane(runtime, idea.lanes[0].id);

    expect(getOpenIdea(runtime).bpm).toBe(expectedBpm);
  });

  it('is one undo step', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea({ bpm: 120 });
    services.filePicker.queueFile('beat.wav', beatWav);
    await importAudioOntoLane(runtime, idea.lanes[0].id);

    undoEdit(runtime);

    expect(getOpenIdea(runtime)).toMatchObject({ bpm: 120, clips: [] });
  });

  it('adds nothing if the idea is closed meanwhile', async () => {
    const { runtime, services, idea } = await launchWithOpenIdea();
    const fileUris = services.fileSystem.listFileUris();
    services.filePicker.queueFile('sample.wav', sampleWav);

    await Promise.all([
      importAudioOntoLane(runtime, idea.lanes[0].id),
      closeIdea(runtime, idea.id),
    ]);

    expect(services.fileSystem.listFileUris()).toEqual(fileUris);
  });
});
