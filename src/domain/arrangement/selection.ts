import type { Idea } from '@/common/ideaSchema';

import { findClip } from './clipEdits';

/** `selectedLaneId` is the lane that records. */
type Selection = { selectedClipId: string | null; selectedLaneId: string | null };

/**
 * Drops what `idea` no longer has, and selects the selected clip's lane. A clip on the beat's lane
 * leaves the lane selection alone, so that a take after an edit of the beat does not replace it.
 */
export function resolveSelection(idea: Idea, selection: Selection): Selection {
  const clip = findClip(idea, selection.selectedClipId);
  const lane =
    idea.lanes.find(({ id, kind }) => id === clip?.laneId && kind !== 'beat') ??
    idea.lanes.find(({ id }) => id === selection.selectedLaneId) ??
    idea.lanes[0]!;
  return { selectedClipId: clip?.id ?? null, selectedLaneId: lane.id };
}
