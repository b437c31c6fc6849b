import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { addTap, getTappedBpm, TAP_TIMEOUT_MS } from '@/src/domain/timing/tapTempo';
import { useRuntime } from '@/src/hooks/useRuntime';
import { RADII } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const BEAT_INDICES = [0, 1, 2, 3];

type Props = { height: number; onTempo: (bpm: number) => void };

export function TapTempoPad({ height, onTempo }: Props): ReactNode {
  const styles = useStyles();
  const { haptics } = useRuntime().services;
  const [tapCount, setTapCount] = useState(0);
  const tapTimesMs = useRef<number[]>([]);
  const touchStartMs = useRef<number | null>(null);

  useEffect(() => {
    if (tapCount === 0) return;
    const timer = setTimeout(() => setTapCount(0), TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [tapCount]);

  function handlePressIn(): void {
    touchStartMs.current = Date.now();
    haptics.playImpact();
  }

  // A tap counts on release, so that a scroll is not a tap, but its time is that of the touch.
  // A screen reader presses without a touch.
  function handlePress(): void {
    tapTimesMs.current = addTap(tapTimesMs.current, touchStartMs.current ?? Date.now());
    touchStartMs.current = null;
    setTapCount((count) => count + 1);
    const bpm = getTappedBpm(tapTimesMs.current);
    if (bpm !== null) onTempo(bpm);
  }

  const activeIndex = (tapCount - 1) % BEAT_INDICES.length;
  return (
    <AppPressable
      accessibilityLabel="Tap the tempo"
      android_disableSound
      onPressIn={handlePressIn}
      onPress={handlePress}
      style={[styles.pad, { minHeight: height }]}
    >
      <AppText variant="headline" color="accentOnTint">
        Tap the tempo
      </AppText>
      <View style={styles.dots}>
        {BEAT_INDICES.map((index) => (
          <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
        ))}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pad: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  dots: { flexDirection: 'row', gap: 9 },
  dot: { width: 9, height: 9, borderRadius: 4.5, backgroundColor: colors.accent, opacity: 0.3 },
  activeDot: { opacity: 1, transform: [{ scale: 1.25 }] },
}));
