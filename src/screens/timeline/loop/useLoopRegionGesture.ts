import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { setLoopRange, toggleLoopAt } from '@/src/actions/editor/editLoopRegion';
import { LOOP_REGION_LIMITS } from '@/src/domain/arrangement/loopRegion';
import { snapPosition, snapStart } from '@/src/domain/timing/grid';
import {
  containsPosition,
  findEdge,
  getEdgeSec,
  moveEdge,
  shiftRange,
  type TimeRange,
} from '@/src/domain/timing/timeRanges';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SIZES } from '@/src/theme/metrics';

import { LOOP_STRIP_HEIGHT } from '../canvas/canvasMetrics';
import { useRangeDrag } from '../canvas/useRangeDrag';
import { toPositionSec, useViewport } from '../canvas/viewport';

type LoopRegionGesture = {
  gesture: ComposedGesture;
  range: SharedValue<TimeRange>;
  isDragging: boolean;
};

/** Dragging moves an edge or the whole region, or draws a new region beside it. */
export function useLoopRegionGesture(loopRegion: TimeRange | null): LoopRegionGesture {
  const runtime = useRuntime();
  const viewport = useViewport();
  const isEnabled = !useIsRecorderBusy();
  const { snapStepSec } = viewport;
  const hasRegion = loopRegion !== null;
  const storedRange = { startSec: loopRegion?.startSec ?? 0, endSec: loopRegion?.endSec ?? 0 };

  const drag = useRangeDrag({
    storedRange,
    findTarget: ({ positionSec, y, toleranceSec }) => {
      'worklet';
      // The strip is thin, so the touch target of each edge reaches down into the lanes.
      const isNearStrip = hasRegion && y <= SIZES.touchTarget;
      const edge = isNearStrip ? findEdge(storedRange, positionSec, toleranceSec) : null;
      return edge ?? (y <= LOOP_STRIP_HEIGHT ? 'body' : null);
    },
    getDraggedRange: ({ target, originSec, offsetSec }) => {
      'worklet';
      if (target !== 'body') {
        const edgeSec = snapPosition(getEdgeSec(storedRange, target) + offsetSec, snapStepSec);
        return moveEdge(storedRange, target, edgeSec, LOOP_REGION_LIMITS);
      }
      if (containsPosition(storedRange, originSec)) {
        const startSec = snapStart(storedRange.startSec + offsetSec, 0, snapStepSec);
        return shiftRange(storedRange, startSec - storedRange.startSec);
      }
      const anchorSec = snapStart(originSec, 0, snapStepSec);
      const isLeftward = offsetSec < 0 && anchorSec >= LOOP_REGION_LIMITS.minDurationSec;
      return moveEdge(
        { startSec: anchorSec, endSec: anchorSec },
        isLeftward ? 'start' : 'end',
        snapPosition(originSec + offsetSec, snapStepSec),
        LOOP_REGION_LIMITS,
      );
    },
    onDrop: (range) => setLoopRange(runtime, range),
  });

  const handleTap = (positionSec: number): void => toggleLoopAt(runtime, positionSec);
  const panGesture = drag.gesture.withTestId('loop-drag').enabled(isEnabled);
  const tapGesture = Gesture.Tap()
    .withTestId('loop-tap')
    .enabled(isEnabled)
    .hitSlop({ top: 0, height: LOOP_STRIP_HEIGHT })
    .onStart(({ x }) => scheduleOnRN(handleTap, toPositionSec(viewport, x)));

  return {
    gesture: Gesture.Race(panGesture, tapGesture),
    range: drag.range,
    isDragging: drag.activeTarget !== null,
  };
}
