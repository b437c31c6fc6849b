import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileHandle, FileSystem } from '@/src/services/FileSystem';

/** Android's free space includes blocks that only the system may use. This is their usual size. */
const SYSTEM_RESERVED_BYTES = Platform.OS === 'android' ? 128 * 1024 * 1024 : 0;

const FILE_MODES = { read: FileMode.ReadOnly, readWrite: FileMode.ReadWrite };

function openHandle(file: File, mode: FileMode): FileHandle {
  const handle = file.open(mode);
  let isOpen = true;

  function seekTo(offset: number): void {
    // On iOS, seeking a closed handle raises an Objective-C exception, which ends the app.
    if (!isOpen) throw new Error(`The handle of ${file.uri} is closed`);
    handle.offset = offset;
  }

  return {
    getSize() {
      const { size } = handle;
      if (size === null) throw new Error(`Reading the size of ${file.uri} failed`);
      return size;
    },
    read(offset, byteCount) {
      seekTo(offset);
      return handle.readBytes(byteCount);
    },
    write(offset, bytes) {
      seekTo(offset);
      handle.writeBytes(bytes);
    },
    close() {
      if (!isOpen) return;
      isOpen = false;
      handle.close();
    },
  };
}

function getEntryClass(uri: string): typeof Directory | typeof File {
  return Paths.info(uri).isDirectory ? Directory : File;
}

function removeTrailingSlash(uri: string): string {
  return uri.replace(/\/$/, '');
}

export function createDeviceFileSystem(): FileSystem {
  return {
    documentDirectory: removeTrailingSlash(Paths.document.uri),
    cacheDirectory: removeTrailingSlash(Paths.cache.uri),
    exists: (uri) => Paths.info(uri).exists,
    listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    createDirectory(uri) {
      new Directory(uri).create({ intermediates: true, idempotent: true });
    },
    createFile(uri) {
      const file = new File(uri);
      file.create({ overwrite: true });
      return openHandle(file, FileMode.ReadWrite);
    },
    openFile(uri, mode) {
      const file = new File(uri);
      // Android would create a missing file that is opened for writing.
      if (!file.exists) throw new Error(`uri (${uri}) is not an existing file`);
      return openHandle(file, FILE_MODES[mode]);
    },
    move(sourceUri, targetUri) {
      const Entry = getEntryClass(sourceUri);
      new Entry(sourceUri).moveSync(new Entry(targetUri));
    },
    remove(uri) {
      const Entry = getEntryClass(uri);
      const entry = new Entry(uri);
      if (entry.exists) entry.delete();
    },
    getAvailableBytes: () => Math.max(0, Paths.availableDiskSpace - SYSTEM_RESERVED_BYTES),
  };
}
