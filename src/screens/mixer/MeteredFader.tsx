import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { formatDecibels } from '@/src/domain/text/formatting';

import { toFaderDb, toFaderPosition, UNITY_POSITION } from './faderScale';
import { MixerSlider } from './MixerSlider';
import type { MeterLevels } from './useMeterLevels';
import { PEAK_POLL_INTERVAL_MS } from './useMixPeakPolling';

const METER_TIMING = { duration: PEAK_POLL_INTERVAL_MS, easing: Easing.linear };
/** About 1 dB near 0 dB. */
const ACCESSIBILITY_STEP = 0.03;

type Props = {
  name: string;
  gainDb: number;
  color: string;
  levels: MeterLevels;
  meterId: string;
  onChange: (gainDb: number) => void;
};

/** A fader whose track is also its meter. A full-scale signal reaches the 0 dB mark. */
export function MeteredFader({ name, gainDb, color, levels, meterId, onChange }: Props): ReactNode {
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: withTiming(levels.get()[meterId] ?? 0, METER_TIMING) }],
  }));
  return (
    <MixerSlider
      accessibilityLabel={`${name} volume`}
      value={toFaderPosition(gainDb)}
      min={0}
      max={1}
      step={0.005}
      accessibilityStep={ACCESSIBILITY_STEP}
      detentValue={UNITY_POSITION}
      resetValue={toFaderPosition(0)}
      tintColor={color}
      formatValue={(position) => formatDecibels(toFaderDb(position))}
      onChange={(position) => onChange(toFaderDb(position))}
      meter={
        <Animated.View
          testID={`${name} meter`}
          style={[styles.level, { backgroundColor: color }, levelStyle]}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ level: { flex: 1, borderRadius: 3, transformOrigin: 'left' } });
