import type { EffectSettings, Mixer } from './AudioMixer';
import type { StereoBlock } from './AudioOutput';
import type { BeatAnalyzer } from './BeatAnalyzer';

/** Converts one channel's sample rate. Output frame 0 is at the time of input frame 0. */
export interface Resampler {
  process(samples: Float32Array): Float32Array;
  /** Returns the remaining output, so that its total duration equals that of the input. */
  flush(): Float32Array;
  dispose(): void;
}

export type LimiterSettings = {
  inputGain: number;
  /** A linear peak. */
  ceiling: number;
  /** Whether `ceiling` also applies to the peaks between samples. */
  isTruePeak: boolean;
  releaseMs: number;
  /** Whether samples are clipped to `ceiling` before the limiter, which is louder and distorts. */
  hasClipper: boolean;
};

/** The shortest release that does not distort a bass of 43 Hz. */
export const CLEAN_RELEASE_MS = 50;
export const LIMITER_LOOKAHEAD_FRAMES = 256;

/** Output frame n is input frame n. It is available `LIMITER_LOOKAHEAD_FRAMES` of input later. */
export interface Limiter {
  /** Returns the number of frames that can be read. */
  write(block: StereoBlock): number;
  /** The next call overwrites the result. */
  read(frameCount: number): StereoBlock;
  dispose(): void;
}

/** Measures one value of a stream. Mono audio has a silent right channel. */
export interface StreamMeter {
  write(block: StereoBlock): void;
  finish(): number;
  dispose(): void;
}

export interface Hasher {
  write(bytes: Uint8Array): void;
  /** Returns the digest in lower-case hex. */
  finish(): string;
  dispose(): void;
}

/**
 * Every per-sample loop of the app. PCM is interleaved, signed, 24-bit and little-endian.
 * Arguments can be views of larger buffers, and the arrays that these methods return belong to the
 * caller.
 */
export interface AudioDsp {
  /** Returns the largest finite absolute sample value. */
  measurePeak(samples: Float32Array): number;
  /** Returns the sum of `channels[i] * gains[i]`. The channels have equal lengths. */
  mixChannels(channels: Float32Array[], gains: number[]): Float32Array;
  /** With equal rates, the output equals the input. */
  createResampler(sourceRate: number, targetRate: number): Resampler;
  /**
   * Scales one or two channels by `gain`, into `output` or a new array. Clamps to full scale;
   * non-finite samples become 0.
   */
  encodePcm(channels: Float32Array[], gain: number, output?: Uint8Array): Uint8Array;
  decodePcm(pcm: Uint8Array, channelCount: number): Float32Array[];
  /**
   * Returns `round(255 * sqrt(peak))` for each run of `samplesPerPeak` interleaved samples. The
   * last run can be shorter.
   */
  computePeaks(pcm: Uint8Array, samplesPerPeak: number): Uint8Array;
  /**
   * Adds the part of a metronome click that overlaps `block`, without exceeding full scale. The
   * click is at most 2,048 frames long and starts at `offsetFrames`, which can be negative.
   */
  addClick(block: StereoBlock, offsetFrames: number, isAccent: boolean): void;
  createMixer(presets: EffectSettings[]): Mixer;
  createLimiter(settings: LimiterSettings): Limiter;
  /** Measures ITU-R BS.1770 integrated loudness in LUFS, which is NaN if every block is gated. */
  createLoudnessMeter(): StreamMeter;
  /** Measures the linear true peak. */
  createTruePeakMeter(): StreamMeter;
  createBeatAnalyzer(channelCount: number): BeatAnalyzer;
  /** Returns the unsigned CRC-32 of a zip entry after `bytes`. `crc` is 0 for the first chunk. */
  updateCrc32(crc: number, bytes: Uint8Array): number;
  createMd5Hasher(): Hasher;
}
