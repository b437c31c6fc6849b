import { z } from 'zod';

import {
  InvalidPurchaseError,
  type PurchaseVerifiers,
  type VerifiedPurchase,
} from '../../server/subscriptions/PurchaseVerifiers';
import type { StandInPurchase } from './standInProof';

const purchaseSchema = z.object({
  purchaseId: z.string(),
  expiresAt: z.coerce.date(),
  accountId: z.string().optional(),
});

export function createVerifiedPurchase(purchase: StandInPurchase): VerifiedPurchase {
  // Equal times make each report replace the one before it.
  const time = new Date(0);
  const accountId = purchase.accountId ?? null;
  return {
    ...purchase,
    store: 'apple',
    accountId,
    purchasedAt: time,
    reportedAt: time,
    isRevoked: false,
  };
}

async function decodeProof(json: string): Promise<VerifiedPurchase> {
  try {
    return createVerifiedPurchase(purchaseSchema.parse(JSON.parse(json)));
  } catch {
    throw new InvalidPurchaseError();
  }
}

/** Accepts the proofs of `createStandInProof`. */
export const standInVerifiers: PurchaseVerifiers = {
  apple: { verifyTransaction: decodeProof, verifyNotification: decodeProof },
  google: null,
};
