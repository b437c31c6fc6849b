import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTransportPlayhead } from '@/src/screens/editor/useTransportPlayhead';
import { DARK_COLORS } from '@/src/theme/colors';

import { COVER_CONTROL_COLOR } from '../gridLayout';

type Props = { durationSec: number };

/** The playhead as a bar on a cover. It moves on the UI thread. */
export function CardProgress({ durationSec }: Props): ReactNode {
  const { positionSec } = useTransportPlayhead();
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, positionSec.get() / durationSec) }],
  }));
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    height: 4,
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: COVER_CONTROL_COLOR,
    pointerEvents: 'none',
  },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: DARK_COLORS.onFill },
});
