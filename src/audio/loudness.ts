import type { AudioFile } from '@/common/arrangementSchemas';
import type { Loudness } from '@/src/domain/Loudness';
import { toDecibels, toFrames } from '@/src/domain/units';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { withFile } from '@/src/storage/files';
import { getAudioUri } from '@/src/storage/libraryLayout';
import { readPcmChunks } from '@/src/storage/wavFormat';

function getFiniteOrNull(value: number): number | null {
  return Number.isFinite(value) ? value : null;
}

/** Measures a range of a stored audio file. Mono counts as one channel, as in the standard. */
export function measureLoudness(
  { audioDsp, fileSystem }: AudioStorageServices,
  directory: string,
  audioFile: Pick<AudioFile, 'localPath' | 'channels' | 'durationSec'>,
  { inSec, outSec } = { inSec: 0, outSec: audioFile.durationSec },
): Loudness {
  const loudnessMeter = audioDsp.createLoudnessMeter();
  const truePeakMeter = audioDsp.createTruePeakMeter();
  try {
    withFile(fileSystem.openFile(getAudioUri(directory, audioFile), 'read'), (file) => {
      for (const pcm of readPcmChunks(
        file,
        audioFile.channels,
        toFrames(inSec),
        toFrames(outSec),
      )) {
        const channels = audioDsp.decodePcm(pcm, audioFile.channels);
        const left = channels[0]!;
        const block = { left, right: channels[1] ?? new Float32Array(left.length) };
        loudnessMeter.write(block);
        truePeakMeter.write(block);
      }
    });
    return {
      loudnessLufs: getFiniteOrNull(loudnessMeter.finish()),
      truePeakDbtp: getFiniteOrNull(toDecibels(truePeakMeter.finish())),
    };
  } finally {
    loudnessMeter.dispose();
    truePeakMeter.dispose();
  }
}
