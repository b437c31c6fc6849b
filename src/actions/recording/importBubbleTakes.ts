import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';

import { assignUniqueName } from '@/src/actions/library/createIdea';
import { tagIdeaWithPlace } from '@/src/actions/library/placeTagging';
import { setIdeaInMemory, updateIdea } from '@/src/actions/library/updateIdea';
import { reportError } from '@/src/actions/notices';
import { createEmptyIdea } from '@/src/domain/idea';
import { DEFAULT_BPM } from '@/src/domain/timing/tempo';
import { importPendingTake, listPendingTakes, type PendingTake } from '@/src/recording/bubbleTakes';
import type { Bubble } from '@/src/services/Bubble';
import type { Runtime } from '@/src/state/runtime';

/** The phone may no longer be where an older take was recorded. */
const MAX_PLACE_AGE_MS = 15 * millisecondsInMinute;

function importBubbleTake(runtime: Runtime, take: PendingTake): void {
  const emptyIdea = createEmptyIdea({
    name: `Bubble take ${format(take.recordedAt, 'HH:mm')}`,
    bpm: DEFAULT_BPM,
    lyricsLanguage: runtime.settingsStore.getState().rhymeLanguage,
    createdAt: take.recordedAt,
  });
  const idea = importPendingTake(runtime.services, take, assignUniqueName(runtime, emptyIdea));
  if (!idea) return;
  setIdeaInMemory(runtime, idea);
  updateIdea(runtime, idea.id, () => idea);
  const isRecent = Date.now() - take.recordedAt.getTime() < MAX_PLACE_AGE_MS;
  if (isRecent) void tagIdeaWithPlace(runtime, idea.id);
}

/**
 * Makes an idea of each finished bubble take, also beyond the free limit. It needs no timer, so it
 * runs in the background too. Call it once the library is loaded, so that the names are unique.
 */
export function importBubbleTakes(runtime: Runtime, bubble: Bubble): void {
  // In this order, a take that starts between the two calls is not listed.
  const takes = listPendingTakes(runtime.services.fileSystem);
  const activeName = bubble.getActiveTakeName();
  for (const take of takes.filter(({ name }) => name !== activeName)) {
    try {
      importBubbleTake(runtime, take);
    } catch (error) {
      const message = "A bubble take couldn't be added yet. Free up space and restart Sixteens.";
      reportError(runtime, message, error);
    }
  }
}
