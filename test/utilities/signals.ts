import { SAMPLE_RATE } from '@/common/limits';

// Jest resolves globals slowly, so the per-sample loops use these local bindings.
const { abs, max, sin, sqrt, PI } = Math;

export type Signal = (timeSec: number) => number;

export function createSineSignal(frequencyHz: number, amplitude: number): Signal {
  return (timeSec) => amplitude * sin(2 * PI * frequencyHz * timeSec);
}

export function sampleSignal(signal: Signal, durationSec: number, sampleRate = SAMPLE_RATE) {
  const samples = new Float32Array(Math.round(durationSec * sampleRate));
  return samples.map((_, index) => signal(index / sampleRate));
}

export function measurePeak(samples: Float32Array) {
  return samples.reduce((peak, sample) => max(peak, abs(sample)), 0);
}

export function measureRms(samples: Float32Array) {
  return sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

/** The largest difference between neighbouring samples. A click makes it large. */
export function measureMaxStep(samples: Float32Array) {
  return measureMaxDifference(samples.subarray(1), samples);
}

/** The largest difference between two signals, over the length of the first. */
export function measureMaxDifference(samples: Float32Array, otherSamples: Float32Array) {
  return measurePeak(samples.map((sample, index) => sample - otherSamples[index]));
}

/** The frequency of a pure tone, from its rising zero crossings. */
export function measureFrequencyHz(samples: Float32Array, sampleRate = SAMPLE_RATE) {
  const crossings: number[] = [];
  samples.forEach(
    (sample, index) => sample >= 0 && samples[index - 1] < 0 && crossings.push(index),
  );
  return ((crossings.length - 1) * sampleRate) / (crossings.at(-1)! - crossings[0]);
}

/** The frames at which the signal exceeds `threshold` after at least 50 ms below it. */
export function findOnsetFrames(samples: Float32Array, threshold = 0.001) {
  const minGapFrames = 0.05 * SAMPLE_RATE;
  const onsetFrames: number[] = [];
  let lastLoudFrame = -Infinity;
  samples.forEach((sample, frame) => {
    if (abs(sample) <= threshold) return;
    if (frame - lastLoudFrame > minGapFrames) onsetFrames.push(frame);
    lastLoudFrame = frame;
  });
  return onsetFrames;
}
