import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { MixPeaks } from '@/src/audio/render/MixRenderer';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';

/** Shorter than one rendered block, so that no block's peak is missed. */
export const PEAK_POLL_INTERVAL_MS = 40;

/** Reports the audible peaks while the transport runs and the screen is in view, then null once. */
export function useMixPeakPolling(onPeaks: (peaks: MixPeaks | null) => void): void {
  const { transport, playbackStore } = useRuntime();
  const isPlaying = useStore(playbackStore, (state) => state.isPlaying);
  const isRecorderBusy = useIsRecorderBusy();
  const isActive = useIsFocused() && (isPlaying || isRecorderBusy);
  const reportPeaks = useEffectEvent(onPeaks);

  useEffect(() => {
    if (!isActive) return reportPeaks(null);
    const timer = setInterval(() => {
      const peaks = transport.getMixPeaks();
      if (peaks) reportPeaks(peaks);
    }, PEAK_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, transport]);
}
