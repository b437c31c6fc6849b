import type { PurchaseProof } from '@/common/api/subscription';

import type { Unsubscribe } from './Unsubscribe';

export type Product = 'pro' | 'sync';

/** What the user's store account owns. A refunded or expired purchase is not included. */
export type StoreEntitlement = {
  proOwned: boolean;
  /** Null if the store cannot determine it at present. */
  legacyPaid: boolean | null;
  /** `trialEnds` is null outside the trial, and on Google Play, which does not report it. */
  subscription: { proof: PurchaseProof; trialEnds: string | null } | null;
  /** Purchases that await a payment or an approval. They grant nothing yet. */
  pendingProducts: readonly Product[];
};

/** The prices are formatted by the store, in the currency of the user's store account. */
export type Prices = {
  pro: string;
  syncMonthly: string;
  /** False if this store account has already used the trial. */
  hasSyncTrial: boolean;
};

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused';

/** Each call rejects if the store is unreachable. */
export interface Billing {
  getEntitlement(): Promise<StoreEntitlement>;
  getPrices(): Promise<Prices>;
  buyPro(): Promise<PurchaseOutcome>;
  /** Subscribes the account `userId` to Cloud Sync, with the trial if the store offers it. */
  startSyncTrial(userId: string): Promise<PurchaseOutcome>;
  /** Updates what `getEntitlement` reports. The store may ask the user to sign in. */
  restore(): Promise<'completed' | 'cancelled'>;
  /** Opens the store's page where the user cancels or changes the subscription. */
  openSubscriptionSettings(): Promise<void>;
  /** Reports a change outside a purchase call, such as an approval, a renewal or a refund. */
  addChangeListener(listener: () => void): Unsubscribe;
}
