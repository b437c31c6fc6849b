import type { AudioFile } from '@/common/arrangementSchemas';
import { FRAMES_PER_PEAK } from '@/src/domain/waveforms/peaks';

import type { AudioStorageServices } from './AudioFileWriter';
import { getFileSize, hasFreeSpace, readBytes, withFile, writeBytes } from './files';
import { getAudioUri, getPeaksUri } from './libraryLayout';
import { PeakAccumulator } from './PeakAccumulator';
import { countStoredFrames, readPcmChunks } from './wavFormat';

/**
 * Returns the detailed peaks of an audio file, or none if that file is missing. A peaks file that
 * is missing or cut short is computed again from the audio.
 */
export function loadPeaks(
  { fileSystem, audioDsp }: AudioStorageServices,
  directory: string,
  audioFile: Pick<AudioFile, 'id' | 'localPath' | 'channels'>,
): Uint8Array {
  const audioUri = getAudioUri(directory, audioFile);
  if (!fileSystem.exists(audioUri)) return new Uint8Array(0);

  const frameCount = countStoredFrames(getFileSize(fileSystem, audioUri), audioFile.channels);
  const peaksUri = getPeaksUri(directory, audioFile);
  if (fileSystem.exists(peaksUri)) {
    const storedPeaks = readBytes(fileSystem, peaksUri);
    if (storedPeaks.length === Math.ceil(frameCount / FRAMES_PER_PEAK)) return storedPeaks;
  }

  const accumulator = new PeakAccumulator(audioDsp, audioFile.channels);
  withFile(fileSystem.openFile(audioUri, 'read'), (file) => {
    for (const pcm of readPcmChunks(file, audioFile.channels, 0, frameCount)) {
      accumulator.appendPcm(pcm);
    }
  });
  const peaks = accumulator.getPeaks();
  if (hasFreeSpace(fileSystem, peaks.length)) writeBytes(fileSystem, peaksUri, peaks);
  return peaks;
}
