import { readFileSync } from 'node:fs';

import { createEncoder } from 'wasm-media-encoders';

import { SAMPLE_RATE } from '@/common/limits';
import { parseMpegFrameHeader } from '@/src/audio/import/mpegFrames';

const { round } = Math;

export type WavOptions = {
  sampleRate?: number;
  bitDepth?: number;
  isFloat?: boolean;
  isExtensible?: boolean;
  /** Whole chunks that go before and after the data chunk. */
  extraChunks?: Buffer[];
  /** Written in place of the RIFF and data sizes. */
  declaredSize?: number;
};

export function createChunk(
  id: string,
  body: Buffer,
  { size = body.length, isBigEndian = false } = {},
) {
  const header = Buffer.from(`${id}size`);
  header[isBigEndian ? 'writeUInt32BE' : 'writeUInt32LE'](size, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

function interleaveSamples(
  channels: Float32Array[],
  bytesPerSample: number,
  writeSample: (data: Buffer, sample: number, offset: number) => void,
) {
  const data = Buffer.alloc(channels.length * channels[0].length * bytesPerSample);
  channels.forEach((samples, channelIndex) =>
    samples.forEach((sample, frame) =>
      writeSample(data, sample, (frame * channels.length + channelIndex) * bytesPerSample),
    ),
  );
  return data;
}

/** 16-bit at 44.1 kHz by default. Integer samples must be below full scale. */
export function encodeWav(channels: Float32Array[], options: WavOptions = {}) {
  const { sampleRate = SAMPLE_RATE, isFloat, isExtensible, extraChunks = [] } = options;
  const bitDepth = isFloat ? 32 : (options.bitDepth ?? 16);
  const bytesPerSample = bitDepth / 8;
  const fullScale = 2 ** (bitDepth - 1);
  const data = interleaveSamples(channels, bytesPerSample, (bytes, sample, offset) => {
    if (isFloat) bytes.writeFloatLE(sample, offset);
    else if (bitDepth === 8) bytes.writeUInt8(round(sample * fullScale) + fullScale, offset);
    else bytes.writeIntLE(round(sample * fullScale), offset, bytesPerSample);
  });

  const codec = isFloat ? 3 : 1;
  const format = Buffer.alloc(isExtensible ? 40 : 16);
  format.writeUInt16LE(isExtensible ? 0xfffe : codec, 0);
  format.writeUInt16LE(channels.length, 2);
  format.writeUInt32LE(sampleRate, 4);
  format.writeUInt32LE(sampleRate * channels.length * bytesPerSample, 8);
  format.writeUInt16LE(channels.length * bytesPerSample, 12);
  format.writeUInt16LE(bitDepth, 14);
  if (isExtensible) {
    format.writeUInt16LE(22, 16);
    format.writeUInt16LE(bitDepth, 18);
    format.write(`0${codec}00000000001000800000aa00389b71`, 24, 'hex');
  }

  const size = options.declaredSize;
  const dataChunk = createChunk('data', data, { size });
  const chunks = [createChunk('fmt ', format), ...extraChunks, dataChunk, ...extraChunks];
  return createChunk('RIFF', Buffer.concat([Buffer.from('WAVE'), ...chunks]), { size });
}

/** 16-bit at 44.1 kHz. With `isPiped`, the frame count and the sizes are 0. */
export function encodeAiff(channels: Float32Array[], { isPiped = false } = {}) {
  const data = interleaveSamples(channels, 2, (bytes, sample, offset) =>
    bytes.writeInt16BE(round(sample * 0x8000), offset),
  );
  const format = Buffer.alloc(18);
  format.writeUInt16BE(channels.length, 0);
  format.writeUInt32BE(isPiped ? 0 : channels[0].length, 2);
  format.writeUInt16BE(16, 6);
  format.write('400eac44', 8, 'hex');

  const options = { isBigEndian: true, size: isPiped ? 0 : undefined };
  const formatChunk = createChunk('COMM', format, { isBigEndian: true });
  const dataChunk = createChunk('SSND', Buffer.concat([Buffer.alloc(8), data]), options);
  return createChunk('FORM', Buffer.concat([Buffer.from('AIFF'), formatChunk, dataChunk]), options);
}

/** The library's own loader needs Node's `fetch`, which Expo replaces in Jest. */
function readEncoderWasm(name: string) {
  return readFileSync(require.resolve(`wasm-media-encoders/wasm/${name}`));
}

/** The frame in which LAME's command line records the encoder's delay and padding. */
function createLameTagFrame(mpegFrames: Buffer, sampleCount: number, isVariable: boolean) {
  let mpegFrameCount = 0;
  for (let offset = 0; offset < mpegFrames.length; mpegFrameCount++) {
    offset += parseMpegFrameHeader(mpegFrames, offset)!.byteCount;
  }
  const delay = 576;
  const padding = mpegFrameCount * 1152 - delay - sampleCount;

  // The first frame's header, at 128 kbit/s and without the padding bit.
  const header = Buffer.of(0xff, mpegFrames[1], 0x90 | (mpegFrames[2] & 0x0c), mpegFrames[3]);
  const { byteCount, sideInfoBytes } = parseMpegFrameHeader(header, 0)!;
  const tag = Buffer.alloc(144);
  tag.write(isVariable ? 'Xing' : 'Info', 0);
  tag.writeUInt32BE(0b1111, 4);
  tag.writeUInt32BE(mpegFrameCount, 8);
  tag.writeUInt32BE(byteCount + mpegFrames.length, 12);
  tag.write('LAME3.100', 120);
  tag.writeUIntBE((delay << 12) | padding, 141, 3);
  return Buffer.concat([header, Buffer.alloc(sideInfoBytes), tag], byteCount);
}

/** A gapless MP3 of one or two channels, at 32, 44.1 or 48 kHz. */
export async function encodeMp3(
  channels: Float32Array[],
  { sampleRate = SAMPLE_RATE, isVariable = false } = {},
) {
  const encoder = await createEncoder('audio/mpeg', readEncoderWasm('mp3'));
  const quality = isVariable ? { vbrQuality: 2 } : { bitrate: 192 as const };
  encoder.configure({ sampleRate, channels: channels.length as 1 | 2, ...quality });
  // Each call reuses the encoder's output buffer, so its result is copied.
  const frames = Buffer.concat([encoder.encode(channels).slice(), encoder.finalize()]);
  return Buffer.concat([createLameTagFrame(frames, channels[0].length, isVariable), frames]);
}

export async function encodeOgg(channels: Float32Array[]) {
  const encoder = await createEncoder('audio/ogg', readEncoderWasm('ogg'));
  encoder.configure({ sampleRate: SAMPLE_RATE, channels: channels.length as 1 | 2, vbrQuality: 6 });
  return Buffer.concat([encoder.encode(channels).slice(), encoder.finalize()]);
}

/** An ID3v2 tag whose body, like a cover image, contains bytes that resemble MPEG headers. */
export function createId3Tag(bodyBytes: number) {
  const size = [21, 14, 7, 0].map((shift) => (bodyBytes >> shift) & 0x7f);
  const body = Buffer.alloc(bodyBytes, 'fffb90', 'hex');
  return Buffer.concat([Buffer.from('ID3'), Buffer.of(3, 0, 0, ...size), body]);
}
