import type { Collection, IdeaVersion } from '@/common/api/ideas';
import { isSyncRunning } from '@/src/state/accountStore';
import type { Runtime } from '@/src/state/runtime';
import type { RemoteDeletion } from '@/src/sync/accountFile';
import type { Connection } from '@/src/sync/apiRequest';
import { deleteRemoteIdea } from '@/src/sync/ideaApi';

/** Queues the removal of ideas that were deleted for good from Cloud Sync and the cloud backup. */
export function queueRemoteDeletions(runtime: Runtime, ideas: readonly IdeaVersion[]): void {
  const state = runtime.accountStore.getState();
  const { lastUserId: userId, pendingDeletions } = state;
  if (userId === null || ideas.length === 0) return;
  // A subscriber can have restored synced ideas without ever turning Cloud Sync on.
  const canHaveSyncedIdeas = state.syncChoice !== 'undecided' || state.account?.syncActive;
  const collections: Collection[] = canHaveSyncedIdeas ? ['backup', 'sync'] : ['backup'];
  const deletions = ideas.flatMap(({ id, updatedAt }) =>
    collections.map((collection) => ({ userId, collection, version: { id, updatedAt } })),
  );
  runtime.accountStore.setState({ pendingDeletions: [...pendingDeletions, ...deletions] });
}

/** Returns the signed-in user's permanently deleted versions that the server can still have. */
export function listDeletedVersions(runtime: Runtime): IdeaVersion[] {
  const { account, pendingDeletions } = runtime.accountStore.getState();
  return pendingDeletions
    .filter(({ userId }) => userId === account?.userId)
    .map(({ version }) => version);
}

/** The others wait until their user signs in, or until Cloud Sync runs again. */
export function listDueDeletions(runtime: Runtime): RemoteDeletion[] {
  const state = runtime.accountStore.getState();
  return state.pendingDeletions.filter(
    ({ userId, collection }) =>
      userId === state.account?.userId && (collection === 'backup' || isSyncRunning(state)),
  );
}

export async function sendDeletions(
  runtime: Runtime,
  connection: Connection,
  collection: Collection,
): Promise<void> {
  for (const deletion of listDueDeletions(runtime)) {
    if (deletion.collection !== collection) continue;
    const isRestored = deletion.version.id in runtime.libraryStore.getState().ideas;
    if (!isRestored) await deleteRemoteIdea(connection, collection, deletion.version);
    runtime.accountStore.setState(({ pendingDeletions }) => ({
      pendingDeletions: pendingDeletions.filter((other) => other !== deletion),
    }));
  }
}
