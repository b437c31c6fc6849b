import { z } from 'zod';

import { dateTimeSchema } from '../fieldSchemas';

/** The Cloud Sync subscription's product id in both stores. */
export const SYNC_PRODUCT_ID = 'cloud_sync_monthly';

/**
 * Body of `PUT /subscription`. Make the purchase with the account's `userId` as StoreKit's
 * `appAccountToken` or Play Billing's `obfuscatedAccountId`, which binds it to that account.
 */
export const purchaseProofSchema = z.discriminatedUnion('store', [
  z.object({
    store: z.literal('apple'),
    /** `jwsRepresentation` of the subscription's latest transaction. */
    signedTransaction: z.string().min(1),
    /** `jwsRepresentation` of its renewal info, which carries the billing grace period. */
    signedRenewalInfo: z.string().min(1).optional(),
  }),
  z.object({
    store: z.literal('google'),
    purchaseToken: z.string().regex(/^[\w-][\w.-]{0,1023}$/),
  }),
]);
export type PurchaseProof = z.infer<typeof purchaseProofSchema>;
export type Store = PurchaseProof['store'];

/** Response of `PUT /subscription`. */
export const syncStatusSchema = z.object({
  syncActive: z.boolean(),
  /** End of the current or last period. Null if the account has never subscribed. */
  syncExpiresAt: dateTimeSchema.nullable(),
});
export type SyncStatus = z.infer<typeof syncStatusSchema>;

/** Body of `POST /subscription/apple-notifications`, which the App Store sends. */
export const appleNotificationSchema = z.object({ signedPayload: z.string().min(1) });
