import type { Services } from '@/src/services/Services';

/** Long enough for a fade-out to end, and for a pause to be followed by play without a restart. */
const RELEASE_DELAY_SEC = 2;

/** Activates and releases the audio session and the output, one operation at a time. */
export class AudioHardware {
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isAcquired = false;
  private cancelRelease: (() => void) | undefined;

  constructor(private readonly services: Pick<Services, 'audioSession' | 'audioOutput'>) {}

  acquire(mode: 'playback' | 'record'): Promise<void> {
    this.cancelRelease?.();
    this.isAcquired = true;
    return this.enqueueOperation(async () => {
      await this.services.audioSession.activate(mode);
      await this.services.audioOutput.resume();
    });
  }

  /** Releases the hardware unless `acquire` is called first. */
  scheduleRelease(): void {
    if (!this.isAcquired) return;
    this.cancelRelease?.();
    // Timers stop in the Android background, and the output's clock stops during a call on iOS.
    const timer = setTimeout(() => this.release(), RELEASE_DELAY_SEC * 1000);
    const cancelClockTimeout = this.services.audioOutput.setClockTimeout(
      () => this.release(),
      RELEASE_DELAY_SEC,
    );
    this.cancelRelease = () => {
      clearTimeout(timer);
      cancelClockTimeout();
    };
  }

  private release(): void {
    this.cancelRelease?.();
    this.isAcquired = false;
    this.enqueueOperation(async () => {
      await this.services.audioOutput.suspend();
      await this.services.audioSession.deactivate();
    }).catch((error: unknown) => console.warn('Releasing the audio hardware failed', error));
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }
}
