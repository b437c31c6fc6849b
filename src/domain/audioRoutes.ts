import type { AudioRoute } from '@/src/services/AudioSession';

/** Without headphones, the microphone records whatever the app plays. */
export function hasHeadphones(route: AudioRoute): boolean {
  return route.outputKind === 'wired' || route.outputKind === 'bluetooth';
}

export function isSameOutput(first: AudioRoute, second: AudioRoute): boolean {
  return first.outputKind === second.outputKind && first.outputName === second.outputName;
}
