// The default build of zip.js loads WebAssembly, which Hermes lacks.
import { configure, Reader, ZipReader, type FileEntry } from '@zip.js/zip.js/index-native.js';
import { Inflate } from 'pako';

import type { TaskControl } from '@/src/domain/tasks/blockTask';
import { throwIfAborted } from '@/src/domain/tasks/throwIfAborted';
import { YieldTimer } from '@/src/domain/tasks/YieldTimer';
import { MAX_ZIP_ENTRY_COUNT } from '@/src/export/zip/writeZip';
import type { AudioDsp } from '@/src/services/AudioDsp';
import type { FileHandle } from '@/src/services/FileSystem';

import { InvalidArchiveError } from './InvalidArchiveError';
import { checkLimit, MAX_CENTRAL_DIRECTORY_BYTES } from './limits';

/** A chunk inflates in one step, to at most 1,032 times its size. */
const CHUNK_BYTES = 32 * 1024;
const COMPRESSION_METHODS = { stored: 0, deflated: 8 };
const YIELD_INTERVAL_MS = 50;

configure({ useWebWorkers: false, useCompressionStream: false, chunkSize: CHUNK_BYTES });

class FileHandleReader extends Reader<FileHandle> {
  constructor(private readonly file: FileHandle) {
    super(file);
    this.size = file.getSize();
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const byteCount = Math.min(length, this.size - offset);
    // zip.js reads the central directory in one call, at whatever size the file declares.
    checkLimit('central directory bytes', byteCount, MAX_CENTRAL_DIRECTORY_BYTES);
    return offset >= 0 && byteCount > 0 ? this.file.read(offset, byteCount) : new Uint8Array(0);
  }
}

/** Some Windows tools separate path segments with a backslash. */
function normalizePath(fileName: string): string {
  const path = fileName.replaceAll('\\', '/');
  if (path.startsWith('/') || path.split('/').includes('..')) {
    throw new InvalidArchiveError(`path (${path}) points outside the zip`);
  }
  return path;
}

function toInvalidArchiveError(message: string, error: unknown): InvalidArchiveError {
  if (error instanceof InvalidArchiveError) return error;
  return new InvalidArchiveError(message, 'damaged', error);
}

/** The inflater of zip.js never returns from a stream that ends before its input does. */
function createInflater(onOutput: (chunk: Uint8Array) => void): (input: Uint8Array) => void {
  const inflater = new Inflate({ raw: true });
  inflater.onData = (chunk) => onOutput(chunk as Uint8Array);
  return (input) => {
    inflater.push(input);
    if (inflater.err) throw new InvalidArchiveError(`inflating failed: ${inflater.msg}`);
  };
}

/** Random access to the files of an untrusted zip, in bounded memory. */
export class ZipArchive {
  private readonly yieldTimer = new YieldTimer(YIELD_INTERVAL_MS);

  private constructor(
    private readonly audioDsp: Pick<AudioDsp, 'updateCrc32'>,
    private readonly fileBytes: number,
    private readonly entries: Map<string, FileEntry>,
  ) {}

  /** Reads the central directory. The caller keeps `file` open while it uses the archive. */
  static async openFile(
    audioDsp: Pick<AudioDsp, 'updateCrc32'>,
    file: FileHandle,
  ): Promise<ZipArchive> {
    const entries = new Map<string, FileEntry>();
    try {
      for await (const entry of new ZipReader(new FileHandleReader(file)).getEntriesGenerator()) {
        // Some zip writers list the root directory.
        if (entry.filename === '/') continue;
        const path = normalizePath(entry.filename);
        if (entries.has(path)) throw new InvalidArchiveError(`path (${path}) occurs twice`);
        if (!entry.directory) entries.set(path, entry);
        checkLimit('zip entries', entries.size, MAX_ZIP_ENTRY_COUNT);
      }
    } catch (error) {
      throw toInvalidArchiveError('reading the central directory failed', error);
    }
    return new ZipArchive(audioDsp, file.getSize(), entries);
  }

  listPaths(): string[] {
    return [...this.entries.keys()];
  }

  /** Returns the declared size, which `readEntry` enforces. */
  getByteCount(path: string): number {
    return this.getEntry(path).uncompressedSize;
  }

  /**
   * Passes the entry's content to `onChunk`, then verifies its CRC. Rejects with the error that
   * `onChunk` threw, once `signal` is aborted, or else with `InvalidArchiveError`.
   */
  async readEntry(
    path: string,
    onChunk: (chunk: Uint8Array, offset: number) => void,
    control: TaskControl = {},
  ): Promise<void> {
    const entry = this.getEntry(path);
    let offset = 0;
    let crc = 0;

    const handleContent = (chunk: Uint8Array): void => {
      if (offset + chunk.length > entry.uncompressedSize) {
        throw new InvalidArchiveError(`${path} exceeds its size of ${entry.uncompressedSize}`);
      }
      onChunk(chunk, offset);
      crc = this.audioDsp.updateCrc32(crc, chunk);
      offset += chunk.length;
    };
    const isDeflated = entry.compressionMethod === COMPRESSION_METHODS.deflated;
    const handleInput = isDeflated ? createInflater(handleContent) : handleContent;
    // zip.js replaces an error of the output stream with one of its own.
    let outputError: unknown;
    const output = new WritableStream<Uint8Array>({
      write: async (chunk) => {
        try {
          await this.yieldIfDue(control, offset / Math.max(1, entry.uncompressedSize));
          handleInput(chunk);
        } catch (error) {
          outputError = error;
          throw error;
        }
      },
    });

    try {
      await entry.getData(output, { passThrough: true });
    } catch (error) {
      throw outputError ?? toInvalidArchiveError(`reading ${path} failed`, error);
    }
    if (offset !== entry.uncompressedSize || crc !== entry.signature) {
      throw new InvalidArchiveError(
        `size (${offset}) or CRC (${crc}) of ${path} is not as declared`,
      );
    }
  }

  private getEntry(path: string): FileEntry {
    const entry = this.entries.get(path);
    if (!entry) throw new InvalidArchiveError(`path (${path}) is not in the zip`);
    if (entry.offset + entry.compressedSize > this.fileBytes) {
      throw new InvalidArchiveError(`${path} extends past the end of the zip`);
    }
    if (entry.encrypted) throw new InvalidArchiveError(`${path} is encrypted`, 'unsupportedZip');
    if (!Object.values(COMPRESSION_METHODS).includes(entry.compressionMethod)) {
      throw new InvalidArchiveError(
        `${path} has compressionMethod ${entry.compressionMethod}`,
        'unsupportedZip',
      );
    }
    return entry;
  }

  private async yieldIfDue(control: TaskControl, progress: number): Promise<void> {
    if (this.yieldTimer.isDue()) {
      control.onProgress?.(progress);
      await this.yieldTimer.yieldAndRestart();
    }
    throwIfAborted(control.signal);
  }
}
