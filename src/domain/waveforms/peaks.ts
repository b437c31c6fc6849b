import { SAMPLE_RATE } from '@/common/limits';

/**
 * Detailed peaks are one byte for each `FRAMES_PER_PEAK` frames: `round(255 * sqrt(peak))`. The
 * square root keeps resolution in quiet takes, which are drawn with up to 24 dB of gain.
 */
export const FRAMES_PER_PEAK = 256;
export const PEAKS_PER_SECOND = SAMPLE_RATE / FRAMES_PER_PEAK;

const OVERVIEW_PEAK_COUNT = 64;

/** Returns the linear peak, from 0 to 1, of the detailed peaks in `[startIndex, endIndex)`. */
export function getRangePeak(peaks: Uint8Array, startIndex: number, endIndex: number): number {
  let maxByte = 0;
  for (let index = Math.max(0, startIndex); index < Math.min(endIndex, peaks.length); index++) {
    const byte = peaks[index]!;
    if (byte > maxByte) maxByte = byte;
  }
  return (maxByte / 255) ** 2;
}

/** Reduces detailed peaks to `peakCount` linear peaks with three decimals. */
export function createOverviewPeaks(peaks: Uint8Array, peakCount = OVERVIEW_PEAK_COUNT): number[] {
  const step = peaks.length / peakCount;
  return Array.from({ length: peakCount }, (_, index) => {
    const peak = getRangePeak(peaks, Math.floor(index * step), Math.ceil((index + 1) * step));
    return Number(peak.toFixed(3));
  });
}
