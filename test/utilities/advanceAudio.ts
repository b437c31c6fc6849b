import { SAMPLE_RATE } from '@/common/limits';

import type { FakeServices } from '../fakes/createFakeServices';

export const IO_BUFFER_FRAME_COUNT = 256;

/**
 * Runs the fake audio hardware for `durationSec`, without running any timer. With `isStalled`, no
 * callback reaches the app in that time, as when the JavaScript thread is busy.
 */
export function advanceAudio(
  { audioOutput, microphone }: Pick<FakeServices, 'audioOutput' | 'microphone'>,
  durationSec: number,
  { isStalled = false } = {},
) {
  const frameCount = Math.round(durationSec * SAMPLE_RATE);
  for (let frame = 0; frame < frameCount; frame += IO_BUFFER_FRAME_COUNT) {
    audioOutput.playFrames(Math.min(IO_BUFFER_FRAME_COUNT, frameCount - frame));
    microphone.captureBuffers();
    if (isStalled) continue;
    audioOutput.deliverCallbacks();
    microphone.deliverCallbacks();
  }
}
