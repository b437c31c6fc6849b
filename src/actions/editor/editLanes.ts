import {
  changeLane,
  deleteLane,
  moveLane,
  type LaneChanges,
} from '@/src/domain/arrangement/laneEdits';
import { canAddLane, createLane, insertLane } from '@/src/domain/arrangement/lanes';
import type { Runtime } from '@/src/state/runtime';

import { editIdea, getOpenIdea } from './editIdea';
import { selectLane } from './editorSelection';

/** Adds a lane and selects it for recording. Does nothing at the lane limit. */
export function addLane(runtime: Runtime): void {
  if (!canAddLane(getOpenIdea(runtime))) return;
  const lane = createLane(getOpenIdea(runtime));
  editIdea(runtime, (idea) => insertLane(idea, lane));
  selectLane(runtime, lane.id);
}

export function updateLane(runtime: Runtime, laneId: string, changes: LaneChanges): void {
  editIdea(runtime, (idea) => changeLane(idea, laneId, changes));
}

export function reorderLane(runtime: Runtime, laneId: string, index: number): void {
  editIdea(runtime, (idea) => moveLane(idea, laneId, index));
}

export function removeLane(runtime: Runtime, laneId: string): void {
  editIdea(runtime, (idea) => deleteLane(idea, laneId));
}
