import type { FakeServices } from '../fakes/createFakeServices';
import { createSineSignal, sampleSignal } from './signals';

export const TONE_CLIP = { samples: sampleSignal(createSineSignal(440, 0.1), 1) };

/** Makes the encoder wait in its next batch. Returns the function that lets it continue. */
export function stallEncoder({ mediaEncoder }: FakeServices) {
  let resolveBatch;
  const batch = new Promise<void>((resolve) => (resolveBatch = resolve));
  jest.spyOn(mediaEncoder, 'appendBatch').mockReturnValueOnce(batch);
  return () => resolveBatch();
}

/** Returns the left and right samples that the encoder received. */
export function readEncodedAudio({ audioDsp, mediaEncoder }: FakeServices) {
  return audioDsp.decodePcm(new Uint8Array(Buffer.concat(mediaEncoder.pcmChunks)), 2);
}

/** Returns the exported and the intermediate files. */
export function listExportFiles({ fileSystem }: FakeServices) {
  return fileSystem.listFileUris().filter((uri) => /\/(exports|staging)\//.test(uri));
}
