import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { getMixEndFrame } from '@/src/audio/render/mixEnd';
import { createStepControl, type TaskControl } from '@/src/domain/tasks/blockTask';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import { sanitizeFileName } from '@/src/domain/text/fileNames';
import { toLinearGain } from '@/src/domain/units';
import { joinUri } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { measureMixLength } from './mixLength';
import { getWavByteCount, writeWavFile } from './outputFiles';
import { renderRange, type MixSource } from './renderRange';

/** The peak of the loudest stem, where it would otherwise clip. */
const LOWERED_PEAK_DB = -0.1;
/** The rest of the progress is for a second pass, which only stems that would clip need. */
const FIRST_PASS_END = 0.8;

type Stem = { lane: Lane; fileName: string; uri: string };

/** Returns the idea whose mix is the sum of the stems: unmuted lanes, no solo, no master gain. */
export function createStemsIdea(idea: Idea): Idea {
  const lanes = idea.lanes.filter((lane) => !lane.muted).map((lane) => ({ ...lane, solo: false }));
  return { ...idea, lanes, masterGainDb: 0 };
}

/** The size of all stems, with a typical reverb tail. */
export function estimateStemsBytes(idea: Idea): number {
  const stemsIdea = createStemsIdea(idea);
  return stemsIdea.lanes.length * getWavByteCount(getMixEndFrame(stemsIdea));
}

/** Returns the highest peak of the stems before `gain`. */
async function writeStems(
  services: AudioStorageServices,
  { idea, directory }: MixSource,
  { stems, frameCount, gain }: { stems: Stem[]; frameCount: number; gain: number },
  control: TaskControl,
): Promise<number> {
  const range = { startFrame: 0, endFrame: frameCount };
  let peak = 0;
  for (const [index, { lane, uri }] of stems.entries()) {
    const source = { idea: { ...idea, lanes: [lane] }, directory };
    const stemControl = createStepControl(
      control,
      index / stems.length,
      (index + 1) / stems.length,
    );
    await writeWavFile(services, uri, frameCount, (appendBlock) =>
      renderRange(services, source, range, stemControl, (block) => {
        peak = Math.max(peak, block.masterPeak);
        appendBlock(block, gain);
      }),
    );
    // A short stem ends before `renderRange` yields.
    await yieldToEventLoop();
  }
  return peak;
}

/**
 * Writes one stereo WAV file for each unmuted lane into the existing `outputDirectory`. The names
 * sort in lane order. Rejects as `exportMix` does, and then leaves no file.
 */
export async function exportStems(
  services: AudioStorageServices,
  request: MixSource & { outputDirectory: string },
  control: TaskControl = {},
): Promise<Stem[]> {
  const source = { idea: createStemsIdea(request.idea), directory: request.directory };
  const stems = source.idea.lanes.map((lane, index) => {
    const number = String(index + 1).padStart(2, '0');
    const fileName = `${sanitizeFileName(`${number} ${lane.name}`)}.wav`;
    return { lane, fileName, uri: joinUri(request.outputDirectory, fileName) };
  });
  const getFrameCount = await measureMixLength(services, source, control.signal);
  const frameCount = getFrameCount(0);
  const uris = stems.map((stem) => stem.uri);
  const requiredBytes = stems.length * getWavByteCount(frameCount);

  await writeAllOrNone(services.fileSystem, uris, requiredBytes, async () => {
    const firstControl = createStepControl(control, 0, FIRST_PASS_END);
    const peak = await writeStems(services, source, { stems, frameCount, gain: 1 }, firstControl);
    if (peak > 1) {
      const gain = toLinearGain(LOWERED_PEAK_DB) / peak;
      const secondControl = createStepControl(control, FIRST_PASS_END, 1);
      await writeStems(services, source, { stems, frameCount, gain }, secondControl);
    }
    control.onProgress?.(1);
  });
  return stems;
}
