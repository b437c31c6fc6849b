import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getOpenIdea } from '@/src/actions/editor/editIdea';
import { selectClip, selectLane } from '@/src/actions/editor/editorSelection';
import { findClipAt } from '@/src/domain/arrangement/clipRanges';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SIZES } from '@/src/theme/metrics';

import { toPositionSec, useViewport } from '../canvas/viewport';
import { findLaneIndex, type LaneLayout } from './laneLayout';

/** In points. */
const MAX_TAP_DISTANCE = 8;

export type SelectionKind = 'clip' | 'lane';

/** A tap selects the clip or the lane under the finger. A long press also asks for its menu. */
export function useLaneTapGesture(
  layouts: readonly LaneLayout[],
  onOpenMenu: (kind: SelectionKind) => void,
): ComposedGesture {
  const runtime = useRuntime();
  const viewport = useViewport();
  const isEnabled = !useIsRecorderBusy();
  // Read when the finger goes down, because playback moves the clips during the press.
  const touchSec = useSharedValue(0);

  const selectAt = (positionSec: number, y: number): SelectionKind => {
    const idea = getOpenIdea(runtime);
    const laneId = (idea.lanes[findLaneIndex(layouts, y)] ?? idea.lanes[0]!).id;
    const minDurationSec = SIZES.touchTarget / viewport.pointsPerSecond;
    const clip = findClipAt(idea, laneId, positionSec, minDurationSec);
    if (clip) selectClip(runtime, clip);
    else selectLane(runtime, laneId);
    return clip ? 'clip' : 'lane';
  };
  const openMenuAt = (positionSec: number, y: number): void => {
    runtime.services.haptics.playImpact();
    onOpenMenu(selectAt(positionSec, y));
  };
  const storeTouch = ({ x }: { x: number }): void => {
    'worklet';
    touchSec.set(toPositionSec(viewport, x));
  };

  return Gesture.Race(
    Gesture.LongPress()
      .withTestId('lane-long-press')
      .enabled(isEnabled)
      .onBegin(storeTouch)
      .onStart(({ y }) => scheduleOnRN(openMenuAt, touchSec.get(), y)),
    Gesture.Tap()
      .withTestId('lane-tap')
      .enabled(isEnabled)
      .maxDistance(MAX_TAP_DISTANCE)
      .onBegin(storeTouch)
      .onStart(({ y }) => scheduleOnRN(selectAt, touchSec.get(), y)),
  );
}
