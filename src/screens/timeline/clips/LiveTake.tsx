import { memo, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAnimatedProps, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { getClipEndSec } from '@/src/domain/arrangement/clips';
import { clampValue } from '@/src/domain/units';
import { createLiveClip } from '@/src/recording/liveTake';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';
import { useRecorderPolling } from '@/src/screens/editor/useRecorderPolling';
import { addAlpha } from '@/src/theme/colors';
import { SIZES } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { CLIP_RADIUS } from '../canvas/canvasMetrics';
import { RangeView } from '../canvas/RangeView';
import { ScrollingLayer } from '../canvas/ScrollingLayer';
import { filterTilesInRange, getTileRange, TILE_WIDTH } from '../canvas/tiles';
import { useTileIndexes } from '../canvas/useTileIndexes';
import { useViewport } from '../canvas/viewport';
import type { LaneLayout } from '../lanes/laneLayout';
import { AnimatedPath, EMPTY_PATH } from './AnimatedPath';
import { getClipLayout, WAVEFORM_PADDING } from './clipLayout';
import { buildBarsPath, getFirstBarX, getBarHeights } from './waveformBars';

type TileProps = { recorder: TakeRecorder; tileIndex: number; height: number };

/** Redraws itself, without a React render, while the take grows within it. */
const LiveTile = memo(function LiveTile({ recorder, tileIndex, height }: TileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { pointsPerSecond } = useViewport();
  const path = useSharedValue('');
  const drawnEndSec = useRef<number | null>(null);
  const animatedProps = useAnimatedProps(() => ({ d: path.get() || EMPTY_PATH }));

  useRecorderPolling(() => {
    const clip = createLiveClip(recorder);
    const tileRange = getTileRange(tileIndex, pointsPerSecond);
    const endSec = clampValue(getClipEndSec(clip), tileRange.startSec, tileRange.endSec);
    if (endSec === drawnEndSec.current) return;
    drawnEndSec.current = endSec;
    const barHeights = getBarHeights(clip, recorder.getPeaks(), tileIndex, pointsPerSecond);
    path.set(buildBarsPath(barHeights, height));
  });

  const left = getFirstBarX(recorder.plan.startSec, tileIndex, pointsPerSecond);
  return (
    <View style={[styles.tile, { left }]}>
      <Svg width={TILE_WIDTH} height={height}>
        <AnimatedPath
          testID="live-waveform"
          animatedProps={animatedProps}
          stroke={colors.record}
          strokeWidth={SIZES.waveformBar}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

type Props = { recorder: TakeRecorder; layout: LaneLayout };

/** The take that is being recorded, from its start to the playhead. */
export function LiveTake({ recorder, layout }: Props): ReactNode {
  const styles = useStyles();
  const { centreSec, pointsPerSecond } = useViewport();
  const { positionSec } = usePlayhead();
  const tileIndexes = useTileIndexes(centreSec);
  const clipLayout = getClipLayout(layout);
  const height = clipLayout.height - 2 * WAVEFORM_PADDING;
  const { startSec } = recorder.plan;
  const endSec = recorder.plan.endSec ?? Infinity;
  const recordedRange = useDerivedValue(() => ({
    startSec,
    endSec: clampValue(positionSec.get(), startSec, endSec),
  }));

  return (
    <View style={[styles.take, clipLayout]}>
      <RangeView range={recordedRange} style={styles.background} />
      <ScrollingLayer centreSec={centreSec}>
        {filterTilesInRange(tileIndexes, { startSec, endSec }, pointsPerSecond).map((tileIndex) => (
          <LiveTile key={tileIndex} {...{ recorder, tileIndex, height }} />
        ))}
      </ScrollingLayer>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  take: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: CLIP_RADIUS,
    borderBottomLeftRadius: CLIP_RADIUS,
    backgroundColor: addAlpha(colors.record, 0.14),
  },
  tile: { position: 'absolute', top: WAVEFORM_PADDING },
}));
