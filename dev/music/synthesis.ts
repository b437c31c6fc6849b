import { SAMPLE_RATE } from '@/common/limits';
import { toFrames } from '@/src/domain/units';

/** A tempo in 4/4 and a minor key. `rootNote` is a MIDI note number. */
export type Song = { bpm: number; rootNote: number };

/** A step is a sixteenth note. */
export const STEPS_PER_BAR = 16;

export function getStepSec(song: Song, stepCount: number): number {
  return (stepCount * 60) / song.bpm / 4;
}

export function getFrequencyHz(note: number): number {
  return 440 * 2 ** ((note - 69) / 12);
}

/** Returns a repeatable generator of numbers in `[0, 1)`: a linear congruential generator. */
export function createRandom(seed: number): () => number {
  let state = Math.imul(seed, 0x9e3779b1);
  return () => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return (state >>> 0) / 2 ** 32;
  };
}

export function createSilence(song: Song, barCount: number): Float32Array {
  return new Float32Array(toFrames(getStepSec(song, barCount * STEPS_PER_BAR)));
}

/** Samples `getSample`, with a short fade at both ends so that the sound does not click. */
export function renderSound(
  durationSec: number,
  getSample: (timeSec: number) => number,
): Float32Array {
  const samples = new Float32Array(toFrames(durationSec));
  for (let frame = 0; frame < samples.length; frame++) {
    const fadeGain = Math.min(1, frame / 32, (samples.length - frame) / 512);
    samples[frame] = fadeGain * getSample(frame / SAMPLE_RATE);
  }
  return samples;
}

/** Adds `sound` to `loop`. What passes the end wraps to the start, so the loop is seamless. */
export function mixSound(
  loop: Float32Array,
  sound: Float32Array,
  startSec: number,
  gain: number,
): void {
  const startFrame = toFrames(startSec);
  for (let frame = 0; frame < sound.length; frame++) {
    loop[(startFrame + frame) % loop.length]! += gain * sound[frame]!;
  }
}

/** Scales `samples` in place, and returns it. */
export function normalizePeak(samples: Float32Array, targetPeak: number): Float32Array {
  let peak = 0;
  for (let frame = 0; frame < samples.length; frame++) {
    peak = Math.max(peak, Math.abs(samples[frame]!));
  }
  for (let frame = 0; frame < samples.length; frame++) samples[frame]! *= targetPeak / peak;
  return samples;
}
