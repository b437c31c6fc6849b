import type { FileHandle } from '@/src/services/FileSystem';
import { createDataView, readAscii } from '@/src/storage/bytes';

import type { ByteRange } from './audioStream';

/** WAV and AIFF files are both a list of chunks, and differ in byte order and in chunk ids. */
type ChunkLayout = {
  isLittleEndian: boolean;
  containerId: string;
  formatId: string;
  dataId: string;
};

export const WAV_LAYOUT: ChunkLayout = {
  isLittleEndian: true,
  containerId: 'RIFF',
  formatId: 'fmt ',
  dataId: 'data',
};
export const AIFF_LAYOUT: ChunkLayout = {
  isLittleEndian: false,
  containerId: 'FORM',
  formatId: 'COMM',
  dataId: 'SSND',
};

const CONTAINER_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const MAX_FORMAT_CHUNK_BYTES = 1024;
/** Keeps a damaged file from being read as millions of empty chunks. */
const MAX_CHUNK_COUNT = 1000;

function findChunk(
  file: FileHandle,
  layout: ChunkLayout,
  containerOffset: number,
  id: string,
): ByteRange {
  const fileBytes = file.getSize();
  let offset = containerOffset + CONTAINER_HEADER_BYTES;
  for (let count = 0; count < MAX_CHUNK_COUNT; count++) {
    const startOffset = offset + CHUNK_HEADER_BYTES;
    if (startOffset > fileBytes) break;
    const header = file.read(offset, CHUNK_HEADER_BYTES);
    const byteCount = createDataView(header).getUint32(4, layout.isLittleEndian);
    if (readAscii(header, 0, 4) === id) {
      // A program that writes to a pipe leaves the size at 0, or sets it beyond the file's end.
      const endOffset = byteCount === 0 ? fileBytes : Math.min(fileBytes, startOffset + byteCount);
      return { startOffset, endOffset };
    }
    offset = startOffset + byteCount + (byteCount % 2);
  }
  throw new Error(`the file has no chunk with id "${id}"`);
}

/** Returns the body of the format chunk, and the range of the data chunk's body. */
export function readAudioChunks(
  file: FileHandle,
  layout: ChunkLayout,
  containerOffset = 0,
): { formatChunk: Uint8Array; dataRange: ByteRange } {
  const { startOffset, endOffset } = findChunk(file, layout, containerOffset, layout.formatId);
  return {
    formatChunk: file.read(startOffset, Math.min(MAX_FORMAT_CHUNK_BYTES, endOffset - startOffset)),
    dataRange: findChunk(file, layout, containerOffset, layout.dataId),
  };
}

/** Returns everything that precedes the data in a file with only those two chunks. */
export function createChunkedHeader(
  layout: ChunkLayout,
  formType: string,
  formatChunk: Uint8Array,
  dataBytes: number,
): Uint8Array {
  const encoder = new TextEncoder();
  const createChunkHeader = (id: string, byteCount: number): Uint8Array => {
    const header = new Uint8Array(CHUNK_HEADER_BYTES);
    header.set(encoder.encode(id));
    createDataView(header).setUint32(4, byteCount, layout.isLittleEndian);
    return header;
  };
  const body = [
    ...encoder.encode(formType),
    ...createChunkHeader(layout.formatId, formatChunk.length),
    ...formatChunk,
    ...new Uint8Array(formatChunk.length % 2),
    ...createChunkHeader(layout.dataId, dataBytes),
  ];
  return Uint8Array.from([
    ...createChunkHeader(layout.containerId, body.length + dataBytes),
    ...body,
  ]);
}
