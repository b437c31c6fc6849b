import { FakeBilling } from '@/dev/billing/FakeBilling';
import { createNodeAudioDecoder } from '@/dev/decoder/nodeAudioDecoder';
import { createNodeAudioDsp } from '@/dev/dsp/nodeAudioDsp';
import { MemoryFileSystem } from '@/dev/files/MemoryFileSystem';
import { StandInIncomingFiles } from '@/dev/files/StandInIncomingFiles';
import type { HttpClient } from '@/src/services/HttpClient';
import type { Services } from '@/src/services/Services';

import { createFakeBubble } from './createFakeBubble';
import { createFakeGeolocation } from './createFakeGeolocation';
import { createFakeViewCapture } from './createFakeViewCapture';
import { FakeAudioOutput } from './FakeAudioOutput';
import { FakeAudioSession } from './FakeAudioSession';
import { FakeFilePicker } from './FakeFilePicker';
import { FakeMediaControls } from './FakeMediaControls';
import { FakeMediaEncoder } from './FakeMediaEncoder';
import { FakeMicrophone } from './FakeMicrophone';
import { FakePhotos } from './FakePhotos';
import { FakeShareSheet } from './FakeShareSheet';

export type FakeServices = ReturnType<typeof createFakeServices>;

function createMemoryKeyValueStore() {
  const items = new Map<string, string>();
  return {
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
}

const offlineHttpClient: HttpClient = { sendRequest: () => Promise.reject(new Error('offline')) };

/** Creates a new phone. Pass earlier services to get the same phone after a restart of the app. */
export function createFakeServices({
  fileSystem = new MemoryFileSystem(),
  bubble = createFakeBubble(fileSystem),
  httpClient = offlineHttpClient,
  keyValueStore = createMemoryKeyValueStore(),
  secureStore = createMemoryKeyValueStore(),
} = {}) {
  const audioOutput = new FakeAudioOutput();
  return {
    audioDecoder: createNodeAudioDecoder(fileSystem),
    audioDsp: createNodeAudioDsp(),
    audioOutput,
    audioSession: new FakeAudioSession(),
    billing: new FakeBilling(keyValueStore),
    bubble,
    clipboard: { copyText: jest.fn(async (_text: string) => {}) },
    filePicker: new FakeFilePicker(fileSystem),
    filePlayer: {
      play: jest.fn(async (_uri: string, _onEnded: () => void) => {}),
      stop: jest.fn(),
    },
    fileSystem,
    geolocation: createFakeGeolocation(),
    haptics: { playImpact: jest.fn(), playSelection: jest.fn() },
    httpClient,
    incomingFiles: new StandInIncomingFiles(fileSystem),
    keyValueStore,
    mediaControls: new FakeMediaControls(),
    mediaEncoder: new FakeMediaEncoder(fileSystem),
    microphone: new FakeMicrophone(() => audioOutput.getCurrentTimeSec()),
    photos: new FakePhotos(fileSystem),
    secureStore,
    shareSheet: new FakeShareSheet(fileSystem),
    systemAppearance: { setColorScheme: jest.fn() },
    systemSettings: { openAppSettings: jest.fn(async () => {}) },
    viewCapture: createFakeViewCapture(fileSystem),
    wakeLock: { acquire: jest.fn(), release: jest.fn() },
  } satisfies Services;
}
