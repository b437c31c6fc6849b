import { throwIfAborted } from './throwIfAborted';
import { YieldTimer } from './YieldTimer';

export type TaskControl = {
  signal?: AbortSignal;
  /** `progress` goes from 0 to 1. */
  onProgress?: (progress: number) => void;
};

const BLOCK_FRAMES = 32_768;
const YIELD_INTERVAL_MS = 30;

/** Returns the control for a step that takes the task's progress from `start` to `end`. */
export function createStepControl(control: TaskControl, start: number, end: number): TaskControl {
  return {
    signal: control.signal,
    onProgress: (progress) => control.onProgress?.(start + progress * (end - start)),
  };
}

/** Calls `processBlock` for consecutive ranges of frames. Rejects once `signal` is aborted. */
export async function forEachBlock(
  frameCount: number,
  { signal, onProgress }: TaskControl,
  processBlock: (startFrame: number, endFrame: number) => void,
): Promise<void> {
  const yieldTimer = new YieldTimer(YIELD_INTERVAL_MS);
  for (let startFrame = 0; startFrame < frameCount; startFrame += BLOCK_FRAMES) {
    if (yieldTimer.isDue()) {
      onProgress?.(startFrame / frameCount);
      await yieldTimer.yieldAndRestart();
    }
    throwIfAborted(signal);
    processBlock(startFrame, Math.min(frameCount, startFrame + BLOCK_FRAMES));
  }
  onProgress?.(1);
}
