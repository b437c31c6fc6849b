import type { Idea } from '@/common/ideaSchema';
import { pausePlayback } from '@/src/actions/audio/playback';
import { canAddIdeas, requireIdeaCapacity } from '@/src/actions/billing/entitlementGates';
import { queueRemoteDeletions } from '@/src/actions/cloud/remoteDeletions';
import { reportError, showNotice } from '@/src/actions/notices';
import { countRemainingDays } from '@/src/domain/library/retention';
import { listJournalUris, readJournal } from '@/src/recording/takeJournal';
import type { FileSystem } from '@/src/services/FileSystem';
import { listDeletedIdeas, omitIdeas } from '@/src/state/libraryStore';
import type { Runtime } from '@/src/state/runtime';

import { assignUniqueName } from './createIdea';
import { findIdea, getIdea, updateIdea } from './updateIdea';

const RESTORE_BLOCKED_AT_KEY = 'restore-blocked-at';

function unloadPlayback(runtime: Runtime, ideaIds: readonly string[]): void {
  const { playbackStore } = runtime;
  const { ideaId } = playbackStore.getState();
  if (ideaId === null || !ideaIds.includes(ideaId)) return;
  pausePlayback(runtime);
  playbackStore.setState(playbackStore.getInitialState());
}

/** A journal holds a copy of its idea, which the next launch would try to recover. */
function removeJournals(fileSystem: FileSystem, ideaIds: readonly string[]): void {
  for (const uri of listJournalUris(fileSystem)) {
    const journal = readJournal(fileSystem, uri);
    if (journal.status === 'valid' && ideaIds.includes(journal.value.plan.idea.id)) {
      fileSystem.remove(uri);
    }
  }
}

/** Dated at the last edit, so that the server does not rank it above another phone's later edit. */
function updateWithoutEdit(runtime: Runtime, ideaId: string, fields: Partial<Idea>): void {
  const lastEditTimeMs = Date.parse(getIdea(runtime, ideaId).updatedAt);
  updateIdea(runtime, ideaId, (idea) => ({ ...idea, ...fields }), lastEditTimeMs);
}

/** Moves the ideas to Recently Deleted. */
export function deleteIdeas(runtime: Runtime, ideaIds: readonly string[]): void {
  unloadPlayback(runtime, ideaIds);
  const deletedAt = new Date().toISOString();
  for (const ideaId of ideaIds) updateWithoutEdit(runtime, ideaId, { deletedAt });
}

export async function restoreDeletedIdea(runtime: Runtime, ideaId: string): Promise<void> {
  if (!(await requireIdeaCapacity(runtime))) return;
  unloadPlayback(runtime, [ideaId]);
  const { name } = assignUniqueName(runtime, getIdea(runtime, ideaId));
  updateWithoutEdit(runtime, ideaId, { name, deletedAt: null });
  showNotice(runtime, `“${name}” is back in your ideas`);
}

/** Removes every file of the ideas, which can be unreadable ones. */
export function deleteIdeasPermanently(runtime: Runtime, ideaIds: readonly string[]): void {
  unloadPlayback(runtime, ideaIds);
  const removedIds: string[] = [];
  try {
    removeJournals(runtime.services.fileSystem, ideaIds);
    for (const ideaId of ideaIds) {
      runtime.ideaRepository.removeIdea(ideaId);
      removedIds.push(ideaId);
    }
  } catch (error) {
    reportError(runtime, "An idea couldn't be deleted. Restart Sixteens and try again.", error);
  }
  // The cloud copy of an unreadable idea stays, because it can be the only intact one.
  const readableIdeas = removedIds.flatMap((id) => findIdea(runtime, id) ?? []);
  runtime.libraryStore.setState((library) => omitIdeas(library, removedIds));
  queueRemoteDeletions(runtime, readableIdeas);
}

/** Stores the current time if the free limit blocks restoring. Resolves to the stored time. */
async function refreshRestoreBlockedAt(runtime: Runtime): Promise<string | null> {
  const { keyValueStore } = runtime.services;
  if (!(await canAddIdeas(runtime))) {
    await keyValueStore.setItem(RESTORE_BLOCKED_AT_KEY, new Date().toISOString());
  }
  const restoreBlockedAt = await keyValueStore.getItem(RESTORE_BLOCKED_AT_KEY);
  runtime.libraryStore.setState({ restoreBlockedAt });
  return restoreBlockedAt;
}

/** Nothing expires while the free limit keeps the user from restoring it. Never rejects. */
export async function deleteExpiredIdeas(runtime: Runtime): Promise<void> {
  if (listDeletedIdeas(runtime.libraryStore.getState()).length === 0) return;
  try {
    const restoreBlockedAt = await refreshRestoreBlockedAt(runtime);
    const openIdeaId = runtime.editorStore.getState().ideaId;
    const expiredIds = listDeletedIdeas(runtime.libraryStore.getState())
      .filter(({ deletedAt }) => countRemainingDays(deletedAt, restoreBlockedAt) === 0)
      .map((idea) => idea.id)
      .filter((id) => id !== openIdeaId);
    if (expiredIds.length > 0) deleteIdeasPermanently(runtime, expiredIds);
  } catch (error) {
    console.warn('Deleting expired ideas failed', error);
  }
}
