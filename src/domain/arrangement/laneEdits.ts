import type { Lane } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { spliceItems } from '@/src/domain/spliceItems';

import { createLane, setLanes } from './lanes';

export type LaneChanges = Partial<Omit<Lane, 'id' | 'ideaId' | 'index'>>;

/** Returns `idea` itself if no field changes. */
export function changeLane(idea: Idea, laneId: string, changes: LaneChanges): Idea {
  const lane = idea.lanes.find(({ id }) => id === laneId);
  const fields = Object.keys(changes) as (keyof LaneChanges)[];
  if (!lane || fields.every((field) => changes[field] === lane[field])) return idea;
  const lanes = idea.lanes.map((other) => (other === lane ? { ...lane, ...changes } : other));
  return { ...idea, lanes };
}

/** Does nothing if there is no lane at `index`. */
export function moveLane(idea: Idea, laneId: string, index: number): Idea {
  const lane = idea.lanes.find(({ id }) => id === laneId);
  if (!lane || lane.index === index || !idea.lanes[index]) return idea;
  const otherLanes = idea.lanes.filter((other) => other !== lane);
  return setLanes(idea, spliceItems(otherLanes, index, index, [lane]));
}

/** Removes the lane and its clips, but not its takes. An empty lane replaces the only lane. */
export function deleteLane(idea: Idea, laneId: string): Idea {
  const lanes = idea.lanes.filter(({ id }) => id !== laneId);
  return {
    ...setLanes(idea, lanes.length > 0 ? lanes : [createLane({ id: idea.id, lanes })]),
    clips: idea.clips.filter((clip) => clip.laneId !== laneId),
  };
}
