/**
 * The estimate is final after this much audio. A later stall of the output clock, such as the one
 * before a route change is reported, would otherwise shift the whole take.
 */
const ESTIMATION_WINDOW_SEC = 8;

/**
 * Relates captured audio to the output clock. A buffer can arrive late but never early, so the
 * smallest difference between the clock and the captured duration is the best estimate.
 */
export class CaptureClock {
  private capturedSec = 0;
  private originSec = Infinity;

  addBuffer(durationSec: number, outputTimeSec: number): void {
    const isEstimating = this.capturedSec < ESTIMATION_WINDOW_SEC;
    this.capturedSec += durationSec;
    if (isEstimating) this.originSec = Math.min(this.originSec, outputTimeSec - this.capturedSec);
  }

  getCapturedSec(): number {
    return this.capturedSec;
  }

  /** Returns the position in the captured audio that reached the app at `outputTimeSec`. */
  getCapturePositionSec(outputTimeSec: number): number {
    return outputTimeSec - this.originSec;
  }
}
