import type { Services } from '@/src/services/Services';

/** Long enough for a fade-out to end, and for a pause to be followed by play without a restart. */
const RELEASE_DELAY_MS = 2000;

/** Activates and releases the audio session and the output, one operation at a time. */
export class AudioHardware {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private releaseTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly services: Pick<Services, 'audioSession' | 'audioOutput'>) {}

  acquire(mode: 'playback' | 'record'): Promise<void> {
    clearTimeout(this.releaseTimer);
    return this.enqueueOperation(async () => {
      await this.services.audioSession.activate(mode);
      await this.services.audioOutput.resume();
    });
  }

  /** Releases the hardware unless `acquire` is called first. */
  scheduleRelease(): void {
    clearTimeout(this.releaseTimer);
    this.releaseTimer = setTimeout(() => {
      this.enqueueOperation(async () => {
        await this.services.audioOutput.suspend();
        await this.services.audioSession.deactivate();
      }).catch((error: unknown) => console.warn('Releasing the audio hardware failed', error));
    }, RELEASE_DELAY_MS);
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
