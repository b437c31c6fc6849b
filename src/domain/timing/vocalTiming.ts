import { z } from 'zod';

import type { AudioRoute } from '@/src/services/AudioSession';

export const MAX_OFFSET_MS = 200;

const TYPICAL_INPUT_LATENCY_SEC = 0.03;
const TYPICAL_OUTPUT_LATENCY_SEC: Record<AudioRoute['outputKind'], number> = {
  speaker: 0.05,
  wired: 0.05,
  bluetooth: 0.22,
  external: 0.1,
};

export const vocalTimingSchema = z.object({
  /** The calibrated time from a frame leaving the app until its sound reaches the app again. */
  roundTripSec: z.number().nonnegative().nullable().catch(null),
  /** The user's correction. A positive value moves new takes later. */
  offsetMs: z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS).catch(0),
  wasCalibrationOffered: z.boolean().catch(false),
});
export type VocalTiming = z.infer<typeof vocalTimingSchema>;

/** `vocalTimings` is keyed by `getRouteKey`. */
type TimingSettings = { vocalTimings: Record<string, VocalTiming> };

export type RouteLatency = {
  source: 'calibrated' | 'reported' | 'typical';
  /** From a frame leaving the app until it is heard. */
  outputSec: number;
  roundTripSec: number;
};

const DEFAULT_TIMING = vocalTimingSchema.parse({});

export function getRouteKey({ outputKind, outputName }: AudioRoute): string {
  return `${outputKind}:${outputName}`;
}

export function getVocalTiming({ vocalTimings }: TimingSettings, route: AudioRoute): VocalTiming {
  return vocalTimings[getRouteKey(route)] ?? DEFAULT_TIMING;
}

export function getRouteLatency(settings: TimingSettings, route: AudioRoute): RouteLatency {
  const inputSec = route.inputLatencySec ?? TYPICAL_INPUT_LATENCY_SEC;
  const { roundTripSec } = getVocalTiming(settings, route);
  if (roundTripSec !== null) {
    return { source: 'calibrated', outputSec: Math.max(0, roundTripSec - inputSec), roundTripSec };
  }
  // The value for Bluetooth can omit the buffer in the headphones.
  if (route.outputLatencySec === null || route.outputKind === 'bluetooth') {
    const outputSec = TYPICAL_OUTPUT_LATENCY_SEC[route.outputKind];
    return { source: 'typical', outputSec, roundTripSec: outputSec + TYPICAL_INPUT_LATENCY_SEC };
  }
  const outputSec = route.outputLatencySec;
  return { source: 'reported', outputSec, roundTripSec: outputSec + inputSec };
}

/** How long after a frame leaves the app the vocal that belongs to that frame reaches the app. */
export function getTakeDelaySec(settings: TimingSettings, route: AudioRoute): number {
  const { offsetMs } = getVocalTiming(settings, route);
  return getRouteLatency(settings, route).roundTripSec - offsetMs / 1000;
}
