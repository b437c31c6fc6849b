import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { getPlayheadSec, seekTo } from '@/src/actions/audio/playback';
import { formatTimecode } from '@/src/domain/text/formatting';
import { snapPosition } from '@/src/domain/timing/grid';
import { getBeatDurationSec } from '@/src/domain/timing/tempo';
import { useIsRecorderBusy } from '@/src/hooks/useIsRecorderBusy';
import { useRuntime } from '@/src/hooks/useRuntime';
import { TYPOGRAPHY } from '@/src/theme/typography';
import { createThemedStyles } from '@/src/theme/useTheme';

import { createAdjustableProps } from '../adjustableProps';
import { useOpenIdea } from '../useOpenIdea';
import { usePlayhead } from '../usePlayhead';

// Unlike a Text, a TextInput takes its text as a prop, which the UI thread can set.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** The playhead's position. While it moves, screen readers get it in whole seconds. */
export function Timecode(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { positionSec, audibleSec } = usePlayhead();
  const isRecorderBusy = useIsRecorderBusy();
  const beatSec = useOpenIdea(getBeatDurationSec);
  const stoppedSec = useStore(runtime.playbackStore, (state) => state.positionSec);
  const [runningSec, setRunningSec] = useState<number | null>(null);

  useAnimatedReaction(
    () => (audibleSec.get() === null ? null : Math.floor(positionSec.get())),
    (wholeSec, previousSec) => {
      if (wholeSec !== previousSec) scheduleOnRN(setRunningSec, wholeSec);
    },
  );
  const animatedProps = useAnimatedProps(() => {
    const text = formatTimecode(positionSec.get());
    return { text, defaultValue: text };
  });
  const adjustableProps = createAdjustableProps({
    label: 'Position',
    valueText: formatTimecode(runningSec ?? stoppedSec),
    onAdjust: (direction) =>
      seekTo(runtime, snapPosition(getPlayheadSec(runtime) + direction * beatSec, beatSec)),
  });

  return (
    <View style={styles.container}>
      <AnimatedTextInput
        testID="timecode"
        aria-hidden
        tabIndex={-1}
        readOnly
        allowFontScaling={false}
        animatedProps={animatedProps}
        style={[styles.text, isRecorderBusy && styles.recordingText]}
      />
      <View {...adjustableProps} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  text: {
    ...TYPOGRAPHY.timecode,
    // iOS does not centre the text of an input that has a line height.
    lineHeight: undefined,
    height: TYPOGRAPHY.timecode.lineHeight,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
  },
  recordingText: { color: colors.record },
}));
