import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { toDecibels } from '@/src/domain/units';

import { toFaderPosition } from './faderScale';
import { useMixPeakPolling } from './useMixPeakPolling';

/** Not a valid lane id. */
export const MASTER_METER_ID = ':master';
const FALL_PER_POLL = 0.03;

/** Positions on the fader's scale, by lane id or `MASTER_METER_ID`. */
export type MeterLevels = SharedValue<Record<string, number>>;

/** Levels that rise at once and fall slowly. They change without a React render. */
export function useMeterLevels(): MeterLevels {
  const levels = useSharedValue<Record<string, number>>({});
  // Reading a shared value would block on the UI thread.
  const latestLevels = useRef<Record<string, number>>({});

  useMixPeakPolling((peaks) => {
    const entries = peaks ? [...peaks.lanePeaks, [MASTER_METER_ID, peaks.masterPeak] as const] : [];
    latestLevels.current = Object.fromEntries(
      entries.map(([meterId, peak]) => {
        const decayedLevel = (latestLevels.current[meterId] ?? 0) - FALL_PER_POLL;
        return [meterId, Math.max(decayedLevel, toFaderPosition(toDecibels(peak)))];
      }),
    );
    levels.set(latestLevels.current);
  });
  return levels;
}
