import { z } from 'zod';

import {
  COLLECTION_PATHS,
  folderListSchema,
  ideaPageSchema,
  versionListSchema,
  type Collection,
  type IdeaVersion,
  type RemoteIdea,
} from '@/common/api/ideas';
import type { Folder } from '@/common/ideaSchema';

import { hasStatus, sendApiRequest, TRANSFER_TIMEOUT_MS, type Connection } from './apiRequest';

const FOLDERS_PATH = '/backup/folders';

const documentPageSchema = ideaPageSchema.extend({ ideas: z.array(z.unknown()) });

/** A 409 means that the server keeps a newer version of the idea, so nothing is left to send. */
function ignoreVersionConflict(error: unknown): void {
  if (!hasStatus(error, 409)) throw error;
}

export async function putRemoteIdea(
  connection: Connection,
  collection: Collection,
  document: RemoteIdea,
): Promise<void> {
  await sendApiRequest(connection, {
    method: 'PUT',
    url: `${COLLECTION_PATHS[collection]}/${document.idea.id}`,
    data: document,
    timeoutMs: TRANSFER_TIMEOUT_MS,
  }).catch(ignoreVersionConflict);
}

export async function deleteRemoteIdea(
  connection: Connection,
  collection: Collection,
  { id, updatedAt }: IdeaVersion,
): Promise<void> {
  await sendApiRequest(connection, {
    method: 'DELETE',
    url: `${COLLECTION_PATHS[collection]}/${id}`,
    params: { updatedAt },
  }).catch(ignoreVersionConflict);
}

export async function fetchBackupVersions(connection: Connection): Promise<IdeaVersion[]> {
  const url = `${COLLECTION_PATHS.backup}/versions`;
  const response = await sendApiRequest(connection, { method: 'GET', url });
  return versionListSchema.parse(response.data).versions;
}

/** The caller validates each document, because some can have a newer format. */
export async function fetchDocuments(
  connection: Connection,
  collection: Collection,
): Promise<unknown[]> {
  const documents: unknown[] = [];
  let cursor: string | undefined;
  do {
    const response = await sendApiRequest(connection, {
      method: 'GET',
      url: COLLECTION_PATHS[collection],
      params: { cursor },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const page = documentPageSchema.parse(response.data);
    documents.push(...page.ideas);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return documents;
}

export async function fetchBackupFolders(connection: Connection): Promise<Folder[]> {
  const response = await sendApiRequest(connection, { method: 'GET', url: FOLDERS_PATH });
  return folderListSchema.parse(response.data).folders;
}

/** Returns the stored list, which also has each omitted folder that a backed-up idea is in. */
export async function putBackupFolders(
  connection: Connection,
  folders: readonly Folder[],
): Promise<Folder[]> {
  const request = { method: 'PUT', url: FOLDERS_PATH, data: { folders } } as const;
  return folderListSchema.parse((await sendApiRequest(connection, request)).data).folders;
}
