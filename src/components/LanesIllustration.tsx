import { Fragment, useId, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { BEAT_COLOUR, LANE_COLOURS } from '@/src/domain/arrangement/lanes';
import { SIZES } from '@/src/theme/metrics';

import { buildWaveformPath } from './waveformPath';

const LANE_HEIGHT = 30;
const LANE_PITCH = 34;

function getVocalPeak(index: number): number {
  const syllable = 0.3 + 0.7 * Math.abs(Math.sin(index * 0.27));
  const phrase = 0.72 + 0.28 * Math.sin(index * 0.11 - 2.4);
  return syllable * phrase * (0.88 + 0.12 * Math.sin(index * 2.3));
}

function getBeatPeak(index: number): number {
  const accent = index % 22 < 11 ? 0.85 : 0.55;
  return 0.15 + accent * Math.exp(-(index % 11) / 3);
}

const LANES = [
  { color: LANE_COLOURS[1], getPeak: getVocalPeak },
  { color: LANE_COLOURS[0], getPeak: (index: number) => getVocalPeak(index + 41) },
  { color: BEAT_COLOUR, getPeak: getBeatPeak },
];

type Props = { width: number };

/** Two vocal lanes over a beat, fading out at both ends. */
export function LanesIllustration({ width }: Props): ReactNode {
  const idPrefix = useId();
  const barWidth = SIZES.waveformBar;
  const barCount = Math.floor(width / (barWidth + SIZES.waveformGap));
  const layout = { width, height: LANE_HEIGHT, barWidth, barCount };
  const barIndices = Array.from({ length: barCount }, (_, index) => index);

  return (
    <View aria-hidden>
      <Svg width={width} height={LANES.length * LANE_PITCH}>
        {LANES.map(({ color, getPeak }, index) => (
          <Fragment key={color}>
            <Defs>
              <LinearGradient id={`${idPrefix}${index}`} x1="0" y1="0" x2="1" y2="0">
                <Stop offset="0" stopColor={color} stopOpacity={0} />
                <Stop offset="0.22" stopColor={color} />
                <Stop offset="0.78" stopColor={color} />
                <Stop offset="1" stopColor={color} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path
              d={buildWaveformPath(barIndices.map(getPeak), layout)}
              transform={`translate(0 ${index * LANE_PITCH})`}
              stroke={`url(#${idPrefix}${index})`}
              strokeWidth={barWidth}
              strokeLinecap="round"
            />
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}
