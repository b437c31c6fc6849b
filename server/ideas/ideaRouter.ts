import { type Request, Router } from 'express';
import { z } from 'zod';

import {
  type Collection,
  ideaDeletionQuerySchema,
  ideaPageQuerySchema,
  type IdeaVersion,
  MAX_DOCUMENT_BYTES,
  remoteIdeaSchema,
  type VersionList,
} from '../../common/api/ideas';
import { requireSession } from '../accounts/sessions';
import type { Context } from '../Context';
import { HttpError } from '../http/HttpError';
import { parseInput, readJsonBody } from '../http/parseInput';
import type { CollectionKey, IdeaKey } from '../Repositories';
import { requireActiveSync } from '../subscriptions/syncStatus';
import { readIdeaPage } from './readIdeaPage';
import { deleteIdea, saveIdea } from './writeIdeas';

const parametersSchema = z.object({ id: z.uuid().toLowerCase() });

export function createIdeaRouter(context: Context, collection: Collection): Router {
  const { ideas } = context.database;
  const router = Router();

  async function authorizeCollection(request: Request): Promise<CollectionKey> {
    const { userId } = await requireSession(context, request);
    if (collection === 'sync') await requireActiveSync(context, userId);
    return { userId, collection };
  }

  async function authorizeIdea(request: Request): Promise<IdeaKey> {
    const collectionKey = await authorizeCollection(request);
    return { ...collectionKey, ...parseInput(parametersSchema, request.params) };
  }

  router.get('/', async (request, response) => {
    const key = await authorizeCollection(request);
    response.json(await readIdeaPage(ideas, key, parseInput(ideaPageQuerySchema, request.query)));
  });

  router.get('/versions', async (request, response) => {
    const summaries = await ideas.listSummaries(await authorizeCollection(request));
    const versions = summaries.map(({ id, updatedAt }) => ({ id, updatedAt }));
    response.json({ versions } satisfies VersionList);
  });

  router.get('/:id', async (request, response) => {
    const record = await ideas.findByKey(await authorizeIdea(request));
    if (!record) throw new HttpError(404, "This idea isn't in the cloud.");
    response.type('json').send(record.json);
  });

  router.put('/:id', async (request, response) => {
    const key = await authorizeIdea(request);
    const document = await readJsonBody(remoteIdeaSchema, request, response, MAX_DOCUMENT_BYTES);
    const { id, updatedAt } = document.idea;
    if (id.toLowerCase() !== key.id) {
      throw new HttpError(400, `idea.id (${id}) must equal the id in the path (${key.id}).`);
    }
    await saveIdea(context, key, document);
    response.json({ id: key.id, updatedAt } satisfies IdeaVersion);
  });

  router.delete('/:id', async (request, response) => {
    const key = await authorizeIdea(request);
    await deleteIdea(context, key, parseInput(ideaDeletionQuerySchema, request.query));
    response.sendStatus(204);
  });

  return router;
}
