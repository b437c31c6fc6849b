import type { Collection } from '@/common/api/ideas';
import type { Idea } from '@/common/ideaSchema';
import { updateSyncFields } from '@/src/actions/library/updateIdea';
import type { Runtime } from '@/src/state/runtime';
import type { Connection } from '@/src/sync/apiRequest';
import type { ProgressListener } from '@/src/sync/mediaTransfer';
import { uploadIdea } from '@/src/sync/uploadIdea';

/** Uploads `idea`, and records that in its latest value, which an edit can have replaced. */
export async function sendIdea(
  runtime: Runtime,
  connection: Connection,
  collection: Collection,
  idea: Idea,
  onProgress?: ProgressListener,
): Promise<void> {
  const context = { ...runtime.services, connection };
  const folder = runtime.libraryStore.getState().folders.find(({ id }) => id === idea.folderId);
  const sentIdea = { ...idea, folderId: folder?.id ?? null };
  const sentFiles = await uploadIdea(context, collection, sentIdea, onProgress);

  const keys = new Map(sentFiles.map((file) => [file.id, file.remoteKey]));
  updateSyncFields(runtime, idea.id, ({ audioFiles, syncState, updatedAt }) => ({
    audioFiles: audioFiles.map((file) => {
      const remoteKey = keys.get(file.id) ?? null;
      return remoteKey === file.remoteKey ? file : { ...file, remoteKey };
    }),
    syncState: collection === 'sync' && updatedAt === idea.updatedAt ? 'synced' : syncState,
  }));
}
