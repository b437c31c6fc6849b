import { useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { getIdeaDurationSec } from '@/src/domain/idea';
import { getGridStepSec } from '@/src/domain/timing/grid';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LaneList } from '../lanes/LaneList';
import { LoopRegionEditor } from '../loop/LoopRegionEditor';
import { BeatGrid } from './BeatGrid';
import { CanvasGesturesContext } from './canvasGestures';
import { CountInNumeral } from './CountInNumeral';
import { NoClipsHint } from './NoClipsHint';
import { PlayheadLine } from './PlayheadLine';
import { useScrubGesture } from './useScrubGesture';
import { useZoomGesture } from './useZoomGesture';
import { DEFAULT_POINTS_PER_SECOND, ViewportContext } from './viewport';

/** The lanes between the loop strip and the ruler, scrolling under a fixed playhead. */
export function TimelineCanvas(): ReactNode {
  const styles = useStyles();
  const { positionSec } = usePlayhead();
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const isRecorderBusy = useIsRecorderBusy();
  const isSnapOn = useStore(useRuntime().editorStore, (state) => state.isSnapOn);
  const durationSec = useOpenIdea(getIdeaDurationSec);

  const [pointsPerSecond, setPointsPerSecond] = useState(DEFAULT_POINTS_PER_SECOND);
  const livePointsPerSecond = useSharedValue(DEFAULT_POINTS_PER_SECOND);
  const heldCentreSec = useSharedValue<number | null>(null);
  const centreSec = useDerivedValue(() => heldCentreSec.get() ?? positionSec.get());
  const gridStepSec = useOpenIdea((idea) => getGridStepSec(idea, pointsPerSecond));
  const snapStepSec = isSnapOn ? gridStepSec : null;
  const viewport = useMemo(
    () => ({ width, pointsPerSecond, livePointsPerSecond, centreSec, heldCentreSec, snapStepSec }),
    [width, pointsPerSecond, livePointsPerSecond, centreSec, heldCentreSec, snapStepSec],
  );

  const scrubGesture = useScrubGesture(viewport, durationSec, !isRecorderBusy);
  const isMultiTouch = useSharedValue(false);
  const zoomGesture = useZoomGesture(viewport, setPointsPerSecond, isMultiTouch);
  const gestures = useMemo(
    () => ({ scrubGesture, zoomGesture, isMultiTouch }),
    [scrubGesture, zoomGesture, isMultiTouch],
  );

  return (
    <ViewportContext value={viewport}>
      <GestureDetector gesture={Gesture.Simultaneous(zoomGesture, scrubGesture)}>
        <View testID="timeline" collapsable={false} style={styles.canvas}>
          <BeatGrid />
          <CanvasGesturesContext value={gestures}>
            <LoopRegionEditor>
              <LaneList />
            </LoopRegionEditor>
          </CanvasGesturesContext>
          <PlayheadLine />
          {durationSec === 0 && !isRecorderBusy && <NoClipsHint />}
          <CountInNumeral />
        </View>
      </GestureDetector>
    </ViewportContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
}));
