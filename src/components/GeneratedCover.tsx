import { useId, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import type { Idea } from '@/common/ideaSchema';
import { computeIdeaWaveform } from '@/src/domain/waveforms/ideaWaveform';
import { COVER_GRADIENTS } from '@/src/theme/colors';
import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { buildWaveformPath } from './waveformPath';

/** In SVG units. The waveform is scaled to the cover's width. */
const WAVEFORM_BOX = { width: 100, height: 38 };

type Props = {
  idea: Idea;
  barCount?: number;
  /** Must give the cover its size. */
  style: StyleProp<ViewStyle>;
};

export function getCoverGradient(ideaId: string): readonly [string, string] {
  const hash = [...ideaId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return COVER_GRADIENTS[hash % COVER_GRADIENTS.length]!;
}

/** A gradient that the idea's id selects, with the waveform of its mix. */
export function GeneratedCover({ idea, barCount = 24, style }: Props): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const [startColor, endColor] = getCoverGradient(idea.id);
  const barWidth = (0.56 * WAVEFORM_BOX.width) / barCount;
  const path = useMemo(
    () =>
      buildWaveformPath(computeIdeaWaveform(idea, barCount), {
        ...WAVEFORM_BOX,
        barWidth,
        barCount,
      }),
    [idea, barCount, barWidth],
  );

  return (
    <View style={[styles.cover, style]}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <View style={styles.waveform}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WAVEFORM_BOX.width} ${WAVEFORM_BOX.height}`}
        >
          <Path
            testID="cover-waveform"
            d={path}
            stroke={colors.onFill}
            strokeOpacity={0.94}
            strokeWidth={barWidth}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', borderRadius: RADII.card, pointerEvents: 'none' },
  waveform: { position: 'absolute', top: 0, bottom: 0, left: '10%', right: '10%' },
});
