import type { AudioFormat } from '@/src/services/AudioDecoder';
import type { FileHandle } from '@/src/services/FileSystem';
import { createDataView, readAscii } from '@/src/storage/bytes';

import type { AudioStream, ByteRange } from './audioStream';
import { AIFF_LAYOUT, createChunkedHeader, readAudioChunks, WAV_LAYOUT } from './chunks';
import { findFirstMpegFrame } from './mpegFrames';
import { findTrailingTags, skipLeadingTags } from './tags';

const SIGNATURE_BYTES = 12;
const SIGNATURES: [AudioFormat, RegExp][] = [
  ['wav', /^(RIFF|RF64).{4}WAVE/s],
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['m4a', /^.{4}ftyp/s],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
];

/** An MP3 has no signature, and padding or a partial frame can precede its first frame. */
const MP3_SEARCH_BYTES = 65_536;
const WAV_MP3_CODEC = 0x55;
/** An AIFF data chunk starts with an offset and a block size. */
export const AIFF_DATA_PREFIX_BYTES = 8;
const NO_HEADER = new Uint8Array(0);

function findMp3Stream(
  file: FileHandle,
  { startOffset, endOffset }: ByteRange,
): AudioStream | null {
  const frameOffset = findFirstMpegFrame(file.read(startOffset, MP3_SEARCH_BYTES));
  if (frameOffset === null) return null;
  return { format: 'mp3', header: NO_HEADER, startOffset: startOffset + frameOffset, endOffset };
}

function findWavStream(file: FileHandle, startOffset: number): AudioStream | null {
  const { formatChunk, dataRange } = readAudioChunks(file, WAV_LAYOUT, startOffset);
  const codec = createDataView(formatChunk).getUint16(0, true);
  if (codec === WAV_MP3_CODEC) return findMp3Stream(file, dataRange);
  const dataBytes = dataRange.endOffset - dataRange.startOffset;
  const header = createChunkedHeader(WAV_LAYOUT, 'WAVE', formatChunk, dataBytes);
  return { format: 'wav', header, ...dataRange };
}

function findAiffStream(file: FileHandle, startOffset: number, formType: string): AudioStream {
  const { formatChunk, dataRange } = readAudioChunks(file, AIFF_LAYOUT, startOffset);
  const dataBytes = dataRange.endOffset - dataRange.startOffset;
  const fields = createDataView(formatChunk);
  const isFrameCountUnset = fields.getUint32(2) === 0;
  if (isFrameCountUnset) {
    const frameBytes = fields.getUint16(0) * Math.ceil(fields.getUint16(6) / 8);
    fields.setUint32(2, Math.floor((dataBytes - AIFF_DATA_PREFIX_BYTES) / frameBytes));
  }
  const header = createChunkedHeader(AIFF_LAYOUT, formType, formatChunk, dataBytes);
  return { format: 'aiff', header, ...dataRange };
}

/**
 * Recognises the format by content. Returns null for a format that cannot be imported, and throws
 * for a WAV or AIFF file with a damaged header.
 */
export function findAudioStream(file: FileHandle): AudioStream | null {
  const startOffset = skipLeadingTags(file);
  const signature = readAscii(file.read(startOffset, SIGNATURE_BYTES), 0, SIGNATURE_BYTES);
  const [format] = SIGNATURES.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (format === 'wav') return findWavStream(file, startOffset);
  if (format === 'aiff') return findAiffStream(file, startOffset, signature.slice(-4));
  if (format) return { format, header: NO_HEADER, startOffset, endOffset: file.getSize() };
  return findMp3Stream(file, { startOffset, endOffset: findTrailingTags(file) });
}
