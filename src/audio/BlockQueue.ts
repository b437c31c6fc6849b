import type { Idea } from '@/common/ideaSchema';
import type { OutputStream } from '@/src/services/AudioOutput';
import type { Services } from '@/src/services/Services';

import { findClicks, type Click } from './clickSchedule';
import { getTimelineFrame, getTimelineSpans, type PlaybackPath } from './playbackPath';
import { MixRenderer, type MixPeaks } from './render/MixRenderer';

export const BLOCK_FRAME_COUNT = 2048;
const FADE_FRAME_COUNT = 256;
/** Covers the long queue and the output latency. */
const PEAK_HISTORY_BLOCK_COUNT = 128;

export type PlaybackServices = Pick<Services, 'audioOutput' | 'audioDsp' | 'fileSystem'>;

type Options = {
  directory: string;
  path: PlaybackPath;
  getIdea(): Idea;
  /** The output frame at which `path` starts. */
  startOutputFrame: number;
  isClickAudible(outputFrame: number): boolean;
  onBlockEnded(): void;
};

/** Renders one playback path, adds the metronome, and schedules the blocks back to back. */
export class BlockQueue {
  private readonly stream: OutputStream;
  private readonly renderer: MixRenderer;
  private readonly peaksByBlockIndex = new Map<number, MixPeaks>();
  private scheduledFrameCount = 0;
  private previousClicks: Click[] = [];

  constructor(
    private readonly services: PlaybackServices,
    private readonly options: Options,
  ) {
    this.renderer = new MixRenderer(services, options);
    this.stream = services.audioOutput.createStream();
  }

  /** The output frame after the last scheduled block. */
  getEndOutputFrame(): number {
    return this.options.startOutputFrame + this.scheduledFrameCount;
  }

  getTimelineFrame(outputFrame: number): number {
    return getTimelineFrame(this.options.path, outputFrame - this.options.startOutputFrame);
  }

  getMixPeaks(outputFrame: number): MixPeaks | undefined {
    const elapsedFrames = outputFrame - this.options.startOutputFrame;
    return this.peaksByBlockIndex.get(Math.floor(elapsedFrames / BLOCK_FRAME_COUNT));
  }

  fillUntil(outputFrame: number): void {
    while (this.getEndOutputFrame() < outputFrame) this.scheduleNextBlock();
  }

  fadeIn(): void {
    const { startOutputFrame } = this.options;
    this.stream.rampGain(0, 1, startOutputFrame, startOutputFrame + FADE_FRAME_COUNT);
  }

  /** Fades out from `outputFrame` and releases the renderer. */
  stop(outputFrame: number): void {
    // The ramp starts after a fade-in has ended, because ramps must not overlap.
    const { startOutputFrame } = this.options;
    const fadeStartFrame = Math.max(outputFrame, startOutputFrame + FADE_FRAME_COUNT);
    const fadeEndFrame = fadeStartFrame + FADE_FRAME_COUNT;
    this.stream.rampGain(1, 0, fadeStartFrame, fadeEndFrame);
    this.stream.stop(outputFrame <= startOutputFrame ? outputFrame : fadeEndFrame);
    this.renderer.dispose();
  }

  private scheduleNextBlock(): void {
    const { path, getIdea, isClickAudible, onBlockEnded } = this.options;
    const { audioDsp } = this.services;
    const outputFrame = this.getEndOutputFrame();
    const { lanePeaks, masterPeak, ...block } = this.renderer.renderBlock(BLOCK_FRAME_COUNT);
    const blockIndex = this.scheduledFrameCount / BLOCK_FRAME_COUNT;
    this.peaksByBlockIndex.set(blockIndex, { lanePeaks, masterPeak });
    this.peaksByBlockIndex.delete(blockIndex - PEAK_HISTORY_BLOCK_COUNT);

    const clicks = getTimelineSpans(path, this.scheduledFrameCount, BLOCK_FRAME_COUNT)
      .flatMap((span) => findClicks(getIdea(), span))
      .filter((click) => isClickAudible(outputFrame + click.blockOffset));
    for (const click of this.previousClicks) {
      audioDsp.addClick(block, click.blockOffset - BLOCK_FRAME_COUNT, click.isAccent);
    }
    for (const click of clicks) audioDsp.addClick(block, click.blockOffset, click.isAccent);
    this.previousClicks = clicks;

    this.stream.scheduleBlock(block, outputFrame, onBlockEnded);
    this.scheduledFrameCount += BLOCK_FRAME_COUNT;
  }
}
