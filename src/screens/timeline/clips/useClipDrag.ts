import { scrollTo, useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import { moveClipToLane, trimClipEdge } from '@/src/actions/editor/editClips';
import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { getTrimLimits, getTrimRange } from '@/src/domain/arrangement/clipTrim';
import { getSnapOriginSec, snapPosition, snapStart } from '@/src/domain/timing/grid';
import { findEdge, getEdgeSec, moveEdge } from '@/src/domain/timing/timeRanges';
import { clampValue } from '@/src/domain/units';
import { useRuntime } from '@/src/hooks/useRuntime';

import { getEdgeScrollVelocity } from '../canvas/edgeScroll';
import { useRangeDrag, type Drag, type RangeDrag } from '../canvas/useRangeDrag';
import { useViewport } from '../canvas/viewport';
import { findLaneIndex, type LaneLayout } from '../lanes/laneLayout';
import type { LaneScroll } from '../lanes/useLaneScroll';

type Options = {
  clip: Clip;
  audioFile: AudioFile;
  laneIndex: number;
  layouts: readonly LaneLayout[];
  scroll: LaneScroll;
  /** While trimming, only the handles are dragged, so that the clip's body scrubs. */
  isTrimming: boolean;
};

/** `targetLaneIndex` is the lane under the finger, while the whole clip is dragged. */
type ClipDrag = RangeDrag & { targetLaneIndex: SharedValue<number> };

/** Moves the selected clip within and between lanes, or one of its trim handles. */
export function useClipDrag(options: Options): ClipDrag {
  const { clip, audioFile, laneIndex, layouts, isTrimming } = options;
  const { ref: scrollRef, offsetY: scrollY, height: scrollHeight } = options.scroll;
  const runtime = useRuntime();
  const { snapStepSec } = useViewport();
  const targetLaneIndex = useSharedValue(laneIndex);
  const initialScrollY = useSharedValue(0);

  const storedRange = isTrimming ? getTrimRange(clip) : getClipRange(clip);
  const durationSec = storedRange.endSec - storedRange.startSec;
  const trimLimits = getTrimLimits(clip, audioFile);
  const snapOriginSec = getSnapOriginSec(clip, audioFile);
  const laneTop = layouts[laneIndex]!.top;
  const maxScrollY = layouts.at(-1)!.top + layouts.at(-1)!.height - scrollHeight;

  const followFingerAcrossLanes = ({ originY, offsetY, elapsedSec }: Drag): void => {
    'worklet';
    const screenY = laneTop + originY + offsetY - initialScrollY.get();
    const distance = getEdgeScrollVelocity(screenY, offsetY, scrollHeight) * elapsedSec;
    const limitY = Math.max(maxScrollY, scrollY.get());
    if (distance !== 0)
      scrollTo(scrollRef, 0, clampValue(scrollY.get() + distance, 0, limitY), false);
    targetLaneIndex.set(findLaneIndex(layouts, screenY + scrollY.get()));
  };

  const drag = useRangeDrag({
    storedRange,
    findTarget: ({ positionSec, toleranceSec }) => {
      'worklet';
      if (isTrimming) return findEdge(storedRange, positionSec, toleranceSec);
      const centreDistanceSec = Math.abs(positionSec - storedRange.startSec - durationSec / 2);
      return centreDistanceSec <= Math.max(durationSec / 2, toleranceSec) ? 'body' : null;
    },
    onStart: () => {
      'worklet';
      initialScrollY.set(scrollY.get());
      targetLaneIndex.set(laneIndex);
    },
    getDraggedRange: (currentDrag) => {
      'worklet';
      const { target, offsetSec } = currentDrag;
      if (target !== 'body') {
        const edgeSec = snapPosition(getEdgeSec(storedRange, target) + offsetSec, snapStepSec);
        return moveEdge(storedRange, target, edgeSec, trimLimits);
      }
      followFingerAcrossLanes(currentDrag);
      const startSec = snapStart(storedRange.startSec + offsetSec, snapOriginSec, snapStepSec);
      return { startSec, endSec: startSec + durationSec };
    },
    onDrop: (range, target) => {
      if (target === 'body')
        moveClipToLane(runtime, clip.id, targetLaneIndex.get(), range.startSec);
      else trimClipEdge(runtime, clip.id, target, getEdgeSec(range, target));
    },
  });

  return { ...drag, targetLaneIndex };
}
