import { seekTo } from '@/src/actions/audio/playback';
import { openIdea } from '@/src/actions/editor/openIdea';
import { createDraftIdea } from '@/src/actions/library/createIdea';
import { getFileSize } from '@/src/storage/files';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { collectKillStates, copyStorage, truncateFile } from '@/test/utilities/copyStorage';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream, recordTake } from '@/test/utilities/recordTake';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { startRecording } from './startRecording';

/** The transport's start delay, which the file holds before the take's start. */
const PRE_ROLL_FRAMES = 2205;
const MIN_CLIP_FRAMES = 2205;

const launchOnStorage = (fileSystem) => launchRuntime(createFakeServices({ fileSystem }));

function countWrittenTakeFrames(fileSystem) {
  const uri = fileSystem.listFileUris().find((fileUri) => fileUri.endsWith('.wav'));
  return uri ? Math.floor((getFileSize(fileSystem, uri) - 44) / 3) - PRE_ROLL_FRAMES : 0;
}

async function killDuringTake() {
  const { runtime, services, idea } = await launchWithOpenIdea();
  await startRecording(runtime, 0);
  advanceStream(services, 1);
  return { fileSystem: copyStorage(services.fileSystem), idea };
}

it('recovers every written frame, in its lane and position, after a kill at any write', async () => {
  const app = await launchWithOpenIdea({ lanes: [{}, { id: 'hook' }] });
  app.runtime.editorStore.setState({ selectedLaneId: 'hook' });
  seekTo(app.runtime, 7);
  app.services.microphone.signal = (timeSec) => timeSec;
  const killStates = collectKillStates(app.services.fileSystem);
  await recordTake(app, 0.4);

  expect(killStates.length).toBeGreaterThan(30);
  for (const fileSystem of killStates) {
    const frameCount = countWrittenTakeFrames(fileSystem);
    const { services } = await launchOnStorage(fileSystem);
    const [idea] = readStoredIdeas(services);
    const clips = idea.clips.map((clip) => {
      const samples = readCoveredSamples(services, idea, clip);
      return { ...clip, frameCount: samples.length, firstSample: samples[0] };
    });

    const expectedClip = {
      laneId: 'hook',
      startSec: 7,
      frameCount,
      firstSample: expect.closeTo(0.05, 5),
    };
    expect(clips).toMatchObject(frameCount >= MIN_CLIP_FRAMES ? [expectedClip] : []);
  }
});

it('creates the idea of a first take, or leaves nothing, after a kill at any write', async () => {
  const app = await launchRuntime();
  await openIdea(app.runtime, createDraftIdea(app.runtime, 93));
  const killStates = collectKillStates(app.services.fileSystem);
  await recordTake(app, 0.2);

  for (const fileSystem of killStates) {
    const hasTake = countWrittenTakeFrames(fileSystem) >= MIN_CLIP_FRAMES;
    const { runtime, services } = await launchOnStorage(fileSystem);

    expect(readStoredIdeas(services)).toMatchObject(hasTake ? [{ bpm: 93, takes: [{}] }] : []);
    expect(runtime.libraryStore.getState().unreadableIdeas).toEqual({});
  }
});

it('recovers every pass after a kill at any write that completes a loop recording', async () => {
  const app = await launchWithOpenIdea({ loopRegion: { startSec: 0, endSec: 0.5, enabled: true } });
  await startRecording(app.runtime, 0);
  advanceStream(app.services, 1.6);
  const killedStorage = copyStorage(app.services.fileSystem);
  const killStates = collectKillStates(killedStorage);
  await launchOnStorage(killedStorage);

  for (const fileSystem of killStates) {
    const { services } = await launchOnStorage(fileSystem);

    expect(readStoredIdeas(services)[0].takes).toHaveLength(3);
  }
});

it('reports the recovered idea', async () => {
  const { fileSystem, idea } = await killDuringTake();

  const { runtime } = await launchOnStorage(fileSystem);

  expect(runtime.libraryStore.getState().recoveredIdeaIds).toEqual([idea.id]);
});

it('recovers a take only once', async () => {
  const { fileSystem } = await killDuringTake();
  await launchOnStorage(fileSystem);

  const { services } = await launchOnStorage(fileSystem);

  expect(readStoredIdeas(services)[0].takes).toHaveLength(1);
});

it('reports nothing after a normal stop', async () => {
  const app = await launchWithOpenIdea();
  await recordTake(app, 1);

  const { runtime } = await launchOnStorage(app.services.fileSystem);

  expect(runtime.libraryStore.getState().recoveredIdeaIds).toEqual([]);
});

it('recovers a saved take whose manifest a power loss cut short', async () => {
  const app = await launchWithOpenIdea();
  await recordTake(app, 1);
  const { fileSystem } = app.services;
  truncateFile(
    fileSystem,
    fileSystem.listFileUris().find((uri) => uri.endsWith('idea.2.json')),
    100,
  );

  const { services } = await launchOnStorage(fileSystem);

  expect(readStoredIdeas(services)[0].takes).toHaveLength(1);
});
