import { compareAsc } from 'date-fns/compareAsc';
import { z } from 'zod';

import type { Database } from '../Dependencies';
import type { PurchaseRecord, PurchaseState, UserRepository } from '../Repositories';
import type { VerifiedPurchase } from './PurchaseVerifiers';

/** A replayed proof cannot undo a refund, and a refund of a past period cannot end this one. */
function isOutdated(report: PurchaseState, stored: PurchaseState): boolean {
  const order =
    compareAsc(report.purchasedAt, stored.purchasedAt) ||
    compareAsc(report.reportedAt, stored.reportedAt);
  return order < 0;
}

async function findFirstUserId(
  users: UserRepository,
  candidates: (string | null | undefined)[],
): Promise<string | null> {
  for (const candidate of candidates) {
    const id = z.uuid().toLowerCase().safeParse(candidate).data;
    if (id && (await users.findById(id))) return id;
  }
  return null;
}

/**
 * Merges a store's report into the purchase's record. The owner is the first account that exists
 * of: the one that the latest payment names, the previous owner, and `claimantId`.
 */
export function recordPurchase(
  database: Database,
  { accountId, ...report }: VerifiedPurchase,
  claimantId: string | null,
): Promise<PurchaseRecord> {
  const lockName = `purchase:${report.store}:${report.purchaseId}`;
  return database.runWithLock(lockName, async ({ users, purchases }) => {
    const stored = await purchases.findByKey(report);
    const record =
      stored && isOutdated(report, stored)
        ? {
            ...stored,
            userId: await findFirstUserId(users, [stored.userId, accountId, claimantId]),
          }
        : {
            ...report,
            userId: await findFirstUserId(users, [accountId, stored?.userId, claimantId]),
          };
    await purchases.save(record);
    return record;
  });
}
