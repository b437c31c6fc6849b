import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Clip } from '@/common/arrangementSchemas';
import { BAR_PITCH, SIZES } from '@/src/theme/metrics';

import { WAVEFORM_PADDING } from './clipLayout';
import { buildBarsPath, getBarHeights, getFirstBarX } from './waveformBars';

type Props = {
  clip: Clip;
  peaks: Uint8Array;
  tileIndex: number;
  pointsPerSecond: number;
  top: number;
  height: number;
  tintColor: string;
};

export const WaveformTile = memo(function WaveformTile(props: Props) {
  const { clip, peaks, tileIndex, pointsPerSecond } = props;
  const barHeights = getBarHeights(clip, peaks, tileIndex, pointsPerSecond);
  if (barHeights.length === 0) return null;
  const left = getFirstBarX(clip.startSec, tileIndex, pointsPerSecond);
  const height = props.height - 2 * WAVEFORM_PADDING;
  return (
    <View style={[styles.tile, { left, top: props.top + WAVEFORM_PADDING }]}>
      <Svg width={barHeights.length * BAR_PITCH} height={height}>
        <Path
          testID="clip-waveform"
          d={buildBarsPath(barHeights, height)}
          stroke={props.tintColor}
          strokeWidth={SIZES.waveformBar}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { position: 'absolute', pointerEvents: 'none' } });
