import { createNodeAudioDecoder } from '@/dev/decoder/nodeAudioDecoder';
import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { stageAudio } from '@/src/audio/import/stageAudio';
import { joinUri } from '@/src/services/FileSystem';
import { readBytes, writeBytes } from '@/src/storage/files';
import { getAudioUri } from '@/src/storage/libraryLayout';
import { WAV_HEADER_BYTES } from '@/src/storage/wavFormat';

/** A picked file with the services that import it. */
export function createImportFixture(bytes: Uint8Array, name = 'beat') {
  const fileSystem = new MemoryFileSystem();
  const file = { uri: joinUri(fileSystem.cacheDirectory, name), name };
  writeBytes(fileSystem, file.uri, bytes);
  const audioDecoder = createNodeAudioDecoder(fileSystem);
  return { services: { audioDecoder, audioDsp: createNodeAudioDsp(), fileSystem }, file };
}

/** Imports `bytes`, and returns the result with the stored samples. */
export async function stageBytes(bytes: Uint8Array, name?: string) {
  const { services, file } = createImportFixture(bytes, name);
  const staged = await stageAudio(services, file);
  const wav = readBytes(services.fileSystem, getAudioUri(staged.directory, staged.audioFile));
  const pcm = wav.subarray(WAV_HEADER_BYTES);
  return { ...staged, channels: services.audioDsp.decodePcm(pcm, staged.audioFile.channels) };
}

export function concatenateSamples(...parts: Float32Array[]) {
  const samples = new Float32Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    samples.set(part, offset);
    offset += part.length;
  }
  return samples;
}
