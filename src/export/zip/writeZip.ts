import './bufferPolyfill';

import JSZip from 'jszip';

import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { throwIfAborted } from '@/src/domain/tasks/throwIfAborted';
import { yieldToEventLoop } from '@/src/domain/tasks/yieldToEventLoop';
import type { FileHandle, FileSystem } from '@/src/services/FileSystem';
import type { FileType } from '@/src/services/ShareSheet';
import { getFileSize } from '@/src/storage/files';
import { writeAllOrNone } from '@/src/storage/writeAllOrNone';

import { EntryStream } from './EntryStream';

export const ZIP_FILE_TYPE: FileType = { mimeType: 'application/zip', uti: 'public.zip-archive' };
/** jszip writes no ZIP64 records. */
const MAX_ZIP_BYTES = 0xffff_fffe;
export const MAX_ZIP_ENTRY_COUNT = 0xfffe;

/** An upper bound for an entry's headers, with a name of up to 200 bytes. */
const ENTRY_OVERHEAD_BYTES = 1024;
const CHUNK_BYTES = 128 * 1024;
/** jszip computes each CRC in JavaScript and takes none from outside, which is slow on Hermes. */
const CHUNKS_PER_YIELD = 8;

/** `name` is the unique path in the zip, with `/` between its segments. */
export type ZipEntry = { name: string; uri: string } | { name: string; bytes: Uint8Array };

export class ZipLimitError extends RangeError {
  constructor(byteCount: number, entryCount: number) {
    super(`byteCount (${byteCount}) or entryCount (${entryCount}) would need ZIP64`);
  }
}

export function checkZipLimits(byteCount: number, entryCount: number): void {
  if (byteCount > MAX_ZIP_BYTES || entryCount > MAX_ZIP_ENTRY_COUNT) {
    throw new ZipLimitError(byteCount, entryCount);
  }
}

/** Returns an upper bound for the size of a zip of `entries`. */
export function getZipByteCount(fileSystem: FileSystem, entries: ZipEntry[]): number {
  return entries
    .map((entry) => ('uri' in entry ? getFileSize(fileSystem, entry.uri) : entry.bytes.length))
    .reduce((sum, byteCount) => sum + byteCount + ENTRY_OVERHEAD_BYTES, 0);
}

function* readChunks(fileSystem: FileSystem, entry: ZipEntry): Generator<Uint8Array> {
  if ('bytes' in entry) return yield entry.bytes;
  const file = fileSystem.openFile(entry.uri, 'read');
  try {
    const byteCount = file.getSize();
    for (let offset = 0; offset < byteCount; offset += CHUNK_BYTES) {
      yield file.read(offset, CHUNK_BYTES);
    }
  } finally {
    file.close();
  }
}

async function streamEntries(
  fileSystem: FileSystem,
  entries: ZipEntry[],
  outputFile: FileHandle,
  onChunk: (writtenBytes: number) => Promise<void>,
): Promise<void> {
  const zip = new JSZip();
  // Keyed by name as in jszip, so that both iterate in one order.
  const inputs = Object.fromEntries(
    entries.map((entry) => [entry.name, { entry, stream: new EntryStream() }]),
  );
  for (const [name, { stream }] of Object.entries(inputs)) {
    zip.file(name, stream as unknown as NodeJS.ReadableStream, { createFolders: false });
  }

  // An exception in a jszip listener would be uncaught, so the listener only queues the output.
  const outputChunks: Uint8Array[] = [];
  let writtenBytes = 0;
  function flushOutput(): void {
    for (const chunk of outputChunks.splice(0)) {
      outputFile.write(writtenBytes, chunk);
      writtenBytes += chunk.length;
    }
  }

  async function feedInputs(): Promise<void> {
    for (const { entry, stream } of Object.values(inputs)) {
      for (const chunk of readChunks(fileSystem, entry)) {
        await stream.emitEvent('data', chunk);
        flushOutput();
        await onChunk(writtenBytes);
      }
      await stream.emitEvent('end');
    }
  }

  const outputEnd = new Promise<void>((resolve, reject) => {
    zip
      .generateInternalStream({ type: 'uint8array', compression: 'STORE', streamFiles: true })
      .on('data', (chunk) => outputChunks.push(chunk))
      .on('error', reject)
      .on('end', resolve)
      .resume();
  });
  await Promise.all([feedInputs(), outputEnd]);
  flushOutput();
}

/**
 * Streams `entries` into an uncompressed zip at `outputUri`, in an existing directory. Rejects once
 * `signal` is aborted, or with `InsufficientStorageError` or `ZipLimitError`, and leaves no file.
 */
export async function writeZip(
  fileSystem: FileSystem,
  outputUri: string,
  entries: ZipEntry[],
  { signal, onProgress }: TaskControl = {},
): Promise<void> {
  const byteCount = getZipByteCount(fileSystem, entries);
  checkZipLimits(byteCount, entries.length);

  let chunkCount = 0;
  async function handleChunk(writtenBytes: number): Promise<void> {
    if (++chunkCount % CHUNKS_PER_YIELD === 0) {
      onProgress?.(writtenBytes / byteCount);
      await yieldToEventLoop();
    }
    throwIfAborted(signal);
  }

  await writeAllOrNone(fileSystem, [outputUri], byteCount, async () => {
    const outputFile = fileSystem.createFile(outputUri);
    try {
      await streamEntries(fileSystem, entries, outputFile, handleChunk);
    } finally {
      outputFile.close();
    }
  });
  onProgress?.(1);
}
