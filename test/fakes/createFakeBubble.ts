import { Platform } from 'react-native';

import { StandInBubble } from '@/dev/bubble/StandInBubble';
import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import type { FileSystem } from '@/src/services/FileSystem';

import { createSineSignal, sampleSignal } from '../utilities/signals';

/** Each take is one second of a quiet 220 Hz tone. Only Android has a bubble. */
export function createFakeBubble(fileSystem: FileSystem, platform: string = Platform.OS) {
  if (platform !== 'android') return null;
  return new StandInBubble({ fileSystem, audioDsp: createNodeAudioDsp() }, () =>
    sampleSignal(createSineSignal(220, 0.05), 1),
  );
}
