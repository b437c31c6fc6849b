import type { Clip } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';

import type { FrameRange } from '../playbackPath';
import { createClipRegions, joinRegions, type Region } from './regions';

/** `maxEndFrames[i]` is the latest end of `regions[0..i]`, so it is sorted even if clips overlap. */
type LaneIndex = { regions: Region[]; maxEndFrames: number[] };

/** Clips and their audio files are immutable, so an index is valid as long as its array exists. */
const indexesByClips = new WeakMap<Clip[], Map<string, LaneIndex>>();

function createLaneIndex(clipRegions: Region[]): LaneIndex {
  const regions = joinRegions(clipRegions);
  const maxEndFrames: number[] = [];
  for (const { endFrame } of regions)
    maxEndFrames.push(Math.max(endFrame, maxEndFrames.at(-1) ?? 0));
  return { regions, maxEndFrames };
}

function createLaneIndexes(idea: Idea): Map<string, LaneIndex> {
  const audioFiles = new Map(idea.audioFiles.map((audioFile) => [audioFile.id, audioFile]));
  const regionsByLane = new Map<string, Region[]>();
  for (const clip of idea.clips) {
    if (clip.muted) continue;
    const regions = regionsByLane.get(clip.laneId) ?? [];
    regions.push(...createClipRegions(clip, audioFiles.get(clip.audioFileId)!));
    regionsByLane.set(clip.laneId, regions);
  }
  return new Map([...regionsByLane].map(([laneId, regions]) => [laneId, createLaneIndex(regions)]));
}

function getLaneIndex(idea: Idea, laneId: string): LaneIndex {
  let indexes = indexesByClips.get(idea.clips);
  if (!indexes) {
    indexes = createLaneIndexes(idea);
    indexesByClips.set(idea.clips, indexes);
  }
  return indexes.get(laneId) ?? { regions: [], maxEndFrames: [] };
}

/** Returns the lane's regions that overlap `range`, by binary search. */
export function findRegions(idea: Idea, laneId: string, range: FrameRange): Region[] {
  const { regions, maxEndFrames } = getLaneIndex(idea, laneId);
  let [low, high] = [0, regions.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (maxEndFrames[middle]! <= range.startFrame) low = middle + 1;
    else high = middle;
  }
  while (high < regions.length && regions[high]!.startFrame < range.endFrame) high++;
  return regions.slice(low, high).filter((region) => region.endFrame > range.startFrame);
}

/** Returns the end of the lane's last unmuted clip, or 0 if it has none. */
export function getLaneEndFrame(idea: Idea, laneId: string): number {
  return getLaneIndex(idea, laneId).maxEndFrames.at(-1) ?? 0;
}
