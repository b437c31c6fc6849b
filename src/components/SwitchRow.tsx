import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { TRANSITION_TIMING } from '@/src/hooks/useEntranceProgress';
import { SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

type Props = Pick<
  RowProps,
  'accessibilityLabel' | 'title' | 'subtitle' | 'icon' | 'accessory' | 'disabled'
> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** The whole row is the control, so the switch in it is a drawing of the state. */
export function SwitchRow({ isOn, onChange, accessory, ...rowProps }: Props): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION_TIMING) }],
  }));

  return (
    <Row
      {...rowProps}
      accessibilityRole="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      accessory={
        <>
          {accessory}
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        </>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    padding: 2,
    paddingRight: 2 + THUMB_TRAVEL,
    borderRadius: 16,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.success },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: colors.onFill,
    boxShadow: SHADOWS.control,
  },
}));
