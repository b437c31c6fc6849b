import { presetSchema, type Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { toLinearGain } from '@/src/domain/units';
import { QUANTUM_FRAMES, type LaneBlock } from '@/src/services/AudioMixer';

import type { PlaybackPath } from '../playbackPath';
import { addFade, findBlockRegions, getBlockSpans, type BlockSpan } from './blockRegions';
import { createFadeIn, createFadeOut, type Region } from './regions';

const EDIT_FADE_IN = createFadeIn(0, QUANTUM_FRAMES);
const EDIT_FADE_OUT = createFadeOut(QUANTUM_FRAMES, QUANTUM_FRAMES);

export type LanePlan = Omit<LaneBlock, 'segments'> & { regions: Region[] };

function getAudibleLaneIds(idea: Idea): Set<string> {
  return new Set(idea.lanes.filter((lane) => isLaneAudible(idea, lane)).map((lane) => lane.id));
}

/** Decides what each lane plays in the consecutive blocks of a path, while the idea changes. */
export class LanePlanner {
  private readonly laneKeys = new Map<string, number>();
  private previousIdea: Idea | null = null;
  private previousAudibleIds = new Set<string>();
  private elapsedFrames = 0;

  constructor(private readonly path: PlaybackPath) {}

  /**
   * Returns a plan for each lane in order, then for each lane deleted since the last block. A lane
   * that was just muted or deleted plays once more, while it fades out.
   */
  planBlock(idea: Idea, frameCount: number): LanePlan[] {
    const previousIdea = this.previousIdea ?? idea;
    const deletedLanes =
      previousIdea.lanes === idea.lanes
        ? []
        : previousIdea.lanes.filter((lane) => !idea.lanes.some(({ id }) => id === lane.id));
    const audibleIds = getAudibleLaneIds(idea);
    const spans = getBlockSpans(this.path, this.elapsedFrames, frameCount);

    const plans = [...idea.lanes, ...deletedLanes].map((lane) => {
      const gain = audibleIds.has(lane.id) ? toLinearGain(lane.gainDb) : 0;
      const isPlaying = audibleIds.has(lane.id) || this.previousAudibleIds.has(lane.id);
      return {
        key: this.getLaneKey(lane),
        presetIndex: presetSchema.options.indexOf(lane.preset),
        leftGain: gain * Math.min(1, 1 - lane.pan),
        rightGain: gain * Math.min(1, 1 + lane.pan),
        regions: isPlaying ? this.findLaneRegions(previousIdea, idea, lane, spans) : [],
      };
    });

    this.previousIdea = idea;
    this.previousAudibleIds = audibleIds;
    this.elapsedFrames += frameCount;
    return plans;
  }

  /** After a clip edit, the previous clips crossfade to the new ones. */
  private findLaneRegions(previous: Idea, idea: Idea, lane: Lane, spans: BlockSpan[]): Region[] {
    const regions = findBlockRegions(idea, lane.id, spans);
    if (previous.clips === idea.clips) return regions;
    const fadeSpans = getBlockSpans(this.path, this.elapsedFrames, QUANTUM_FRAMES);
    const previousRegions = findBlockRegions(previous, lane.id, fadeSpans);
    return [
      ...regions.map((region) => addFade(region, EDIT_FADE_IN)),
      ...previousRegions.map((region) => addFade(region, EDIT_FADE_OUT)),
    ];
  }

  private getLaneKey(lane: Lane): number {
    const key = this.laneKeys.get(lane.id) ?? this.laneKeys.size;
    this.laneKeys.set(lane.id, key);
    return key;
  }
}
