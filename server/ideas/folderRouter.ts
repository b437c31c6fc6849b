import { Router } from 'express';

import { type FolderList, folderListSchema, MAX_DOCUMENT_BYTES } from '../../common/api/ideas';
import { requireSession } from '../accounts/sessions';
import { runWithUserLock } from '../accounts/userLock';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import { parseInput, readJsonBody } from '../http/parseInput';
import type { Repositories } from '../Repositories';

async function readFolderList({ folderLists }: Repositories, userId: string): Promise<FolderList> {
  const json = await folderLists.findJson(userId);
  return json === null ? { folders: [] } : JSON.parse(json);
}

/** Keeps an omitted folder while a backed-up idea is in it: a new phone does not know about it. */
async function saveFolderList(
  repositories: Repositories,
  userId: string,
  { folders }: FolderList,
): Promise<FolderList> {
  const ideas = await repositories.ideas.listSummaries({ userId, collection: 'backup' });
  const referencedIds = new Set(ideas.map((idea) => idea.folderId));
  const sentIds = new Set(folders.map((folder) => folder.id));
  const previous = await readFolderList(repositories, userId);
  const retained = previous.folders.filter(({ id }) => referencedIds.has(id) && !sentIds.has(id));

  const merged = parseInput(folderListSchema, { folders: [...folders, ...retained] });
  const json = JSON.stringify(merged);
  if (Buffer.byteLength(json) > MAX_DOCUMENT_BYTES) {
    throw new HttpError(413, `The stored folder list would exceed ${MAX_DOCUMENT_BYTES} bytes.`);
  }
  await repositories.folderLists.save(userId, json);
  return merged;
}

export function createFolderRouter(context: Context): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const { userId } = await requireSession(context, request);
    response.json(await readFolderList(context.database, userId));
  });

  router.put('/', async (request, response) => {
    const { userId } = await requireSession(context, request);
    const folderList = await readJsonBody(folderListSchema, request, response, MAX_DOCUMENT_BYTES);
    response.json(
      await runWithUserLock(context.database, userId, (repositories) =>
        saveFolderList(repositories, userId, folderList),
      ),
    );
  });

  return router;
}
