import { clampBpm } from './tempo';

const AVERAGED_INTERVAL_COUNT = 4;
export const TAP_TIMEOUT_MS = 2000;

/** Returns the tap times that count after a tap at `timeMs`. */
export function addTap(tapTimesMs: readonly number[], timeMs: number): number[] {
  const previousMs = tapTimesMs.at(-1);
  if (previousMs === undefined || timeMs - previousMs > TAP_TIMEOUT_MS) return [timeMs];
  return [...tapTimesMs.slice(-AVERAGED_INTERVAL_COUNT), timeMs];
}

/** Returns null until there are two taps. */
export function getTappedBpm(tapTimesMs: readonly number[]): number | null {
  if (tapTimesMs.length < 2) return null;
  const spanMs = Math.max(...tapTimesMs) - Math.min(...tapTimesMs);
  const meanIntervalMs = spanMs / (tapTimesMs.length - 1);
  return clampBpm(Math.round(60_000 / meanIntervalMs));
}
