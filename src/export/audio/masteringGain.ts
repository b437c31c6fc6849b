import { clampValue } from '@/src/domain/units';

const TARGET_LUFS = -14;
const TOLERANCE_LU = 0.1;
const MAX_PASS_COUNT = 12;
/** Bounds the step where limiting takes back nearly all of a gain increase. */
const MAX_STEP_DB = 6;

export const MAX_MASTERING_GAIN_DB = 30;

type Pass = { gainDb: number; errorLu: number };

/** Interpolates between the passes on each side of the target, or else extends the last two. */
function estimateGainDb(passes: Pass[]): number {
  const low = passes.findLast((pass) => pass.errorLu < 0);
  const high = passes.findLast((pass) => pass.errorLu > 0);
  if (low && high) {
    // Away from both ends, the interval shrinks with every pass even where the curve is flat.
    const fraction = clampValue(low.errorLu / (low.errorLu - high.errorLu), 0.2, 0.8);
    return low.gainDb + fraction * (high.gainDb - low.gainDb);
  }
  const last = passes.at(-1)!;
  const previous = passes.at(-2);
  const slope = previous ? (last.errorLu - previous.errorLu) / (last.gainDb - previous.gainDb) : 1;
  return last.gainDb - clampValue(last.errorLu / Math.abs(slope), -MAX_STEP_DB, MAX_STEP_DB);
}

/**
 * Limiting lowers loudness, so the gain for the target is found by iteration. `runPass` returns the
 * loudness after `gainDb` and the limiter, and its last call has the final gain. `mixLufs` is NaN
 * for a mix too short or too quiet to measure, which gets no gain.
 */
export async function searchMasteringGain(
  mixLufs: number,
  runPass: (gainDb: number, passIndex: number) => Promise<number>,
): Promise<void> {
  if (Number.isNaN(mixLufs)) {
    await runPass(0, 0);
    return;
  }
  const passes: Pass[] = [];
  while (passes.length < MAX_PASS_COUNT) {
    const estimateDb = passes.length === 0 ? TARGET_LUFS - mixLufs : estimateGainDb(passes);
    const gainDb = Math.min(MAX_MASTERING_GAIN_DB, estimateDb);
    const errorLu = (await runPass(gainDb, passes.length)) - TARGET_LUFS;
    const canRaiseGain = errorLu < -TOLERANCE_LU && gainDb < MAX_MASTERING_GAIN_DB;
    const isTooLoud = errorLu > TOLERANCE_LU;
    if (!canRaiseGain && !isTooLoud) return;
    passes.push({ gainDb, errorLu });
  }
}
