import type { AudioDecoder } from './AudioDecoder';
import type { AudioDsp } from './AudioDsp';
import type { AudioOutput } from './AudioOutput';
import type { AudioSession } from './AudioSession';
import type { FilePicker } from './FilePicker';
import type { FilePlayer } from './FilePlayer';
import type { FileSystem } from './FileSystem';
import type { Haptics } from './Haptics';
import type { KeyValueStore } from './KeyValueStore';
import type { Microphone } from './Microphone';
import type { ShareSheet } from './ShareSheet';
import type { SystemSettings } from './SystemSettings';
import type { WakeLock } from './WakeLock';

/** Everything outside the app's own code. The entry point supplies the implementations. */
export type Services = {
  audioDecoder: AudioDecoder;
  audioDsp: AudioDsp;
  audioOutput: AudioOutput;
  audioSession: AudioSession;
  filePicker: FilePicker;
  filePlayer: FilePlayer;
  fileSystem: FileSystem;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  microphone: Microphone;
  shareSheet: ShareSheet;
  systemSettings: SystemSettings;
  wakeLock: WakeLock;
};
