import type { Idea } from '@/common/ideaSchema';
import { toFrames, toSeconds } from '@/src/domain/units';

import { BLOCK_FRAME_COUNT, BlockQueue, type PlaybackServices } from './BlockQueue';
import type { FrameRange, PlaybackPath } from './playbackPath';
import type { MixPeaks } from './render/MixRenderer';

/** Time to render the first block before the hardware needs it. */
const START_DELAY_FRAMES = toFrames(0.05);
/** Audio nearer to the clock than this may already be with the hardware. */
const MIN_DELAY_FRAMES = toFrames(0.02);
const SHORT_QUEUE_FRAMES = toFrames(0.14);
const LONG_QUEUE_FRAMES = toFrames(1.5);

export type PlaybackRequest = {
  directory: string;
  path: PlaybackPath;
  outputLatencySec: number;
  /** A recording always has the long queue, because a dropout would spoil the performance. */
  isRecording: boolean;
  /** Read for each block, so that an edit needs no restart. */
  getIdea(): Idea;
  /** The timeline frame at which playback ends, or Infinity. */
  getEndFrame(): number;
  /** `elapsedFrames` counts from the start of `path`. */
  isClickAudible(elapsedFrames: number): boolean;
  onEnded(): void;
  onError(error: unknown): void;
};

type Playback = {
  request: PlaybackRequest;
  startOutputFrame: number;
  loop: FrameRange | null;
  queue: BlockQueue;
  /** Grows with each underrun. */
  shortQueueFrames: number;
};

/** Keeps the output supplied with rendered audio, and knows the position that is being heard. */
export class Transport {
  private playback: Playback | null = null;
  private isInteractive = false;

  constructor(private readonly services: PlaybackServices) {}

  /** Replaces any playback. Returns the output frame at which `request.path` starts. */
  play(request: PlaybackRequest): number {
    this.stop();
    const startOutputFrame = this.getClockFrame() + START_DELAY_FRAMES;
    this.playback = {
      request,
      startOutputFrame,
      loop: request.path.loop,
      queue: this.createQueue({ request, startOutputFrame }, request.path, startOutputFrame),
      shortQueueFrames: SHORT_QUEUE_FRAMES,
    };
    if (request.path.startFrame > 0) this.playback.queue.fadeIn();
    this.fillQueue();
    return startOutputFrame;
  }

  stop(): void {
    this.playback?.queue.stop(this.getClockFrame() + MIN_DELAY_FRAMES);
    this.playback = null;
  }

  /** The timeline position at the listener's ear, or null when stopped. It can be negative. */
  getPositionSec(): number | null {
    if (!this.playback) return null;
    return toSeconds(this.playback.queue.getTimelineFrame(this.getAudibleFrame(this.playback)));
  }

  /** The levels of the block at the listener's ear, or null if there is none. */
  getMixPeaks(): MixPeaks | null {
    return this.playback?.queue.getMixPeaks(this.getAudibleFrame(this.playback)) ?? null;
  }

  /** While interactive, the queue is short, so that edits are heard at once. */
  setInteractive(isInteractive: boolean): void {
    this.isInteractive = isInteractive;
    this.fillQueue();
  }

  setLoop(loop: FrameRange | null): void {
    const { playback } = this;
    if (!playback) return;
    const isUnchanged =
      playback.loop?.startFrame === loop?.startFrame && playback.loop?.endFrame === loop?.endFrame;
    if (isUnchanged) return;
    playback.loop = loop;
    this.replaceQueue(playback);
    this.fillQueue();
  }

  /** Renders a long queue again, so that a change is heard as soon as with a short one. */
  refreshQueue(): void {
    const { playback } = this;
    if (!playback) return;
    const queuedFrames = playback.queue.getEndOutputFrame() - this.getClockFrame();
    if (queuedFrames <= playback.shortQueueFrames + BLOCK_FRAME_COUNT) return;
    this.replaceQueue(playback);
    this.fillQueue();
  }

  private fillQueue(): void {
    const { playback } = this;
    if (!playback) return;
    try {
      if (playback.queue.getEndOutputFrame() < this.getClockFrame() + MIN_DELAY_FRAMES) {
        // Underrun: the late audio is dropped, so the position stays on the clock.
        playback.shortQueueFrames = Math.min(playback.shortQueueFrames * 2, LONG_QUEUE_FRAMES);
        this.replaceQueue(playback);
      }
      const isShort = this.isInteractive && !playback.request.isRecording;
      const queueFrames = isShort ? playback.shortQueueFrames : LONG_QUEUE_FRAMES;
      playback.queue.fillUntil(this.getClockFrame() + queueFrames);
    } catch (error) {
      this.stop();
      playback.request.onError(error);
    }
  }

  private handleBlockEnded(): void {
    const { playback } = this;
    if (!playback) return;
    const timelineFrame = playback.queue.getTimelineFrame(this.getAudibleFrame(playback));
    const isLooping = playback.loop !== null && timelineFrame < playback.loop.endFrame;
    if (isLooping || timelineFrame < playback.request.getEndFrame()) {
      this.fillQueue();
      return;
    }
    this.stop();
    playback.request.onEnded();
  }

  /** Crossfades to a new queue that continues from the same position. */
  private replaceQueue(playback: Playback): void {
    const outputFrame = this.getClockFrame() + START_DELAY_FRAMES;
    const path = { startFrame: playback.queue.getTimelineFrame(outputFrame), loop: playback.loop };
    const queue = this.createQueue(playback, path, outputFrame);
    queue.fadeIn();
    playback.queue.stop(outputFrame);
    playback.queue = queue;
  }

  private createQueue(
    { request, startOutputFrame }: Pick<Playback, 'request' | 'startOutputFrame'>,
    path: PlaybackPath,
    pathOutputFrame: number,
  ): BlockQueue {
    return new BlockQueue(this.services, {
      directory: request.directory,
      getIdea: request.getIdea,
      path,
      startOutputFrame: pathOutputFrame,
      isClickAudible: (outputFrame) => request.isClickAudible(outputFrame - startOutputFrame),
      onBlockEnded: () => this.handleBlockEnded(),
    });
  }

  private getClockFrame(): number {
    return toFrames(this.services.audioOutput.getCurrentTimeSec());
  }

  private getAudibleFrame(playback: Playback): number {
    const latencyFrames = toFrames(playback.request.outputLatencySec);
    return Math.max(playback.startOutputFrame, this.getClockFrame() - latencyFrames);
  }
}
