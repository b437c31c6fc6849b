import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { normalizePeaks } from '@/src/domain/ideaWaveform';
import { SIZES } from '@/src/theme/metrics';

import { buildWaveformPath, resamplePeaks } from './waveformPath';

const BAR_PITCH = SIZES.waveformBar + SIZES.waveformGap;

type Props = {
  /** Linear peaks. They are resampled to the number of bars that fit, and scaled to `height`. */
  peaks: readonly number[];
  height: number;
  tintColor: string;
};

/** A static waveform that fills the width of its parent. */
export function PeakBars({ peaks, height, tintColor }: Props): ReactNode {
  const [barCount, setBarCount] = useState(0);
  const layout = { width: barCount * BAR_PITCH, height, barWidth: SIZES.waveformBar, barCount };
  return (
    <View
      aria-hidden
      onLayout={(event) => setBarCount(Math.floor(event.nativeEvent.layout.width / BAR_PITCH))}
    >
      <Svg width="100%" height={height}>
        <Path
          d={buildWaveformPath(normalizePeaks(resamplePeaks(peaks, barCount)), layout)}
          stroke={tintColor}
          strokeWidth={SIZES.waveformBar}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
