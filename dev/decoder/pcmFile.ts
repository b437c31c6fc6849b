import { AIFF_LAYOUT, readAudioChunks, WAV_LAYOUT } from '@/src/audio/import/chunks';
import { AIFF_DATA_PREFIX_BYTES } from '@/src/audio/import/findAudioStream';
import type { DecodedAudio } from '@/src/services/AudioDecoder';
import type { FileHandle } from '@/src/services/FileSystem';
import { createDataView, readAscii } from '@/src/storage/bytes';

type SampleReader = (view: DataView, offset: number, isLittleEndian: boolean) => number;

/** The header of a WAV or AIFF file. */
export type PcmHeader = {
  sampleRate: number;
  channelCount: number;
  durationSec: number;
  bytesPerSample: number;
  isLittleEndian: boolean;
  dataOffset: number;
  /** Undefined for a compressed encoding, such as ADPCM. */
  readSample: SampleReader | undefined;
};

const readInt24: SampleReader = (view, offset, isLittleEndian) =>
  isLittleEndian
    ? (view.getInt8(offset + 2) << 16) | view.getUint16(offset, true)
    : (view.getInt8(offset) << 16) | view.getUint16(offset + 1);

/** By bytes per sample. */
type SampleReaders = Record<number, SampleReader>;

const INTEGER_READERS: SampleReaders = {
  1: (view, offset) => view.getInt8(offset) / 0x80,
  2: (view, offset, isLittleEndian) => view.getInt16(offset, isLittleEndian) / 0x8000,
  3: (view, offset, isLittleEndian) => readInt24(view, offset, isLittleEndian) / 0x80_0000,
  4: (view, offset, isLittleEndian) => view.getInt32(offset, isLittleEndian) / 0x8000_0000,
};
const FLOAT_READERS: SampleReaders = {
  4: (view, offset, isLittleEndian) => view.getFloat32(offset, isLittleEndian),
  8: (view, offset, isLittleEndian) => view.getFloat64(offset, isLittleEndian),
};

const WAV_EXTENSIBLE_CODEC = 0xfffe;
/** By codec number. 8-bit WAV samples are unsigned. */
const WAV_READERS: Record<number, SampleReaders> = {
  1: { ...INTEGER_READERS, 1: (view, offset) => view.getUint8(offset) / 0x80 - 1 },
  3: FLOAT_READERS,
};
/** By lower-case compression type, which only AIFF-C files have. */
const AIFF_READERS: Record<string, SampleReaders> = {
  '': INTEGER_READERS,
  none: INTEGER_READERS,
  sowt: INTEGER_READERS,
  fl32: FLOAT_READERS,
  fl64: FLOAT_READERS,
};

export function readWavHeader(file: FileHandle): PcmHeader {
  const { formatChunk, dataRange } = readAudioChunks(file, WAV_LAYOUT);
  const fields = createDataView(formatChunk);
  const isExtensible = fields.getUint16(0, true) === WAV_EXTENSIBLE_CODEC;
  const bytesPerSample = Math.ceil(fields.getUint16(14, true) / 8);
  return {
    sampleRate: fields.getUint32(4, true),
    channelCount: fields.getUint16(2, true),
    durationSec: (dataRange.endOffset - dataRange.startOffset) / fields.getUint32(8, true),
    bytesPerSample,
    isLittleEndian: true,
    dataOffset: dataRange.startOffset,
    readSample: WAV_READERS[fields.getUint16(isExtensible ? 24 : 0, true)]?.[bytesPerSample],
  };
}

export function readAiffHeader(file: FileHandle): PcmHeader {
  const { formatChunk, dataRange } = readAudioChunks(file, AIFF_LAYOUT);
  const fields = createDataView(formatChunk);
  // An 80-bit float: a biased exponent, then a mantissa of which 32 bits are enough.
  const sampleRate = Math.round(fields.getUint32(10) * 2 ** (fields.getUint16(8) - 16_383 - 31));
  const compressionType = readAscii(formatChunk, 18, 4).toLowerCase();
  const bytesPerSample = Math.ceil(fields.getUint16(6) / 8);
  const alignmentBytes = createDataView(file.read(dataRange.startOffset, 4)).getUint32(0);
  return {
    sampleRate,
    channelCount: fields.getUint16(0),
    durationSec: fields.getUint32(2) / sampleRate,
    bytesPerSample,
    isLittleEndian: compressionType === 'sowt',
    dataOffset: dataRange.startOffset + AIFF_DATA_PREFIX_BYTES + alignmentBytes,
    readSample: AIFF_READERS[compressionType]?.[bytesPerSample],
  };
}

function decodeChannel(
  view: DataView,
  { channelCount, bytesPerSample, isLittleEndian }: PcmHeader,
  readSample: SampleReader,
  channelIndex: number,
): Float32Array {
  const samples = new Float32Array(Math.floor(view.byteLength / (channelCount * bytesPerSample)));
  for (let frame = 0; frame < samples.length; frame++) {
    const offset = (frame * channelCount + channelIndex) * bytesPerSample;
    samples[frame] = readSample(view, offset, isLittleEndian);
  }
  return samples;
}

/** Returns null for a compressed encoding. */
export function decodePcm(file: FileHandle, header: PcmHeader): DecodedAudio | null {
  const { sampleRate, channelCount, readSample } = header;
  if (!readSample) return null;
  const view = createDataView(file.read(header.dataOffset, file.getSize() - header.dataOffset));
  const channels = Array.from({ length: channelCount }, (_, channelIndex) =>
    decodeChannel(view, header, readSample, channelIndex),
  );
  return { sampleRate, channels };
}
