import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '@/src/services/Services';

import { createDeviceAudioDecoder } from './audioDecoder';
import { createDeviceAudioDsp } from './audioDsp';
import { createDeviceAudioOutput } from './audioOutput';
import { createDeviceAudioSession } from './audioSession';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFilePlayer } from './filePlayer';
import { createDeviceFileSystem } from './fileSystem';
import { createDeviceHaptics } from './haptics';
import { createDeviceMicrophone } from './microphone';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceWakeLock } from './wakeLock';

/** Claims no audio hardware and asks for no permission, so other apps' music keeps playing. */
export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  return {
    audioDecoder: createDeviceAudioDecoder(fileSystem),
    audioDsp: createDeviceAudioDsp(),
    audioOutput: createDeviceAudioOutput(),
    audioSession: createDeviceAudioSession(),
    filePicker: createDeviceFilePicker(),
    filePlayer: createDeviceFilePlayer(),
    fileSystem,
    haptics: createDeviceHaptics(),
    keyValueStore: AsyncStorage,
    microphone: createDeviceMicrophone(),
    shareSheet: createDeviceShareSheet(),
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    wakeLock: createDeviceWakeLock(),
  };
}
