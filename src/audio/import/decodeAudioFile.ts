import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import { toFrames } from '@/src/domain/units';
import type { AudioFormat, DecodedAudio } from '@/src/services/AudioDecoder';
import { joinUri, type FileHandle, type FileSystem } from '@/src/services/FileSystem';
import type { Services } from '@/src/services/Services';
import { hasFreeSpace, withFile } from '@/src/storage/files';
import { createStagingUri } from '@/src/storage/libraryLayout';
import { getFrameByteOffset } from '@/src/storage/wavFormat';

import { copyAudioStream, type AudioStream } from './audioStream';
import { findAudioStream } from './findAudioStream';
import { ImportError } from './ImportError';

type DecodeServices = Pick<Services, 'audioDecoder' | 'fileSystem'>;
type DecoderInput = { uri: string; format: AudioFormat };

const MAX_FILE_BYTES = 200 * 1024 * 1024;
/** The extra half second admits a 10-minute file whose duration includes encoder padding. */
const MAX_DURATION_SEC = 600.5;
/** A rate outside this range comes from a damaged header. */
const MIN_SAMPLE_RATE = 4000;
const MAX_SAMPLE_RATE = 384_000;

function throwUndecodable(cause: unknown): never {
  throw new ImportError('undecodable', cause);
}

function readAudioStream(file: FileHandle): AudioStream | null {
  try {
    return findAudioStream(file);
  } catch (error) {
    throwUndecodable(error);
  }
}

/** Decoders trust a file's extension and header, so they get a copy in which both are right. */
function createDecoderInput(
  fileSystem: FileSystem,
  source: FileHandle,
  directory: string,
): DecoderInput {
  if (source.getSize() === 0) throw new ImportError('empty');
  if (source.getSize() > MAX_FILE_BYTES) throw new ImportError('tooLarge');
  const stream = readAudioStream(source);
  if (!stream) throw new ImportError('unknownFormat');
  if (!hasFreeSpace(fileSystem, source.getSize())) throw new ImportError('storageFull');

  const uri = joinUri(directory, `source.${stream.format}`);
  fileSystem.createDirectory(directory);
  withFile(fileSystem.createFile(uri), (target) => copyAudioStream(source, stream, target));
  return { uri, format: stream.format };
}

function checkCapacity(fileSystem: FileSystem, durationSec: number, channelCount: number): void {
  if (durationSec > MAX_DURATION_SEC) throw new ImportError('tooLong');
  const storedBytes = getFrameByteOffset(toFrames(durationSec), Math.min(channelCount, 2));
  if (!hasFreeSpace(fileSystem, storedBytes)) throw new ImportError('storageFull');
}

async function decodeWithinLimits(
  { audioDecoder, fileSystem }: DecodeServices,
  { uri, format }: DecoderInput,
): Promise<DecodedAudio> {
  const estimatedSec = await audioDecoder.getDurationSec(uri, format).catch(throwUndecodable);
  // The channel count and the exact duration are known only after decoding.
  checkCapacity(fileSystem, estimatedSec, 1);

  const { sampleRate, channels } = await audioDecoder
    .decodeFile(uri, format)
    .catch(throwUndecodable);
  if (!channels[0] || !(sampleRate >= MIN_SAMPLE_RATE && sampleRate <= MAX_SAMPLE_RATE)) {
    throwUndecodable(new RangeError(`${channels.length} channels at sampleRate ${sampleRate}`));
  }
  const durationSec = channels[0].length / sampleRate;
  if (durationSec < MIN_CLIP_DURATION_SEC) throw new ImportError('tooShort');
  checkCapacity(fileSystem, durationSec, channels.length);
  return { sampleRate, channels };
}

/** Decodes a file that is within the import limits. Rejects with an `ImportError` for any other. */
export async function decodeAudioFile(
  services: DecodeServices,
  uri: string,
): Promise<DecodedAudio> {
  const { fileSystem } = services;
  const directory = createStagingUri(fileSystem);
  try {
    const input = withFile(fileSystem.openFile(uri, 'read'), (source) =>
      createDecoderInput(fileSystem, source, directory),
    );
    return await decodeWithinLimits(services, input);
  } finally {
    fileSystem.remove(directory);
  }
}
