import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { DISABLED_OPACITY, SHADOWS, SIZES } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { getTrackFraction, quantizeValue, type SliderRange } from './sliderValues';
import { useSliderGesture, type SliderBehavior } from './useSliderGesture';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const THUMB_RADIUS = SIZES.sliderThumb / 2;

type Props = SliderRange &
  SliderBehavior & {
    /** The text that a screen reader speaks for a value. */
    formatValue: (value: number) => string;
    /** The change for one screen reader swipe. Defaults to `step`. */
    accessibilityStep?: number;
    /** The value at which the coloured part of the track starts. Defaults to `min`. */
    originValue?: number;
    tintColor?: string;
    /** A level meter. It is laid over the track, in a box of the track's width. */
    meter?: ReactNode;
    style?: StyleProp<ViewStyle>;
  };

export function Slider({
  min,
  max,
  step,
  detentValue,
  formatValue,
  accessibilityStep = step,
  originValue = min,
  tintColor,
  meter,
  style,
  ...behavior
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const range = { min, max, step, detentValue };
  const trackWidth = useSharedValue(1);
  const { gesture, displayedValue, commitValue } = useSliderGesture(behavior, range, trackWidth);

  const thumbStyle = useAnimatedStyle(() => ({
    left: `${100 * getTrackFraction(range, displayedValue.get())}%`,
  }));
  const fillStyle = useAnimatedStyle(() => {
    const origin = getTrackFraction(range, originValue);
    const thumb = getTrackFraction(range, displayedValue.get());
    return {
      left: `${100 * Math.min(origin, thumb)}%`,
      width: `${100 * Math.abs(thumb - origin)}%`,
    };
  });
  const fillColorStyle = { backgroundColor: tintColor ?? colors.accent, opacity: meter ? 0.45 : 1 };

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    commitValue(quantizeValue(range, behavior.value + direction * accessibilityStep));
  }

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={behavior.accessibilityLabel}
        aria-valuetext={formatValue(behavior.value)}
        aria-disabled={behavior.disabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={(event) => trackWidth.set(event.nativeEvent.layout.width - SIZES.sliderThumb)}
        style={[styles.slider, behavior.disabled && styles.disabled, style]}
      >
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillColorStyle, fillStyle]} />
          <View style={styles.meter}>{meter}</View>
          {detentValue !== undefined && (
            <View
              style={[styles.detent, { left: `${100 * getTrackFraction(range, detentValue)}%` }]}
            />
          )}
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slider: { justifyContent: 'center', height: SIZES.touchTarget, paddingHorizontal: THUMB_RADIUS },
  disabled: { opacity: DISABLED_OPACITY },
  track: { justifyContent: 'center', height: 4, borderRadius: 2, backgroundColor: colors.track },
  fill: { position: 'absolute', height: 4, borderRadius: 2 },
  meter: { position: 'absolute', overflow: 'hidden', width: '100%', height: 6, borderRadius: 3 },
  detent: {
    position: 'absolute',
    width: 2,
    height: 12,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.secondaryText,
  },
  thumb: {
    position: 'absolute',
    width: SIZES.sliderThumb,
    height: SIZES.sliderThumb,
    marginLeft: -THUMB_RADIUS,
    borderRadius: THUMB_RADIUS,
    backgroundColor: colors.onFill,
    boxShadow: SHADOWS.control,
  },
}));
