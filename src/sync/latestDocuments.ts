import { z } from 'zod';

import { ideaVersionSchema, type IdeaVersion } from '@/common/api/ideas';

import { hasStatus, type Connection } from './apiRequest';
import { fetchDocuments } from './ideaApi';

const documentVersionSchema = z.object({ idea: ideaVersionSchema });

/** Without a subscription, the server refuses to list them. */
function fetchSyncedDocuments(connection: Connection): Promise<unknown[]> {
  return fetchDocuments(connection, 'sync').catch((error: unknown) => {
    if (hasStatus(error, 403)) return [];
    throw error;
  });
}

function isDeleted({ id, updatedAt }: IdeaVersion, deletedVersions: IdeaVersion[]): boolean {
  return deletedVersions.some(
    (deleted) => deleted.id === id && Date.parse(deleted.updatedAt) >= Date.parse(updatedAt),
  );
}

/**
 * Returns each idea's latest document among the cloud backup and Cloud Sync. An idea in
 * `deletedVersions` is omitted unless its document is later.
 */
export async function fetchLatestDocuments(
  connection: Connection,
  deletedVersions: IdeaVersion[],
): Promise<unknown[]> {
  const backupDocuments = await fetchDocuments(connection, 'backup');
  const syncedDocuments = await fetchSyncedDocuments(connection);

  const latestById = new Map<string, { document: unknown; updatedAtMs: number }>();
  for (const [index, document] of [...backupDocuments, ...syncedDocuments].entries()) {
    // An unreadable document stays in the list, so that the restore reports it.
    const version = documentVersionSchema.safeParse(document).data?.idea;
    if (version && isDeleted(version, deletedVersions)) continue;
    const id = version?.id ?? `unreadable-${index}`;
    const updatedAtMs = version ? Date.parse(version.updatedAt) : 0;
    const latest = latestById.get(id);
    if (!latest || updatedAtMs > latest.updatedAtMs) latestById.set(id, { document, updatedAtMs });
  }
  return Array.from(latestById.values(), ({ document }) => document);
}
