import type { Idea } from '@/common/ideaSchema';

import { clampClipGain } from './clips';

const TARGET_LOUDNESS_LUFS = -16;
const MAX_PEAK_DBTP = -1;

type Loudness = { loudnessLufs: number | null; truePeakDbtp: number | null };

/** The gain of the lane's first take. A take too short or quiet to measure has 0 and is skipped. */
export function findFirstTakeGainDb(idea: Pick<Idea, 'takes'>, laneId: string): number | undefined {
  return idea.takes.find((take) => take.laneId === laneId && take.gainDb !== 0)?.gainDb;
}

/**
 * Returns the clip gain for all passes of a new recording. A lane's first recording is brought to
 * the target loudness by its loudest pass, and later ones get the same gain so that a punch-in
 * matches. The gain never makes a pass clip.
 */
export function getAutomaticGainDb(
  idea: Pick<Idea, 'takes'>,
  laneId: string,
  passLevels: readonly Loudness[],
): number {
  const loudnessLufs = Math.max(...passLevels.map((level) => level.loudnessLufs ?? -Infinity));
  const truePeakDbtp = Math.max(...passLevels.map((level) => level.truePeakDbtp ?? -Infinity));
  const measuredGainDb = loudnessLufs === -Infinity ? 0 : TARGET_LOUDNESS_LUFS - loudnessLufs;
  const laneGainDb = findFirstTakeGainDb(idea, laneId) ?? measuredGainDb;
  return clampClipGain(Math.min(laneGainDb, MAX_PEAK_DBTP - truePeakDbtp));
}
