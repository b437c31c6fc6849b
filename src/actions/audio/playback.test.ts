import { editIdea } from '@/src/actions/editor/editIdea';
import { HEADPHONES_ROUTE, SPEAKER_ROUTE } from '@/test/fakes/FakeAudioSession';
import { advanceAudio } from '@/test/utilities/advanceAudio';
import { launchWithOpenIdea } from '@/test/utilities/launchRuntime';
import { advanceStream } from '@/test/utilities/recordTake';
import { changeLanes } from '@/test/utilities/renderedMix';
import {
  findOnsetFrames,
  measureMaxDifference,
  measureMaxStep,
  measurePeak,
  sampleSignal,
} from '@/test/utilities/signals';

import { getPlayheadSec, pausePlayback, seekTo, startPlayback, toggleMetronome } from './playback';

/** Each sample is a tenth of its position in seconds. */
const RAMP = sampleSignal((timeSec) => timeSec / 10, 6);

async function playRamp(fields = {}) {
  const app = await launchWithOpenIdea({ lanes: [{ clips: [{ samples: RAMP }] }], ...fields });
  await startPlayback(app.runtime, app.idea.id);
  const [startFrame] = app.services.audioOutput.streamStartFrames;
  const getOutput = (startSec = 0) =>
    app.services.audioOutput.getPlayedAudio(startFrame + Math.round(startSec * 44_100)).left;
  return { ...app, getOutput };
}

const muteLanes = (idea) => changeLanes(idea, { muted: true });

it('sends the samples of the idea to the output without running a timer', async () => {
  const { services, getOutput } = await playRamp();

  advanceStream(services, 4);

  expect(measureMaxDifference(getOutput(), RAMP)).toBeLessThan(1e-6);
});

it('resumes from the position of the pause', async () => {
  const { runtime, services, idea } = await playRamp();
  advanceStream(services, 2);
  pausePlayback(runtime);
  advanceAudio(services, 1);

  await startPlayback(runtime, idea.id);
  advanceStream(services, 1.1);

  expect(services.audioOutput.getLatestStreamAudio().left[44_100]).toBeCloseTo(0.3, 5);
});

it('fades out on pause', async () => {
  const { runtime, services, getOutput } = await playRamp();
  advanceStream(services, 3);

  pausePlayback(runtime);
  advanceAudio(services, 0.5);

  expect(measurePeak(getOutput(3.05))).toBe(0);
  expect(measureMaxStep(getOutput())).toBeLessThan(0.002);
});

it('continues from the new position after a seek', async () => {
  const { runtime, services } = await playRamp();
  advanceStream(services, 1);

  seekTo(runtime, 4);
  advanceStream(services, 1.1);

  expect(services.audioOutput.getLatestStreamAudio().left[44_100]).toBeCloseTo(0.5, 5);
});

it('stops at the end of the idea', async () => {
  const { runtime, services } = await playRamp();

  advanceStream(services, 6.2);

  expect(runtime.playbackStore.getState()).toMatchObject({ isPlaying: false, positionSec: 6 });
});

it('stays on the clock after an underrun', async () => {
  const { services, getOutput } = await playRamp();

  advanceAudio(services, 3, { isStalled: true });
  advanceAudio(services, 2);

  expect(measureMaxDifference(getOutput(4), RAMP.subarray(4 * 44_100))).toBeLessThan(1e-6);
});

it('lengthens the short queue after an underrun', async () => {
  const { runtime, services } = await playRamp();
  runtime.transport.setInteractive(true);
  advanceAudio(services, 2, { isStalled: true });
  advanceAudio(services, 1);

  advanceAudio(services, 0.2, { isStalled: true });
  advanceAudio(services, 1);

  expect(services.audioOutput.streamStartFrames).toHaveLength(2);
});

it.each([true, false])(
  'makes an edit audible within 200 ms (isInteractive: %s)',
  async (isInteractive) => {
    const { runtime, services, getOutput } = await playRamp();
    runtime.transport.setInteractive(isInteractive);
    advanceStream(services, 3);

    editIdea(runtime, muteLanes);
    advanceAudio(services, 1);

    expect(measurePeak(getOutput(3.2))).toBe(0);
  },
);

it('repeats the loop region without drift', async () => {
  const { services, getOutput } = await playRamp({
    loopRegion: { startSec: 1, endSec: 1.3, enabled: true },
  });

  advanceStream(services, 7.2);

  expect(getOutput(1 + 20 * 0.3 + 0.1)[0]).toBeCloseTo(0.11, 6);
});

it('stays continuous when the loop is switched off', async () => {
  const { runtime, services, getOutput } = await playRamp({
    loopRegion: { startSec: 0, endSec: 2, enabled: true },
  });
  advanceStream(services, 1);

  editIdea(runtime, (idea) => ({ ...idea, loopRegion: null }));
  advanceAudio(services, 2);

  expect(measureMaxDifference(getOutput(), RAMP)).toBeLessThan(1e-6);
});

it('shows the position that is heard, after the output latency', async () => {
  const { runtime, services, idea } = await launchWithOpenIdea({
    lanes: [{ clips: [{ samples: RAMP }] }],
  });
  services.audioSession.route = { ...HEADPHONES_ROUTE, outputLatencySec: 0.25 };

  await startPlayback(runtime, idea.id);
  advanceStream(services, 1);

  expect(getPlayheadSec(runtime)).toBe(0.75);
});

it('clicks on every beat while the metronome is on', async () => {
  const { runtime, services, idea } = await launchWithOpenIdea({
    bpm: 100,
    lanes: [{ muted: true, clips: [{ samples: RAMP }] }],
  });
  toggleMetronome(runtime);

  await startPlayback(runtime, idea.id);
  advanceStream(services, 2);

  const clickFrames = findOnsetFrames(services.audioOutput.getLatestStreamAudio().left);
  expect(clickFrames).toEqual(
    [0, 26_460, 52_920, 79_380].map((frame) => expect.closeTo(frame, -1)),
  );
});

it.each([
  ['a call comes', (audioSession) => audioSession.startCall()],
  ['the headphones are unplugged', (audioSession) => audioSession.changeRoute(SPEAKER_ROUTE)],
])('pauses when %s', async (_event, raiseEvent) => {
  const { runtime, services } = await playRamp();
  advanceStream(services, 1);

  raiseEvent(services.audioSession);

  expect(runtime.playbackStore.getState()).toMatchObject({ isPlaying: false, positionSec: 1 });
});

it('releases the audio session after a pause', async () => {
  const { runtime, services } = await playRamp();

  pausePlayback(runtime);
  await jest.runOnlyPendingTimersAsync();

  expect(services.audioSession.mode).toBeNull();
});
