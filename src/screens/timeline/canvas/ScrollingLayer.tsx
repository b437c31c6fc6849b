import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { DEFAULT_POINTS_PER_SECOND, useViewport } from './viewport';

type Props = { centreSec: DerivedValue<number>; children: ReactNode };

/**
 * Scrolls and zooms its children on the UI thread. They are positioned from 0:00 at the viewport's
 * `pointsPerSecond`. The static scale changes in the same commit as the children do, so a redraw
 * during a pinch never shows a frame at the wrong size.
 */
export function ScrollingLayer({ centreSec, children }: Props): ReactNode {
  const { pointsPerSecond, livePointsPerSecond } = useViewport();
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { scaleX: livePointsPerSecond.get() / DEFAULT_POINTS_PER_SECOND },
      { translateX: -centreSec.get() * DEFAULT_POINTS_PER_SECOND },
    ],
  }));
  const staticStyle = { transform: [{ scaleX: DEFAULT_POINTS_PER_SECOND / pointsPerSecond }] };

  return (
    <Animated.View style={[styles.layer, animatedStyle]}>
      <View style={[styles.layer, staticStyle]}>
        <View style={[styles.layer, styles.origin]}>{children}</View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  origin: { left: '50%' },
});
