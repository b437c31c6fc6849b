import { getMedian } from '@/src/domain/getMedian';
import type { AudioDsp } from '@/src/services/AudioDsp';
import type { InputBuffer } from '@/src/services/Microphone';

// The accented click of `AudioDsp.addClick` is a sine with an exponential decay.
const CLICK_HALF_PERIOD_SEC = 1 / (2 * 1760);
const CLICK_DECAY_SEC = 0.0059;
/** The click's extrema over two time constants. */
const TAP_TIMES_SEC = Array.from(
  { length: 40 },
  (_, index) => (index + 0.5) * CLICK_HALF_PERIOD_SEC,
);
const FRAMES_PER_LEVEL = 16;
/** The peak of Gaussian noise is under 4 times its median level. */
const MIN_PROMINENCE = 6;

type ClickSearch = {
  /** From the start of the buffer to the start of the click. Null if no click stands out. */
  onsetSec: number | null;
  /** The median linear peak of the unfiltered signal. */
  noiseLevel: number;
};

/** A matched filter: its output peaks where a click starts, and other frequencies are attenuated. */
function correlateWithClick(
  audioDsp: AudioDsp,
  { samples, sampleRate }: InputBuffer,
): Float32Array {
  const tapFrames = TAP_TIMES_SEC.map((timeSec) => Math.round(timeSec * sampleRate));
  const frameCount = samples.length - tapFrames.at(-1)!;
  return audioDsp.mixChannels(
    tapFrames.map((frame) => samples.subarray(frame, frame + frameCount)),
    TAP_TIMES_SEC.map((timeSec, index) => (-1) ** index * Math.exp(-timeSec / CLICK_DECAY_SEC)),
  );
}

/** Returns the position and value of the signal's peak, and the median of its envelope. */
function measureEnvelope(
  audioDsp: AudioDsp,
  samples: Float32Array,
): { peakFrame: number; peak: number; median: number } {
  const peak = audioDsp.measurePeak(samples);
  // Normalising keeps the resolution of the 8-bit levels. The gain stays finite for silence.
  const pcm = audioDsp.encodePcm([samples], 1 / Math.max(peak, Number.EPSILON));
  const levels = audioDsp.computePeaks(pcm, FRAMES_PER_LEVEL);
  return {
    peakFrame: (levels.indexOf(255) + 0.5) * FRAMES_PER_LEVEL,
    peak,
    median: peak * (getMedian(levels) / 255) ** 2,
  };
}

/** Finds the one accented metronome click in `buffer`. */
export function findClick(audioDsp: AudioDsp, buffer: InputBuffer): ClickSearch {
  const { peakFrame, peak, median } = measureEnvelope(
    audioDsp,
    correlateWithClick(audioDsp, buffer),
  );
  return {
    onsetSec: peak > MIN_PROMINENCE * median ? peakFrame / buffer.sampleRate : null,
    noiseLevel: measureEnvelope(audioDsp, buffer.samples).median,
  };
}
