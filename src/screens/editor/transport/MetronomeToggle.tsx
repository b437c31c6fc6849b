import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { toggleMetronome } from '@/src/actions/audio/playback';
import { getBeatDurationSec, getBeatsPerBar } from '@/src/domain/timing/tempo';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { EDITOR_ICONS } from '../editorIcons';
import { useOpenIdea } from '../useOpenIdea';
import { usePlayhead } from '../usePlayhead';
import { TransportToggle } from './TransportToggle';

/** Pulses on every beat, whether the click is on or off, and more strongly on a bar's first. */
export function MetronomeToggle(): ReactNode {
  const styles = useStyles();
  const runtime = useRuntime();
  const { audibleSec } = usePlayhead();
  const isOn = useStore(runtime.editorStore, (state) => state.isMetronomeOn);
  const beatSec = useOpenIdea(getBeatDurationSec);
  const beatsPerBar = useOpenIdea(getBeatsPerBar);
  const isMotionReduced = useReducedMotion();

  const pulseStyle = useAnimatedStyle(() => {
    const positionSec = audibleSec.get();
    if (positionSec === null) return { opacity: 0, transform: [{ scale: 1 }] };
    const beatIndex = Math.floor(positionSec / beatSec);
    const strength = (1 - (positionSec / beatSec - beatIndex)) ** 2;
    return {
      opacity: strength * (beatIndex % beatsPerBar === 0 ? 0.9 : 0.5),
      transform: [{ scale: isMotionReduced ? 1 : 0.8 + 0.2 * strength }],
    };
  });

  return (
    <View>
      <Animated.View testID="metronome-pulse" style={[styles.pulse, pulseStyle]} />
      <TransportToggle
        accessibilityLabel="Metronome"
        icon={EDITOR_ICONS.metronome}
        hasCircle
        isOn={isOn}
        onPress={() => toggleMetronome(runtime)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pulse: {
    position: 'absolute',
    inset: 0,
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.accent,
  },
}));
