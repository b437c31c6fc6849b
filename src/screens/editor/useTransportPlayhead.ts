import { useCallback, useEffect, useMemo } from 'react';
import { useFrameCallback, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';

import { extrapolatePositionSec, watchTransport, type TransportReading } from './transportReading';
import type { Playhead } from './usePlayhead';

/** Creates the playhead and keeps it on the transport's position. */
export function useTransportPlayhead(): Playhead {
  const runtime = useRuntime();
  const storedSec = useStore(runtime.playbackStore, (state) => state.positionSec);
  const isPlaying = useStore(runtime.playbackStore, (state) => state.isPlaying);
  const isRecording = useStore(
    runtime.recordingStore,
    ({ status }) => status === 'countIn' || status === 'recording',
  );
  const isRunning = isPlaying || isRecording;

  const positionSec = useSharedValue(storedSec);
  const audibleSec = useSharedValue<number | null>(null);
  const isScrubbing = useSharedValue(false);
  const reading = useSharedValue<TransportReading | null>(null);

  const updatePosition = useCallback(() => {
    'worklet';
    const currentReading = reading.get();
    if (currentReading === null) return;
    const transportSec = extrapolatePositionSec(currentReading, Date.now());
    audibleSec.set(transportSec);
    if (!isScrubbing.get()) positionSec.set(Math.max(currentReading.minPositionSec, transportSec));
  }, [audibleSec, isScrubbing, positionSec, reading]);
  const frameCallback = useFrameCallback(updatePosition, false);

  useEffect(() => {
    frameCallback.setActive(isRunning);
    if (isRunning) return watchTransport(runtime, (latestReading) => reading.set(latestReading));
    scheduleOnUI(() => {
      'worklet';
      reading.set(null);
      audibleSec.set(null);
      if (!isScrubbing.get()) positionSec.set(storedSec);
    });
  }, [audibleSec, frameCallback, isRunning, isScrubbing, positionSec, reading, runtime, storedSec]);

  return useMemo(
    () => ({ positionSec, audibleSec, isScrubbing }),
    [positionSec, audibleSec, isScrubbing],
  );
}
