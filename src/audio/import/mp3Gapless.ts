import { createDataView, readAscii } from '@/src/storage/bytes';

import { MPEG_HEADER_BYTES, parseMpegFrameHeader } from './mpegFrames';

/** The largest possible MPEG frame, and so the most that `getGaplessRange` reads. */
export const MAX_MPEG_FRAME_BYTES = 1441;

const DECODER_DELAY_SAMPLES = 529;
/** Sizes of the Xing tag's optional fields, by flag bit: frame count, size, seek table, quality. */
const XING_FIELD_BYTES = [4, 4, 100, 4];
/** Offset in the LAME tag of the 12-bit encoder delay, which the 12-bit padding follows. */
const LAME_DELAY_OFFSET = 21;

/**
 * Returns the encoder's input as a range of the `sampleCount` samples that a decoder without
 * gapless support gives. `bytes` start at the first MPEG frame, which holds the Xing and LAME tags.
 */
export function getGaplessRange(
  bytes: Uint8Array,
  sampleCount: number,
): [start: number, end: number] {
  const header = parseMpegFrameHeader(bytes, 0);
  if (!header) return [0, sampleCount];
  const tag = bytes.subarray(MPEG_HEADER_BYTES + header.sideInfoBytes, header.byteCount);
  if (!['Xing', 'Info'].includes(readAscii(tag, 0, 4))) return [0, sampleCount];

  const flags = tag[7] ?? 0;
  const fieldSizes = XING_FIELD_BYTES.filter((_, bit) => flags & (1 << bit));
  const delayOffset = fieldSizes.reduce((offset, size) => offset + size, 8) + LAME_DELAY_OFFSET;
  const fields = createDataView(tag);
  const delay = delayOffset + 3 <= tag.length ? fields.getUint16(delayOffset) >> 4 : 0;
  // The tags' own frame decodes to silence. Without a LAME tag, nothing more is known.
  if (delay === 0) return [header.sampleCount, sampleCount];

  // In a file that was cut or joined after encoding, the padding is no longer at the end.
  const taggedSampleCount = flags & 1 ? (fields.getUint32(8) + 1) * header.sampleCount : null;
  const padding = sampleCount === taggedSampleCount ? fields.getUint16(delayOffset + 1) & 0xfff : 0;
  return [
    header.sampleCount + delay + DECODER_DELAY_SAMPLES,
    sampleCount - Math.max(0, padding - DECODER_DELAY_SAMPLES),
  ];
}
