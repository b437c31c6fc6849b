import { SAMPLE_RATE } from '@/common/limits';
import { startRecording } from '@/src/actions/recording/startRecording';
import { stopRecording } from '@/src/actions/recording/stopRecording';
import type { CountInBars } from '@/src/domain/settings';
import type { Runtime } from '@/src/state/runtime';

import type { FakeServices } from '../fakes/createFakeServices';
import { advanceAudio } from './advanceAudio';

type App = { runtime: Runtime; services: FakeServices };

/** Runs the hardware until `durationSec` of the latest stream has played. */
export function advanceStream(services: FakeServices, durationSec: number) {
  const { streamStartFrames, clockFrame } = services.audioOutput;
  advanceAudio(services, (streamStartFrames.at(-1)! - clockFrame) / SAMPLE_RATE + durationSec);
}

/** Records on the open idea. `durationSec` includes the count-in. */
export async function recordTake(
  { runtime, services }: App,
  durationSec: number,
  countInBars: CountInBars = 0,
) {
  await startRecording(runtime, countInBars);
  advanceStream(services, durationSec);
  await stopRecording(runtime);
}

/** Feeds the left output channel into the microphone, `latencySec` later. */
export function connectLoopback({ audioOutput, microphone }: FakeServices, latencySec: number) {
  const { round } = Math;
  microphone.signal = (timeSec) =>
    audioOutput.getPlayedSample(round((timeSec - latencySec) * SAMPLE_RATE));
}
