import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import { getClipFrames } from '@/src/domain/arrangement/clips';
import { toFrames, toLinearGain } from '@/src/domain/units';
import type { Fade } from '@/src/services/AudioMixer';

import type { FrameRange } from '../playbackPath';

export const EDGE_FADE_FRAMES = toFrames(0.002);

/** A range of the timeline that plays consecutive frames of one file. `fades` are on the timeline. */
export type Region = FrameRange & {
  audioFile: AudioFile;
  /** The position in the file at `startFrame`. A reversed region plays the frames before it. */
  sourceFrame: number;
  isReversed: boolean;
  gain: number;
  fades: Fade[];
};

export function createFadeIn(startFrame: number, frameCount: number): Fade {
  return { zeroFrame: startFrame, unityFrame: startFrame + frameCount };
}

export function createFadeOut(endFrame: number, frameCount: number): Fade {
  return { zeroFrame: endFrame, unityFrame: endFrame - frameCount };
}

/** Returns the position in the file at a position on the timeline. */
export function getSourceFrame(region: Region, timelineFrame: number): number {
  const offset = timelineFrame - region.startFrame;
  return region.sourceFrame + (region.isReversed ? -offset : offset);
}

function getFadeFrames(fadeSec: number): number {
  return Math.max(toFrames(fadeSec), EDGE_FADE_FRAMES);
}

/** Returns one region for each repetition of the clip. */
export function createClipRegions(clip: Clip, audioFile: AudioFile): Region[] {
  const { startFrame, endFrame, inFrame, outFrame, periodFrames } = getClipFrames(clip);
  const fades: Fade[] = [];
  if (clip.fadeInSec > 0) fades.push(createFadeIn(startFrame, getFadeFrames(clip.fadeInSec)));
  if (clip.fadeOutSec > 0) fades.push(createFadeOut(endFrame, getFadeFrames(clip.fadeOutSec)));

  const regions: Region[] = [];
  for (let frame = startFrame; frame < endFrame; frame += periodFrames) {
    regions.push({
      startFrame: frame,
      endFrame: frame + periodFrames,
      audioFile,
      sourceFrame: clip.reversed ? outFrame : inFrame,
      isReversed: clip.reversed,
      gain: toLinearGain(clip.gainDb),
      fades: [...fades],
    });
  }
  return regions;
}

function hasFadeAt(region: Region, edgeFrame: number): boolean {
  return region.fades.some((fade) => fade.zeroFrame === edgeFrame);
}

function isContinuation(previous: Region, next: Region): boolean {
  return (
    previous.endFrame === next.startFrame &&
    previous.audioFile === next.audioFile &&
    previous.isReversed === next.isReversed &&
    previous.gain === next.gain &&
    getSourceFrame(previous, previous.endFrame) === next.sourceFrame &&
    !hasFadeAt(previous, previous.endFrame) &&
    !hasFadeAt(next, next.startFrame)
  );
}

/** An edge at the start or end of the file cuts nothing, so a loop keeps its first transient. */
function needsEdgeFade(region: Region, edgeFrame: number): boolean {
  const sourceFrame = getSourceFrame(region, edgeFrame);
  const isCut = sourceFrame > 0 && sourceFrame < toFrames(region.audioFile.durationSec);
  return isCut && !hasFadeAt(region, edgeFrame);
}

function addEdgeFades(region: Region): void {
  const { startFrame, endFrame, fades } = region;
  if (needsEdgeFade(region, startFrame)) fades.push(createFadeIn(startFrame, EDGE_FADE_FRAMES));
  if (needsEdgeFade(region, endFrame)) fades.push(createFadeOut(endFrame, EDGE_FADE_FRAMES));
}

/** Sorts one lane's regions, joins split parts, and fades the other edges. Mutates `regions`. */
export function joinRegions(regions: Region[]): Region[] {
  const joined: Region[] = [];
  for (const region of regions.sort((first, second) => first.startFrame - second.startFrame)) {
    const previous = joined.at(-1);
    if (previous && isContinuation(previous, region)) {
      previous.endFrame = region.endFrame;
      previous.fades.push(...region.fades);
    } else {
      joined.push(region);
    }
  }
  joined.forEach(addEdgeFades);
  return joined;
}
