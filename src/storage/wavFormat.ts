import { SAMPLE_RATE } from '@/common/limits';
import type { FileHandle } from '@/src/services/FileSystem';

/** Every WAV file that the app writes is 24-bit PCM at `SAMPLE_RATE` behind this header. */
export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 3;

const MAX_CHUNK_BYTES = 0xffff_ffff;
const FRAMES_PER_READ = 65_536;

export function getFrameByteOffset(frameIndex: number, channelCount: number): number {
  return WAV_HEADER_BYTES + frameIndex * channelCount * BYTES_PER_SAMPLE;
}

/** Counts the whole frames in a file of `fileBytes` bytes, whatever its header says. */
export function countStoredFrames(fileBytes: number, channelCount: number): number {
  const dataBytes = Math.max(0, fileBytes - WAV_HEADER_BYTES);
  return Math.floor(dataBytes / (channelCount * BYTES_PER_SAMPLE));
}

export function createWavHeader(frameCount: number, channelCount: number): Uint8Array {
  const frameBytes = channelCount * BYTES_PER_SAMPLE;
  const dataBytes = frameCount * frameBytes;
  const riffBytes = WAV_HEADER_BYTES - 8 + dataBytes + (dataBytes % 2);
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const encoder = new TextEncoder();
  header.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, Math.min(riffBytes, MAX_CHUNK_BYTES), true);
  header.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk.
  view.setUint16(20, 1, true); // Integer PCM.
  view.setUint16(22, channelCount, true);
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * frameBytes, true);
  view.setUint16(32, frameBytes, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  header.set(encoder.encode('data'), 36);
  view.setUint32(40, Math.min(dataBytes, MAX_CHUNK_BYTES), true);
  return header;
}

/** Writes the final sizes into the header, and the pad byte that RIFF requires after odd data. */
export function finalizeWavFile(file: FileHandle, frameCount: number, channelCount: number): void {
  file.write(0, createWavHeader(frameCount, channelCount));
  const endOffset = getFrameByteOffset(frameCount, channelCount);
  if (endOffset % 2 === 1) file.write(endOffset, new Uint8Array(1));
}

/** Reads the PCM of the frames `[startFrame, endFrame)`, a bounded amount at a time. */
export function* readPcmChunks(
  file: FileHandle,
  channelCount: number,
  startFrame: number,
  endFrame: number,
): Generator<Uint8Array> {
  for (let frame = startFrame; frame < endFrame; frame += FRAMES_PER_READ) {
    const byteCount = Math.min(FRAMES_PER_READ, endFrame - frame) * channelCount * BYTES_PER_SAMPLE;
    yield file.read(getFrameByteOffset(frame, channelCount), byteCount);
  }
}
