import { clampValue } from '@/src/domain/units';
import { CLEAN_RELEASE_MS } from '@/src/services/AudioDsp';

const TARGET_LUFS = -14;
const TOLERANCE_LU = 0.1;
const MAX_PASS_COUNT = 12;
/** Bounds the step where limiting takes back nearly all of a gain increase. */
const MAX_STEP_DB = 6;

export const MAX_MASTERING_GAIN_DB = 30;

type LimiterMode = {
  releaseMs: number;
  hasClipper: boolean;
  /** Under the ceiling: true-peak meters differ, and a changing gain adds peaks of its own. */
  marginDb: number;
};

const CLEAN_MODE: LimiterMode = { releaseMs: CLEAN_RELEASE_MS, hasClipper: false, marginDb: 0.3 };
/** Each mode makes short peaks louder than the one before it does, and distorts them more. */
const LIMITER_MODES: LimiterMode[] = [
  CLEAN_MODE,
  { releaseMs: 8, hasClipper: false, marginDb: 0.6 },
  { releaseMs: 2, hasClipper: true, marginDb: 0.6 },
];

export type MasteringSettings = LimiterMode & { gainDb: number };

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

/** Limiting lowers loudness, so the gain is found by iteration. Returns the last pass. */
async function searchGain(
  firstGainDb: number,
  runPass: (gainDb: number) => Promise<number>,
): Promise<Pass> {
  const passes: Pass[] = [];
  while (passes.length < MAX_PASS_COUNT) {
    const estimateDb = passes.length === 0 ? firstGainDb : estimateGainDb(passes);
    const gainDb = Math.min(MAX_MASTERING_GAIN_DB, estimateDb);
    const errorLu = (await runPass(gainDb)) - TARGET_LUFS;
    passes.push({ gainDb, errorLu });
    const canRaiseGain = errorLu < -TOLERANCE_LU && gainDb < MAX_MASTERING_GAIN_DB;
    const isTooLoud = errorLu > TOLERANCE_LU;
    if (!canRaiseGain && !isTooLoud) break;
  }
  return passes.at(-1)!;
}

/**
 * Finds the cleanest mode, and its gain, that reach the target. `runPass` returns the loudness
 * after the gain and the limiter, and its last call has the final settings. `mixLufs` is NaN for a
 * mix too short or too quiet to measure, which gets no gain.
 */
export async function searchMasteringSettings(
  mixLufs: number,
  runPass: (settings: MasteringSettings) => Promise<number>,
): Promise<void> {
  if (Number.isNaN(mixLufs)) {
    await runPass({ ...CLEAN_MODE, gainDb: 0 });
    return;
  }
  const minGainDb = TARGET_LUFS - mixLufs;
  for (const mode of LIMITER_MODES) {
    const { errorLu } = await searchGain(minGainDb, (gainDb) => runPass({ ...mode, gainDb }));
    if (errorLu >= -TOLERANCE_LU || minGainDb >= MAX_MASTERING_GAIN_DB) return;
  }
}
