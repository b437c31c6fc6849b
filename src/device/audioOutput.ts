import { AudioContext } from 'react-native-audio-api';

import { SAMPLE_RATE } from '@/common/limits';
import type { AudioOutput } from '@/src/services/AudioOutput';

import { createWebAudioOutput } from './webAudioOutput';

export function createDeviceAudioOutput(): AudioOutput {
  // Created on first use, because the constructor opens an output stream on Android.
  let context: AudioContext | undefined;
  return createWebAudioOutput(() => (context ??= new AudioContext({ sampleRate: SAMPLE_RATE })));
}
