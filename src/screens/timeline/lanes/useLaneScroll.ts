import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type Animated from 'react-native-reanimated';
import {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
  type AnimatedScrollViewProps,
  type SharedValue,
} from 'react-native-reanimated';

import type { LaneLayout } from './laneLayout';

/** The vertical scroll view of the lanes. */
export type LaneScroll = {
  ref: AnimatedRef<Animated.ScrollView>;
  offsetY: SharedValue<number>;
  /** 0 until the first layout. */
  height: number;
};

/** Tracks the lanes' scroll view, and scrolls `selectedLayout` into view when it changes. */
export function useLaneScroll(selectedLayout: LaneLayout): {
  scroll: LaneScroll;
  scrollViewProps: AnimatedScrollViewProps;
} {
  const ref = useAnimatedRef<Animated.ScrollView>();
  const offsetY = useSharedValue(0);
  const [height, setHeight] = useState(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => offsetY.set(contentOffset.y));

  const selectedTop = selectedLayout.top;
  const selectedBottom = selectedTop + selectedLayout.height;

  function revealSelectedLane(viewHeight: number): void {
    const y = Math.min(selectedTop, Math.max(offsetY.get(), selectedBottom - viewHeight));
    if (viewHeight > 0 && y !== offsetY.get()) ref.current?.scrollTo({ y });
  }

  const handleSelectionChange = useEffectEvent(() => revealSelectedLane(height));
  useEffect(() => handleSelectionChange(), [selectedTop, selectedBottom]);

  /** A toolbar that opens must not cover the selected lane, unless that was scrolled away. */
  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const wasInView = selectedBottom > offsetY.get() && selectedTop < offsetY.get() + height;
    if (wasInView || height === 0) revealSelectedLane(layout.height);
    setHeight(layout.height);
  }

  return {
    scroll: useMemo(() => ({ ref, offsetY, height }), [ref, offsetY, height]),
    scrollViewProps: {
      ref,
      onScroll,
      scrollEventThrottle: 16,
      onLayout: handleLayout,
    },
  };
}
