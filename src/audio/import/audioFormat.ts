import type { AudioFormat, AudioStream } from '@/src/services/AudioDecoder';
import type { FileHandle } from '@/src/services/FileSystem';

import { readAscii } from './bytes';
import { findFirstMpegFrame } from './mpegFrames';

const ID3_HEADER_BYTES = 10;
const ID3_FOOTER_FLAG = 0x10;
const SIGNATURE_BYTES = 12;
/** An MP3 has no signature, and padding or a partial frame can precede its first frame. */
const MPEG_SEARCH_BYTES = 16_384;

const SIGNATURES: [AudioFormat, RegExp][] = [
  ['wav', /^(RIFF|RF64)[^]{4}WAVE/],
  ['aiff', /^FORM[^]{4}AIF[FC]/],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['m4a', /^[^]{4}ftyp/],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
];

/** Taggers put ID3v2 tags in front of any format, and sometimes more than one. */
function skipId3Tags(file: FileHandle): number {
  let byteOffset = 0;
  for (;;) {
    const header = file.read(byteOffset, ID3_HEADER_BYTES);
    if (header.length < ID3_HEADER_BYTES || readAscii(header, 0, 3) !== 'ID3') return byteOffset;
    // The size has seven bits in each of its four bytes.
    const bodyBytes = header.subarray(6).reduce((size, byte) => (size << 7) | (byte & 0x7f), 0);
    const footerBytes = header[5]! & ID3_FOOTER_FLAG ? ID3_HEADER_BYTES : 0;
    byteOffset = Math.min(file.getSize(), byteOffset + ID3_HEADER_BYTES + bodyBytes + footerBytes);
  }
}

/** Recognises the format by content. Returns null if it is not one that can be imported. */
export function findAudioStream(file: FileHandle): Omit<AudioStream, 'uri'> | null {
  const byteOffset = skipId3Tags(file);
  const bytes = file.read(byteOffset, MPEG_SEARCH_BYTES);
  const signature = readAscii(bytes, 0, SIGNATURE_BYTES);
  const [format] = SIGNATURES.find(([, pattern]) => pattern.test(signature)) ?? [];
  if (format) return { format, byteOffset };

  const frameOffset = findFirstMpegFrame(bytes);
  return frameOffset === null ? null : { format: 'mp3', byteOffset: byteOffset + frameOffset };
}
