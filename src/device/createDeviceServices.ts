import AsyncStorage from '@react-native-async-storage/async-storage';
import { Appearance, Linking } from 'react-native';

import { mediaEncoderModule } from '@/modules/media-encoder';
import type { Services } from '@/src/services/Services';

import { createDeviceAudioDecoder } from './audioDecoder';
import { createDeviceAudioDsp } from './audioDsp';
import { createDeviceAudioOutput } from './audioOutput';
import { createDeviceAudioSession } from './audioSession';
import { createDeviceBilling } from './billing';
import { createDeviceBubble } from './bubble';
import { createDeviceClipboard } from './clipboard';
import { createDeviceFilePicker } from './filePicker';
import { createDeviceFilePlayer } from './filePlayer';
import { createDeviceFileSystem } from './fileSystem';
import { createDeviceGeolocation } from './geolocation';
import { createDeviceHaptics } from './haptics';
import { createDeviceIncomingFiles } from './incomingFiles';
import { createHttpClient } from './httpClient';
import { createDeviceMediaControls } from './mediaControls';
import { createDeviceMicrophone } from './microphone';
import { createDevicePhotos } from './photos';
import { createDeviceSecureStore } from './secureStore';
import { createDeviceShareSheet } from './shareSheet';
import { createDeviceViewCapture } from './viewCapture';
import { createDeviceWakeLock } from './wakeLock';

/** Claims no audio hardware and asks for no permission, so other apps' music keeps playing. */
export function createDeviceServices(): Services {
  const fileSystem = createDeviceFileSystem();
  return {
    audioDecoder: createDeviceAudioDecoder(fileSystem),
    audioDsp: createDeviceAudioDsp(),
    audioOutput: createDeviceAudioOutput(),
    audioSession: createDeviceAudioSession(),
    billing: createDeviceBilling(process.env.EXPO_PUBLIC_LEGACY_CUTOFF),
    bubble: createDeviceBubble(),
    clipboard: createDeviceClipboard(),
    filePicker: createDeviceFilePicker(),
    filePlayer: createDeviceFilePlayer(),
    fileSystem,
    geolocation: createDeviceGeolocation(),
    haptics: createDeviceHaptics(),
    httpClient: createHttpClient(process.env.EXPO_PUBLIC_API_URL),
    incomingFiles: createDeviceIncomingFiles(),
    keyValueStore: AsyncStorage,
    mediaControls: createDeviceMediaControls(),
    mediaEncoder: mediaEncoderModule,
    microphone: createDeviceMicrophone(),
    photos: createDevicePhotos(),
    secureStore: createDeviceSecureStore(),
    shareSheet: createDeviceShareSheet(),
    systemAppearance: Appearance,
    systemSettings: { openAppSettings: () => Linking.openSettings() },
    viewCapture: createDeviceViewCapture(),
    wakeLock: createDeviceWakeLock(),
  };
}
