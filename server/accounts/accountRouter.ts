import { Router } from 'express';

import type { AccountResponse } from '../../common/api/account';
import { codeRequestSchema, verifyRequestSchema } from '../../common/api/auth';
import type { Context } from '../Context';
import { readJsonBody } from '../http/parseInput';
import { getClientKey } from '../http/rateLimiters';
import { getSyncStatus } from '../subscriptions/syncStatus';
import { consumeCode, sendCode } from './codes';
import { deleteAccount } from './deleteAccount';
import { getUsage } from './quota';
import { createSession, requireSession } from './sessions';
import { requireUser } from './userLock';

export function createAccountRouter(context: Context): Router {
  const { database, settings } = context;
  const router = Router();

  router.post('/auth/request-code', async (request, response) => {
    const { email } = await readJsonBody(codeRequestSchema, request, response);
    await sendCode(context, { email, purpose: 'signIn' }, getClientKey(request));
    response.sendStatus(204);
  });

  router.post('/auth/verify', async (request, response) => {
    const body = await readJsonBody(verifyRequestSchema, request, response);
    await consumeCode(context, body);
    response.json(await createSession(context, body.email));
  });

  router.post('/auth/sign-out', async (request, response) => {
    const { tokenHash } = await requireSession(context, request);
    await database.sessions.deleteByHash(tokenHash);
    response.sendStatus(204);
  });

  router.get('/account', async (request, response) => {
    const { userId } = await requireSession(context, request);
    const { email, createdAt } = await requireUser(database, userId);
    response.json({
      userId,
      email,
      createdAt: createdAt.toISOString(),
      ...(await getSyncStatus(context, userId)),
      usedBytes: (await getUsage(database, userId)).byteCount,
      quotaBytes: settings.quotaBytes,
    } satisfies AccountResponse);
  });

  router.delete('/account', async (request, response) => {
    const { userId } = await requireSession(context, request);
    await deleteAccount(context, await requireUser(database, userId));
    response.sendStatus(204);
  });

  return router;
}
