import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { Clip } from '@/common/arrangementSchemas';
import { trimClipEdge } from '@/src/actions/editor/editClips';
import { getTrimRange } from '@/src/domain/arrangement/clipTrim';
import { getEdgeSec, RANGE_EDGES, type TimeRange } from '@/src/domain/timing/timeRanges';
import { useRuntime } from '@/src/hooks/useRuntime';
import { createThemedStyles } from '@/src/theme/useTheme';

import { CLIP_RADIUS, LANE_HEADER_HEIGHT } from '../canvas/canvasMetrics';
import { createEdgeProps } from '../canvas/createEdgeProps';
import { RangeView } from '../canvas/RangeView';
import { useViewport } from '../canvas/viewport';

const HANDLE_WIDTH = 16;
const BORDER_WIDTH = 2;

type Props = { clip: Clip; range: DerivedValue<TimeRange> };

/** The handles sit outside the range, so that they cover none of the audio that is kept. */
export function TrimFrame({ clip, range }: Props): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { snapStepSec } = useViewport();

  return (
    <RangeView range={range}>
      <View style={styles.frame}>
        {RANGE_EDGES.map((edge) => (
          <View
            key={edge}
            {...createEdgeProps(
              `Trim ${edge}`,
              getEdgeSec(getTrimRange(clip), edge),
              snapStepSec,
              (edgeSec) => trimClipEdge(runtime, clip.id, edge, edgeSec),
            )}
            style={styles.handle}
          >
            <View style={styles.grip} />
          </View>
        ))}
      </View>
    </RangeView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    top: LANE_HEADER_HEIGHT - 1,
    bottom: 1,
    left: -HANDLE_WIDTH,
    right: -HANDLE_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    borderRadius: CLIP_RADIUS + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.highlight,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH - BORDER_WIDTH,
    backgroundColor: colors.highlight,
  },
  grip: {
    width: 3,
    height: 18,
    borderRadius: 1.5,
    backgroundColor: colors.onHighlight,
    opacity: 0.7,
  },
}));
