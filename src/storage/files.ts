import type { FileHandle, FileSystem } from '@/src/services/FileSystem';

/** Audio is not written into this much free space, so that manifests can still be saved. */
export const STORAGE_RESERVE_BYTES = 8 * 1024 * 1024;

/** Calls `callback` with the open file, then closes the file. */
export function withFile<Result>(file: FileHandle, callback: (file: FileHandle) => Result): Result {
  try {
    return callback(file);
  } finally {
    file.close();
  }
}

export function getFileSize(fileSystem: FileSystem, uri: string): number {
  return withFile(fileSystem.openFile(uri, 'read'), (file) => file.getSize());
}

export function readBytes(fileSystem: FileSystem, uri: string): Uint8Array {
  return withFile(fileSystem.openFile(uri, 'read'), (file) => file.read(0, file.getSize()));
}

export function writeBytes(fileSystem: FileSystem, uri: string, bytes: Uint8Array): void {
  withFile(fileSystem.createFile(uri), (file) => file.write(0, bytes));
}

export function readText(fileSystem: FileSystem, uri: string): string {
  return new TextDecoder().decode(readBytes(fileSystem, uri));
}

export function writeText(fileSystem: FileSystem, uri: string, text: string): void {
  writeBytes(fileSystem, uri, new TextEncoder().encode(text));
}

export function appendText(fileSystem: FileSystem, uri: string, text: string): void {
  withFile(fileSystem.openFile(uri, 'readWrite'), (file) =>
    file.write(file.getSize(), new TextEncoder().encode(text)),
  );
}

/** Whether `byteCount` more bytes fit without using the reserve. */
export function hasFreeSpace(fileSystem: FileSystem, byteCount = 0): boolean {
  return fileSystem.getAvailableBytes() - byteCount >= STORAGE_RESERVE_BYTES;
}
