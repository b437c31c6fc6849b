import type { Idea } from '@/common/ideaSchema';
import { MAX_CLIP_GAIN_DB, MIN_CLIP_GAIN_DB } from '@/common/limits';

import { clampValue } from './units';

const TARGET_LOUDNESS_LUFS = -16;
const MAX_PEAK_DBTP = -1;

type Loudness = { loudnessLufs: number | null; truePeakDbtp: number | null };

/**
 * Returns the clip gain for a new take. A lane's first take is brought to the target loudness, and
 * later takes get the same gain so that a punch-in matches. The gain never makes a take clip.
 */
export function getAutomaticGainDb(
  idea: Pick<Idea, 'takes'>,
  laneId: string,
  { loudnessLufs, truePeakDbtp }: Loudness,
): number {
  // A take that was too short or quiet to measure has a gain of 0, and does not set the lane's.
  const firstTake = idea.takes.find((take) => take.laneId === laneId && take.gainDb !== 0);
  const measuredGainDb = loudnessLufs === null ? 0 : TARGET_LOUDNESS_LUFS - loudnessLufs;
  const headroomDb = truePeakDbtp === null ? Infinity : MAX_PEAK_DBTP - truePeakDbtp;
  const gainDb = Math.min(firstTake?.gainDb ?? measuredGainDb, headroomDb);
  return clampValue(gainDb, MIN_CLIP_GAIN_DB, MAX_CLIP_GAIN_DB);
}
