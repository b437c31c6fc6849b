import type { FileHandle } from '@/src/services/FileSystem';
import { createDataView, readAscii } from '@/src/storage/bytes';

const ID3V2_HEADER_BYTES = 10;
const ID3V2_FOOTER_FLAG = 0x10;
const ID3V1_BYTES = 128;
const APE_FOOTER_BYTES = 32;
const APE_HEADER_FLAG = 0x80;

/** Returns the offset after the ID3v2 tags, which taggers put in front of any format. */
export function skipLeadingTags(file: FileHandle): number {
  let offset = 0;
  for (;;) {
    const header = file.read(offset, ID3V2_HEADER_BYTES);
    if (header.length < ID3V2_HEADER_BYTES || readAscii(header, 0, 3) !== 'ID3') return offset;
    // The size has seven bits in each of its four bytes.
    const bodyBytes = header.subarray(6).reduce((size, byte) => (size << 7) | (byte & 0x7f), 0);
    const footerBytes = header[5]! & ID3V2_FOOTER_FLAG ? ID3V2_HEADER_BYTES : 0;
    offset = Math.min(file.getSize(), offset + ID3V2_HEADER_BYTES + bodyBytes + footerBytes);
  }
}

/** Returns the offset of the APE and ID3v1 tags at the file's end, or else its size. */
export function findTrailingTags(file: FileHandle): number {
  const readBefore = (endOffset: number, byteCount: number): Uint8Array =>
    endOffset < byteCount ? new Uint8Array(0) : file.read(endOffset - byteCount, byteCount);

  let offset = file.getSize();
  if (readAscii(readBefore(offset, ID3V1_BYTES), 0, 3) === 'TAG') offset -= ID3V1_BYTES;

  const apeFooter = readBefore(offset, APE_FOOTER_BYTES);
  if (readAscii(apeFooter, 0, 8) !== 'APETAGEX') return offset;
  const headerBytes = apeFooter[23]! & APE_HEADER_FLAG ? APE_FOOTER_BYTES : 0;
  return Math.max(0, offset - createDataView(apeFooter).getUint32(12, true) - headerBytes);
}
