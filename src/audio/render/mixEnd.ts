import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { isLaneAudible } from '@/src/domain/arrangement/lanes';
import { toFrames } from '@/src/domain/units';

import { PRESET_SETTINGS } from './presets';
import { getLaneEndFrame } from './regionIndex';

/** The time in which the lane's reverb decays by `decayDb`, or 0 for a lane without reverb. */
export function getTailFrames(lane: Lane, decayDb: number): number {
  return toFrames(((PRESET_SETTINGS[lane.preset].reverb?.decaySec ?? 0) * decayDb) / 60);
}

/**
 * Returns the frame at which the last audible clip has ended and its reverb has decayed by
 * `decayDb`, or 0 if nothing is audible.
 */
export function getMixEndFrame(idea: Idea, decayDb = 60): number {
  const endFrames = idea.lanes
    .filter((lane) => isLaneAudible(idea, lane) && getLaneEndFrame(idea, lane.id) > 0)
    .map((lane) => getLaneEndFrame(idea, lane.id) + getTailFrames(lane, decayDb));
  return Math.max(0, ...endFrames);
}
