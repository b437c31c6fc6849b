import type { Database } from '../Dependencies';
import { HttpError } from '../http/HttpError';
import type { Repositories, UserRecord } from '../Repositories';

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'Sign in to continue.', { headers: { 'WWW-Authenticate': 'Bearer' } });
}

export function getUserLockName(userId: string): string {
  return `user:${userId}`;
}

/** Throws a 401 if the account was deleted after the request was authenticated. */
export async function requireUser({ users }: Repositories, userId: string): Promise<UserRecord> {
  const user = await users.findById(userId);
  if (!user) throw createUnauthorizedError();
  return user;
}

/**
 * Every change to a user's data runs here, one at a time across all replicas, so `work` can check
 * a rule and then write. The lock is never held during a transfer or a call to another service.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  work: (repositories: Repositories) => Promise<Result>,
): Promise<Result> {
  return database.runWithLock(getUserLockName(userId), async (repositories) => {
    await requireUser(repositories, userId);
    return work(repositories);
  });
}
