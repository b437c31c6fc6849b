import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { normalizePeaks } from '@/src/domain/waveforms/ideaWaveform';
import { BAR_PITCH, SIZES } from '@/src/theme/metrics';

import { buildWaveformPath, computeMeanPeaks } from './waveformPath';

type Props = {
  /** From 0 to 1. They are resampled to the number of bars that fit. */
  peaks: readonly number[];
  height: number;
  tintColor: string;
  /** Scales the bars so that the highest fills `height`. */
  shouldNormalize?: boolean;
};

/** A static waveform that fills the width of its parent. */
export function PeakBars({ peaks, height, tintColor, shouldNormalize = false }: Props): ReactNode {
  const [barCount, setBarCount] = useState(0);
  const barPeaks = shouldNormalize ? normalizePeaks(computeMeanPeaks(peaks, barCount)) : peaks;
  const layout = { width: barCount * BAR_PITCH, height, barWidth: SIZES.waveformBar, barCount };
  return (
    <View
      aria-hidden
      onLayout={(event) => setBarCount(Math.floor(event.nativeEvent.layout.width / BAR_PITCH))}
    >
      <Svg width="100%" height={height}>
        <Path
          d={buildWaveformPath(barPeaks, layout)}
          stroke={tintColor}
          strokeWidth={SIZES.waveformBar}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
