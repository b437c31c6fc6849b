import {
  Environment,
  SignedDataVerifier,
  VerificationException,
} from '@apple/app-store-server-library';
import { z } from 'zod';

import { SYNC_PRODUCT_ID } from '../../common/api/subscription';
import {
  type AppleVerifier,
  InvalidPurchaseError,
  type VerifiedPurchase,
} from './PurchaseVerifiers';

type AppleOptions = {
  /** DER or PEM. */
  rootCertificate: Buffer;
  bundleId: string;
  /** The app's numeric id in App Store Connect. */
  appId: number;
  allowTestPurchases: boolean;
};

/** Dates are milliseconds since the epoch. */
const syncTransactionSchema = z.object({
  productId: z.literal(SYNC_PRODUCT_ID),
  originalTransactionId: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: z.number(),
  signedDate: z.number(),
  expiresDate: z.number(),
  revocationDate: z.number().optional(),
});

/** Returns null for a valid transaction of another product. */
async function decodePurchase(
  verifier: SignedDataVerifier,
  signedTransaction: string,
  signedRenewalInfo?: string,
): Promise<VerifiedPurchase | null> {
  const payload = await verifier.verifyAndDecodeTransaction(signedTransaction);
  const transaction = syncTransactionSchema.safeParse(payload).data;
  if (!transaction) return null;

  let accessEnd = transaction.expiresDate;
  if (signedRenewalInfo !== undefined) {
    const renewal = await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
    if (renewal.originalTransactionId !== transaction.originalTransactionId) {
      throw new InvalidPurchaseError();
    }
    accessEnd = Math.max(accessEnd, renewal.gracePeriodExpiresDate ?? 0);
  }
  return {
    store: 'apple',
    purchaseId: transaction.originalTransactionId,
    accountId: transaction.appAccountToken ?? null,
    purchasedAt: new Date(transaction.purchaseDate),
    reportedAt: new Date(transaction.signedDate),
    expiresAt: new Date(transaction.revocationDate ?? accessEnd),
    isRevoked: transaction.revocationDate !== undefined,
  };
}

/** Verifies offline: the certificate chain must have been valid at the payload's `signedDate`. */
export function createAppleVerifier(options: AppleOptions): AppleVerifier {
  const { rootCertificate, bundleId, appId, allowTestPurchases } = options;
  const enableOnlineChecks = false;
  const environments = [
    Environment.PRODUCTION,
    ...(allowTestPurchases ? [Environment.SANDBOX] : []),
  ];
  const verifiers = environments.map(
    (environment) =>
      new SignedDataVerifier([rootCertificate], enableOnlineChecks, environment, bundleId, appId),
  );

  async function decodeInAnyEnvironment(
    decodePayload: (verifier: SignedDataVerifier) => Promise<VerifiedPurchase | null>,
  ): Promise<VerifiedPurchase | null> {
    for (const verifier of verifiers) {
      try {
        return await decodePayload(verifier);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
      }
    }
    throw new InvalidPurchaseError();
  }

  return {
    async verifyTransaction(signedTransaction, signedRenewalInfo) {
      const purchase = await decodeInAnyEnvironment((verifier) =>
        decodePurchase(verifier, signedTransaction, signedRenewalInfo),
      );
      if (!purchase) throw new InvalidPurchaseError();
      return purchase;
    },
    verifyNotification(signedPayload) {
      return decodeInAnyEnvironment(async (verifier) => {
        const { data } = await verifier.verifyAndDecodeNotification(signedPayload);
        if (!data?.signedTransactionInfo) return null;
        return decodePurchase(verifier, data.signedTransactionInfo, data.signedRenewalInfo);
      });
    },
  };
}
