import type { Take } from '@/common/arrangementSchemas';
import type { Idea } from '@/common/ideaSchema';
import { createTakeClip, findAlternativeTakes } from '@/src/domain/arrangement/takes';

/** "Hook, take 2", numbered among the takes of the same part as in the Takes tool. */
export function getTakeName(idea: Idea, take: Take): string {
  const laneName = idea.lanes.find(({ id }) => id === take.laneId)?.name ?? 'Deleted lane';
  const takeNumber = findAlternativeTakes(idea, createTakeClip(take)).indexOf(take) + 1;
  return `${laneName}, take ${takeNumber}`;
}
