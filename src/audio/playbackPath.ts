export type FrameRange = { startFrame: number; endFrame: number };

/**
 * The order in which timeline frames play: forwards from `startFrame`, and back to the start of
 * `loop` on reaching its end. `startFrame` is negative during a count-in before 0:00. A path that
 * starts at or after the end of `loop` does not repeat.
 */
export type PlaybackPath = { startFrame: number; loop: FrameRange | null };

/** Consecutive timeline frames that start `blockOffset` frames into a block. */
export type TimelineSpan = { timelineFrame: number; blockOffset: number; frameCount: number };

/** Returns the loop if the path reaches its end. */
export function getActiveLoop(path: PlaybackPath): FrameRange | null {
  'worklet';
  return path.loop && path.startFrame < path.loop.endFrame ? path.loop : null;
}

/** Returns the timeline frame that plays `elapsedFrames` after the start of the path. */
export function getTimelineFrame(path: PlaybackPath, elapsedFrames: number): number {
  'worklet';
  const frame = path.startFrame + elapsedFrames;
  const loop = getActiveLoop(path);
  if (!loop || frame < loop.endFrame) return frame;
  return loop.startFrame + ((frame - loop.endFrame) % (loop.endFrame - loop.startFrame));
}

/** Splits a block of the path at each loop seam. */
export function getTimelineSpans(
  path: PlaybackPath,
  elapsedFrames: number,
  blockFrameCount: number,
): TimelineSpan[] {
  const seamFrame = getActiveLoop(path)?.endFrame ?? Infinity;
  const spans: TimelineSpan[] = [];
  let blockOffset = 0;
  while (blockOffset < blockFrameCount) {
    const timelineFrame = getTimelineFrame(path, elapsedFrames + blockOffset);
    const frameCount = Math.min(blockFrameCount - blockOffset, seamFrame - timelineFrame);
    spans.push({ timelineFrame, blockOffset, frameCount });
    blockOffset += frameCount;
  }
  return spans;
}
