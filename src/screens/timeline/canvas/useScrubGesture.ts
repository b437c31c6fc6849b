import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { endScrub, startScrub } from '@/src/actions/audio/scrub';
import { snapPosition } from '@/src/domain/timing/grid';
import { useRuntime } from '@/src/hooks/useRuntime';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';

import type { Viewport } from './viewport';

/** Distances in points. */
const ACTIVATION_DISTANCE = 8;
const SNAP_DISTANCE = 5;

/** Moves the playhead with a horizontal swipe. Its momentum stops at `contentEndSec`. */
export function useScrubGesture(
  { livePointsPerSecond, snapStepSec }: Viewport,
  contentEndSec: number,
  isEnabled: boolean,
): PanGesture {
  const runtime = useRuntime();
  const { positionSec, isScrubbing } = usePlayhead();

  return useMemo(() => {
    const handleStart = (): void => startScrub(runtime);
    const handleEnd = (finalSec: number): void => endScrub(runtime, finalSec);
    const finishScrub = (): void => {
      'worklet';
      const gridSec = snapPosition(positionSec.get(), snapStepSec);
      const distance = Math.abs(gridSec - positionSec.get()) * livePointsPerSecond.get();
      if (distance <= SNAP_DISTANCE) positionSec.set(gridSec);
      isScrubbing.set(false);
      scheduleOnRN(handleEnd, positionSec.get());
    };

    return Gesture.Pan()
      .withTestId('scrub')
      .enabled(isEnabled)
      .maxPointers(1)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(() => {
        cancelAnimation(positionSec);
      })
      .onStart(() => {
        isScrubbing.set(true);
        scheduleOnRN(handleStart);
      })
      .onChange(({ changeX }) => {
        positionSec.set(Math.max(0, positionSec.get() - changeX / livePointsPerSecond.get()));
      })
      .onEnd(({ velocityX }, isCompleted) => {
        const momentum = withDecay(
          {
            // `velocity` stays in points, because the decay ends below one unit a second.
            velocity: isCompleted ? -velocityX : 0,
            velocityFactor: 1 / livePointsPerSecond.get(),
            clamp: [0, Math.max(contentEndSec, positionSec.get())],
          },
          finishScrub,
        );
        positionSec.set(momentum);
      });
  }, [
    contentEndSec,
    isEnabled,
    isScrubbing,
    livePointsPerSecond,
    positionSec,
    runtime,
    snapStepSec,
  ]);
}
