import { createDataView } from '@/src/storage/bytes';

/** The header of one MPEG Layer III frame. */
type MpegFrameHeader = {
  byteCount: number;
  sampleRate: number;
  /** Samples of each channel that the frame decodes to. */
  sampleCount: number;
  /** Size of the side information that follows the header. */
  sideInfoBytes: number;
};

export const MPEG_HEADER_BYTES = 4;

const LAYER_3 = 1;
const MONO_MODE = 3;
/** Other data can contain one valid header by chance, but not this many that chain. */
const CONSECUTIVE_FRAME_COUNT = 3;

const MPEG_1 = {
  bitRatesKbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  sampleRates: [44_100, 48_000, 32_000],
  sampleCount: 1152,
  sideInfoBytes: { mono: 17, stereo: 32 },
};
const MPEG_2 = {
  bitRatesKbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
  sampleRates: [22_050, 24_000, 16_000],
  sampleCount: 576,
  sideInfoBytes: { mono: 9, stereo: 17 },
};
const MPEG_2_5 = { ...MPEG_2, sampleRates: [11_025, 12_000, 8000] };
/** By the header's two version bits. */
const VERSIONS = [MPEG_2_5, null, MPEG_2, MPEG_1];

export function parseMpegFrameHeader(bytes: Uint8Array, offset: number): MpegFrameHeader | null {
  if (offset + MPEG_HEADER_BYTES > bytes.length || bytes[offset] !== 0xff) return null;
  const bits = createDataView(bytes).getUint32(offset);
  const version = VERSIONS[(bits >> 19) & 3];
  if (bits >>> 21 !== 0x7ff || !version || ((bits >> 17) & 3) !== LAYER_3) return null;

  const bitRateKbps = version.bitRatesKbps[(bits >> 12) & 15];
  const sampleRate = version.sampleRates[(bits >> 10) & 3];
  if (!bitRateKbps || !sampleRate) return null;

  const { sampleCount, sideInfoBytes } = version;
  const paddingBytes = (bits >> 9) & 1;
  return {
    byteCount: Math.floor((sampleCount * bitRateKbps * 1000) / 8 / sampleRate) + paddingBytes,
    sampleRate,
    sampleCount,
    sideInfoBytes: ((bits >> 6) & 3) === MONO_MODE ? sideInfoBytes.mono : sideInfoBytes.stereo,
  };
}

function hasConsecutiveFrames(bytes: Uint8Array, offset: number, frameCount: number): boolean {
  if (frameCount === 0) return true;
  const header = parseMpegFrameHeader(bytes, offset);
  return header !== null && hasConsecutiveFrames(bytes, offset + header.byteCount, frameCount - 1);
}

/** Returns the offset of the first frame in `bytes`, or null if they are not from an MP3. */
export function findFirstMpegFrame(bytes: Uint8Array): number | null {
  for (let offset = bytes.indexOf(0xff); offset >= 0; offset = bytes.indexOf(0xff, offset + 1)) {
    if (hasConsecutiveFrames(bytes, offset, CONSECUTIVE_FRAME_COUNT)) return offset;
  }
  return null;
}
