import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { AppText } from '@/src/components/AppText';
import { getBeatDurationSec } from '@/src/domain/timing/tempo';
import { useRuntime } from '@/src/hooks/useRuntime';
import { useOpenIdea } from '@/src/screens/editor/useOpenIdea';
import { usePlayhead } from '@/src/screens/editor/usePlayhead';
import { SHADOWS } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

/** In beats. Covers the rounding of positions to frames. */
const BEAT_TOLERANCE = 0.001;
const DISC_SIZE = 168;

/** Counts down the beats until the take starts. */
export function CountInNumeral(): ReactNode {
  const styles = useStyles();
  const { audibleSec } = usePlayhead();
  const beatSec = useOpenIdea(getBeatDurationSec);
  const takeStartSec = useStore(useRuntime().recordingStore, ({ status, recorder }) =>
    status === 'countIn' && recorder ? recorder.plan.startSec : null,
  );
  const [beatCount, setBeatCount] = useState(0);

  useAnimatedReaction(
    () => {
      const positionSec = audibleSec.get();
      if (takeStartSec === null || positionSec === null) return 0;
      return Math.max(0, Math.ceil((takeStartSec - positionSec) / beatSec - BEAT_TOLERANCE));
    },
    (count, previousCount) => {
      if (count !== (previousCount ?? 0)) scheduleOnRN(setBeatCount, count);
    },
  );

  if (takeStartSec === null || beatCount === 0) return null;
  return (
    <View style={styles.overlay}>
      <View accessible role="timer" aria-label={`Count-in: ${beatCount}`} style={styles.disc}>
        <AppText variant="countIn" allowFontScaling={false}>
          {beatCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: DISC_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.record,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
