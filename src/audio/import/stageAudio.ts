import { createStepControl, type TaskControl } from '@/src/domain/tasks/blockTask';
import type { SoundRange } from '@/src/services/BeatAnalyzer';
import type { PickedFile } from '@/src/services/FilePicker';
import { createStagingUri } from '@/src/storage/libraryLayout';

import { detectTempo } from '../tempo/detectTempo';
import { convertAudioFile, type ImportedAudio, type ImportServices } from './convertAudioFile';

/** Imported audio in a staging directory, before it belongs to an idea. */
export type StagedAudio = ImportedAudio & {
  directory: string;
  /** Null for audio without a steady beat. */
  detectedBpm: number | null;
  soundRange: SoundRange;
};

const CONVERSION_STEP_END = 0.6;

/** Imports `file` into a new staging directory. A rejection leaves nothing on disk. */
export async function stageAudio(
  services: ImportServices,
  file: PickedFile,
  control: TaskControl = {},
): Promise<StagedAudio> {
  const directory = createStagingUri(services.fileSystem);
  const conversionControl = createStepControl(control, 0, CONVERSION_STEP_END);
  const tempoControl = createStepControl(control, CONVERSION_STEP_END, 1);
  try {
    const { audioFile, gain } = await convertAudioFile(
      services,
      file,
      directory,
      conversionControl,
    );
    const { soundRange, ...tempo } = await detectTempo(
      services,
      directory,
      audioFile,
      tempoControl,
    );
    return {
      directory,
      audioFile: { ...audioFile, ...tempo },
      gain,
      detectedBpm: tempo.bpm,
      soundRange,
    };
  } catch (error) {
    services.fileSystem.remove(directory);
    throw error;
  }
}
