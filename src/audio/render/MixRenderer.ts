import { toLinearGain } from '@/src/domain/units';
import {
  CLEAN_RELEASE_MS,
  LIMITER_LOOKAHEAD_FRAMES,
  type Limiter,
  type LimiterSettings,
} from '@/src/services/AudioDsp';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import {
  IdeaMixer,
  roundUpToQuanta,
  type MixPeaks,
  type RenderedBlock,
  type RenderOptions,
} from './IdeaMixer';

export type { MixPeaks, RenderOptions };

const SAFETY_LIMITER: LimiterSettings = {
  inputGain: 1,
  ceiling: toLinearGain(-1),
  isTruePeak: false,
  releaseMs: CLEAN_RELEASE_MS,
  hasClipper: false,
};

/** The mix after the safety limiter. The samples do not depend on the sizes of the blocks. */
export class MixRenderer {
  private readonly mixer: IdeaMixer;
  private readonly limiter: Limiter;
  /** Frames that are mixed but not returned yet. Mixing ahead hides the limiter's look-ahead. */
  private bufferedFrames = 0;
  private peaks: MixPeaks = { lanePeaks: new Map(), masterPeak: 0 };

  constructor(services: AudioStorageServices, options: RenderOptions) {
    this.mixer = new IdeaMixer(services, options);
    this.limiter = services.audioDsp.createLimiter(SAFETY_LIMITER);
  }

  renderBlock(frameCount: number): RenderedBlock {
    const missingFrames = frameCount + LIMITER_LOOKAHEAD_FRAMES - this.bufferedFrames;
    if (missingFrames > 0) this.mixFrames(roundUpToQuanta(missingFrames));
    this.bufferedFrames -= frameCount;
    const { left, right } = this.limiter.read(frameCount);
    return { left, right, ...this.peaks };
  }

  dispose(): void {
    this.mixer.dispose();
    this.limiter.dispose();
  }

  private mixFrames(frameCount: number): void {
    const { left, right, ...peaks } = this.mixer.renderBlock(frameCount);
    this.limiter.write({ left, right });
    this.bufferedFrames += frameCount;
    this.peaks = peaks;
  }
}
