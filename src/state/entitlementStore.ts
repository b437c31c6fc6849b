import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Entitlement } from '@/common/accountSchemas';
import type { PurchaseProof } from '@/common/api/subscription';
import type { ProFeature } from '@/src/domain/entitlement';
import type { Product } from '@/src/services/Billing';

/** An action that is suspended until the Paywall closes. */
type PaywallRequest = { feature: ProFeature; resumeAction: () => void };

/** `key` identifies the account and the proof that were sent to the server. */
export type ProofSubmission =
  | { key: string; status: 'sending' | 'accepted' }
  | { key: string; status: 'failed'; message: string };

export type EntitlementState = {
  /** Null until the cache has loaded. */
  entitlement: Entitlement | null;
  pendingProducts: readonly Product[];
  /** The store's proof of an active Cloud Sync subscription. It is not cached. */
  syncProof: PurchaseProof | null;
  proofSubmission: ProofSubmission | null;
  /** Identifies the latest query to the store. The response to an earlier one is discarded. */
  latestQueryId: number;
  paywallRequest: PaywallRequest | null;
};

export function createEntitlementStore(): StoreApi<EntitlementState> {
  return createStore<EntitlementState>(() => ({
    entitlement: null,
    pendingProducts: [],
    syncProof: null,
    proofSubmission: null,
    latestQueryId: 0,
    paywallRequest: null,
  }));
}
