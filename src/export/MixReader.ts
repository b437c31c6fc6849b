import type { FrameRange } from '@/src/audio/playbackPath';
import { EDGE_FADE_FRAMES } from '@/src/audio/render/regions';
import type { FileHandle } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { BYTES_PER_SAMPLE, countStoredFrames, getFrameByteOffset } from '@/src/storage/wavFormat';

const CHANNEL_COUNT = 2;
const FRAME_BYTES = CHANNEL_COUNT * BYTES_PER_SAMPLE;
const FADE_STEP_FRAMES = 2;

/** Reads an exported mix. A `range` of it fades at both edges, and is silent past the mix's end. */
export class MixReader {
  readonly frameCount: number;
  private readonly file: FileHandle;

  constructor(
    private readonly services: AudioStorageServices,
    mixUri: string,
    private readonly range?: FrameRange,
  ) {
    this.file = services.fileSystem.openFile(mixUri, 'read');
    this.frameCount = range
      ? range.endFrame - range.startFrame
      : countStoredFrames(this.file.getSize(), CHANNEL_COUNT);
  }

  /** Frames count from the start of the reader's range. */
  readPcm({ startFrame, endFrame }: FrameRange): Uint8Array {
    const offset = getFrameByteOffset((this.range?.startFrame ?? 0) + startFrame, CHANNEL_COUNT);
    const pcm = new Uint8Array((endFrame - startFrame) * FRAME_BYTES);
    if (offset < this.file.getSize()) pcm.set(this.file.read(offset, pcm.length));
    if (this.range) this.fadeEdges(pcm, startFrame);
    return pcm;
  }

  close(): void {
    this.file.close();
  }

  private fadeEdges(pcm: Uint8Array, startFrame: number): void {
    const { audioDsp } = this.services;
    const getOffset = (frame: number): number => Math.max(0, frame - startFrame) * FRAME_BYTES;
    for (let distance = 0; distance < EDGE_FADE_FRAMES; distance += FADE_STEP_FRAMES) {
      for (const stepFrame of [distance, this.frameCount - distance - FADE_STEP_FRAMES]) {
        const step = pcm.subarray(getOffset(stepFrame), getOffset(stepFrame + FADE_STEP_FRAMES));
        if (step.length === 0) continue;
        const channels = audioDsp.decodePcm(step, CHANNEL_COUNT);
        step.set(audioDsp.encodePcm(channels, distance / EDGE_FADE_FRAMES));
      }
    }
  }
}
