const BEATS_PER_BAR = 4;
const MAX_DECIMAL_COUNT = 3;
/** The analyzer's grid can drift this far from the true one over the whole file. */
const ESTIMATE_TOLERANCE_SEC = 0.01;
/** Music software rounds the duration of a loop that it exports by up to this. */
const EXPORT_TOLERANCE_SEC = 0.0005;

function getDriftSec(bpm: number, otherBpm: number, durationSec: number): number {
  return Math.abs(otherBpm / bpm - 1) * durationSec;
}

function dropDecimals(bpm: number, durationSec: number, toleranceSec: number): number {
  for (let decimalCount = 0; decimalCount < MAX_DECIMAL_COUNT; decimalCount++) {
    const roundedBpm = Number(bpm.toFixed(decimalCount));
    if (getDriftSec(bpm, roundedBpm, durationSec) <= toleranceSec) return roundedBpm;
  }
  return Number(bpm.toFixed(MAX_DECIMAL_COUNT));
}

/** Returns the tempo with the fewest decimals whose grid matches a file of `durationSec`. */
export function roundBpm(estimatedBpm: number, durationSec: number): number {
  // The duration of a loop that is cut to whole bars is more exact than the estimate.
  const barCount = Math.round((durationSec * estimatedBpm) / 60 / BEATS_PER_BAR);
  const loopBpm = (barCount * BEATS_PER_BAR * 60) / durationSec;
  return getDriftSec(estimatedBpm, loopBpm, durationSec) <= ESTIMATE_TOLERANCE_SEC
    ? dropDecimals(loopBpm, durationSec, EXPORT_TOLERANCE_SEC)
    : dropDecimals(estimatedBpm, durationSec, ESTIMATE_TOLERANCE_SEC);
}
