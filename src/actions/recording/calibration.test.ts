import { toggleMetronome } from '@/src/actions/audio/playback';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { SPEAKER_ROUTE } from '@/test/fakes/FakeAudioSession';
import { advanceAudio, IO_BUFFER_FRAME_COUNT } from '@/test/utilities/advanceAudio';
import { flushPromises } from '@/test/utilities/flushPromises';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { connectNoisyLoopback, UNREPORTED_ROUTE } from '@/test/utilities/noisyLoopback';
import { connectLoopback, recordTake } from '@/test/utilities/recordTake';
import { findOnsetFrames } from '@/test/utilities/signals';
import { readCoveredSamples, readStoredIdeas } from '@/test/utilities/storedIdeas';

import { calibrateRoute, resetCalibration } from './calibration';
import { startRecording } from './startRecording';
import { updateVocalTiming } from './vocalTiming';

function launchApp() {
  const services = createFakeServices();
  services.audioSession.route = UNREPORTED_ROUTE;
  return launchWithOpenIdea({ bpm: 120 }, services);
}

async function runCalibration(
  { runtime, services },
  runHardware = () => advanceAudio(services, 7),
) {
  const completion = calibrateRoute(runtime);
  await flushPromises();
  runHardware();
  await completion;
  return runtime.calibrationStore.getState().outcome;
}

/** Records the metronome, and returns how many frames after the grid its second beat is. */
async function measureGridErrorFrames(app) {
  toggleMetronome(app.runtime);
  await recordTake(app, 1.25);
  const [idea] = readStoredIdeas(app.services);
  const samples = readCoveredSamples(app.services, idea, idea.takes[0]);
  return findOnsetFrames(samples.subarray(11_025), 0.04)[0] - 11_025;
}

it.each([
  [0.01, 44_100],
  [0.087, 48_000],
  [0.233, 16_000],
  [0.4, 48_000],
])(
  'puts a take within one I/O buffer of the grid with %d s of unreported latency at %d Hz',
  async (latencySec, sampleRate) => {
    const app = await launchApp();
    connectNoisyLoopback(app.services, latencySec);
    app.services.microphone.sampleRate = sampleRate;
    let bufferIndex = 0;
    app.services.microphone.getDeliveryDelaySec = () => [0.08, 0.04, 0.01, 0][bufferIndex++ % 4];

    await runCalibration(app);

    expect(Math.abs(await measureGridErrorFrames(app))).toBeLessThanOrEqual(IO_BUFFER_FRAME_COUNT);
  },
);

it('measures clicks whose peak is only three times that of the noise', async () => {
  const app = await launchApp();
  connectNoisyLoopback(app.services, 0.15, { gain: 0.01, noiseAmplitude: 0.002 });

  expect((await runCalibration(app)).roundTripSec).toBeCloseTo(0.15, 3);
});

it.each([
  ['noisy', 'loud noise', { gain: 0.02, noiseAmplitude: 0.2 }],
  ['tooQuiet', 'quiet noise without clicks', { gain: 0, noiseAmplitude: 0.001 }],
  ['tooQuiet', 'zeros', { gain: 0, noiseAmplitude: 0 }],
])('fails as %s for %s', async (failure, _description, levels) => {
  const app = await launchApp();
  connectNoisyLoopback(app.services, 0.1, levels);

  expect(await runCalibration(app)).toEqual({ kind: 'failed', failure });
});

it('fails as inconsistent when the latency drifts', async () => {
  const app = await launchApp();
  connectLoopback(app.services, 0.1);
  const { signal } = app.services.microphone;
  app.services.microphone.signal = (timeSec) => signal(timeSec - 0.02 * Math.floor(timeSec));

  expect((await runCalibration(app)).failure).toBe('inconsistent');
});

it('does not take a late click for the next one', async () => {
  const app = await launchApp();
  connectLoopback(app.services, 0.9);

  expect((await runCalibration(app)).kind).toBe('failed');
});

it.each([
  ['interrupted', (audioSession) => audioSession.startCall()],
  ['routeChanged', (audioSession) => audioSession.changeRoute(SPEAKER_ROUTE)],
])('fails as %s on that event', async (failure, raiseEvent) => {
  const app = await launchApp();

  const outcome = await runCalibration(app, () => raiseEvent(app.services.audioSession));

  expect(outcome).toEqual({ kind: 'failed', failure });
});

it('times out when the microphone delivers no buffer', async () => {
  const app = await launchApp();
  app.services.microphone.getDeliveryDelaySec = () => 60;

  const outcome = await runCalibration(app, () => advanceAudio(app.services, 10.1));

  expect(outcome.failure).toBe('microphoneFailed');
});

it('keeps the previous timing after a failure', async () => {
  const app = await launchApp();
  updateVocalTiming(app.runtime, UNREPORTED_ROUTE, { roundTripSec: 0.2, offsetMs: 10 });
  const { vocalTimings } = app.runtime.settingsStore.getState();

  await runCalibration(app, () => app.services.audioSession.startCall());

  expect(app.runtime.settingsStore.getState().vocalTimings).toEqual(vocalTimings);
});

it('releases the microphone when cancelled while still starting', async () => {
  const { runtime, services } = await launchApp();
  void calibrateRoute(runtime);

  await resetCalibration(runtime);

  expect(services.microphone.isCapturing).toBe(false);
});

it('starts no take during a calibration', async () => {
  const { runtime } = await launchApp();
  void calibrateRoute(runtime);

  await startRecording(runtime);

  expect(runtime.recordingStore.getState()).toMatchObject({ status: 'idle', problem: null });
});

it('moves a take later by a positive manual offset', async () => {
  const app = await launchApp();
  connectLoopback(app.services, 0.1);
  updateVocalTiming(app.runtime, UNREPORTED_ROUTE, { roundTripSec: 0.1, offsetMs: 40 });

  expect((await measureGridErrorFrames(app)) / 44_100).toBeCloseTo(0.04, 3);
});

it('uses a typical round trip of 250 ms on Bluetooth before calibration', async () => {
  const app = await launchApp();
  app.services.audioSession.changeRoute({ ...UNREPORTED_ROUTE, outputKind: 'bluetooth' });
  connectLoopback(app.services, 0.25);

  expect(Math.abs(await measureGridErrorFrames(app))).toBeLessThanOrEqual(IO_BUFFER_FRAME_COUNT);
});
