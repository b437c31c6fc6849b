import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import type { AudioFormat, AudioStream, DecodedAudio } from '@/src/services/AudioDecoder';
import type { FileSystem } from '@/src/services/FileSystem';
import type { Services } from '@/src/services/Services';
import { toFrames } from '@/src/domain/units';
import { hasFreeSpace, withFile } from '@/src/storage/files';
import { getFrameByteOffset } from '@/src/storage/wavFormat';

import { findAudioStream } from './audioFormat';
import { ImportError } from './ImportError';

const MAX_FILE_BYTES = 200 * 1024 * 1024;
/** The extra half second admits a 10-minute file whose duration includes encoder padding. */
const MAX_DURATION_SEC = 600.5;
/** A rate outside this range comes from a damaged header. */
const MIN_SAMPLE_RATE = 4000;
const MAX_SAMPLE_RATE = 384_000;

function openAudioStream(fileSystem: FileSystem, uri: string): AudioStream {
  return withFile(fileSystem.openFile(uri, 'read'), (file) => {
    if (file.getSize() === 0) throw new ImportError('empty');
    if (file.getSize() > MAX_FILE_BYTES) throw new ImportError('tooLarge');
    const stream = findAudioStream(file);
    if (!stream) throw new ImportError('unknownFormat');
    return { uri, ...stream };
  });
}

function checkCapacity(fileSystem: FileSystem, durationSec: number, channelCount: number): void {
  if (durationSec > MAX_DURATION_SEC) throw new ImportError('tooLong');
  const storedBytes = getFrameByteOffset(toFrames(durationSec), Math.min(channelCount, 2));
  if (!hasFreeSpace(fileSystem, storedBytes)) throw new ImportError('storageFull');
}

function rejectUndecodable(cause: unknown): never {
  throw new ImportError('undecodable', cause);
}

/** Decodes a file that is within the import limits. Throws an `ImportError` for any other. */
export async function decodeAudioFile(
  { audioDecoder, fileSystem }: Pick<Services, 'audioDecoder' | 'fileSystem'>,
  uri: string,
): Promise<DecodedAudio & { format: AudioFormat }> {
  const stream = openAudioStream(fileSystem, uri);
  const estimatedSec = await audioDecoder.getDurationSec(stream).catch(rejectUndecodable);
  // The channel count and the exact duration are known only after decoding.
  checkCapacity(fileSystem, estimatedSec, 1);

  const { sampleRate, channels } = await audioDecoder.decodeStream(stream).catch(rejectUndecodable);
  if (!channels[0] || !(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    rejectUndecodable(new RangeError(`${channels.length} channels at sampleRate ${sampleRate}`));
  }
  const durationSec = channels[0].length / sampleRate;
  if (durationSec < MIN_CLIP_DURATION_SEC) throw new ImportError('tooShort');
  checkCapacity(fileSystem, durationSec, channels.length);
  return { sampleRate, channels, format: stream.format };
}
