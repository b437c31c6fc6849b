import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { TimeRange } from '@/src/domain/timing/timeRanges';

import { getScreenBounds, useViewport } from './viewport';

type Props = ViewProps & { range: DerivedValue<TimeRange> };

/** A view that spans a time range, and follows it and the viewport on the UI thread. */
export function RangeView({ range, style, ...viewProps }: Props): ReactNode {
  const viewport = useViewport();
  const boundsStyle = useAnimatedStyle(() => getScreenBounds(viewport, range.get()));
  return <Animated.View style={[styles.range, style, boundsStyle]} {...viewProps} />;
}

const styles = StyleSheet.create({
  range: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
});
