import { FRAMES_PER_PEAK } from '@/src/domain/waveforms/peaks';
import type { AudioDsp } from '@/src/services/AudioDsp';

import { BYTES_PER_SAMPLE } from './wavFormat';

/** Computes the detailed peaks of PCM that arrives in chunks of any number of frames. */
export class PeakAccumulator {
  private readonly samplesPerPeak: number;
  private peaks = new Uint8Array(1024);
  private completePeakCount = 0;
  /** PCM of the last, incomplete peak, which is computed again with the next chunk. */
  private remainder = new Uint8Array(0);

  constructor(
    private readonly audioDsp: AudioDsp,
    channelCount: number,
  ) {
    this.samplesPerPeak = FRAMES_PER_PEAK * channelCount;
  }

  appendPcm(chunk: Uint8Array): void {
    const pcm = new Uint8Array(this.remainder.length + chunk.length);
    pcm.set(this.remainder);
    pcm.set(chunk, this.remainder.length);

    const newPeaks = this.audioDsp.computePeaks(pcm, this.samplesPerPeak);
    this.ensureCapacity(this.completePeakCount + newPeaks.length);
    this.peaks.set(newPeaks, this.completePeakCount);

    const bytesPerPeak = this.samplesPerPeak * BYTES_PER_SAMPLE;
    const newCompleteCount = Math.floor(pcm.length / bytesPerPeak);
    this.completePeakCount += newCompleteCount;
    this.remainder = pcm.slice(newCompleteCount * bytesPerPeak);
  }

  getPeaks(): Uint8Array {
    return this.peaks.subarray(0, this.completePeakCount + (this.remainder.length > 0 ? 1 : 0));
  }

  private ensureCapacity(peakCount: number): void {
    if (peakCount <= this.peaks.length) return;
    const largerPeaks = new Uint8Array(peakCount * 2);
    largerPeaks.set(this.peaks);
    this.peaks = largerPeaks;
  }
}
