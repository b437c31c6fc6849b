import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useFrameCallback, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { seekTo } from '@/src/actions/audio/playback';
import { isSameRange, type RangeEdge, type TimeRange } from '@/src/domain/timing/timeRanges';
import { useRuntime } from '@/src/hooks/useRuntime';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';
import { SIZES } from '@/src/theme/metrics';

import { useCanvasGestures } from './canvasGestures';
import { getEdgeScrollVelocity } from './edgeScroll';
import { toPositionSec, useViewport } from './viewport';

/** In points. Shorter than the distance at which scrubbing or scrolling starts. */
const ACTIVATION_DISTANCE = 6;

type DragTarget = RangeEdge | 'body';

/** `y` is in the gesture's view. An edge within `toleranceSec` of `positionSec` is touched. */
type Touch = { positionSec: number; y: number; toleranceSec: number };

export type Drag = {
  target: DragTarget;
  /** Where the finger went down, and how far it has moved from there. */
  originSec: number;
  originY: number;
  offsetSec: number;
  offsetY: number;
  /** The time since the previous frame. */
  elapsedSec: number;
};

type Options = {
  /** The range while no drag is in progress. */
  storedRange: TimeRange;
  /** A worklet. Null leaves the touch to the other gestures. */
  findTarget: (touch: Touch) => DragTarget | null;
  /** A worklet. */
  onStart?: () => void;
  /** A worklet that runs on every frame of a drag. */
  getDraggedRange: (drag: Drag) => TimeRange;
  onDrop: (range: TimeRange, target: DragTarget) => void;
};

export type RangeDrag = {
  gesture: PanGesture;
  /** Follows the finger during a drag, and `storedRange` otherwise. */
  range: SharedValue<TimeRange>;
  activeTarget: DragTarget | null;
};

/** Drags a time range or one of its edges on the UI thread, and scrolls near the screen's sides. */
export function useRangeDrag(options: Options): RangeDrag {
  const { findTarget, onStart, getDraggedRange, onDrop } = options;
  const { startSec, endSec } = options.storedRange;
  const runtime = useRuntime();
  const viewport = useViewport();
  const playhead = usePlayhead();
  const { scrubGesture, zoomGesture, isMultiTouch } = useCanvasGestures();
  const [activeTarget, setActiveTarget] = useState<DragTarget | null>(null);
  const range = useSharedValue<TimeRange>({ startSec, endSec });
  const target = useSharedValue<DragTarget | null>(null);
  const origin = useSharedValue({ x: 0, y: 0, absoluteY: 0 });
  const originSec = useSharedValue(0);
  const offset = useSharedValue({ x: 0, y: 0 });

  const playSnapHaptic = (): void => runtime.services.haptics.playSelection();
  const finishDrag = (droppedRange: TimeRange, droppedTarget: DragTarget | null): void => {
    setActiveTarget(null);
    if (!runtime.playbackStore.getState().isPlaying) seekTo(runtime, playhead.positionSec.get());
    if (droppedTarget !== null) onDrop(droppedRange, droppedTarget);
  };

  const findTargetAt = (x: number, y: number): DragTarget | null => {
    'worklet';
    const toleranceSec = SIZES.touchTarget / 2 / viewport.livePointsPerSecond.get();
    return findTarget({ positionSec: toPositionSec(viewport, x), y, toleranceSec });
  };

  const advanceDrag = (elapsedSec: number): void => {
    'worklet';
    // A second finger makes the touch a pinch, which must not move anything.
    if (isMultiTouch.get()) target.set(null);
    const currentTarget = target.get();
    const heldCentreSec = viewport.heldCentreSec.get();
    if (currentTarget === null || heldCentreSec === null) return;
    const zoom = viewport.livePointsPerSecond.get();
    const x = origin.get().x + offset.get().x;
    const velocity = getEdgeScrollVelocity(x, offset.get().x, viewport.width);
    const centreSec = Math.max(0, heldCentreSec + (velocity * elapsedSec) / zoom);
    viewport.heldCentreSec.set(centreSec);
    if (playhead.audibleSec.get() === null) playhead.positionSec.set(centreSec);

    const nextRange = getDraggedRange({
      target: currentTarget,
      originSec: originSec.get(),
      originY: origin.get().y,
      offsetSec: centreSec + (x - viewport.width / 2) / zoom - originSec.get(),
      offsetY: offset.get().y,
      elapsedSec,
    });
    if (isSameRange(nextRange, range.get())) return;
    range.set(nextRange);
    if (viewport.snapStepSec !== null) scheduleOnRN(playSnapHaptic);
  };

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    advanceDrag((timeSincePreviousFrame ?? 0) / 1000);
  }, false);
  useEffect(() => {
    frameCallback.setActive(activeTarget !== null);
    if (activeTarget === null) range.set({ startSec, endSec });
  }, [activeTarget, frameCallback, range, startSec, endSec]);
  // A drag whose view unmounts gets no end event, which would leave the viewport held for good.
  useEffect(() => () => viewport.heldCentreSec.set(null), [viewport.heldCentreSec]);

  const gesture = Gesture.Pan()
    .minDistance(ACTIVATION_DISTANCE)
    .maxPointers(1)
    .blocksExternalGesture(scrubGesture)
    .simultaneousWithExternalGesture(zoomGesture)
    .onTouchesDown(({ allTouches }, stateManager) => {
      if (findTargetAt(allTouches[0]!.x, allTouches[0]!.y) === null) stateManager.fail();
    })
    .onBegin(({ x, y, absoluteY }) => {
      target.set(findTargetAt(x, y));
      origin.set({ x, y, absoluteY });
      offset.set({ x: 0, y: 0 });
    })
    .onStart(() => {
      if (isMultiTouch.get()) return;
      originSec.set(toPositionSec(viewport, origin.get().x));
      viewport.heldCentreSec.set(viewport.centreSec.get());
      onStart?.();
      scheduleOnRN(setActiveTarget, target.get());
    })
    .onUpdate(({ x, absoluteY }) => {
      offset.set({ x: x - origin.get().x, y: absoluteY - origin.get().absoluteY });
    })
    .onEnd((_event, isCompleted) => {
      advanceDrag(0);
      viewport.heldCentreSec.set(null);
      scheduleOnRN(finishDrag, range.get(), isCompleted ? target.get() : null);
    });

  return { gesture, range, activeTarget };
}
