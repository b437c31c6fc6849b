import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { clampValue, toDecibels } from '@/src/domain/units';
import type { TakeRecorder } from '@/src/recording/TakeRecorder';
import type { ColorName } from '@/src/theme/colors';
import { useTheme } from '@/src/theme/useTheme';

import { useRecorderPolling } from '../useRecorderPolling';

const SEGMENT_COLORS = [
  ...Array<ColorName>(12).fill('success'),
  ...Array<ColorName>(3).fill('highlight'),
  'record',
] as const;
const SEGMENT_COUNT = SEGMENT_COLORS.length;
const SEGMENT_DB = 3;
const SEGMENT_PITCH = 5;

type Props = { recorder: TakeRecorder };

/** The microphone's level. It rises at once and falls by one segment for each poll. */
export function InputMeter({ recorder }: Props): ReactNode {
  const { colors } = useTheme();
  const litCount = useSharedValue(0);
  useRecorderPolling(() => {
    const count = SEGMENT_COUNT + toDecibels(recorder.inputMonitor.getPeak()) / SEGMENT_DB;
    litCount.set(clampValue(Math.ceil(count), Math.max(0, litCount.get() - 1), SEGMENT_COUNT));
  });
  const litStyle = useAnimatedStyle(() => ({ width: litCount.get() * SEGMENT_PITCH }));

  return (
    <View accessible role="img" accessibilityLabel="Microphone level" style={styles.meter}>
      <Icon icon={ICONS.microphone} size={18} color="secondaryText" />
      <View style={styles.segments}>
        {SEGMENT_COLORS.map((_, index) => (
          <View key={index} style={[styles.segment, { backgroundColor: colors.track }]} />
        ))}
        <Animated.View testID="input-level" style={[styles.segments, styles.lit, litStyle]}>
          {SEGMENT_COLORS.map((colorName, index) => (
            <View key={index} style={[styles.segment, { backgroundColor: colors[colorName] }]} />
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'center', gap: 7 },
  segments: { flexDirection: 'row', gap: 2 },
  lit: { position: 'absolute', overflow: 'hidden' },
  segment: { width: SEGMENT_PITCH - 2, height: 16, borderRadius: 1.5 },
});
