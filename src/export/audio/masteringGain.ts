import { clampValue } from '@/src/domain/units';

const TARGET_LUFS = -14;
const TOLERANCE_LU = 0.1;
const MAX_PASS_COUNT = 8;
/** Bounds the step where limiting takes back nearly all of a gain increase. In LU per dB. */
const MIN_SLOPE = 0.02;

export const MAX_MASTERING_GAIN_DB = 30;

/**
 * Limiting lowers loudness, so the gain for the target is found by the secant method. `runPass`
 * returns the loudness after `gainDb` and the limiter, and its last call has the final gain.
 * `mixLufs` is NaN for a mix too short or too quiet to measure, which gets no gain.
 */
export async function searchMasteringGain(
  mixLufs: number,
  runPass: (gainDb: number, passIndex: number) => Promise<number>,
): Promise<void> {
  if (Number.isNaN(mixLufs)) {
    await runPass(0, 0);
    return;
  }
  let previous = { gainDb: 0, lufs: mixLufs };
  let slope = 1;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex++) {
    const stepDb = (TARGET_LUFS - previous.lufs) / slope;
    const gainDb = Math.min(MAX_MASTERING_GAIN_DB, previous.gainDb + stepDb);
    const lufs = await runPass(gainDb, passIndex);
    const isOutOfGain = gainDb === MAX_MASTERING_GAIN_DB && lufs < TARGET_LUFS;
    if (Math.abs(lufs - TARGET_LUFS) <= TOLERANCE_LU || isOutOfGain) return;

    // mixLufs was measured without the limiter, so it says nothing about the slope.
    if (passIndex > 0) {
      slope = clampValue((lufs - previous.lufs) / (gainDb - previous.gainDb), MIN_SLOPE, 1);
    }
    previous = { gainDb, lufs };
  }
}
