import type { AudioDecoder } from '@/src/services/AudioDecoder';
import type { FileSystem } from '@/src/services/FileSystem';

import { createStandInAudioDecoder } from './standInAudioDecoder';

export function createBrowserAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return createStandInAudioDecoder(fileSystem, async (bytes, { sampleRate }) => {
    // `decodeAudioData` resamples to its context's rate, so the context has the file's rate.
    const context = new OfflineAudioContext({ length: 1, sampleRate });
    const buffer = await context.decodeAudioData(bytes.slice().buffer);
    const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
      buffer.getChannelData(index),
    );
    return { sampleRate, channels };
  });
}
