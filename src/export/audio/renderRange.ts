import type { Idea } from '@/common/ideaSchema';
import type { FrameRange } from '@/src/audio/playbackPath';
import { MixRenderer, type RenderedBlock } from '@/src/audio/render/MixRenderer';
import { forEachBlock, type TaskControl } from '@/src/domain/blockTask';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

/** Small enough for the PCM of 16 lanes to stay in the processor's cache. */
export const EXPORT_BLOCK_FRAMES = 4096;

/** An idea and the directory of its audio files. */
export type MixSource = { idea: Idea; directory: string };

/** Renders a range of the mix without blocking the UI. See `RenderOptions` for `ceilingDb`. */
export async function renderRange(
  services: AudioStorageServices,
  { idea, directory }: MixSource,
  { startFrame, endFrame, ceilingDb }: FrameRange & { ceilingDb?: number },
  control: TaskControl,
  onBlock: (block: RenderedBlock, startFrame: number) => void,
): Promise<void> {
  const path = { startFrame, loop: null };
  const renderer = new MixRenderer(services, { directory, path, ceilingDb, getIdea: () => idea });
  try {
    await forEachBlock(endFrame - startFrame, control, (blockStart, blockEnd) => {
      for (let frame = blockStart; frame < blockEnd; frame += EXPORT_BLOCK_FRAMES) {
        const frameCount = Math.min(EXPORT_BLOCK_FRAMES, blockEnd - frame);
        onBlock(renderer.renderBlock(frameCount), startFrame + frame);
      }
    });
  } finally {
    renderer.dispose();
  }
}
