import type { FileHandle } from '@/src/services/FileSystem';
import type { AudioStorageServices } from '@/src/storage/AudioFileWriter';
import { readAscii } from '@/src/storage/bytes';

import { InvalidArchiveError } from './InvalidArchiveError';
import {
  ARCHIVE_MANIFEST_NAME,
  archiveManifestSchema,
  readManifestEntry,
  type BackupManifest,
  type PackManifest,
} from './manifests';
import { PACK_EXTENSION } from './packFileType';
import { ZipArchive } from './ZipArchive';

const ZIP_SIGNATURE = 'PK\x03\x04';
const ARCHIVE_SUFFIX = new RegExp(`\\.(zip|${PACK_EXTENSION})$`, 'i');

/** A directory in a zip. `prefix` is empty, or ends with a slash. */
export type ZipDirectory = { zip: ZipArchive; prefix: string };

export function hasZipSignature(file: FileHandle): boolean {
  const { length } = ZIP_SIGNATURE;
  return readAscii(file.read(0, length), 0, length) === ZIP_SIGNATURE;
}

/** Zipping an unzipped archive again puts its files in a directory. */
function findRootPrefix(zip: ZipArchive): string {
  const paths = zip.listPaths();
  const [path] = paths
    .filter((candidate) => candidate.split('/').at(-1) === ARCHIVE_MANIFEST_NAME)
    .sort((first, second) => first.length - second.length);
  if (path === undefined) {
    const hasArchive = paths.some((candidate) => ARCHIVE_SUFFIX.test(candidate));
    const reason = hasArchive ? 'nestedZip' : 'unknownFormat';
    throw new InvalidArchiveError(`the zip has no ${ARCHIVE_MANIFEST_NAME}`, reason);
  }
  return path.slice(0, -ARCHIVE_MANIFEST_NAME.length);
}

/** Calls `callback` with the pack or backup at `uri`, then closes the file. */
export async function withArchive<Result>(
  { fileSystem, audioDsp }: AudioStorageServices,
  uri: string,
  callback: (root: ZipDirectory, manifest: PackManifest | BackupManifest) => Promise<Result>,
): Promise<Result> {
  const file = fileSystem.openFile(uri, 'read');
  try {
    if (!hasZipSignature(file)) throw new InvalidArchiveError(`${uri} is no zip`, 'unknownFormat');
    const zip = await ZipArchive.openFile(audioDsp, file);
    const prefix = findRootPrefix(zip);
    const manifest = await readManifestEntry(
      zip,
      prefix + ARCHIVE_MANIFEST_NAME,
      archiveManifestSchema,
    );
    return await callback({ zip, prefix }, manifest);
  } finally {
    file.close();
  }
}
