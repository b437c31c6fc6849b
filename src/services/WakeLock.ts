/** Keeps the screen on. */
export interface WakeLock {
  acquire(): void;
  release(): void;
}
