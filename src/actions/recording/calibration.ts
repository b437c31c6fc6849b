import { refreshRoute, requestMicrophonePermission } from '@/src/actions/audio/deviceStatus';
import { isMicrophoneBusy, pausePlayback } from '@/src/actions/audio/playback';
import { CLICK_COUNT, RoundTripMeter } from '@/src/recording/calibration/RoundTripMeter';
import type { InputBuffer } from '@/src/services/Microphone';
import type { CalibrationFailure, CalibrationOutcome } from '@/src/state/calibrationStore';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

import { startCapture, stopCapture } from './microphoneCapture';
import { updateVocalTiming } from './vocalTiming';

/** The clicks take under 7 s, so after this the microphone has stopped delivering. */
const TIMEOUT_SEC = 10;

function requestStop({ calibrationStore }: Runtime, outcome: CalibrationOutcome | null): void {
  const { status } = calibrationStore.getState();
  if (status === 'starting' || status === 'measuring') {
    calibrationStore.setState({ status: 'stopping', outcome });
  }
}

/** Does nothing unless the clicks are playing. */
export function failCalibration(runtime: Runtime, failure: CalibrationFailure): void {
  if (runtime.calibrationStore.getState().status !== 'measuring') return;
  requestStop(runtime, { kind: 'failed', failure });
}

function handleMicrophoneError(runtime: Runtime, error: unknown): void {
  console.warn('The microphone failed during calibration', error);
  requestStop(runtime, { kind: 'failed', failure: 'microphoneFailed' });
}

function handleBuffer(runtime: Runtime, meter: RoundTripMeter, buffer: InputBuffer): void {
  if (!meter.appendBuffer(buffer)) return;
  const clickDetections = meter.getDetections();
  runtime.calibrationStore.setState({ clickDetections });
  if (clickDetections.length < CLICK_COUNT) return;
  const result = meter.getResult();
  if (typeof result === 'string') failCalibration(runtime, result);
  else requestStop(runtime, { kind: 'measured', roundTripSec: result });
}

async function measureRoute(runtime: Runtime, meter: RoundTripMeter): Promise<void> {
  const { calibrationStore, services } = runtime;
  const route = refreshRoute(runtime);
  calibrationStore.setState({ status: 'measuring' });
  meter.playClicks();
  const cancelTimeout = services.audioOutput.setClockTimeout(
    () => failCalibration(runtime, 'microphoneFailed'),
    TIMEOUT_SEC,
  );
  await waitForState(calibrationStore, ({ status }) => status === 'stopping');
  cancelTimeout();
  meter.stopClicks();

  const { outcome } = calibrationStore.getState();
  if (outcome?.kind !== 'measured') return;
  // The manual offset corrected the previous value, so it would now move takes off the beat.
  updateVocalTiming(runtime, route, { roundTripSec: outcome.roundTripSec, offsetMs: 0 });
}

/** Measures and stores the current route's round trip. A failure keeps the previous timing. */
export async function calibrateRoute(runtime: Runtime): Promise<void> {
  const { calibrationStore } = runtime;
  if (isMicrophoneBusy(runtime)) return;
  pausePlayback(runtime);
  calibrationStore.setState({ status: 'starting', clickDetections: [], outcome: null });
  try {
    if (!(await requestMicrophonePermission(runtime))) return;
    const meter = new RoundTripMeter(runtime.services);
    await startCapture(runtime, {
      onBuffer: (buffer) => handleBuffer(runtime, meter, buffer),
      onError: (error) => handleMicrophoneError(runtime, error),
    });
    if (calibrationStore.getState().status === 'starting') await measureRoute(runtime, meter);
  } catch (error) {
    handleMicrophoneError(runtime, error);
  } finally {
    await stopCapture(runtime);
    calibrationStore.setState({ status: 'idle' });
  }
}

/** Cancels a running calibration and clears the outcome. Resolves once the microphone is free. */
export async function resetCalibration(runtime: Runtime): Promise<void> {
  requestStop(runtime, null);
  await waitForState(runtime.calibrationStore, ({ status }) => status === 'idle');
  runtime.calibrationStore.setState({ clickDetections: [], outcome: null });
}
