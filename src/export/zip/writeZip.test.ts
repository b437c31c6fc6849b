import JSZip from 'jszip';

import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { joinUri } from '@/src/services/FileSystem';
import { getFileSize, readBytes, STORAGE_RESERVE_BYTES, writeBytes } from '@/src/storage/files';
import { InsufficientStorageError } from '@/src/storage/writeAllOrNone';

import { getZipByteCount, MAX_ZIP_ENTRY_COUNT, writeZip, ZipLimitError } from './writeZip';

const AUDIO_BYTES = new Uint8Array(2_500_000).fill(7, 1000, 1_500_000);

function createStorage() {
  const fileSystem = new MemoryFileSystem();
  const uri = joinUri(fileSystem.cacheDirectory, 'take.wav');
  writeBytes(fileSystem, uri, AUDIO_BYTES);
  const entries = [{ name: 'audio/Größe 🎤.wav', uri }];
  return { fileSystem, entries, outputUri: joinUri(fileSystem.cacheDirectory, 'output.zip') };
}

describe('writeZip', () => {
  it('stores a file of several chunks under its name', async () => {
    const { fileSystem, entries, outputUri } = createStorage();

    await writeZip(fileSystem, outputUri, entries);

    const zip = await JSZip.loadAsync(readBytes(fileSystem, outputUri), { checkCRC32: true });
    const bytes = await zip.file('audio/Größe 🎤.wav').async('uint8array');
    expect(Buffer.compare(bytes, AUDIO_BYTES)).toBe(0);
  });

  it.each([
    ['text', 'manifest.json', '{"name":"Süß"}'],
    ['an empty entry', 'empty.txt', ''],
    ['an entry with an integer name', '1', 'one'],
  ])('stores %s from memory', async (_title, name, text) => {
    const { fileSystem, outputUri } = createStorage();
    const first = { name: 'first', bytes: new Uint8Array(3) };

    await writeZip(fileSystem, outputUri, [first, { name, bytes: new TextEncoder().encode(text) }]);

    const zip = await JSZip.loadAsync(readBytes(fileSystem, outputUri), { checkCRC32: true });
    expect(await zip.file(name).async('string')).toBe(text);
  });

  it('writes output before it has read all input', async () => {
    const { fileSystem, entries, outputUri } = createStorage();
    const sizes = [];

    await writeZip(fileSystem, outputUri, entries, {
      onProgress: () => sizes.push(getFileSize(fileSystem, outputUri)),
    });

    expect(sizes.map((size) => Math.floor(size / 2 ** 20))).toEqual([1, 2, 2]);
  });

  it('stays within getZipByteCount', async () => {
    const { fileSystem, entries, outputUri } = createStorage();

    await writeZip(fileSystem, outputUri, entries);

    expect(getFileSize(fileSystem, outputUri)).toBeLessThan(getZipByteCount(fileSystem, entries));
  });

  it('leaves no file after an abort', async () => {
    const { fileSystem, entries, outputUri } = createStorage();
    const controller = new AbortController();
    const control = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(writeZip(fileSystem, outputUri, entries, control)).rejects.toThrow('aborted');

    expect(fileSystem.exists(outputUri)).toBe(false);
  });

  it('rejects a zip that exceeds the free storage', async () => {
    const { fileSystem, entries, outputUri } = createStorage();
    fileSystem.setAvailableBytes(STORAGE_RESERVE_BYTES + 1000);

    const result = writeZip(fileSystem, outputUri, entries);

    await expect(result).rejects.toThrow(InsufficientStorageError);
  });

  it('rejects more entries than a zip without ZIP64 holds', async () => {
    const { fileSystem, outputUri } = createStorage();
    const bytes = new Uint8Array();
    const length = MAX_ZIP_ENTRY_COUNT + 1;
    const entries = Array.from({ length }, (_, index) => ({ name: `${index}.txt`, bytes }));

    await expect(writeZip(fileSystem, outputUri, entries)).rejects.toThrow(ZipLimitError);
  });
});
