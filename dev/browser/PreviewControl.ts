import type { FakeBilling } from '@/dev/billing/FakeBilling';
import type { StandInBubble } from '@/dev/bubble/StandInBubble';
import type { FileSystemChange } from '@/dev/files/MemoryFileSystem';
import type { AudioRoute } from '@/src/services/AudioSession';

/** Does what only the phone's system can do, for Playwright and for the browser's console. */
export type PreviewControl = {
  /** The store. Its fields and methods set the outcome of each call. */
  billing: FakeBilling;
  /** Null except in the `bubble` scenario. */
  bubble: StandInBubble | null;
  /** Takes the audio away, as a call does. */
  raiseInterruption(): void;
  changeRoute(outputKind: AudioRoute['outputKind']): void;
  /** Sets the free storage until the next launch. */
  setAvailableBytes(byteCount: number): void;
  /** Opens a file in the app, as another app does. */
  sendFile(name: string, bytes: Uint8Array): void;
  /** Returns the changes that recreate the app's files. */
  createFileSnapshot(): FileSystemChange[];
  /** Deletes the current scenario's storage, and starts it again. */
  resetScenario(): Promise<void>;
};

declare global {
  interface Window {
    preview: PreviewControl;
  }
}
