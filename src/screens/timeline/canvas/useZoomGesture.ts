import { useMemo } from 'react';
import { Gesture, type PinchGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue } from '@/src/domain/units';

import { MAX_POINTS_PER_SECOND, MIN_POINTS_PER_SECOND, type Viewport } from './viewport';

/** The content is drawn again once a pinch has stretched or squeezed it by this factor. */
const REDRAW_SCALE = 1.25;

/** Zooms around the playhead. */
export function useZoomGesture(
  { livePointsPerSecond }: Viewport,
  setPointsPerSecond: (pointsPerSecond: number) => void,
  isMultiTouch: SharedValue<boolean>,
): PinchGesture {
  const initialZoom = useSharedValue(0);
  const drawnZoom = useSharedValue(0);

  return useMemo(
    () =>
      Gesture.Pinch()
        .withTestId('zoom')
        .onTouchesDown(({ numberOfTouches }) => {
          isMultiTouch.set(numberOfTouches > 1);
        })
        .onStart(() => {
          initialZoom.set(livePointsPerSecond.get());
          drawnZoom.set(livePointsPerSecond.get());
        })
        .onUpdate(({ scale }) => {
          const requestedZoom = initialZoom.get() * scale;
          const zoom = clampValue(requestedZoom, MIN_POINTS_PER_SECOND, MAX_POINTS_PER_SECOND);
          livePointsPerSecond.set(zoom);
          if (Math.max(zoom / drawnZoom.get(), drawnZoom.get() / zoom) < REDRAW_SCALE) return;
          drawnZoom.set(zoom);
          scheduleOnRN(setPointsPerSecond, zoom);
        })
        .onEnd(() => {
          scheduleOnRN(setPointsPerSecond, livePointsPerSecond.get());
        }),
    [drawnZoom, initialZoom, isMultiTouch, livePointsPerSecond, setPointsPerSecond],
  );
}
