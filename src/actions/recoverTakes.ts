import { completeTake, repairRecording } from '@/src/recording/completeTake';
import { listJournalUris, readJournal, type TakeJournal } from '@/src/recording/takeJournal';
import type { Runtime } from '@/src/state/runtime';

import { reportError } from './notices';
import { setIdeaInMemory, updateIdea } from './updateIdea';

/** Returns whether the journal is obsolete, because its take is saved or has no audio. */
function recoverTake(runtime: Runtime, journal: TakeJournal): boolean {
  const { plan } = journal;
  const ideaId = plan.idea.id;
  const stored = runtime.ideaRepository.loadIdea(ideaId);
  if (stored.status === 'newerFormat') return false;

  if (
    stored.status === 'valid' &&
    stored.value.audioFiles.some(({ id }) => id === plan.audioFileId)
  ) {
    repairRecording(runtime.services.fileSystem, plan);
    return true;
  }

  const { ideas, recoveredIdeaIds } = runtime.libraryStore.getState();
  const idea = ideas[ideaId] ?? (stored.status === 'valid' ? stored.value : plan.idea);
  const recoveredIdea = completeTake(runtime.services, idea, journal);
  if (!recoveredIdea) return true;

  runtime.libraryStore.setState({ recoveredIdeaIds: [...new Set([...recoveredIdeaIds, ideaId])] });
  setIdeaInMemory(runtime, recoveredIdea);
  return updateIdea(runtime, ideaId, () => recoveredIdea);
}

/**
 * Adds each journaled take that its idea's manifest lacks. Journals stay until this runs at the
 * next launch, because a manifest that seemed saved can still be cut short by a power loss.
 */
export function recoverTakes(runtime: Runtime): void {
  const { fileSystem } = runtime.services;
  for (const uri of listJournalUris(fileSystem)) {
    try {
      const journal = readJournal(fileSystem, uri);
      if (journal.status === 'newerFormat') continue;
      // An invalid journal was cut short in its first line, before any audio was written.
      if (journal.status === 'invalid' || recoverTake(runtime, journal.value))
        fileSystem.remove(uri);
    } catch (error) {
      reportError(
        runtime,
        "A take couldn't be recovered yet. Restart Sixteens to try again.",
        error,
      );
    }
  }
}

export function dismissRecoveredTakes(runtime: Runtime): void {
  runtime.libraryStore.setState({ recoveredIdeaIds: [] });
}
