type BarLayout = { width: number; height: number; barWidth: number; barCount: number };

/**
 * An SVG path of evenly spaced vertical lines, for a stroke of `barWidth` with round caps. Each
 * line shows the highest of its share of `peaks`, which are from 0 to 1.
 */
export function buildWaveformPath(
  peaks: readonly number[],
  { width, height, barWidth, barCount }: BarLayout,
): string {
  return Array.from({ length: barCount }, (_, index) => {
    const startIndex = Math.floor((index * peaks.length) / barCount);
    const endIndex = Math.max(startIndex + 1, Math.floor(((index + 1) * peaks.length) / barCount));
    const peak = Math.max(0, ...peaks.slice(startIndex, endIndex));
    // A line of zero length gets no caps on some platforms.
    const length = Math.max(0.1, peak * (height - barWidth));
    const x = ((index + 0.5) * width) / barCount;
    return `M${x.toFixed(2)} ${((height - length) / 2).toFixed(2)}v${length.toFixed(2)}`;
  }).join('');
}
