import { setSyncEnabled } from '@/src/actions/cloud/syncStates';
import { reportError } from '@/src/actions/notices';
import { hasPaidForPro } from '@/src/domain/entitlement';
import type { Prices, PurchaseOutcome } from '@/src/services/Billing';
import type { Runtime } from '@/src/state/runtime';

import {
  refreshEntitlement,
  refreshEntitlementInBackground,
  saveEntitlement,
  waitForEntitlement,
} from './refreshEntitlement';

export type StoreOutcome =
  PurchaseOutcome | 'proRestored' | 'syncRestored' | 'nothingToRestore' | 'unreachable';

async function callStore<Result>(call: () => Promise<Result>): Promise<Result | 'unreachable'> {
  try {
    return await call();
  } catch (error) {
    console.warn('A call to the store failed', error);
    return 'unreachable';
  }
}

export function loadPrices(runtime: Runtime): Promise<Prices | 'unreachable'> {
  return callStore(() => runtime.services.billing.getPrices());
}

export async function buyPro(runtime: Runtime): Promise<StoreOutcome> {
  const outcome = await callStore(() => runtime.services.billing.buyPro());
  // The grant must not depend on the next query, which can fail.
  if (outcome === 'purchased') {
    saveEntitlement(runtime, { ...(await waitForEntitlement(runtime)), proOwned: true });
  }
  if (outcome === 'purchased' || outcome === 'pending') refreshEntitlementInBackground(runtime);
  return outcome;
}

/** The query that follows the purchase yields the proof, which `submitSyncProof` then sends. */
export async function subscribeToSync(runtime: Runtime, userId: string): Promise<StoreOutcome> {
  const outcome = await callStore(() => runtime.services.billing.startSyncTrial(userId));
  if (outcome === 'purchased') {
    saveEntitlement(runtime, { ...(await waitForEntitlement(runtime)), syncActive: true });
  }
  if (outcome === 'purchased' || outcome === 'pending') {
    refreshEntitlementInBackground(runtime);
    setSyncEnabled(runtime, true);
  }
  return outcome;
}

export function restorePurchases(runtime: Runtime): Promise<StoreOutcome> {
  return callStore(async () => {
    if ((await runtime.services.billing.restore()) === 'cancelled') return 'cancelled';
    const entitlement = await refreshEntitlement(runtime);
    if (hasPaidForPro(entitlement)) return 'proRestored';
    return entitlement.syncActive ? 'syncRestored' : 'nothingToRestore';
  });
}

export function openSubscriptionSettings(runtime: Runtime): void {
  runtime.services.billing.openSubscriptionSettings().catch((error: unknown) => {
    reportError(runtime, "Your subscriptions couldn't be opened. Try the store's own app.", error);
  });
}
