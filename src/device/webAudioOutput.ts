import { SAMPLE_RATE } from '@/common/limits';
import { toFrames, toSeconds } from '@/src/domain/units';
import type { AudioOutput, OutputStream, StereoBlock } from '@/src/services/AudioOutput';

interface WebAudioNode {
  connect(destination: object): unknown;
  disconnect(): void;
}

interface WebAudioBuffer {
  getChannelData(channel: number): Float32Array;
}

interface WebAudioSource extends WebAudioNode {
  buffer: WebAudioBuffer | null;
  onEnded?: ((event: never) => void) | null;
  onended?: ((event: never) => void) | null;
  start(timeSec: number): void;
  stop(timeSec: number): void;
}

interface WebAudioGain extends WebAudioNode {
  readonly gain: {
    setValueAtTime(value: number, timeSec: number): unknown;
    linearRampToValueAtTime(value: number, timeSec: number): unknown;
  };
}

/** The part of the Web Audio API that the output uses. The context runs at `SAMPLE_RATE`. */
interface WebAudioContext {
  readonly currentTime: number;
  readonly destination: object;
  createBuffer(channelCount: number, frameCount: number, sampleRate: number): WebAudioBuffer;
  createBufferSource(): WebAudioSource;
  createGain(): WebAudioGain;
  resume(): Promise<void>;
  suspend(): Promise<void>;
}

/** Larger than the rounding error of converting a frame to seconds and back. */
const FRAME_EPSILON = 1e-4;
const SILENT_BLOCK: StereoBlock = { left: new Float32Array(128), right: new Float32Array(128) };

/** A source's time is truncated to a frame, so it must not round to below `frame`. */
function toSourceTimeSec(frame: number): number {
  return toSeconds(frame + FRAME_EPSILON);
}

/** Automation applies to frames at or after its time, so it must not round to above `frame`. */
function toAutomationTimeSec(frame: number): number {
  return toSeconds(Math.max(0, frame - FRAME_EPSILON));
}

/** react-native-audio-api names the standard's `onended` property `onEnded`. */
function setEndedListener(source: WebAudioSource, listener: (() => void) | null): void {
  source.onEnded = listener;
  source.onended = listener;
}

function createSource(context: WebAudioContext, block: StereoBlock): WebAudioSource {
  const buffer = context.createBuffer(2, block.left.length, SAMPLE_RATE);
  // The library's `copyToChannel` ignores the offset and length of a view.
  buffer.getChannelData(0).set(block.left);
  buffer.getChannelData(1).set(block.right);
  const source = context.createBufferSource();
  source.buffer = buffer;
  return source;
}

function createStream(context: WebAudioContext): OutputStream {
  const gainNode = context.createGain();
  gainNode.connect(context.destination);
  // A source that is garbage-collected loses its listener, and a listener that stays set leaks.
  const activeSources = new Set<WebAudioSource>();

  function releaseSource(source: WebAudioSource): void {
    setEndedListener(source, null);
    activeSources.delete(source);
  }

  return {
    scheduleBlock(block, startFrame, onEnded) {
      const source = createSource(context, block);
      activeSources.add(source);
      setEndedListener(source, () => {
        releaseSource(source);
        source.disconnect();
        onEnded();
      });
      source.connect(gainNode);
      source.start(toSourceTimeSec(startFrame));
    },
    rampGain(fromGain, toGain, startFrame, endFrame) {
      gainNode.gain.setValueAtTime(fromGain, toAutomationTimeSec(startFrame));
      gainNode.gain.linearRampToValueAtTime(toGain, toAutomationTimeSec(endFrame));
    },
    stop(frame) {
      for (const source of activeSources) {
        releaseSource(source);
        source.stop(toSourceTimeSec(frame));
      }
    },
  };
}

/** `getContext` always returns the same context, and can create it on the first call. */
export function createWebAudioOutput(getContext: () => WebAudioContext): AudioOutput {
  return {
    resume: () => getContext().resume(),
    suspend: () => getContext().suspend(),
    getCurrentTimeSec: () => getContext().currentTime,
    createStream: () => createStream(getContext()),
    setClockTimeout(callback, delaySec) {
      const context = getContext();
      const stream = createStream(context);
      stream.scheduleBlock(SILENT_BLOCK, toFrames(context.currentTime + delaySec), callback);
      return () => stream.stop(toFrames(context.currentTime));
    },
  };
}
