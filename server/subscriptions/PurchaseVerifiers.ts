import { HttpError } from '../http/HttpError';
import type { PurchaseState } from '../Repositories';

export type VerifiedPurchase = PurchaseState & {
  /** The `userId` that the app attached to the purchase. */
  accountId: string | null;
};

export interface AppleVerifier {
  verifyTransaction(
    signedTransaction: string,
    signedRenewalInfo?: string,
  ): Promise<VerifiedPurchase>;
  /** Returns null for a notification that is not about a Cloud Sync transaction. */
  verifyNotification(signedPayload: string): Promise<VerifiedPurchase | null>;
}

export interface GoogleVerifier {
  verifyToken(purchaseToken: string): Promise<VerifiedPurchase>;
}

/**
 * A verifier reports the store's facts, also for an expired purchase, and rejects with an
 * `HttpError` when there are none. Null turns that store off.
 */
export type PurchaseVerifiers = { apple: AppleVerifier | null; google: GoogleVerifier | null };

export class InvalidPurchaseError extends HttpError {
  constructor() {
    super(422, "This purchase couldn't be verified.");
  }
}
