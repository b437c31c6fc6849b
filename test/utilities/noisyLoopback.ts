import { createRandom } from '@/dev/music/synthesis';

import type { FakeServices } from '../fakes/createFakeServices';
import { HEADPHONES_ROUTE } from '../fakes/FakeAudioSession';
import { connectLoopback } from './recordTake';

export const UNREPORTED_ROUTE = {
  ...HEADPHONES_ROUTE,
  inputLatencySec: null,
  outputLatencySec: null,
};

/** Feeds the output into the microphone with white noise and one echo, 9 ms later at half the level. */
export function connectNoisyLoopback(
  services: FakeServices,
  latencySec: number,
  { gain = 0.2, noiseAmplitude = 0.01 } = {},
) {
  connectLoopback(services, latencySec);
  const { signal } = services.microphone;
  const getRandom = createRandom(16);
  services.microphone.signal = (timeSec) =>
    gain * (signal(timeSec) + signal(timeSec - 0.009) / 2) + noiseAmplitude * (2 * getRandom() - 1);
}
