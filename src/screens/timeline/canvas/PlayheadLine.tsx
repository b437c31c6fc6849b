import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';
import { useTheme } from '@/src/theme/useTheme';

import { RULER_HEIGHT } from './canvasMetrics';
import { useViewport } from './viewport';

/** Stays at the centre, except while a drag holds the view still during playback. */
export function PlayheadLine(): ReactNode {
  const { colors } = useTheme();
  const { positionSec } = usePlayhead();
  const { centreSec, livePointsPerSecond } = useViewport();
  const colorStyle = { backgroundColor: useIsRecorderBusy() ? colors.record : colors.accent };
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (positionSec.get() - centreSec.get()) * livePointsPerSecond.get() }],
  }));

  return (
    <Animated.View style={[styles.line, colorStyle, offsetStyle]}>
      <View style={[styles.knob, colorStyle]} />
      <View style={[styles.knob, colorStyle]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: 0,
    bottom: RULER_HEIGHT - 3,
    left: '50%',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 2,
    marginLeft: -1,
    pointerEvents: 'none',
  },
  knob: { width: 7, height: 7, borderRadius: 3.5 },
});
