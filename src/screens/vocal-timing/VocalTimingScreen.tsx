import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { refreshRoute } from '@/src/actions/audio/deviceStatus';
import { resetCalibration } from '@/src/actions/recording/calibration';
import { updateVocalTiming } from '@/src/actions/recording/vocalTiming';
import { AppText } from '@/src/components/AppText';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { LargeTitleScreen } from '@/src/components/LargeTitleScreen';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { TextButton } from '@/src/components/TextButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { CalibrationCard } from './CalibrationCard';
import { OffsetCard } from './OffsetCard';
import { OutputCard } from './OutputCard';
import { formatOutputName } from './timingTexts';
import { useRouteTiming } from './useRouteTiming';

export function VocalTimingScreen(): ReactNode {
  const runtime = useRuntime();
  const { route, latency, offsetMs } = useRouteTiming();
  const [isResetDialogOpen, setIsResetDialogOpen] = useState(false);
  const canReset = latency.source === 'calibrated' || offsetMs !== 0;

  useFocusEffect(
    useCallback(() => {
      // iOS may not report a route change while the audio session is inactive.
      refreshRoute(runtime);
      return () => void resetCalibration(runtime);
    }, [runtime]),
  );

  function resetTiming(): void {
    void resetCalibration(runtime);
    updateVocalTiming(runtime, route, { roundTripSec: null, offsetMs: 0 });
  }

  return (
    <>
      <LargeTitleScreen
        title="Vocal timing"
        trailing={
          canReset && (
            <TextButton
              label="Reset"
              accessibilityLabel="Reset timing"
              onPress={() => setIsResetDialogOpen(true)}
            />
          )
        }
      >
        <MicrophoneDeniedBanner />
        <OutputCard />
        <CalibrationCard />
        <OffsetCard />
        <AppText variant="caption" color="secondaryText" style={styles.footnote}>
          You hear the beat a moment after your phone plays it, so Sixteens moves each new take back
          by that delay. Every pair of headphones keeps its own timing. To move a take you’ve
          already recorded, use Nudge.
        </AppText>
      </LargeTitleScreen>
      {isResetDialogOpen && (
        <ConfirmDialog
          title="Reset vocal timing?"
          message={`This removes the calibration and the offset for ${formatOutputName(route)}.`}
          confirmLabel="Reset"
          isDestructive
          onConfirm={resetTiming}
          onClose={() => setIsResetDialogOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: -12, marginHorizontal: SCREEN_MARGIN } });
