import { Asset } from 'expo-asset';
import { deleteDB } from 'idb';

import { SAMPLE_RATE } from '@/common/limits';
import { FakeBilling } from '@/dev/billing/FakeBilling';
import { seedInstallAge } from '@/dev/billing/seedInstallAge';
import { createPreviewBubble } from '@/dev/bubble/previewBubble';
import { createBrowserAudioDecoder } from '@/dev/decoder/browserAudioDecoder';
import wasmAsset from '@/dev/dsp/audio-dsp.wasm';
import { createWasmAudioDsp } from '@/dev/dsp/wasmAudioDsp';
import { BrowserMediaEncoder } from '@/dev/encoder/BrowserMediaEncoder';
import { createSnapshot } from '@/dev/files/fileSystemChanges';
import { StandInIncomingFiles } from '@/dev/files/StandInIncomingFiles';
import { parseScenarioName, SCENARIOS, type ScenarioName } from '@/dev/scenarios/scenarios';
import { createHttpClient } from '@/src/device/httpClient';
import { createWebAudioOutput } from '@/src/device/webAudioOutput';
import type { AudioDsp } from '@/src/services/AudioDsp';
import type { Services } from '@/src/services/Services';

import { getPreviewApiUrl } from './apiUrl';
import { BrowserAudioSession } from './audioSession';
import { createBrowserFilePicker } from './filePicker';
import { createBrowserFilePlayer } from './filePlayer';
import { fixedGeolocation } from './geolocation';
import { createBrowserKeyValueStore } from './keyValueStore';
import { BrowserMicrophone, deniedMicrophone } from './microphone';
import { loadPersistentFileSystem } from './persistentFileSystem';
import { createBrowserPhotos } from './photos';
import { openScenarioDatabase, type ScenarioDatabase } from './scenarioDatabase';
import { createBrowserShareSheet } from './shareSheet';
import { loadSystemFont } from './systemFont';
import { createBrowserViewCapture } from './viewCapture';

/** The router drops `?scenario=` from the address when it navigates, so the tab stores it. */
function selectScenario(): ScenarioName {
  const parameter = new URLSearchParams(location.search).get('scenario');
  const name = parseScenarioName(parameter ?? sessionStorage.getItem('scenario') ?? 'demo');
  sessionStorage.setItem('scenario', name);
  return name;
}

async function loadAudioDsp(): Promise<AudioDsp> {
  const response = await fetch(Asset.fromModule(wasmAsset).uri);
  return createWasmAudioDsp(await WebAssembly.compile(await response.arrayBuffer()));
}

async function resetScenario(database: ScenarioDatabase): Promise<void> {
  database.close();
  await deleteDB(database.name);
  location.assign('/');
}

/** Loads the font and the selected scenario, sets `window.preview`, and returns the stand-ins. */
export async function startPreview(): Promise<Services> {
  const scenarioName = selectScenario();
  const { seedLibrary, availableBytes, installAgeDays, hasBubble, isMicrophoneDenied, isOffline } =
    SCENARIOS[scenarioName];
  const [database, audioDsp] = await Promise.all([
    openScenarioDatabase(scenarioName),
    loadAudioDsp(),
    loadSystemFont(),
  ]);

  const fileSystem = await loadPersistentFileSystem(database, (emptyFileSystem) =>
    seedLibrary?.({ fileSystem: emptyFileSystem, audioDsp }),
  );
  if (availableBytes !== undefined) fileSystem.setAvailableBytes(availableBytes);

  const keyValueStore = createBrowserKeyValueStore(database);
  if (installAgeDays !== undefined) await seedInstallAge(keyValueStore, installAgeDays);
  const billing = new FakeBilling(keyValueStore);

  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  const microphone = new BrowserMicrophone(context);
  const audioSession = new BrowserAudioSession(context, () => microphone.getLatencySec());
  const incomingFiles = new StandInIncomingFiles(fileSystem);
  const bubble = hasBubble ? createPreviewBubble({ audioDsp, fileSystem }) : null;

  window.preview = {
    bubble,
    sendFile: (name, bytes) => incomingFiles.sendFile(name, bytes),
    billing,
    raiseInterruption: () => audioSession.raiseInterruption(),
    changeRoute: (outputKind) => audioSession.changeRoute(outputKind),
    setAvailableBytes: (byteCount) => fileSystem.setAvailableBytes(byteCount),
    createFileSnapshot: () => createSnapshot(fileSystem),
    resetScenario: () => resetScenario(database),
  };

  return {
    audioDecoder: createBrowserAudioDecoder(fileSystem),
    audioDsp,
    audioOutput: createWebAudioOutput(() => context),
    audioSession,
    billing,
    bubble,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    filePicker: createBrowserFilePicker(fileSystem),
    filePlayer: createBrowserFilePlayer(fileSystem),
    fileSystem,
    geolocation: fixedGeolocation,
    haptics: { playImpact() {}, playSelection() {} },
    incomingFiles,
    httpClient: createHttpClient(isOffline ? undefined : getPreviewApiUrl()),
    keyValueStore,
    mediaControls: { async show() {}, async hide() {}, addCommandListener: () => () => {} },
    mediaEncoder: new BrowserMediaEncoder({ audioDsp, fileSystem }),
    microphone: isMicrophoneDenied ? deniedMicrophone : microphone,
    photos: createBrowserPhotos(fileSystem),
    secureStore: createBrowserKeyValueStore(database),
    shareSheet: createBrowserShareSheet(fileSystem),
    systemAppearance: { setColorScheme() {} },
    systemSettings: {
      openAppSettings: async () => alert('On a phone, this opens the settings for Sixteens.'),
    },
    viewCapture: createBrowserViewCapture(fileSystem),
    wakeLock: { acquire() {}, release() {} },
  };
}
