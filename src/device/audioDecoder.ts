import { decodeAudioData, getAudioDuration } from 'react-native-audio-api';

import { getGaplessRange, MAX_MPEG_FRAME_BYTES } from '@/src/audio/import/mp3Gapless';
import type { AudioDecoder } from '@/src/services/AudioDecoder';
import type { FileSystem } from '@/src/services/FileSystem';
import { withFile } from '@/src/storage/files';

export function createDeviceAudioDecoder(fileSystem: FileSystem): AudioDecoder {
  return {
    getDurationSec: (uri) => getAudioDuration(uri),

    async decodeFile(uri, format) {
      // Without a sample rate argument, the library's own resampler, which distorts, is not used.
      const buffer = await decodeAudioData(uri);
      const { sampleRate } = buffer;
      const channels = Array.from({ length: buffer.numberOfChannels }, (_, index) =>
        buffer.getChannelData(index),
      );
      if (format !== 'mp3') return { sampleRate, channels };

      const firstFrame = withFile(fileSystem.openFile(uri, 'read'), (file) =>
        file.read(0, MAX_MPEG_FRAME_BYTES),
      );
      const [start, end] = getGaplessRange(firstFrame, buffer.length);
      return { sampleRate, channels: channels.map((samples) => samples.subarray(start, end)) };
    },
  };
}
