import { AudioContext } from 'react-native-audio-api';

import { SAMPLE_RATE } from '@/common/limits';
import type { AudioOutput } from '@/src/services/AudioOutput';

import { createWebAudioOutput } from './webAudioOutput';

export function createDeviceAudioOutput(): AudioOutput {
  // Created on first use, because the constructor opens an output stream on Android.
  let context: AudioContext | undefined;
  const getContext = (): AudioContext =>
    (context ??= new AudioContext({ sampleRate: SAMPLE_RATE }));

  return {
    ...createWebAudioOutput(getContext),
    async resume() {
      try {
        await getContext().resume();
      } catch (error) {
        // A route change disconnects Android's stream, and the library reopens only a running one.
        console.warn('Resuming the audio context failed, so it is replaced', error);
        await getContext().close();
        context = undefined;
        await getContext().resume();
      }
    },
  };
}
