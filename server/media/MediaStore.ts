import type { Readable } from 'node:stream';

/** The server generates both values, so no text from a client is ever part of a path. */
export type FileKey = { userId: string; id: string };

/** `end` is inclusive, as in HTTP. */
export type ByteRange = { start: number; end: number };

/** A concurrent request has deleted the record's file, or the storage has lost bytes of it. */
export class MissingFileError extends Error {}

/** `getSize`, `writeFile` and `openFile` reject with `MissingFileError`. */
export interface MediaStore {
  createFile(file: FileKey): Promise<void>;
  getSize(file: FileKey): Promise<number>;
  /** Writes durably from offset `start`. If `chunks` throws, the bytes before it stay written. */
  writeFile(file: FileKey, start: number, chunks: AsyncIterable<Uint8Array>): Promise<void>;
  openFile(file: FileKey, range: ByteRange): Promise<Readable>;
  deleteFiles(userId: string, ids: string[]): Promise<void>;
  deleteUserDirectory(userId: string): Promise<void>;
  listUserIds(): Promise<string[]>;
  listFileIds(userId: string): Promise<string[]>;
}
