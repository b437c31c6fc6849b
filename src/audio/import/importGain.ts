import { SAMPLE_RATE } from '@/common/limits';
import { createStepControl, forEachBlock, type TaskControl } from '@/src/domain/tasks/blockTask';
import type { DecodedAudio } from '@/src/services/AudioDecoder';
import type { AudioDsp } from '@/src/services/AudioDsp';

import { downmixRange } from './downmix';

/** Under -3 dBFS, the peaks between the samples of music stay under full scale. */
const MAX_SAFE_SAMPLE_PEAK = 0.7;

async function measureTruePeak(
  audioDsp: AudioDsp,
  channels: Float32Array[],
  control: TaskControl,
): Promise<number> {
  const meter = audioDsp.createTruePeakMeter();
  try {
    await forEachBlock(channels[0]!.length, control, (startFrame, endFrame) => {
      const block = downmixRange(audioDsp, channels, startFrame, endFrame);
      meter.write({ left: block[0]!, right: block.at(-1)! });
    });
    return meter.finish();
  } finally {
    meter.dispose();
  }
}

/** Returns the highest gain, up to 1, at which the stored audio does not clip. */
export async function measureImportGain(
  audioDsp: AudioDsp,
  { channels, sampleRate }: DecodedAudio,
  control: TaskControl = {},
): Promise<number> {
  let peak = 0;
  await forEachBlock(channels[0]!.length, createStepControl(control, 0, 0.5), (start, end) => {
    const block = downmixRange(audioDsp, channels, start, end);
    peak = Math.max(peak, ...block.map((samples) => audioDsp.measurePeak(samples)));
  });
  // Resampling turns the peaks between samples into samples.
  if (sampleRate !== SAMPLE_RATE && peak > MAX_SAFE_SAMPLE_PEAK) {
    const truePeak = await measureTruePeak(audioDsp, channels, createStepControl(control, 0.5, 1));
    if (Number.isFinite(truePeak)) peak = Math.max(peak, truePeak);
  }
  return 1 / Math.max(1, peak);
}
