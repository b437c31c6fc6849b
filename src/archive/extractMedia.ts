import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { forEachWeighted } from '@/src/domain/tasks/weightedSteps';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { InvalidArchiveError } from './InvalidArchiveError';
import { isMediaFileIntact, type MediaFile } from './mediaFiles';
import type { ZipDirectory } from './readArchive';

/**
 * Extracts `mediaFiles`, and no other entry, into an existing directory. Rejects with
 * `InvalidArchiveError` or `InsufficientStorageError`, or once the signal is aborted.
 */
export async function extractMedia(
  fileSystem: FileSystem,
  { zip, prefix }: ZipDirectory,
  mediaFiles: MediaFile[],
  outputDirectory: string,
  control: TaskControl,
): Promise<void> {
  const getByteCount = ({ name }: MediaFile): number => zip.getByteCount(prefix + name);
  const wrongSizeFile = mediaFiles.find((file) => !file.isExpectedSize(getByteCount(file)));
  if (wrongSizeFile) {
    throw new InvalidArchiveError(`the size of ${wrongSizeFile.name} does not match the manifest`);
  }

  async function extractFile(mediaFile: MediaFile, fileControl: TaskControl): Promise<void> {
    const { name } = mediaFile;
    const file = fileSystem.createFile(joinUri(outputDirectory, name));
    try {
      await zip.readEntry(prefix + name, (chunk, offset) => file.write(offset, chunk), fileControl);
    } finally {
      file.close();
    }
    if (!isMediaFileIntact(fileSystem, outputDirectory, mediaFile)) {
      throw new InvalidArchiveError(`the header of ${name} does not match the manifest`);
    }
  }

  const uris = mediaFiles.map(({ name }) => joinUri(outputDirectory, name));
  const totalBytes = mediaFiles.reduce((sum, mediaFile) => sum + getByteCount(mediaFile), 0);
  await writeAllOrNone(fileSystem, uris, totalBytes, () =>
    forEachWeighted(mediaFiles, getByteCount, control, extractFile),
  );
}
