import { SAMPLE_RATE } from '@/common/limits';

export function toFrames(timeSec: number): number {
  return Math.round(timeSec * SAMPLE_RATE);
}

export function toSeconds(frameCount: number): number {
  return frameCount / SAMPLE_RATE;
}

export function toLinearGain(gainDb: number): number {
  return 10 ** (gainDb / 20);
}

export function toDecibels(linearGain: number): number {
  return 20 * Math.log10(linearGain);
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
