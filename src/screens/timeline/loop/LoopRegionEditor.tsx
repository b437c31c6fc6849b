import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { setLoopRange } from '@/src/actions/editor/editLoopRegion';
import { LOOP_REGION_LIMITS } from '@/src/domain/arrangement/loopRegion';
import { getEdgeSec, moveEdge, RANGE_EDGES } from '@/src/domain/timing/timeRanges';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { addAlpha } from '@/src/theme/colors';
import { createThemedStyles } from '@/src/theme/useTheme';

import { LOOP_STRIP_HEIGHT, RULER_HEIGHT } from '../canvas/canvasMetrics';
import { createEdgeProps } from '../canvas/createEdgeProps';
import { RangeView } from '../canvas/RangeView';
import { useViewport } from '../canvas/viewport';
import { useLoopRegionGesture } from './useLoopRegionGesture';

type Props = { children: ReactNode };

/** Puts the loop strip above the lanes, and marks the region's edges across them. */
export function LoopRegionEditor({ children }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { snapStepSec } = useViewport();
  const loopRegion = useOpenIdea((idea) => idea.loopRegion);
  const isPunchInOn = useStore(runtime.editorStore, (state) => state.isPunchInOn);
  const { gesture, range, isDragging } = useLoopRegionGesture(loopRegion);
  const isLoopOn = loopRegion?.enabled ?? true;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.container}>
        <View style={styles.strip} />
        {children}
        {(loopRegion !== null || isDragging) && (
          <RangeView range={range}>
            <View style={[styles.bar, isLoopOn && styles.loopBar, isPunchInOn && styles.punchBar]}>
              {loopRegion &&
                RANGE_EDGES.map((edge) => (
                  <View
                    key={edge}
                    {...createEdgeProps(
                      `Loop ${edge}`,
                      getEdgeSec(loopRegion, edge),
                      snapStepSec,
                      (edgeSec) =>
                        setLoopRange(
                          runtime,
                          moveEdge(loopRegion, edge, edgeSec, LOOP_REGION_LIMITS),
                        ),
                    )}
                    style={styles.handle}
                  >
                    <View style={styles.grip} />
                  </View>
                ))}
            </View>
            <View
              style={[
                styles.markers,
                (isLoopOn || isDragging) && styles.loopMarkers,
                isPunchInOn && styles.punchMarkers,
              ]}
            />
          </RangeView>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, marginBottom: RULER_HEIGHT },
  strip: { height: LOOP_STRIP_HEIGHT, backgroundColor: colors.fill },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    overflow: 'hidden',
    height: LOOP_STRIP_HEIGHT,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
    backgroundColor: colors.track,
  },
  loopBar: { backgroundColor: colors.highlight },
  punchBar: { backgroundColor: colors.record },
  handle: { justifyContent: 'center', paddingHorizontal: 5 },
  grip: { width: 2, height: 8, borderRadius: 1, backgroundColor: colors.onHighlight, opacity: 0.5 },
  markers: { flex: 1, pointerEvents: 'none' },
  loopMarkers: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: addAlpha(colors.highlight, 0.45),
  },
  punchMarkers: { borderLeftWidth: 2, borderRightWidth: 2, borderColor: colors.record },
}));
