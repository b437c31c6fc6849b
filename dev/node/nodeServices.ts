import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeAudioDecoder } from '@/dev/decoder/nodeAudioDecoder';
import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import type { ImportServices } from '@/src/audio/import/convertAudioFile';

import { createNodeFileSystem } from './nodeFileSystem';

/** Calls `callback` with services whose app directories are temporary, then removes those. */
export async function withNodeServices<Result>(
  callback: (services: ImportServices) => Promise<Result>,
): Promise<Result> {
  const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'sixteens-'));
  try {
    const fileSystem = createNodeFileSystem(rootPath);
    const audioDecoder = createNodeAudioDecoder(fileSystem);
    return await callback({ audioDecoder, audioDsp: createNodeAudioDsp(), fileSystem });
  } finally {
    fs.rmSync(rootPath, { recursive: true });
  }
}
