import { presetSchema } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { toLinearGain } from '@/src/domain/units';
import { LIMITER_LOOKAHEAD_FRAMES, type Limiter } from '@/src/services/AudioDsp';
import { QUANTUM_FRAMES, type Mixer } from '@/src/services/AudioMixer';
import type { StereoBlock } from '@/src/services/AudioOutput';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import type { PlaybackPath } from '../playbackPath';
import { LanePlanner } from './LanePlanner';
import { PRESET_SETTINGS } from './presets';
import { SegmentReader } from './SegmentReader';

const SAFETY_CEILING_DB = -1;

export type RenderOptions = {
  directory: string;
  path: PlaybackPath;
  /** Read for each block. Whatever changed is ramped. */
  getIdea(): Idea;
  /** The safety limiter's ceiling in dBFS. Infinity turns the limiter off. */
  ceilingDb?: number;
};

/** Linear peaks before the safety limiter, so they can exceed 1. */
export type MixPeaks = {
  /** By lane id, after preset, fader and pan. */
  lanePeaks: Map<string, number>;
  masterPeak: number;
};

export type RenderedBlock = StereoBlock & MixPeaks;

/** Turns an idea into stereo blocks. The samples do not depend on the sizes of the blocks. */
export class MixRenderer {
  private readonly planner: LanePlanner;
  private readonly reader: SegmentReader;
  private readonly mixer: Mixer;
  private readonly limiter: Limiter;
  /** Frames that are mixed but not returned yet. Mixing ahead hides the limiter's look-ahead. */
  private bufferedFrames = 0;
  private peaks: MixPeaks = { lanePeaks: new Map(), masterPeak: 0 };

  constructor(
    { audioDsp, fileSystem }: AudioStorageServices,
    private readonly options: RenderOptions,
  ) {
    this.planner = new LanePlanner(options.path);
    this.reader = new SegmentReader(fileSystem, options.directory);
    this.mixer = audioDsp.createMixer(presetSchema.options.map((name) => PRESET_SETTINGS[name]));
    const ceiling = toLinearGain(options.ceilingDb ?? SAFETY_CEILING_DB);
    this.limiter = audioDsp.createLimiter({ inputGain: 1, ceiling, isTruePeak: false });
  }

  renderBlock(frameCount: number): RenderedBlock {
    const missingFrames = frameCount + LIMITER_LOOKAHEAD_FRAMES - this.bufferedFrames;
    if (missingFrames > 0)
      this.mixFrames(Math.ceil(missingFrames / QUANTUM_FRAMES) * QUANTUM_FRAMES);
    this.bufferedFrames -= frameCount;
    return { ...this.limiter.read(frameCount), ...this.peaks };
  }

  dispose(): void {
    this.mixer.dispose();
    this.limiter.dispose();
    this.reader.dispose();
  }

  private mixFrames(frameCount: number): void {
    const idea = this.options.getIdea();
    const lanes = this.planner.planBlock(idea, frameCount).map((plan) => ({
      ...plan,
      segments: plan.regions.map((region) => this.reader.readSegment(region)),
    }));
    const block = this.mixer.mixBlock(frameCount, lanes, toLinearGain(idea.masterGainDb));
    this.limiter.write(block);
    this.bufferedFrames += frameCount;
    this.peaks = {
      lanePeaks: new Map(idea.lanes.map((lane, index) => [lane.id, block.lanePeaks[index]!])),
      masterPeak: block.masterPeak,
    };
  }
}
