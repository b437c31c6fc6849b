import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Clip } from '@/common/arrangementSchemas';
import type { TimeRange } from '@/src/domain/timing/timeRanges';

import { toScreenX, useViewport } from '../canvas/viewport';
import { AnimatedPath, EMPTY_PATH } from './AnimatedPath';
import { getClipLayout } from './clipLayout';

type Props = { clip: Clip; range: DerivedValue<TimeRange>; laneHeight: number; tintColor: string };

/** Shades the corners of the selected clip that its fades take away. */
export function FadeRamps({ clip, range, laneHeight, tintColor }: Props): ReactNode {
  const viewport = useViewport();
  const { fadeInSec, fadeOutSec } = clip;
  const { top, height } = getClipLayout({ top: 0, height: laneHeight });

  const animatedProps = useAnimatedProps(() => {
    const buildRamp = (silentSec: number, fullSec: number): string => {
      const silentX = toScreenX(viewport, silentSec);
      const fullX = toScreenX(viewport, fullSec);
      const isOffscreen = Math.max(silentX, fullX) < 0 || Math.min(silentX, fullX) > viewport.width;
      if (silentX === fullX || isOffscreen) return '';
      return `M${silentX.toFixed(1)} -1V${height}L${fullX.toFixed(1)} -1`;
    };
    const { startSec, endSec } = range.get();
    const ramps =
      buildRamp(startSec, startSec + fadeInSec) + buildRamp(endSec, endSec - fadeOutSec);
    return { d: ramps || EMPTY_PATH };
  });

  return (
    <View style={[styles.ramps, { top }]}>
      <Svg width={viewport.width} height={height}>
        <AnimatedPath
          animatedProps={animatedProps}
          fill="black"
          fillOpacity={0.22}
          stroke={tintColor}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ ramps: { position: 'absolute' } });
