import type { StereoBlock } from './AudioOutput';

/** The mixer's unit of work, 5.8 ms. It is also the length of the ramp after a change. */
export const QUANTUM_FRAMES = 256;

/** A second-order filter: the weighted sum of its low-pass, band-pass and high-pass outputs. */
export type FilterSettings = {
  frequencyHz: number;
  q: number;
  lowGain: number;
  bandGain: number;
  highGain: number;
};

/** `thresholdDb` is an RMS level in dBFS. */
type DynamicsSettings = { thresholdDb: number; ratio: number; attackMs: number; releaseMs: number };

/** The processors of a preset, in signal order. */
export type EffectSettings = {
  filters: FilterSettings[];
  /** The makeup gain rises where the average level would drop by more than `maxLevelLossDb`. */
  compressor?: DynamicsSettings & { makeupDb: number; maxLevelLossDb: number };
  deEsser?: DynamicsSettings & { frequencyHz: number; q: number };
  /** The fraction `mix` of the signal is soft-clipped at an amplitude of `1 / drive`. */
  saturator?: { drive: number; mix: number };
  /** The decay times are for 60 dB, at low frequencies and at the Nyquist frequency. */
  reverb?: { preDelayMs: number; decaySec: number; highDecaySec: number; wetGainDb: number };
};

/** A gain that is linear between two different frames, and constant outside them. */
export type Fade = { zeroFrame: number; unityFrame: number };

/** Consecutive frames of an audio file. `startFrame` and `fades` count from the block's start. */
export type Segment = {
  pcm: Uint8Array;
  channelCount: number;
  startFrame: number;
  isReversed: boolean;
  gain: number;
  fades: Fade[];
};

/** What one lane plays in one block. */
export type LaneBlock = {
  /** Identifies the lane from one block to the next. */
  key: number;
  presetIndex: number;
  leftGain: number;
  rightGain: number;
  segments: Segment[];
};

/** The peaks are linear. `lanePeaks` is in the order of the lanes, before the master gain. */
type MixedBlock = StereoBlock & { lanePeaks: Float32Array; masterPeak: number };

/** Sums lanes through their presets, and ramps each gain or preset that differs from the last. */
export interface Mixer {
  /** `frameCount` is a multiple of `QUANTUM_FRAMES`. The next call overwrites the result. */
  mixBlock(frameCount: number, lanes: LaneBlock[], masterGain: number): MixedBlock;
  dispose(): void;
}
