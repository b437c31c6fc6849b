import { JWT, type JWTOptions } from 'google-auth-library';
import { z } from 'zod';

import { SYNC_PRODUCT_ID } from '../../common/api/subscription';
import { HttpError } from '../http/HttpError';
import { InvalidPurchaseError, type GoogleVerifier } from './PurchaseVerifiers';

const API_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3';
const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const TIMEOUT_MS = 10_000;

/** A malformed token or one of another app, an unknown token, and a token that is too old. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription runs until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The fields in use of the `SubscriptionPurchaseV2` resource. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  /** Absent while the first payment is pending. */
  startTime: z.coerce.date().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.coerce.date().optional() })),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  testPurchase: z.object({}).nullish(),
});
type Subscription = z.infer<typeof subscriptionSchema>;

type GoogleOptions = {
  packageName: string;
  serviceAccount: { client_email: string; private_key: string };
  allowTestPurchases: boolean;
};

export function createGoogleVerifier(
  { packageName, serviceAccount, allowTestPurchases }: GoogleOptions,
  getNow: () => Date,
  transporterOptions: JWTOptions['transporterOptions'] = {},
): GoogleVerifier {
  const client = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: API_SCOPE,
    transporterOptions: { timeout: TIMEOUT_MS, ...transporterOptions },
  });
  const tokensUrl = `${API_URL}/applications/${packageName}/purchases/subscriptionsv2/tokens`;

  async function fetchSubscription(purchaseToken: string): Promise<Subscription | null> {
    const { status, data } = await client.request({
      url: `${tokensUrl}/${encodeURIComponent(purchaseToken)}`,
      validateStatus: (code) => code === 200 || INVALID_TOKEN_STATUSES.includes(code),
    });
    return status === 200 ? subscriptionSchema.parse(data) : null;
  }

  return {
    async verifyToken(purchaseToken) {
      const reportedAt = getNow();
      const subscription = await fetchSubscription(purchaseToken).catch((cause: unknown) => {
        throw new HttpError(502, "Google Play can't be reached. Try again later.", { cause });
      });
      const item = subscription?.lineItems.find(({ productId }) => productId === SYNC_PRODUCT_ID);
      if (!subscription?.startTime || !item?.expiryTime) throw new InvalidPurchaseError();
      if (subscription.testPurchase && !allowTestPurchases) throw new InvalidPurchaseError();

      const isEntitled = ENTITLED_STATES.includes(subscription.subscriptionState);
      return {
        store: 'google',
        purchaseId: purchaseToken,
        accountId: subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
        purchasedAt: subscription.startTime,
        reportedAt,
        expiresAt: isEntitled || item.expiryTime < reportedAt ? item.expiryTime : reportedAt,
        isRevoked: false,
      };
    },
  };
}
