import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileHandle, FileSystem } from '@/src/services/FileSystem';

function openHandle(uri: string, flags: 'r' | 'r+' | 'w+'): FileHandle {
  const descriptor = fs.openSync(fileURLToPath(uri), flags);
  return {
    getSize: () => fs.fstatSync(descriptor).size,
    read: (offset, byteCount, scratch = new Uint8Array(byteCount)) =>
      scratch.subarray(0, fs.readSync(descriptor, scratch, 0, byteCount, offset)),
    write(offset, bytes) {
      for (let index = 0; index < bytes.length;) {
        index += fs.writeSync(descriptor, bytes, index, bytes.length - index, offset + index);
      }
    },
    close: () => fs.closeSync(descriptor),
  };
}

function createDirectoryUri(directoryPath: string): string {
  fs.mkdirSync(directoryPath, { recursive: true });
  return pathToFileURL(directoryPath).href;
}

/** Works on any `file://` URI. The app's own directories are created in `rootPath`. */
export function createNodeFileSystem(rootPath: string): FileSystem {
  return {
    documentDirectory: createDirectoryUri(path.join(rootPath, 'documents')),
    cacheDirectory: createDirectoryUri(path.join(rootPath, 'cache')),
    exists: (uri) => fs.existsSync(fileURLToPath(uri)),
    listDirectory(uri) {
      const directoryPath = fileURLToPath(uri);
      return fs.existsSync(directoryPath) ? fs.readdirSync(directoryPath) : [];
    },
    createDirectory(uri) {
      fs.mkdirSync(fileURLToPath(uri), { recursive: true });
    },
    createFile: (uri) => openHandle(uri, 'w+'),
    openFile: (uri, mode) => openHandle(uri, mode === 'read' ? 'r' : 'r+'),
    move: (sourceUri, targetUri) =>
      fs.renameSync(fileURLToPath(sourceUri), fileURLToPath(targetUri)),
    remove: (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
    getAvailableBytes() {
      const { bavail, bsize } = fs.statfsSync(rootPath);
      return bavail * bsize;
    },
  };
}
