import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Idea } from '@/common/ideaSchema';
import { seekTo } from '@/src/actions/audio/playback';
import { PeakBars } from '@/src/components/PeakBars';
import { getIdeaDurationSec } from '@/src/domain/idea';
import { clampValue } from '@/src/domain/units';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Playhead } from '@/src/screens/editor/usePlayhead';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles, useTheme } from '@/src/theme/useTheme';

import { loadLaneWaveforms } from './laneWaveforms';

const HEIGHT = 110;
const PADDING = 8;
const LANE_GAP = 4;

type Props = { idea: Idea; playhead: Playhead };

/** The lanes in grey, and in their colours up to the playhead. A tap or a drag seeks. */
export function ScrubWaveform({ idea, playhead: { positionSec, isScrubbing } }: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const waveforms = useMemo(() => loadLaneWaveforms(runtime.services, idea), [runtime, idea]);
  const durationSec = getIdeaDurationSec(idea);
  const width = useSharedValue(0);
  const playheadX = useDerivedValue(
    () => clampValue(positionSec.get() / durationSec, 0, 1) * width.get(),
  );

  // Opposite translations reveal the coloured copy without a layout pass.
  const maskStyle = useAnimatedStyle(() => ({
    opacity: playheadX.get() > 0 ? 1 : 0,
    transform: [{ translateX: playheadX.get() - width.get() }],
  }));
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width.get() - playheadX.get() }],
  }));
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.get() }] }));

  const toPositionSec = (x: number): number => {
    'worklet';
    return clampValue(x / width.get(), 0, 1) * durationSec;
  };
  const finishScrub = (targetSec: number): void => {
    seekTo(runtime, targetSec);
    isScrubbing.set(false);
  };
  const drag = Gesture.Pan()
    .withTestId('feed scrub')
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(() => isScrubbing.set(true))
    .onUpdate(({ x }) => positionSec.set(toPositionSec(x)))
    .onEnd(({ x }) => scheduleOnRN(finishScrub, toPositionSec(x)));
  const tap = Gesture.Tap().onStart(({ x }) => scheduleOnRN(finishScrub, toPositionSec(x)));

  const renderLanes = (tintColor?: string): ReactNode =>
    waveforms.map(({ laneId, colour, peaks }) => (
      <PeakBars
        key={laneId}
        peaks={peaks}
        height={(HEIGHT - 2 * PADDING) / waveforms.length - LANE_GAP}
        tintColor={tintColor ?? colour}
        shouldNormalize
      />
    ));

  return (
    <View style={styles.panel}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          testID="feed-waveform"
          onLayout={(event) => width.set(event.nativeEvent.layout.width)}
        >
          <View style={styles.lanes}>{renderLanes(colors.track)}</View>
          <Animated.View style={[StyleSheet.absoluteFill, styles.mask, maskStyle]}>
            <Animated.View style={[styles.lanes, playedStyle]}>{renderLanes()}</Animated.View>
          </Animated.View>
          <Animated.View style={[styles.playhead, playheadStyle]}>
            <View style={styles.playheadCap} />
            <View style={styles.playheadCap} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingHorizontal: PADDING, borderRadius: RADII.pill, backgroundColor: colors.inset },
  lanes: { justifyContent: 'center', gap: LANE_GAP, height: HEIGHT },
  mask: { overflow: 'hidden', pointerEvents: 'none' },
  playhead: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -1,
    alignItems: 'center',
    justifyContent: 'space-between',
    width: 2,
    backgroundColor: colors.accent,
  },
  playheadCap: { width: 7, height: 7, borderRadius: 3.5, backgroundColor: colors.accent },
}));
