import type { AudioDecoder } from './AudioDecoder';
import type { AudioDsp } from './AudioDsp';
import type { AudioOutput } from './AudioOutput';
import type { AudioSession } from './AudioSession';
import type { Billing } from './Billing';
import type { Bubble } from './Bubble';
import type { Clipboard } from './Clipboard';
import type { FilePicker } from './FilePicker';
import type { FilePlayer } from './FilePlayer';
import type { FileSystem } from './FileSystem';
import type { Geolocation } from './Geolocation';
import type { Haptics } from './Haptics';
import type { HttpClient } from './HttpClient';
import type { IncomingFiles } from './IncomingFiles';
import type { KeyValueStore } from './KeyValueStore';
import type { MediaControls } from './MediaControls';
import type { MediaEncoder } from './MediaEncoder';
import type { Microphone } from './Microphone';
import type { Photos } from './Photos';
import type { ShareSheet } from './ShareSheet';
import type { SystemAppearance } from './SystemAppearance';
import type { SystemSettings } from './SystemSettings';
import type { ViewCapture } from './ViewCapture';
import type { WakeLock } from './WakeLock';

/** Everything outside the app's own code. The entry point supplies the implementations. */
export type Services = {
  audioDecoder: AudioDecoder;
  audioDsp: AudioDsp;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  billing: Billing;
  /** Null on iOS. */
  bubble: Bubble | null;
  clipboard: Clipboard;
  filePicker: FilePicker;
  filePlayer: FilePlayer;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  haptics: Haptics;
  httpClient: HttpClient;
  incomingFiles: IncomingFiles;
  keyValueStore: KeyValueStore;
  mediaControls: MediaControls;
  mediaEncoder: MediaEncoder;
  microphone: Microphone;
  photos: Photos;
  /** Encrypted by the system. On iOS it survives a reinstall. */
  secureStore: KeyValueStore;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  systemSettings: SystemSettings;
  viewCapture: ViewCapture;
  wakeLock: WakeLock;
};
