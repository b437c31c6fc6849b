import type { AudioFile } from '@/common/arrangementSchemas';
import type { FileSystem } from '@/src/services/FileSystem';

import { getAudioUri, getPeaksUri } from './libraryLayout';

/** Removes an audio file together with its peaks file. */
export function removeAudioFile(
  fileSystem: FileSystem,
  directory: string,
  audioFile: Pick<AudioFile, 'id' | 'localPath'>,
): void {
  fileSystem.remove(getPeaksUri(directory, audioFile));
  fileSystem.remove(getAudioUri(directory, audioFile));
}
