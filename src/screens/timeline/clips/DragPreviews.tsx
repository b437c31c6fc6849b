import { useMemo, type ReactNode } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import type { AudioFile, Clip } from '@/common/arrangementSchemas';
import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { getUntrimmedClip } from '@/src/domain/arrangement/clipTrim';
import type { TimeRange } from '@/src/domain/timing/timeRanges';
import { addAlpha } from '@/src/theme/colors';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { CLIP_MARGIN, LANE_HEADER_HEIGHT } from '../canvas/canvasMetrics';
import { RangeView } from '../canvas/RangeView';
import { ScrollingLayer } from '../canvas/ScrollingLayer';
import { useTileIndexes } from '../canvas/useTileIndexes';
import { useViewport } from '../canvas/viewport';
import { ClipShape } from './ClipShape';

type CopyProps = { clip: Clip; peaks: Uint8Array; tintColor: string; laneHeight: number };
type PreviewProps = CopyProps & { range: DerivedValue<TimeRange> };

/** An opaque copy of a clip, with its own scrolling layer and tiles. */
function ClipCopy({
  centreSec,
  laneHeight,
  ...shapeProps
}: CopyProps & { centreSec: DerivedValue<number> }): ReactNode {
  const { colors } = useTheme();
  const tileIndexes = useTileIndexes(centreSec);
  return (
    <ScrollingLayer centreSec={centreSec}>
      <ClipShape
        {...shapeProps}
        tileIndexes={tileIndexes}
        laneLayout={{ top: 0, height: laneHeight }}
        backgroundColor={colors.inset}
      />
    </ScrollingLayer>
  );
}

/** The clip's waveform at the dragged position. */
export function MovePreview({ range, ...copyProps }: PreviewProps): ReactNode {
  const { centreSec } = useViewport();
  const { startSec } = copyProps.clip;
  const shiftedCentreSec = useDerivedValue(() => centreSec.get() + startSec - range.get().startSec);
  return <ClipCopy {...copyProps} centreSec={shiftedCentreSec} />;
}

/** Dims the clip at the position that it is being dragged from. */
export function MovedClipOrigin({ clip }: { clip: Clip }): ReactNode {
  const styles = useStyles();
  const { startSec, endSec } = getClipRange(clip);
  const range = useDerivedValue(() => ({ startSec, endSec }));
  return <RangeView range={range} style={styles.scrim} />;
}

/** The whole audio file, dimmed outside the dragged trim handles. */
export function TrimPreview({
  clip,
  audioFile,
  range,
  ...copyProps
}: PreviewProps & { audioFile: AudioFile }): ReactNode {
  const styles = useStyles();
  const { centreSec } = useViewport();
  const untrimmedClip = useMemo(() => getUntrimmedClip(clip, audioFile), [clip, audioFile]);
  const { startSec, endSec } = getClipRange(untrimmedClip);
  const headRange = useDerivedValue(() => ({ startSec, endSec: range.get().startSec }));
  const tailRange = useDerivedValue(() => ({ startSec: range.get().endSec, endSec }));
  return (
    <>
      <ClipCopy {...copyProps} clip={untrimmedClip} centreSec={centreSec} />
      <RangeView range={headRange} style={styles.scrim} />
      <RangeView range={tailRange} style={styles.scrim} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    top: LANE_HEADER_HEIGHT,
    bottom: CLIP_MARGIN,
    backgroundColor: addAlpha(colors.inset, 0.72),
  },
}));
