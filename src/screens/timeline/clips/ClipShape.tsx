import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { Clip } from '@/common/arrangementSchemas';
import { getClipRange } from '@/src/domain/arrangement/clipRanges';
import { getClipPeriodSec } from '@/src/domain/arrangement/clips';
import { useTheme } from '@/src/theme/useTheme';

import { CLIP_RADIUS } from '../canvas/canvasMetrics';
import { filterTilesInRange, TILE_WIDTH } from '../canvas/tiles';
import { useViewport } from '../canvas/viewport';
import type { LaneLayout } from '../lanes/laneLayout';
import { getClipLayout } from './clipLayout';
import { WaveformTile } from './WaveformTile';

/** In points, at either end, so that neighbouring clips do not merge. */
const CLIP_INSET = 0.5;

type Props = ViewProps & {
  clip: Clip;
  peaks: Uint8Array;
  tileIndexes: readonly number[];
  laneLayout: LaneLayout;
  tintColor: string;
  backgroundColor: string;
};

/** Draws the part of a clip that lies within `tileIndexes`, inside a `ScrollingLayer`. */
export function ClipShape({
  clip,
  peaks,
  tileIndexes,
  laneLayout,
  tintColor,
  backgroundColor,
  style,
  children,
  ...viewProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const { pointsPerSecond } = useViewport();
  const range = getClipRange(clip);
  const clipTiles = filterTilesInRange(tileIndexes, range, pointsPerSecond);
  if (clipTiles.length === 0) return null;

  const layout = getClipLayout(laneLayout);
  const startX = range.startSec * pointsPerSecond;
  const endX = range.endSec * pointsPerSecond;
  const left = Math.max(startX + CLIP_INSET, clipTiles[0]! * TILE_WIDTH);
  const right = Math.min(endX - CLIP_INSET, (clipTiles.at(-1)! + 1) * TILE_WIDTH);
  const bounds = { ...layout, left, width: Math.max(2, right - left) };
  const periodWidth = getClipPeriodSec(clip) * pointsPerSecond;
  const seamsX = Array.from({ length: clip.loopCount }, (_, index) => startX + index * periodWidth);

  return (
    <>
      <View style={[styles.shape, bounds, { backgroundColor }]}>
        {seamsX
          .filter((x) => x > left && x < right)
          .map((x) => (
            <View
              key={x}
              style={[styles.seam, { left: x - left, backgroundColor: colors.inset }]}
            />
          ))}
      </View>
      {clipTiles.map((tileIndex) => (
        <WaveformTile
          key={tileIndex}
          {...{ clip, peaks, tileIndex, pointsPerSecond, tintColor }}
          {...layout}
        />
      ))}
      <View {...viewProps} style={[styles.shape, bounds, style]}>
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shape: { position: 'absolute', overflow: 'hidden', borderRadius: CLIP_RADIUS },
  seam: { position: 'absolute', top: 0, bottom: 0, width: 1 },
});
