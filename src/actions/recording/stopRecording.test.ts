import { handleForeground } from '@/src/actions/appLifecycle';
import { seekTo } from '@/src/actions/audio/playback';
import { closeIdea, openIdea } from '@/src/actions/editor/openIdea';
import { createDraftIdea } from '@/src/actions/library/createIdea';
import { STORAGE_RESERVE_BYTES } from '@/src/storage/files';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { HEADPHONES_ROUTE, SPEAKER_ROUTE } from '@/test/fakes/FakeAudioSession';
import { advanceAudio } from '@/test/utilities/advanceAudio';
import { launchRuntime, launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream, recordTake } from '@/test/utilities/recordTake';
import { readStoredIdeas } from '@/test/utilities/storedIdeas';

import { startRecording } from './startRecording';
import { stopRecording } from './stopRecording';

function readTakeDurationsSec(services) {
  return readStoredIdeas(services)[0].takes.map((take) => take.outSec - take.inSec);
}

async function recordForOneSecond() {
  const app = await launchWithOpenIdea();
  await startRecording(app.runtime, 0);
  advanceStream(app.services, 1);
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('trims the clip beneath a new take', async () => {
  const app = await launchWithOpenIdea();
  await recordTake(app, 3);
  seekTo(app.runtime, 1);

  await recordTake(app, 1);

  const startTimesSec = readStoredIdeas(app.services)[0].clips.map((clip) => clip.startSec);
  expect(startTimesSec.sort()).toEqual([0, 1, 2]);
});

it('saves the take when the idea is closed', async () => {
  const { runtime, services, idea } = await recordForOneSecond();

  await closeIdea(runtime, idea.id);

  expect(readTakeDurationsSec(services)).toEqual([expect.closeTo(1, 2)]);
});

it('releases the microphone when stopped while still starting', async () => {
  const { runtime, services } = await launchWithOpenIdea();

  await Promise.all([startRecording(runtime, 0), stopRecording(runtime)]);

  expect(services.microphone.isCapturing).toBe(false);
});

it.each([
  ['right after the start', 0.01, 0],
  ['during the count-in', 1.5, 1],
])('leaves no file behind when a draft stops %s', async (_moment, durationSec, countInBars) => {
  const app = await launchRuntime();
  await openIdea(app.runtime, createDraftIdea(app.runtime, 120));

  await recordTake(app, durationSec, countInBars);

  expect(app.services.fileSystem.listFileUris()).toEqual([]);
  expect(app.runtime.ideaRepository.listIdeaIds()).toEqual([]);
});

it.each([
  ['interrupted', (services) => services.audioSession.startCall()],
  ['routeChanged', (services) => services.audioSession.changeRoute(SPEAKER_ROUTE)],
  ['microphoneFailed', (services) => services.microphone.emitError(new Error('device lost'))],
])('saves the take and reports the problem %s', async (kind, causeProblem) => {
  const { runtime, services } = await recordForOneSecond();

  causeProblem(services);
  await jest.advanceTimersByTimeAsync(0);

  expect(readTakeDurationsSec(services)).toEqual([expect.closeTo(1, 2)]);
  expect(runtime.recordingStore.getState().problem).toEqual({ kind, hasTake: true });
});

it('keeps recording through a route event that leaves the output unchanged', async () => {
  const { runtime, services } = await recordForOneSecond();

  services.audioSession.changeRoute({ ...HEADPHONES_ROUTE });

  expect(runtime.recordingStore.getState().status).toBe('recording');
});

describe('full storage', () => {
  async function fillStorageDuringTake(availableBytes) {
    const app = await recordForOneSecond();
    app.services.fileSystem.setAvailableBytes(availableBytes);
    advanceAudio(app.services, 0.1);
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  it('stops at the reserve and saves the take', async () => {
    const { runtime, services } = await fillStorageDuringTake(STORAGE_RESERVE_BYTES);

    expect(runtime.recordingStore.getState().problem).toEqual({
      kind: 'storageFull',
      hasTake: true,
    });
    expect(readTakeDurationsSec(services)).toEqual([expect.closeTo(1, 1)]);
  });

  it('saves the take on returning to the app after space was freed', async () => {
    const { runtime, services } = await fillStorageDuringTake(1000);
    services.fileSystem.setAvailableBytes(2 ** 30);

    handleForeground(runtime);

    expect(readTakeDurationsSec(services)).toEqual([expect.closeTo(1, 1)]);
  });

  it('has the take after a restart on storage that is still full', async () => {
    const { services, idea } = await fillStorageDuringTake(1000);

    const { runtime } = await launchRuntime(createFakeServices(services));

    expect(runtime.libraryStore.getState().ideas[idea.id].takes).toHaveLength(1);
  });
});
