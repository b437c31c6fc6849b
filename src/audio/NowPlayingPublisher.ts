import type { MediaControls, NowPlaying } from '@/src/services/MediaControls';

/** Sends values to the media controls one at a time, and skips those that are already outdated. */
export class NowPlayingPublisher {
  private latestValue: NowPlaying | null = null;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(private readonly mediaControls: MediaControls) {}

  isShown(): boolean {
    return this.latestValue !== null;
  }

  /** Null hides the controls. */
  publish(value: NowPlaying | null): void {
    this.latestValue = value;
    this.lastOperation = this.lastOperation
      .then(async () => {
        if (value !== this.latestValue) return;
        await (value ? this.mediaControls.show(value) : this.mediaControls.hide());
      })
      .catch((error: unknown) => console.warn('Updating the media controls failed', error));
  }
}
