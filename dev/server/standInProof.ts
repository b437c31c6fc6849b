import type { PurchaseProof } from '../../common/api/subscription';

// The billing stand-in bundles this file, so it imports nothing from Node.

export type StandInPurchase = {
  /** Constant across renewals. The first account that sends it owns it, unless `accountId` is set. */
  purchaseId: string;
  /** A later proof with a past time ends the subscription. */
  expiresAt: Date;
  accountId?: string;
};

/** Returns an unsigned proof, which only the stand-in verifier accepts. */
export function createStandInProof(purchase: StandInPurchase): PurchaseProof {
  return { store: 'apple', signedTransaction: JSON.stringify(purchase) };
}
