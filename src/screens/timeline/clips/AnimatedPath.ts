import Animated from 'react-native-reanimated';
import { Path } from 'react-native-svg';

export const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Draws nothing. Unlike an empty string, it replaces the previous path on every platform. */
export const EMPTY_PATH = 'M0 0';
