const CLIPPING_PEAK = 0.99;
const CLIPPING_HOLD_SEC = 1.5;
/** A working microphone always delivers some noise. */
const SILENCE_WARNING_SEC = 1.5;

export type InputWarning = 'clipping' | 'silent';

/** Follows the level of the microphone's buffers. */
export class InputMonitor {
  private peak = 0;
  private silentSec = 0;
  private unclippedSec = Infinity;

  addBuffer(peak: number, durationSec: number): void {
    this.peak = peak;
    this.silentSec = peak === 0 ? this.silentSec + durationSec : 0;
    this.unclippedSec = peak >= CLIPPING_PEAK ? 0 : this.unclippedSec + durationSec;
  }

  /** Linear peak of the latest buffer. */
  getPeak(): number {
    return this.peak;
  }

  getWarning(): InputWarning | null {
    if (this.silentSec >= SILENCE_WARNING_SEC) return 'silent';
    return this.unclippedSec < CLIPPING_HOLD_SEC ? 'clipping' : null;
  }
}
