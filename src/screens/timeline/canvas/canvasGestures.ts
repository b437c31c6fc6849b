import { createContext, useContext } from 'react';
import type { PanGesture, PinchGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

/** The gestures of the whole canvas, with which each drag inside it competes. */
type CanvasGestures = {
  scrubGesture: PanGesture;
  zoomGesture: PinchGesture;
  /** Counts the fingers on the whole canvas, while a drag sees only those on its own view. */
  isMultiTouch: SharedValue<boolean>;
};

export const CanvasGesturesContext = createContext<CanvasGestures | null>(null);

export function useCanvasGestures(): CanvasGestures {
  const gestures = useContext(CanvasGesturesContext);
  if (!gestures) throw new Error('useCanvasGestures was called outside CanvasGesturesContext');
  return gestures;
}
