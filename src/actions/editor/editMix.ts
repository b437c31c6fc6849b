import { changeLane, type LaneChanges } from '@/src/domain/arrangement/laneEdits';
import type { Runtime } from '@/src/state/runtime';

import { previewEdit } from './editIdea';

export function previewLane(runtime: Runtime, laneId: string, changes: LaneChanges): void {
  previewEdit(runtime, (idea) => changeLane(idea, laneId, changes));
}

export function previewMasterGain(runtime: Runtime, masterGainDb: number): void {
  previewEdit(runtime, (idea) => ({ ...idea, masterGainDb }));
}
