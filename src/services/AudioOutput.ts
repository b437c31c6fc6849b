/** Two channels of equal length at `SAMPLE_RATE`. */
export type StereoBlock = { left: Float32Array; right: Float32Array };

/** Scheduled blocks behind one gain stage. Frames count on the output's clock. */
export interface OutputStream {
  /** Copies `block`. `onEnded` does not depend on timers, so it also runs in the background. */
  scheduleBlock(block: StereoBlock, startFrame: number, onEnded: () => void): void;
  /** Ramps linearly. The gain is 1 until the first ramp starts. Ramps do not overlap. */
  rampGain(fromGain: number, toGain: number, startFrame: number, endFrame: number): void;
  /** Ends the stream at `frame`. No `onEnded` callback runs after this call. */
  stop(frame: number): void;
}

/** The stereo output at `SAMPLE_RATE`. It sums its streams. */
export interface AudioOutput {
  /** Starts the clock. After a route change it can start again from 0. */
  resume(): Promise<void>;
  /** Stops the clock and releases the hardware. */
  suspend(): Promise<void>;
  /** The clock: the time of the next frame that goes to the hardware. */
  getCurrentTimeSec(): number;
  createStream(): OutputStream;
  /** A timeout on the clock, so it also runs in the background. Returns its cancel function. */
  setClockTimeout(callback: () => void, delaySec: number): () => void;
}
