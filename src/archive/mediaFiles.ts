import type { AudioFile } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { toFrames } from '@/src/domain/units';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { readAscii } from '@/src/storage/bytes';
import { withFile } from '@/src/storage/files';
import {
  countStoredFrames,
  createWavHeader,
  getFrameByteOffset,
  WAV_HEADER_BYTES,
} from '@/src/storage/wavFormat';

import { MAX_COVER_BYTES } from './limits';

const JPEG_SIGNATURE = '\xff\xd8\xff';

/** A file that an idea's manifest refers to, with what the manifest implies about its content. */
export type MediaFile = {
  name: string;
  isExpectedSize: (byteCount: number) => boolean;
  isExpectedHeader: (header: Uint8Array) => boolean;
};

/** Omits the two chunk sizes. The app never reads them, and a full disk can leave them stale. */
function readWavFormat(header: Uint8Array): string {
  return readAscii(header, 0, 4) + readAscii(header, 8, 32);
}

function describeWavFile({ localPath, channels, durationSec }: AudioFile): MediaFile {
  return {
    name: localPath,
    isExpectedSize: (byteCount) => countStoredFrames(byteCount, channels) === toFrames(durationSec),
    isExpectedHeader: (header) =>
      readWavFormat(header) === readWavFormat(createWavHeader(0, channels)),
  };
}

function describeCoverFile(name: string): MediaFile {
  return {
    name,
    isExpectedSize: (byteCount) => byteCount <= MAX_COVER_BYTES,
    isExpectedHeader: (header) => readAscii(header, 0, JPEG_SIGNATURE.length) === JPEG_SIGNATURE,
  };
}

export function listMediaFiles({ audioFiles, coverUri }: Idea): MediaFile[] {
  return [...audioFiles.map(describeWavFile), ...(coverUri ? [describeCoverFile(coverUri)] : [])];
}

/** Returns the size of the idea's audio, which is nearly all of an archive. */
export function countAudioBytes({ audioFiles }: Idea): number {
  return audioFiles
    .map(({ durationSec, channels }) => getFrameByteOffset(toFrames(durationSec), channels))
    .reduce((sum, byteCount) => sum + byteCount, 0);
}

export function isMediaFileIntact(
  fileSystem: FileSystem,
  directory: string,
  { name, isExpectedSize, isExpectedHeader }: MediaFile,
): boolean {
  const uri = joinUri(directory, name);
  if (!fileSystem.exists(uri)) return false;
  return withFile(
    fileSystem.openFile(uri, 'read'),
    (file) => isExpectedSize(file.getSize()) && isExpectedHeader(file.read(0, WAV_HEADER_BYTES)),
  );
}

/** Returns the names of the idea's media files that are in `directory` and match its manifest. */
export function listIntactFileNames(
  fileSystem: FileSystem,
  directory: string,
  idea: Idea,
): string[] {
  return listMediaFiles(idea)
    .filter((mediaFile) => isMediaFileIntact(fileSystem, directory, mediaFile))
    .map((mediaFile) => mediaFile.name);
}
