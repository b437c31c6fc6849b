import type { Idea } from '@/common/ideaSchema';
import { MIN_CLIP_DURATION_SEC } from '@/common/limits';
import type { Loudness } from '@/src/domain/Loudness';

import { findClipAt } from './clipRanges';
import { clampClipGain } from './clips';
import { findClipTake } from './takes';

const TARGET_LOUDNESS_LUFS = -16;
const MAX_PEAK_DBTP = -1;

type RecordedRange = { laneId: string; startSec: number; endSec: number | null };

/**
 * Returns the gain of a take that plays right before or after the range, so that a punch-in
 * matches, or else that of the lane's first take.
 */
export function findLaneGainDb(
  idea: Idea,
  { laneId, startSec, endSec }: RecordedRange,
): number | undefined {
  const adjacentTakes = [
    startSec - MIN_CLIP_DURATION_SEC,
    (endSec ?? Infinity) + MIN_CLIP_DURATION_SEC,
  ]
    .flatMap((positionSec) => findClipAt(idea, laneId, positionSec, 0) ?? [])
    .flatMap((clip) => findClipTake(idea, clip) ?? []);
  const laneTakes = idea.takes.filter((take) => take.laneId === laneId);
  // A take that was too short or quiet to measure has a gain of 0.
  return [...adjacentTakes, ...laneTakes].find((take) => take.gainDb !== 0)?.gainDb;
}

/**
 * Returns the clip gain for all passes of a new recording. A lane's first recording is brought to
 * the target loudness by its loudest pass, and later ones get the lane's gain. The gain never
 * makes a pass clip.
 */
export function getAutomaticGainDb(
  idea: Idea,
  range: RecordedRange,
  passLevels: readonly Loudness[],
): number {
  const loudnessLufs = Math.max(...passLevels.map((level) => level.loudnessLufs ?? -Infinity));
  const truePeakDbtp = Math.max(...passLevels.map((level) => level.truePeakDbtp ?? -Infinity));
  const measuredGainDb = loudnessLufs === -Infinity ? 0 : TARGET_LOUDNESS_LUFS - loudnessLufs;
  const laneGainDb = findLaneGainDb(idea, range) ?? measuredGainDb;
  return clampClipGain(Math.min(laneGainDb, MAX_PEAK_DBTP - truePeakDbtp));
}
