import { SAMPLE_RATE } from '@/common/limits';
import type { AudioOutput, OutputStream, StereoBlock } from '@/src/services/AudioOutput';

type ScheduledBlock = StereoBlock & { startFrame: number; onEnded: () => void };
type Ramp = { fromGain: number; toGain: number; startFrame: number; endFrame: number };

class FakeOutputStream implements OutputStream {
  stopFrame = Infinity;
  private blocks: ScheduledBlock[] = [];
  private readonly ramps: Ramp[] = [];

  constructor(private readonly getClockFrame: () => number) {}

  scheduleBlock({ left, right }: StereoBlock, startFrame: number, onEnded: () => void) {
    // As in Web Audio, a block that is scheduled in the past plays late.
    const actualFrame = Math.max(startFrame, this.getClockFrame());
    this.blocks.push({
      left: left.slice(),
      right: right.slice(),
      startFrame: actualFrame,
      onEnded,
    });
  }

  rampGain(fromGain: number, toGain: number, startFrame: number, endFrame: number) {
    this.ramps.push({ fromGain, toGain, startFrame, endFrame });
  }

  stop(frame: number) {
    this.stopFrame = frame;
  }

  mixInto(output: StereoBlock, startFrame: number, endFrame: number) {
    for (const block of this.blocks) {
      const toFrame = Math.min(endFrame, block.startFrame + block.left.length, this.stopFrame);
      for (let frame = Math.max(startFrame, block.startFrame); frame < toFrame; frame++) {
        const gain = this.getGain(frame);
        output.left[frame] += gain * block.left[frame - block.startFrame];
        output.right[frame] += gain * block.right[frame - block.startFrame];
      }
    }
  }

  notifyEndedBlocks() {
    const hasEnded = (block: ScheduledBlock) =>
      block.startFrame + block.left.length <= this.getClockFrame();
    const endedBlocks = this.blocks.filter(hasEnded);
    this.blocks = this.blocks.filter((block) => !hasEnded(block));
    for (const block of endedBlocks) if (this.stopFrame === Infinity) block.onEnded();
  }

  private getGain(frame: number) {
    let gain = 1;
    for (const { fromGain, toGain, startFrame, endFrame } of this.ramps) {
      if (frame >= endFrame) gain = toGain;
      else if (frame >= startFrame) {
        gain = fromGain + ((toGain - fromGain) * (frame - startFrame)) / (endFrame - startFrame);
      }
    }
    return gain;
  }
}

/** An output whose clock the test advances. It keeps every frame that it has played. */
export class FakeAudioOutput implements AudioOutput {
  isRunning = false;
  clockFrame = 0;
  /** The output frame of the first block of each stream: where a playback or a take started. */
  readonly streamStartFrames: number[] = [];
  private streams: FakeOutputStream[] = [];
  private readonly timeouts = new Set<{ timeSec: number; callback: () => void }>();
  private played: StereoBlock = { left: new Float32Array(0), right: new Float32Array(0) };

  async resume() {
    this.isRunning = true;
  }

  async suspend() {
    this.isRunning = false;
  }

  getCurrentTimeSec() {
    return this.clockFrame / SAMPLE_RATE;
  }

  createStream(): OutputStream {
    const stream = new FakeOutputStream(() => this.clockFrame);
    const streamIndex = this.streamStartFrames.length;
    this.streams.push(stream);
    return {
      scheduleBlock: (block, startFrame, onEnded) => {
        this.streamStartFrames[streamIndex] ??= startFrame;
        stream.scheduleBlock(block, startFrame, onEnded);
      },
      rampGain: (...ramp) => stream.rampGain(...ramp),
      stop: (frame) => stream.stop(frame),
    };
  }

  setClockTimeout(callback: () => void, delaySec: number) {
    const timeout = { timeSec: this.getCurrentTimeSec() + delaySec, callback };
    this.timeouts.add(timeout);
    return () => void this.timeouts.delete(timeout);
  }

  /** Returns views of the frames played from `startFrame`. */
  getPlayedAudio(startFrame = 0): StereoBlock {
    return {
      left: this.played.left.subarray(startFrame, this.clockFrame),
      right: this.played.right.subarray(startFrame, this.clockFrame),
    };
  }

  /** Returns one sample of the left channel, or 0 before the first frame. */
  getPlayedSample(frame: number) {
    return this.played.left[frame] ?? 0;
  }

  /** Returns the frames played since the latest stream started. */
  getLatestStreamAudio(): StereoBlock {
    return this.getPlayedAudio(this.streamStartFrames.at(-1));
  }

  playFrames(frameCount: number) {
    if (!this.isRunning) return;
    const endFrame = this.clockFrame + frameCount;
    if (endFrame > this.played.left.length) {
      const larger = {
        left: new Float32Array(endFrame * 2),
        right: new Float32Array(endFrame * 2),
      };
      larger.left.set(this.played.left);
      larger.right.set(this.played.right);
      this.played = larger;
    }
    for (const stream of this.streams) stream.mixInto(this.played, this.clockFrame, endFrame);
    this.clockFrame = endFrame;
    this.streams = this.streams.filter((stream) => stream.stopFrame > endFrame);
  }

  deliverCallbacks() {
    for (const stream of [...this.streams]) stream.notifyEndedBlocks();
    for (const timeout of this.timeouts) {
      if (timeout.timeSec > this.getCurrentTimeSec()) continue;
      this.timeouts.delete(timeout);
      timeout.callback();
    }
  }
}
