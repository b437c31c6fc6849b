import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MeasurementFailure } from '@/src/recording/calibration/RoundTripMeter';

export type CalibrationFailure =
  MeasurementFailure | 'interrupted' | 'routeChanged' | 'microphoneFailed';

export type CalibrationOutcome =
  { kind: 'measured'; roundTripSec: number } | { kind: 'failed'; failure: CalibrationFailure };

export type CalibrationState = {
  status: 'idle' | 'starting' | 'measuring' | 'stopping';
  /** For each click that has played, whether it was found in the microphone's signal. */
  clickDetections: readonly boolean[];
  /** Null before the first calibration, and after a cancelled one. */
  outcome: CalibrationOutcome | null;
  /** The idea whose editor offers calibration. */
  offerIdeaId: string | null;
};

export function createCalibrationStore(): StoreApi<CalibrationState> {
  return createStore<CalibrationState>(() => ({
    status: 'idle',
    clickDetections: [],
    outcome: null,
    offerIdeaId: null,
  }));
}
