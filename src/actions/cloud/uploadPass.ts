import type { Idea } from '@/common/ideaSchema';
import { findIdea, updateSyncFields } from '@/src/actions/library/updateIdea';
import { isSyncRunning } from '@/src/state/accountStore';
import type { Runtime } from '@/src/state/runtime';
import { listQueuedIdeas } from '@/src/state/syncStore';
import { fetchAccount } from '@/src/sync/accountApi';
import {
  describeApiError,
  hasStatus,
  UnreachableError,
  type Connection,
} from '@/src/sync/apiRequest';

import { listDueDeletions, sendDeletions } from './remoteDeletions';
import { sendIdea } from './sendIdea';

const MAX_FAILURE_COUNT = 5;

/** The consecutive failures of each idea, by id. */
export type FailureCounts = Map<string, number>;

/** The latest edit is first. */
function listDueIdeaIds({ accountStore, libraryStore }: Runtime): string[] {
  if (!isSyncRunning(accountStore.getState())) return [];
  return listQueuedIdeas(libraryStore.getState())
    .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
    .map((idea) => idea.id);
}

export function hasDueUploads(runtime: Runtime): boolean {
  return listDueDeletions(runtime).length > 0 || listDueIdeaIds(runtime).length > 0;
}

/** Whether `error` would also fail every later request of the pass. It uses up no retry. */
function isInterruption(error: unknown, { signal }: Connection): boolean {
  return signal?.aborted || error instanceof UnreachableError || hasStatus(error, 401, 403);
}

/** Rejects if the idea should be tried again later. */
async function syncIdea(
  runtime: Runtime,
  connection: Connection,
  idea: Idea,
  failureCounts: FailureCounts,
): Promise<void> {
  try {
    await sendIdea(runtime, connection, 'sync', idea);
  } catch (error) {
    if (isInterruption(error, connection)) throw error;

    const failureCount = (failureCounts.get(idea.id) ?? 0) + 1;
    failureCounts.set(idea.id, failureCount);
    const isPermanent = hasStatus(error, 400, 413);
    if (!isPermanent && failureCount < MAX_FAILURE_COUNT) throw error;

    runtime.syncStore.setState({ failureMessage: describeApiError(error) });
    updateSyncFields(runtime, idea.id, () => ({ syncState: 'error' }));
  }
  failureCounts.delete(idea.id);
}

/** Sends the deletions and ideas that are due. Rejects if one of them needs a retry. */
export async function runUploadPass(
  runtime: Runtime,
  connection: Connection,
  failureCounts: FailureCounts,
): Promise<void> {
  if (runtime.syncStore.getState().isOffline) {
    // A small request first, so that a phone that is still offline hashes no file.
    await fetchAccount(connection);
    runtime.syncStore.setState({ isOffline: false });
  }

  // Deletions go first because they free quota, but a refused one does not block the ideas.
  let deletionError: unknown;
  try {
    await sendDeletions(runtime, connection, 'backup');
    await sendDeletions(runtime, connection, 'sync');
  } catch (error) {
    if (isInterruption(error, connection)) throw error;
    deletionError = error;
  }
  for (const ideaId of listDueIdeaIds(runtime)) {
    const idea = findIdea(runtime, ideaId);
    if (idea) await syncIdea(runtime, connection, idea, failureCounts);
  }
  if (deletionError) throw deletionError;
}
