import { presetSchema } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { toLinearGain } from '@/src/domain/units';
import { QUANTUM_FRAMES, type Mixer } from '@/src/services/AudioMixer';
import type { StereoBlock } from '@/src/services/AudioOutput';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import type { PlaybackPath } from '../playbackPath';
import { LanePlanner } from './LanePlanner';
import { PRESET_SETTINGS } from './presets';
import { SegmentReader } from './SegmentReader';

export type RenderOptions = {
  directory: string;
  path: PlaybackPath;
  /** Read for each block. Whatever changed is ramped. */
  getIdea(): Idea;
};

/** Linear peaks before the safety limiter, so they can exceed 1. */
export type MixPeaks = {
  /** By lane id, after preset, fader and pan. */
  lanePeaks: Map<string, number>;
  masterPeak: number;
};

/** The next block overwrites the samples. */
export type RenderedBlock = StereoBlock & MixPeaks;

export function roundUpToQuanta(frameCount: number): number {
  return Math.ceil(frameCount / QUANTUM_FRAMES) * QUANTUM_FRAMES;
}

/** Sums an idea's lanes into stereo blocks, without a limiter. */
export class IdeaMixer {
  private readonly planner: LanePlanner;
  private readonly reader: SegmentReader;
  private readonly mixer: Mixer;

  constructor(
    { audioDsp, fileSystem }: AudioStorageServices,
    private readonly options: RenderOptions,
  ) {
    this.planner = new LanePlanner(options.path);
    this.reader = new SegmentReader(fileSystem, options.directory);
    this.mixer = audioDsp.createMixer(presetSchema.options.map((name) => PRESET_SETTINGS[name]));
  }

  /** `frameCount` is a multiple of `QUANTUM_FRAMES` in every block but the last. */
  renderBlock(frameCount: number): RenderedBlock {
    const idea = this.options.getIdea();
    const mixedFrames = roundUpToQuanta(frameCount);
    const lanes = this.reader.readLanes(this.planner.planBlock(idea, mixedFrames));
    const block = this.mixer.mixBlock(mixedFrames, lanes, toLinearGain(idea.masterGainDb));
    return {
      left: block.left.subarray(0, frameCount),
      right: block.right.subarray(0, frameCount),
      lanePeaks: new Map(idea.lanes.map((lane, index) => [lane.id, block.lanePeaks[index]!])),
      masterPeak: block.masterPeak,
    };
  }

  dispose(): void {
    this.mixer.dispose();
    this.reader.dispose();
  }
}
