import type { Context } from '../Context';
import type { UserRecord } from '../Repositories';
import { runWithUserLock } from './userLock';

/** Commits only once the files are gone, so the user can repeat a deletion that failed. */
export async function deleteAccount(
  { database, mediaStore, rateLimiters }: Context,
  user: UserRecord,
): Promise<void> {
  await runWithUserLock(database, user.id, async ({ users, codes, purchases }) => {
    const ownedPurchases = await purchases.listByUser(user.id);
    await users.deleteById(user.id);
    await codes.deleteByEmail(user.email);
    for (const purchase of ownedPurchases) {
      // A revocation stays without an owner, or a new account could use the refunded proof.
      if (!purchase.isRevoked) await purchases.deleteByKey(purchase);
    }
    await mediaStore.deleteUserDirectory(user.id);
  });
  await rateLimiters.hourlyCodesPerEmail.deleteCount(user.email);
  await rateLimiters.dailyCodesPerEmail.deleteCount(user.email);
}
