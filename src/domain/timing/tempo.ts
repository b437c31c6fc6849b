import type { Idea } from '@/common/ideaSchema';
import { MAX_BPM, MIN_BPM } from '@/common/limits';
import { clampValue, toFrames } from '@/src/domain/units';

export const DEFAULT_BPM = 90;

export type Meter = Pick<Idea, 'bpm' | 'timeSignature'>;

export function clampBpm(bpm: number): number {
  return clampValue(bpm, MIN_BPM, MAX_BPM);
}

/** Parses typed text, with a decimal point or comma. Returns null outside the BPM range. */
export function parseBpm(text: string): number | null {
  if (!/^\s*\d+([.,]\d*)?\s*$/.test(text)) return null;
  const bpm = Number(text.replace(',', '.'));
  return bpm === clampBpm(bpm) ? bpm : null;
}

export function getBeatsPerBar(meter: Meter): number {
  return Number.parseInt(meter.timeSignature, 10);
}

export function getBeatDurationSec(meter: Meter): number {
  return 60 / meter.bpm;
}

export function getBarDurationSec(meter: Meter): number {
  return getBeatsPerBar(meter) * getBeatDurationSec(meter);
}

/** Each beat is rounded on its own, so rounding errors do not add up. Beat 0 is at frame 0. */
export function getBeatFrame(meter: Meter, beatIndex: number): number {
  return toFrames(beatIndex * getBeatDurationSec(meter));
}
