import { setIdeaInMemory, updateIdea } from '@/src/actions/library/updateIdea';
import { reportError } from '@/src/actions/notices';
import { completeTake } from '@/src/recording/completeTake';
import { cleanUpRecording, includesRecording } from '@/src/recording/recordingFile';
import { listJournalUris, readJournal, type TakeJournal } from '@/src/recording/takeJournal';
import type { Runtime } from '@/src/state/runtime';

function recoverTake(runtime: Runtime, journal: TakeJournal): void {
  const { fileSystem } = runtime.services;
  const { plan } = journal;
  const stored = runtime.ideaRepository.loadIdea(plan.idea.id);
  if (stored.status === 'newerFormat') return;
  const storedIdea = stored.status === 'valid' ? stored.value : plan.idea;
  if (includesRecording(storedIdea, plan)) return cleanUpRecording(fileSystem, plan, storedIdea);

  const { ideas, recoveredIdeaIds } = runtime.libraryStore.getState();
  const idea = ideas[storedIdea.id] ?? storedIdea;
  // The take is in memory, but saving it has failed, so the journal is still needed.
  if (includesRecording(idea, plan)) return;

  const recoveredIdea = completeTake(runtime.services, idea, journal);
  if (!recoveredIdea) return cleanUpRecording(fileSystem, plan, idea);
  setIdeaInMemory(runtime, recoveredIdea);
  updateIdea(runtime, idea.id, () => recoveredIdea);
  runtime.libraryStore.setState({ recoveredIdeaIds: [...new Set([...recoveredIdeaIds, idea.id])] });
}

/**
 * Adds each journaled take that its idea's manifest lacks, and removes the journals of the others.
 * A journal outlives its recording, because a power loss can still cut a saved manifest short.
 * Must not run while recording.
 */
export function recoverTakes(runtime: Runtime): void {
  const { fileSystem } = runtime.services;
  for (const uri of listJournalUris(fileSystem)) {
    try {
      const journal = readJournal(fileSystem, uri);
      if (journal.status === 'valid') recoverTake(runtime, journal.value);
      // An invalid journal was cut short in its first line, before any audio was written.
      if (journal.status === 'invalid') fileSystem.remove(uri);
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
