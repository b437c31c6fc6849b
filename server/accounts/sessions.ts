import { hash, randomBytes, randomUUID } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import type { Request } from 'express';

import type { VerifyResponse } from '../../common/api/auth';
import type { Dependencies } from '../Dependencies';
import type { SessionRecord } from '../Repositories';
import { createUnauthorizedError, runWithUserLock } from './userLock';

const SESSION_IDLE_TIMEOUT_DAYS = 365;

/** Creates the account on the first sign-in. */
export async function createSession(
  { database, getNow }: Pick<Dependencies, 'database' | 'getNow'>,
  email: string,
): Promise<VerifyResponse> {
  const user = await database.users.findOrCreate({ id: randomUUID(), email, createdAt: getNow() });
  const token = randomBytes(32).toString('base64url');
  await runWithUserLock(database, user.id, ({ sessions }) =>
    sessions.insert({
      tokenHash: hash('sha256', token),
      userId: user.id,
      expiresAt: addDays(getNow(), SESSION_IDLE_TIMEOUT_DAYS),
    }),
  );
  return { token, userId: user.id };
}

/** Returns the session of the request's bearer token, or throws a 401. */
export async function requireSession(
  { database, getNow }: Dependencies,
  request: Request,
): Promise<SessionRecord> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  const session = token && (await database.sessions.findByHash(hash('sha256', token)));
  if (!session || session.expiresAt <= getNow()) throw createUnauthorizedError();

  // The expiry moves at most once a day, so most requests do not write.
  const expiresAt = addDays(getNow(), SESSION_IDLE_TIMEOUT_DAYS);
  if (addDays(session.expiresAt, 1) < expiresAt) {
    await database.sessions.setExpiry(session.tokenHash, expiresAt);
  }
  return session;
}
