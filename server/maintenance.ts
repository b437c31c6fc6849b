import { setTimeout } from 'node:timers/promises';

import { subDays } from 'date-fns/subDays';

import { getUserLockName } from './accounts/userLock';
import type { Dependencies } from './Dependencies';

const INTERVAL_MS = 6 * 3_600_000;

/** Longer than any subscription period, after which a refunded proof has expired by itself. */
const UNOWNED_PURCHASE_RETENTION_DAYS = 400;

/** Removes expired uploads, and the files that a stopped process left without a record. */
async function removeUnreferencedMedia(
  { database, mediaStore, logger, getNow }: Dependencies,
  userId: string,
): Promise<void> {
  // A file and its record are created under the lock, so the files are listed before it is taken.
  const fileIds = await mediaStore.listFileIds(userId);
  const recordIds = await database.runWithLock(
    getUserLockName(userId),
    async ({ users, media }) => {
      if (!(await users.findById(userId))) return null;
      await media.deleteUnreferenced(userId, getNow());
      return new Set(await media.listIds(userId));
    },
  );

  // Deleting such a directory would erase all media after one start with a wrong DATABASE_URL.
  if (recordIds === null) return logger.warn({ userId }, 'media directory has no user');
  const orphanIds = fileIds.filter((id) => !recordIds.has(id));
  await mediaStore.deleteFiles(userId, orphanIds);
}

/** Safe to run on several replicas at once, and beside requests. */
export async function runMaintenance(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<void> {
  const { database, mediaStore, logger, getNow } = dependencies;
  await database.codes.deleteExpired(getNow());
  await database.sessions.deleteExpired(getNow());
  await database.purchases.deleteUnowned(subDays(getNow(), UNOWNED_PURCHASE_RETENTION_DAYS));
  for (const userId of await mediaStore.listUserIds()) {
    if (signal?.aborted) return;
    await removeUnreferencedMedia(dependencies, userId).catch((error: unknown) =>
      logger.error({ err: error, userId }, 'media maintenance failed'),
    );
  }
}

/** Runs maintenance now and then at each interval. Resolves once `signal` has stopped it. */
export async function runMaintenanceLoop(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    await runMaintenance(dependencies, signal).catch((error: unknown) =>
      dependencies.logger.error({ err: error }, 'maintenance failed'),
    );
    // The timer rejects when `signal` is aborted.
    await Promise.allSettled([setTimeout(INTERVAL_MS, undefined, { signal })]);
  }
}
