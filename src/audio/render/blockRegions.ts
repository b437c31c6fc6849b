import type { Idea } from '@/common/ideaSchema';
import type { Fade } from '@/src/services/AudioMixer';

import {
  getActiveLoop,
  getTimelineSpans,
  type FrameRange,
  type PlaybackPath,
} from '../playbackPath';
import { findRegions } from './regionIndex';
import {
  createFadeIn,
  createFadeOut,
  EDGE_FADE_FRAMES,
  getSourceFrame,
  type Region,
} from './regions';

/** A range of the timeline that plays from `blockOffset` frames into a block. */
type BlockRange = FrameRange & { blockOffset: number };

/** `repeatedLoop` is null until the path has passed a loop seam. */
export type BlockSpan = BlockRange & { repeatedLoop: FrameRange | null };

export function getBlockSpans(
  path: PlaybackPath,
  elapsedFrames: number,
  frameCount: number,
): BlockSpan[] {
  return getTimelineSpans(path, elapsedFrames, frameCount).map((span) => {
    const isRepeat = span.timelineFrame !== path.startFrame + elapsedFrames + span.blockOffset;
    return {
      startFrame: span.timelineFrame,
      endFrame: span.timelineFrame + span.frameCount,
      blockOffset: span.blockOffset,
      repeatedLoop: isRepeat ? getActiveLoop(path) : null,
    };
  });
}

export function addFade(region: Region, fade: Fade): Region {
  return { ...region, fades: [...region.fades, fade] };
}

function isFadeActive({ zeroFrame, unityFrame }: Fade, range: FrameRange): boolean {
  return zeroFrame < unityFrame ? range.startFrame < unityFrame : range.endFrame > unityFrame;
}

/** Returns the part of `region` within `range`, with frames that count from the block's start. */
function cropRegion(region: Region, range: BlockRange): Region {
  const startFrame = Math.max(region.startFrame, range.startFrame);
  const shift = range.blockOffset - range.startFrame;
  return {
    ...region,
    startFrame: startFrame + shift,
    endFrame: Math.min(region.endFrame, range.endFrame) + shift,
    sourceFrame: getSourceFrame(region, startFrame),
    fades: region.fades
      .filter((fade) => isFadeActive(fade, range))
      .map((fade) => ({
        zeroFrame: fade.zeroFrame + shift,
        unityFrame: fade.unityFrame + shift,
      })),
  };
}

/** Audio that the seam cuts off fades out after it, while audio that it cuts into fades in. */
function findSeamRegions(idea: Idea, laneId: string, span: BlockRange, loop: FrameRange): Region[] {
  const fadeIn = createFadeIn(loop.startFrame, EDGE_FADE_FRAMES);
  const incoming = findRegions(idea, laneId, span)
    .map((region) => (region.startFrame < loop.startFrame ? addFade(region, fadeIn) : region))
    .map((region) => cropRegion(region, span));

  const fadeOut = createFadeOut(loop.endFrame + EDGE_FADE_FRAMES, EDGE_FADE_FRAMES);
  const overrun = {
    startFrame: loop.endFrame + (span.startFrame - loop.startFrame),
    endFrame: fadeOut.zeroFrame,
    blockOffset: span.blockOffset,
  };
  const outgoing = findRegions(idea, laneId, overrun)
    .filter((region) => region.startFrame < loop.endFrame)
    .map((region) => cropRegion(addFade(region, fadeOut), overrun));
  return [...incoming, ...outgoing];
}

/** Returns what a lane plays in a block, with frames that count from the block's start. */
export function findBlockRegions(idea: Idea, laneId: string, spans: BlockSpan[]): Region[] {
  return spans.flatMap((span) => {
    const loop = span.repeatedLoop;
    return loop && span.startFrame < loop.startFrame + EDGE_FADE_FRAMES
      ? findSeamRegions(idea, laneId, span, loop)
      : findRegions(idea, laneId, span).map((region) => cropRegion(region, span));
  });
}
