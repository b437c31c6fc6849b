import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { createNodeFileSystem } from '@/dev/node/nodeFileSystem';
import { createDeviceFileSystem } from '@/src/device/fileSystem';
import { joinUri, type FileSystem } from '@/src/services/FileSystem';
import { getFileSize, readBytes, withFile, writeBytes } from '@/src/storage/files';

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sixteens-contract-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

const standIns: [string, FileSystem][] = [
  ['memory', new MemoryFileSystem()],
  ['Node', createNodeFileSystem(temporaryDirectory)],
];
// The device adapter runs on expo-file-system's own mock of its native module.
const implementations: [string, FileSystem][] = [...standIns, ['device', createDeviceFileSystem()]];

describe.each(implementations)('%s file system', (_name, fileSystem) => {
  const directory = joinUri(fileSystem.documentDirectory, 'contract');
  const fileUri = joinUri(directory, 'file.bin');
  const missingUri = joinUri(directory, 'missing');

  function readRange(offset: number, byteCount: number) {
    return withFile(fileSystem.openFile(fileUri, 'read'), (file) => file.read(offset, byteCount));
  }

  function writeRange(offset: number, bytes: Uint8Array) {
    withFile(fileSystem.openFile(fileUri, 'readWrite'), (file) => file.write(offset, bytes));
  }

  function readContent(uri = fileUri) {
    return [...readBytes(fileSystem, uri)];
  }

  beforeEach(() => {
    fileSystem.remove(directory);
    fileSystem.createDirectory(directory);
    writeBytes(fileSystem, fileUri, Uint8Array.of(1, 2, 3, 4));
  });

  it.each(['documentDirectory', 'cacheDirectory'] as const)(
    'has a %s without a trailing slash',
    (name) => {
      expect(fileSystem.exists(fileSystem[name])).toBe(true);
      expect(fileSystem[name]).not.toMatch(/\/$/);
    },
  );

  it('reads a byte range', () => {
    expect([...readRange(1, 2)]).toEqual([2, 3]);
  });

  it('shortens a read at the end of the file', () => {
    expect([...readRange(3, 10)]).toEqual([4]);
  });

  it('reads nothing past the end of the file', () => {
    expect(readRange(10, 2)).toHaveLength(0);
  });

  it('returns bytes that belong to the caller', () => {
    readRange(0, 4).fill(0);

    expect(readContent()).toEqual([1, 2, 3, 4]);
  });

  it('overwrites a range without truncating the file', () => {
    writeRange(1, Uint8Array.of(9));

    expect(readContent()).toEqual([1, 9, 3, 4]);
  });

  it('extends the file with a write that crosses its end', () => {
    writeRange(3, Uint8Array.of(8, 9));

    expect(readContent()).toEqual([1, 2, 3, 8, 9]);
  });

  it('writes only the range of a view', () => {
    writeRange(4, Uint8Array.of(5, 6, 7, 8).subarray(1, 3));

    expect(readContent()).toEqual([1, 2, 3, 4, 6, 7]);
  });

  it('shows a write to other handles before the writer closes', () => {
    const size = withFile(fileSystem.openFile(fileUri, 'readWrite'), (file) => {
      file.write(4, Uint8Array.of(5));
      return getFileSize(fileSystem, fileUri);
    });

    expect(size).toBe(5);
  });

  it('throws on a write through a read-only handle', () => {
    withFile(fileSystem.openFile(fileUri, 'read'), (file) => {
      expect(() => file.write(0, Uint8Array.of(9))).toThrow();
    });
  });

  it('throws on a read through a closed handle', () => {
    const file = fileSystem.openFile(fileUri, 'read');
    file.close();

    expect(() => file.read(0, 1)).toThrow();
  });

  it.each(['read', 'readWrite'] as const)('throws on opening a missing file for %s', (mode) => {
    expect(() => fileSystem.openFile(missingUri, mode)).toThrow();
  });

  it('truncates an existing file in createFile', () => {
    fileSystem.createFile(fileUri).close();

    expect(readContent()).toEqual([]);
  });

  it('throws on creating a file in a missing directory', () => {
    expect(() => fileSystem.createFile(joinUri(missingUri, 'file.bin'))).toThrow();
  });

  it('creates the missing parents of a directory', () => {
    fileSystem.createDirectory(joinUri(missingUri, 'child'));

    expect(fileSystem.listDirectory(missingUri)).toEqual(['child']);
  });

  it('keeps the entries of an existing directory in createDirectory', () => {
    fileSystem.createDirectory(directory);

    expect(fileSystem.listDirectory(directory)).toEqual(['file.bin']);
  });

  it('lists no entries for a missing directory', () => {
    expect(fileSystem.listDirectory(missingUri)).toEqual([]);
  });

  it.each(['my beat #2?.mp3', '100%25 [final].wav', 'größe 🎤.wav'])(
    'lists the name %s unchanged',
    (name) => {
      fileSystem.createFile(joinUri(directory, name)).close();

      expect(fileSystem.listDirectory(directory)).toContain(name);
    },
  );

  it('moves a file', () => {
    fileSystem.move(fileUri, missingUri);

    expect(fileSystem.exists(fileUri)).toBe(false);
    expect(readContent(missingUri)).toEqual([1, 2, 3, 4]);
  });

  it('removes a file', () => {
    fileSystem.remove(fileUri);

    expect(fileSystem.listDirectory(directory)).toEqual([]);
  });

  it('removes a directory with its contents', () => {
    fileSystem.remove(directory);

    expect(fileSystem.exists(directory)).toBe(false);
    expect(fileSystem.exists(fileUri)).toBe(false);
  });

  it('ignores the removal of a missing entry', () => {
    expect(() => fileSystem.remove(missingUri)).not.toThrow();
  });

  it('reports the available bytes', () => {
    expect(fileSystem.getAvailableBytes()).toBeGreaterThan(0);
  });
});

// Unlike the native module, the mock moves a directory into a missing target instead of renaming it.
it.each(standIns)('%s file system moves a directory with its contents', (_name, fileSystem) => {
  const sourceUri = joinUri(fileSystem.cacheDirectory, 'source');
  const targetUri = joinUri(fileSystem.documentDirectory, 'target');
  fileSystem.createDirectory(joinUri(sourceUri, 'child'));

  fileSystem.move(sourceUri, targetUri);

  expect(fileSystem.exists(sourceUri)).toBe(false);
  expect(fileSystem.listDirectory(targetUri)).toEqual(['child']);
});
