import { MAX_FADER_DB, MIN_FADER_DB } from '@/common/limits';
import { clampValue } from '@/src/domain/units';

/** The position of 0 dB on a track from 0 to 1. */
export const UNITY_POSITION = 0.8;

const STEP_DB = 0.5;
const RANGE_DB = MAX_FADER_DB - MIN_FADER_DB;
/** A power curve gives most of the track to the levels near 0 dB, as on a mixing desk. */
const TAPER_EXPONENT = Math.log(UNITY_POSITION) / Math.log(-MIN_FADER_DB / RANGE_DB);

export function toFaderPosition(gainDb: number): number {
  return clampValue((gainDb - MIN_FADER_DB) / RANGE_DB, 0, 1) ** TAPER_EXPONENT;
}

export function toFaderDb(position: number): number {
  const offsetDb = RANGE_DB * position ** (1 / TAPER_EXPONENT);
  return MIN_FADER_DB + Math.round(offsetDb / STEP_DB) * STEP_DB;
}
