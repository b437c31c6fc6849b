import type { AudioFile } from '@/common/arrangementSchemas';
import { createLocalId } from '@/src/domain/ids';
import type { PickedFile } from '@/src/services/FilePicker';
import { joinUri } from '@/src/services/FileSystem';
import { getStagingDirectory } from '@/src/storage/paths';

import type { TaskControl } from './blockTask';
import { importAudioFile, type ImportServices } from './importAudioFile';

/** Imported audio in a staging directory, before it belongs to an idea. */
export type StagedAudio = {
  directory: string;
  audioFile: AudioFile;
  /** Null for audio without a steady beat. */
  detectedBpm: number | null;
  leadingSilenceSec: number;
};

/** Imports `file` into a new staging directory. A rejection leaves nothing on disk. */
export async function stageAudio(
  services: ImportServices,
  file: PickedFile,
  control: TaskControl = {},
): Promise<StagedAudio> {
  const directory = joinUri(getStagingDirectory(services.fileSystem), createLocalId());
  try {
    const audioFile = await importAudioFile(services, file, directory, control);
    return { directory, audioFile, detectedBpm: null, leadingSilenceSec: 0 };
  } catch (error) {
    services.fileSystem.remove(directory);
    throw error;
  }
}
