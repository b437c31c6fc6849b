import type { Unsubscribe } from './Unsubscribe';

/**
 * Android's recorder over other apps. It runs without JavaScript, and leaves each take as a file
 * for the app to import (see "Bubble take" in docs/formats.md).
 */
export interface Bubble {
  hasOverlayPermission(): boolean;
  /** Opens the system's settings. Resolves when the user returns, whatever they chose. */
  requestOverlayPermission(): Promise<void>;
  /** Without it the bubble works, but its notification is hidden. */
  requestNotificationPermission(): Promise<void>;
  /** Requires a visible app, and the overlay and microphone permissions. Idempotent. */
  show(takeDirectoryUri: string): void;
  /** Saves a running take. */
  hide(): void;
  /** From `unlimitedUntilMs`, a take starts only while fewer than `freeIdeaCount` are pending. */
  setAllowance(freeIdeaCount: number, unlimitedUntilMs: number): void;
  /** Suspending hides the bubble, and resolves once its running take is saved. */
  setSuspended(isSuspended: boolean): Promise<void>;
  /** The file that is being written, from before it is created until after it is closed. */
  getActiveTakeName(): string | null;
  addTakeEndedListener(listener: () => void): Unsubscribe;
}
