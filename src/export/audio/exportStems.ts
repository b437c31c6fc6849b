import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { createStepControl, type TaskControl } from '@/src/domain/blockTask';
import { sanitizeFileName } from '@/src/domain/fileNames';
import { toLinearGain } from '@/src/domain/units';
import { joinUri } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';

import { measureMixLength } from './mixLength';
import { getWavByteCount, writeAllOrNone, writeWavFile } from './outputFiles';
import { renderRange, type MixSource } from './renderRange';

/** The peak of the loudest stem, where it would otherwise clip. */
const LOWERED_PEAK_DB = -0.1;
const PEAK_STEP_END = 0.25;

export type Stem = { lane: Lane; fileName: string; uri: string };

/** Returns the idea whose mix is the sum of the stems: unmuted lanes, no solo, no master gain. */
export function createStemsIdea(idea: Idea): Idea {
  const lanes = idea.lanes.filter((lane) => !lane.muted).map((lane) => ({ ...lane, solo: false }));
  return { ...idea, lanes, masterGainDb: 0 };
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
  const range = { startFrame: 0, endFrame: getFrameCount(0), ceilingDb: Infinity };
  const uris = stems.map((stem) => stem.uri);
  const requiredBytes = stems.length * getWavByteCount(range.endFrame);

  await writeAllOrNone(services.fileSystem, uris, requiredBytes, async () => {
    let peak = 0;
    const peakControl = createStepControl(control, 0, PEAK_STEP_END);
    await renderRange(services, source, range, peakControl, (block) => {
      peak = Math.max(peak, ...block.lanePeaks.values());
    });
    const gain = peak > 1 ? toLinearGain(LOWERED_PEAK_DB) / peak : 1;

    const writeControl = createStepControl(control, PEAK_STEP_END, 1);
    for (const [index, { lane, uri }] of stems.entries()) {
      const laneSource = { ...source, idea: { ...source.idea, lanes: [lane] } };
      const laneControl = createStepControl(
        writeControl,
        index / stems.length,
        (index + 1) / stems.length,
      );
      await writeWavFile(services, uri, range.endFrame, (appendBlock) =>
        renderRange(services, laneSource, range, laneControl, (block) => appendBlock(block, gain)),
      );
    }
  });
  return stems;
}
