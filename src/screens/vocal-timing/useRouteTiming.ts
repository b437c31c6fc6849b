import { useStore } from 'zustand';

import {
  getRouteLatency,
  getVocalTiming,
  type RouteLatency,
} from '@/src/domain/timing/vocalTiming';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { AudioRoute } from '@/src/services/AudioSession';

export function useRouteTiming(): { route: AudioRoute; latency: RouteLatency; offsetMs: number } {
  const { deviceStore, settingsStore } = useRuntime();
  const route = useStore(deviceStore, (state) => state.route);
  const settings = useStore(settingsStore);
  const { offsetMs } = getVocalTiming(settings, route);
  return { route, latency: getRouteLatency(settings, route), offsetMs };
}
