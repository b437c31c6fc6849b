import type { FileSystem } from '@/src/services/FileSystem';

import { hasFreeSpace } from './files';

export class InsufficientStorageError extends Error {
  constructor(readonly requiredBytes: number) {
    super(`requiredBytes (${requiredBytes}) exceeds the free storage`);
  }
}

export function checkFreeSpace(fileSystem: FileSystem, requiredBytes: number): void {
  if (!hasFreeSpace(fileSystem, requiredBytes)) throw new InsufficientStorageError(requiredBytes);
}

/** Runs `writeFiles` if `requiredBytes` are free, and removes `uris` if it rejects. */
export async function writeAllOrNone(
  fileSystem: FileSystem,
  uris: string[],
  requiredBytes: number,
  writeFiles: () => Promise<void>,
): Promise<void> {
  checkFreeSpace(fileSystem, requiredBytes);
  try {
    await writeFiles();
  } catch (error) {
    const isStorageFull = !hasFreeSpace(fileSystem);
    for (const uri of uris) fileSystem.remove(uri);
    throw isStorageFull ? new InsufficientStorageError(requiredBytes) : error;
  }
}
