import type { AudioRoute } from '@/src/services/AudioSession';

// Estimates for routes that report no latency.
const TYPICAL_INPUT_LATENCY_SEC = 0.03;
const TYPICAL_OUTPUT_LATENCY_SEC: Record<AudioRoute['outputKind'], number> = {
  speaker: 0.05,
  wired: 0.05,
  bluetooth: 0.22,
  external: 0.1,
};

export function getOutputLatencySec(route: AudioRoute): number {
  return route.outputLatencySec ?? TYPICAL_OUTPUT_LATENCY_SEC[route.outputKind];
}

/** Time from a frame leaving the app until the performer's answer to it reaches the app. */
export function getRoundTripLatencySec(route: AudioRoute): number {
  return getOutputLatencySec(route) + (route.inputLatencySec ?? TYPICAL_INPUT_LATENCY_SEC);
}

/** Without headphones, the microphone records whatever the app plays. */
export function hasHeadphones(route: AudioRoute): boolean {
  return route.outputKind === 'wired' || route.outputKind === 'bluetooth';
}

export function isSameOutput(first: AudioRoute, second: AudioRoute): boolean {
  return first.outputKind === second.outputKind && first.outputName === second.outputName;
}
