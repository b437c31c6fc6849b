import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { readBytes, withFile } from '@/src/storage/files';

import type { FileSystemChange, MemoryFileSystem } from './MemoryFileSystem';

export function applyChange(fileSystem: FileSystem, change: FileSystemChange): void {
  switch (change.kind) {
    case 'createDirectory':
      return fileSystem.createDirectory(change.uri);
    case 'createFile':
      return fileSystem.createFile(change.uri).close();
    case 'write':
      return withFile(fileSystem.openFile(change.uri, 'readWrite'), (file) =>
        file.write(change.offset, change.bytes),
      );
    case 'move':
      return fileSystem.move(change.uri, change.targetUri);
    case 'remove':
      return fileSystem.remove(change.uri);
  }
}

/** Returns the changes that recreate every file and directory in an empty file system. */
export function createSnapshot(fileSystem: MemoryFileSystem): FileSystemChange[] {
  const fileUris = new Set(fileSystem.listFileUris());

  function describeEntry(uri: string): FileSystemChange[] {
    if (fileUris.has(uri)) {
      return [
        { kind: 'createFile', uri },
        { kind: 'write', uri, offset: 0, bytes: readBytes(fileSystem, uri) },
      ];
    }
    const childUris = fileSystem.listDirectory(uri).map((name) => joinUri(uri, name));
    return [{ kind: 'createDirectory', uri }, ...childUris.flatMap(describeEntry)];
  }

  return [fileSystem.documentDirectory, fileSystem.cacheDirectory].flatMap(describeEntry);
}
