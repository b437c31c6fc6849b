import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useRuntime } from '@/src/hooks/useRuntime';

import { getDraggedValue, type SliderRange } from './sliderValues';

export type SliderBehavior = {
  accessibilityLabel: string;
  value: number;
  /** The value that a double tap restores. */
  resetValue?: number;
  disabled?: boolean;
  /** Called with each new value, also during a drag. */
  onChange?: (value: number) => void;
  /** Called once at the end of a drag, a reset or a screen reader step, after `onChange`. */
  onCommit: (value: number) => void;
};

type SliderGesture = {
  gesture: ComposedGesture;
  /** Follows the finger during a drag, and `value` otherwise. */
  displayedValue: SharedValue<number>;
  /** Makes a complete change without a drag. */
  commitValue: (value: number) => void;
};

export function useSliderGesture(
  { accessibilityLabel, value, resetValue, disabled = false, onChange, onCommit }: SliderBehavior,
  range: SliderRange,
  trackWidth: SharedValue<number>,
): SliderGesture {
  const { haptics } = useRuntime().services;
  const displayedValue = useSharedValue(value);
  const dragStartValue = useSharedValue(value);
  const [isDragging, setIsDragging] = useState(false);

  useEffect(() => {
    if (!isDragging) displayedValue.set(value);
  }, [value, displayedValue, isDragging]);

  const reportChange = (nextValue: number): void => {
    if (nextValue === range.detentValue) haptics.playSelection();
    onChange?.(nextValue);
  };

  const commitValue = (nextValue: number): void => {
    if (disabled || nextValue === value) return;
    reportChange(nextValue);
    onCommit(nextValue);
  };

  const finishDrag = (finalValue: number): void => {
    onCommit(finalValue);
    setIsDragging(false);
  };

  // A drag is relative to the value at its start, so touching the track never makes a level jump.
  const drag = Gesture.Pan()
    .withTestId(`${accessibilityLabel} drag`)
    .enabled(!disabled)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => {
      dragStartValue.set(displayedValue.get());
      scheduleOnRN(setIsDragging, true);
    })
    .onUpdate(({ translationX }) => {
      const startValue = dragStartValue.get();
      const nextValue = getDraggedValue(range, startValue, translationX, trackWidth.get());
      if (nextValue === displayedValue.get()) return;
      displayedValue.set(nextValue);
      scheduleOnRN(reportChange, nextValue);
    })
    .onEnd(() => scheduleOnRN(finishDrag, displayedValue.get()));

  const doubleTap = Gesture.Tap()
    .withTestId(`${accessibilityLabel} reset`)
    .enabled(resetValue !== undefined)
    .numberOfTaps(2)
    .runOnJS(true)
    .onStart(() => commitValue(resetValue ?? value));

  return { gesture: Gesture.Race(drag, doubleTap), displayedValue, commitValue };
}
