import type { StoreApi } from 'zustand/vanilla';

import { AudioHardware } from '@/src/audio/AudioHardware';
import { Transport } from '@/src/audio/Transport';
import type { Settings } from '@/src/domain/settings';
import type { Services } from '@/src/services/Services';
import { IdeaRepository } from '@/src/storage/IdeaRepository';
import type { AccountState } from '@/src/sync/accountFile';

import { createAccountStore } from './accountStore';
import { createBubbleStore, type BubbleState } from './bubbleStore';
import { createCalibrationStore, type CalibrationState } from './calibrationStore';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createEditorStore, type EditorState } from './editorStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createExportStore, type ExportState } from './exportStore';
import { createImportStore, type ImportState } from './importStore';
import { createLibraryStore, type LibraryState } from './libraryStore';
import { createNoticeStore, type NoticeState } from './noticeStore';
import { createPlaybackStore, type PlaybackState } from './playbackStore';
import { createRecordingStore, type RecordingState } from './recordingStore';
import { createSettingsStore } from './settingsStore';
import { createTransferStore, type TransferState } from './transferStore';
import { createSyncStore, type SyncState } from './syncStore';

/** The services and state of one launch of the app. Every action takes it as its first argument. */
export type Runtime = {
  services: Services;
  audioHardware: AudioHardware;
  ideaRepository: IdeaRepository;
  transport: Transport;
  accountStore: StoreApi<AccountState>;
  bubbleStore: StoreApi<BubbleState>;
  calibrationStore: StoreApi<CalibrationState>;
  deviceStore: StoreApi<DeviceState>;
  editorStore: StoreApi<EditorState>;
  entitlementStore: StoreApi<EntitlementState>;
  exportStore: StoreApi<ExportState>;
  importStore: StoreApi<ImportState>;
  libraryStore: StoreApi<LibraryState>;
  noticeStore: StoreApi<NoticeState>;
  playbackStore: StoreApi<PlaybackState>;
  recordingStore: StoreApi<RecordingState>;
  settingsStore: StoreApi<Settings>;
  transferStore: StoreApi<TransferState>;
  syncStore: StoreApi<SyncState>;
};

export function createRuntime(services: Services): Runtime {
  return {
    services,
    audioHardware: new AudioHardware(services),
    ideaRepository: new IdeaRepository(services.fileSystem),
    transport: new Transport(services),
    accountStore: createAccountStore(services.fileSystem),
    bubbleStore: createBubbleStore(),
    calibrationStore: createCalibrationStore(),
    deviceStore: createDeviceStore(services.audioSession.getRoute()),
    editorStore: createEditorStore(),
    entitlementStore: createEntitlementStore(),
    exportStore: createExportStore(),
    importStore: createImportStore(),
    libraryStore: createLibraryStore(),
    noticeStore: createNoticeStore(),
    playbackStore: createPlaybackStore(),
    recordingStore: createRecordingStore(),
    settingsStore: createSettingsStore(services.keyValueStore),
    transferStore: createTransferStore(),
    syncStore: createSyncStore(),
  };
}
