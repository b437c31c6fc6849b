import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { calibrateRoute, resetCalibration } from '@/src/actions/recording/calibration';
import { Card } from '@/src/components/Card';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

import { CalibrationStatus } from './CalibrationStatus';
import { CalibrationSteps } from './CalibrationSteps';

export function CalibrationCard(): ReactNode {
  const runtime = useRuntime();
  const { status, outcome, clickDetections } = useStore(runtime.calibrationStore);
  const { route, microphonePermission } = useStore(runtime.deviceStore);
  const isRunning = status !== 'idle' && outcome === null;
  const canStart = !isRunning && outcome?.kind !== 'measured';

  return (
    <Card title="Calibrate" style={styles.card}>
      <View style={styles.content}>
        {isRunning || outcome ? (
          <CalibrationStatus outcome={outcome} detections={clickDetections} />
        ) : (
          <CalibrationSteps outputKind={route.outputKind} />
        )}
      </View>
      {canStart ? (
        <PrimaryButton
          label={outcome ? 'Try again' : 'Start calibration'}
          disabled={microphonePermission === 'denied'}
          onPress={() => void calibrateRoute(runtime)}
        />
      ) : (
        <PrimaryButton
          label={isRunning ? 'Cancel' : 'Done'}
          variant="secondary"
          onPress={() => void resetCalibration(runtime)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SCREEN_MARGIN, padding: SCREEN_MARGIN },
  // The minimum height keeps the button in one position across the states.
  content: { minHeight: 152, justifyContent: 'center', gap: 12 },
});
