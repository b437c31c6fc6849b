import {
  getRouteKey,
  getRouteLatency,
  getVocalTiming,
  type VocalTiming,
} from '@/src/domain/timing/vocalTiming';
import type { AudioRoute } from '@/src/services/AudioSession';
import type { Runtime } from '@/src/state/runtime';

export function updateVocalTiming(
  runtime: Runtime,
  route: AudioRoute,
  fields: Partial<VocalTiming>,
): void {
  runtime.settingsStore.setState((settings) => ({
    vocalTimings: {
      ...settings.vocalTimings,
      [getRouteKey(route)]: { ...getVocalTiming(settings, route), ...fields },
    },
  }));
}

/** Offers calibration once for each route whose latency is only a typical value. */
export function offerCalibration(runtime: Runtime, ideaId: string): void {
  const settings = runtime.settingsStore.getState();
  const { route } = runtime.deviceStore.getState();
  const isEstimated = getRouteLatency(settings, route).source === 'typical';
  if (!isEstimated || getVocalTiming(settings, route).wasCalibrationOffered) return;
  updateVocalTiming(runtime, route, { wasCalibrationOffered: true });
  runtime.calibrationStore.setState({ offerIdeaId: ideaId });
}

export function dismissCalibrationOffer(runtime: Runtime): void {
  runtime.calibrationStore.setState({ offerIdeaId: null });
}
