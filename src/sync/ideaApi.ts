import {
  COLLECTION_PATHS,
  folderListSchema,
  ideaPageSchema,
  ideaVersionSchema,
  versionListSchema,
  type Collection,
  type IdeaVersion,
  type RemoteIdea,
} from '@/common/api/ideas';
import type { Folder } from '@/common/ideaSchema';

import { sendApiRequest, TRANSFER_TIMEOUT_MS, type Connection } from './apiRequest';

const FOLDERS_PATH = '/backup/folders';

export async function putRemoteIdea(
  connection: Connection,
  collection: Collection,
  document: RemoteIdea,
): Promise<IdeaVersion> {
  const response = await sendApiRequest(connection, {
    method: 'PUT',
    url: `${COLLECTION_PATHS[collection]}/${document.idea.id}`,
    data: document,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  return ideaVersionSchema.parse(response.data);
}

export async function deleteRemoteIdea(
  connection: Connection,
  collection: Collection,
  ideaId: string,
): Promise<void> {
  const url = `${COLLECTION_PATHS[collection]}/${ideaId}`;
  await sendApiRequest(connection, { method: 'DELETE', url });
}

export async function fetchBackupVersions(connection: Connection): Promise<IdeaVersion[]> {
  const url = `${COLLECTION_PATHS.backup}/versions`;
  const response = await sendApiRequest(connection, { method: 'GET', url });
  return versionListSchema.parse(response.data).versions;
}

export async function fetchBackupIdeas(connection: Connection): Promise<RemoteIdea[]> {
  const documents: RemoteIdea[] = [];
  let cursor: string | undefined;
  do {
    const response = await sendApiRequest(connection, {
      method: 'GET',
      url: COLLECTION_PATHS.backup,
      params: { cursor },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const page = ideaPageSchema.parse(response.data);
    documents.push(...page.ideas);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return documents;
}

export async function fetchBackupFolders(connection: Connection): Promise<Folder[]> {
  const response = await sendApiRequest(connection, { method: 'GET', url: FOLDERS_PATH });
  return folderListSchema.parse(response.data).folders;
}

export async function putBackupFolders(
  connection: Connection,
  folders: readonly Folder[],
): Promise<void> {
  await sendApiRequest(connection, { method: 'PUT', url: FOLDERS_PATH, data: { folders } });
}
