import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { readBytes, writeBytes } from '@/src/storage/files';

/** Copies the document directory to a new file system, whose cache is empty. */
export function copyStorage(source: MemoryFileSystem, rootUri?: string) {
  const target = new MemoryFileSystem(rootUri);
  const fileUris = new Set(source.listFileUris());
  const copyEntry = (sourceUri: string, targetUri: string) => {
    if (fileUris.has(sourceUri)) return writeBytes(target, targetUri, readBytes(source, sourceUri));
    target.createDirectory(targetUri);
    for (const name of source.listDirectory(sourceUri).map(encodeURIComponent)) {
      copyEntry(`${sourceUri}/${name}`, `${targetUri}/${name}`);
    }
  };
  copyEntry(source.documentDirectory, target.documentDirectory);
  return target;
}

export function truncateFile(fileSystem: MemoryFileSystem, uri: string, byteCount: number) {
  writeBytes(fileSystem, uri, readBytes(fileSystem, uri).subarray(0, byteCount));
}

/**
 * Returns a list that collects the storage as a kill would leave it: after each change, and halfway
 * through each write that extends a file.
 */
export function collectKillStates(fileSystem: MemoryFileSystem) {
  const killStates: MemoryFileSystem[] = [];
  fileSystem.onChange = (change) => {
    if (!change.uri.startsWith(fileSystem.documentDirectory)) return;
    if (
      change.kind === 'write' &&
      change.offset + change.bytes.length === readBytes(fileSystem, change.uri).length
    ) {
      const tornState = copyStorage(fileSystem);
      truncateFile(tornState, change.uri, change.offset + Math.floor(change.bytes.length / 2));
      killStates.push(tornState);
    }
    killStates.push(copyStorage(fileSystem));
  };
  return killStates;
}
