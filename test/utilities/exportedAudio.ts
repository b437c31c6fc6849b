import { measureLoudness } from '@/src/audio/loudness';
import { toSeconds } from '@/src/domain/units';
import { exportMix, type MixRequest } from '@/src/export/audio/exportMix';
import { joinUri } from '@/src/services/FileSystem';
import { readBytes } from '@/src/storage/files';

import type { MixFixture } from './renderedMix';

/** Reads a stereo WAV file in the cache directory, by the length in its header. */
export function readExportedFile({ services }: MixFixture, fileName: string) {
  const { fileSystem, audioDsp } = services;
  const bytes = readBytes(fileSystem, joinUri(fileSystem.cacheDirectory, fileName));
  const dataBytes = new DataView(bytes.buffer).getUint32(40, true);
  const [left, right] = audioDsp.decodePcm(bytes.subarray(44, 44 + dataBytes), 2);
  const audioFile = { localPath: fileName, channels: 2, durationSec: toSeconds(left.length) };
  return { left, right, ...measureLoudness(services, fileSystem.cacheDirectory, audioFile) };
}

export function createMixRequest(fixture: MixFixture, fields?: Partial<MixRequest>): MixRequest {
  const outputUri = joinUri(fixture.services.fileSystem.cacheDirectory, 'mix.wav');
  return { ...fixture, outputUri, mastered: false, ...fields };
}

export async function exportAndReadMix(fixture: MixFixture, fields?: Partial<MixRequest>) {
  await exportMix(fixture.services, createMixRequest(fixture, fields));
  return readExportedFile(fixture, 'mix.wav');
}
