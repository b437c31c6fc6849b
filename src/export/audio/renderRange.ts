import type { Idea } from '@/common/ideaSchema';
import type { FrameRange } from '@/src/audio/playbackPath';
import { IdeaMixer, type RenderedBlock } from '@/src/audio/render/IdeaMixer';
import { MixRenderer } from '@/src/audio/render/MixRenderer';
import { forEachBlock, type TaskControl } from '@/src/domain/tasks/blockTask';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

/** Larger blocks save little JavaScript, and the PCM of 16 lanes leaves the processor's cache. */
const DEFAULT_BLOCK_FRAMES = 16_384;

/** An idea and the directory of its audio files. */
export type MixSource = { idea: Idea; directory: string };

/** `blockFrames` is a power of two. */
type RangeOptions = FrameRange & { hasLimiter?: boolean; blockFrames?: number };

/** Renders a range of the mix without blocking the UI. */
export async function renderRange(
  services: AudioStorageServices,
  { idea, directory }: MixSource,
  { startFrame, endFrame, hasLimiter = false, blockFrames = DEFAULT_BLOCK_FRAMES }: RangeOptions,
  control: TaskControl,
  onBlock: (block: RenderedBlock, startFrame: number) => void,
): Promise<void> {
  const options = { directory, path: { startFrame, loop: null }, getIdea: () => idea };
  const renderer = hasLimiter
    ? new MixRenderer(services, options)
    : new IdeaMixer(services, options);
  try {
    await forEachBlock(endFrame - startFrame, control, (blockStart, blockEnd) => {
      for (let frame = blockStart; frame < blockEnd; frame += blockFrames) {
        const frameCount = Math.min(blockFrames, blockEnd - frame);
        onBlock(renderer.renderBlock(frameCount), startFrame + frame);
      }
    });
  } finally {
    renderer.dispose();
  }
}
