type BarLayout = { width: number; height: number; barWidth: number; barCount: number };

/** Uses the mean of each range, because the maximum of a loud mix is the same everywhere. */
export function computeMeanPeaks(peaks: readonly number[], peakCount: number): number[] {
  return Array.from({ length: peakCount }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / peakCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * peaks.length) / peakCount));
    const peakSum = peaks.slice(startIndex, endIndex).reduce((sum, peak) => sum + peak, 0);
    return peakSum / (endIndex - startIndex);
  });
}

/**
 * An SVG path of evenly spaced vertical lines, for a stroke of `barWidth` with round caps. A peak
 * of 1 fills `height`.
 */
export function buildWaveformPath(
  peaks: readonly number[],
  { width, height, barWidth, barCount }: BarLayout,
): string {
  const lines = computeMeanPeaks(peaks, barCount).map((peak, index) => {
    // A line of zero length gets no caps on some platforms.
    const length = Math.max(0.1, peak * (height - barWidth));
    const x = ((index + 0.5) * width) / barCount;
    return `M${x.toFixed(2)} ${((height - length) / 2).toFixed(2)}v${length.toFixed(2)}`;
  });
  return lines.join('');
}
