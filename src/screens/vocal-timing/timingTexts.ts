import type { RouteLatency } from '@/src/domain/timing/vocalTiming';
import type { AudioRoute } from '@/src/services/AudioSession';
import type { CalibrationFailure } from '@/src/state/calibrationStore';

export const SOURCE_LABELS: Record<RouteLatency['source'], string> = {
  calibrated: 'Calibrated',
  reported: 'Automatic',
  typical: 'Estimated',
};

export const FAILURE_TEXTS: Record<CalibrationFailure, { title: string; advice: string }> = {
  noisy: {
    title: 'Too much noise',
    advice: "Move somewhere quieter, and don't talk while the clicks play.",
  },
  tooQuiet: {
    title: "Couldn't hear the clicks",
    advice: 'Turn the volume up, and bring the sound closer to the microphone.',
  },
  inconsistent: {
    title: "The clicks didn't line up",
    advice: 'Keep still and stay quiet while they play. If it happens again, try wired headphones.',
  },
  interrupted: {
    title: 'Calibration was interrupted',
    advice: "A call or another app cut in. Try again when it's over.",
  },
  routeChanged: {
    title: 'Your audio output changed',
    advice: 'If your earbuds disconnect when you take them out, leave one in your ear.',
  },
  microphoneFailed: {
    title: "The microphone isn't available",
    advice: 'End any call, and close other apps that use the microphone.',
  },
};

export const POSITION_STEPS: Record<AudioRoute['outputKind'], string> = {
  speaker: 'Put the phone down, with its speaker and microphone uncovered.',
  wired: 'Hold one earbud or ear cup against the microphone you record with.',
  bluetooth: 'Hold one earbud or ear cup against the bottom of your phone.',
  external: 'Hold the phone where you record, facing the speaker.',
};

/** Android names the built-in speaker and the headphone jack after the phone's model. */
export function formatOutputName({ outputKind, outputName }: AudioRoute): string {
  if (outputKind === 'speaker') return 'Phone speaker';
  if (outputKind === 'wired') return 'Wired headphones';
  return outputName || (outputKind === 'bluetooth' ? 'Bluetooth headphones' : 'External speaker');
}

export function formatOffset(offsetMs: number): string {
  if (offsetMs === 0) return 'No offset';
  return `${Math.abs(offsetMs)} ms ${offsetMs < 0 ? 'earlier' : 'later'}`;
}
