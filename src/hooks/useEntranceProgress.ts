import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/src/theme/metrics';

export const TRANSITION_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/** Goes from 0 to 1 on mount. Reanimated skips the animation when the user reduces motion. */
export function useEntranceProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, TRANSITION_TIMING)), [progress]);
  return progress;
}
