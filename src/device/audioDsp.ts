import { NitroModules } from 'react-native-nitro-modules';

import type { AudioDspBinding } from '@/modules/audio-dsp/src/AudioDspBinding.nitro';
import { createAudioDsp } from '@/modules/audio-dsp/src/createAudioDsp';
import type { AudioDsp } from '@/src/services/AudioDsp';

export function createDeviceAudioDsp(): AudioDsp {
  const nitroBinding = NitroModules.createHybridObject<AudioDspBinding>('AudioDspBinding');
  let memory = new Uint8Array(0);
  return createAudioDsp({
    getMessageMemory(byteCount) {
      if (memory.length < byteCount) {
        const capacity = Math.max(byteCount, 2 * memory.length);
        memory = new Uint8Array(nitroBinding.allocateMessageMemory(capacity));
      }
      return memory;
    },
    callFunction: () => nitroBinding.callFunction(),
  });
}
