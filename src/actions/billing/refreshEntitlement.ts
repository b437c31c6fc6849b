import type { Entitlement } from '@/common/accountSchemas';
import { readCachedEntitlement, writeCachedEntitlement } from '@/src/billing/entitlementCache';
import { createEntitlement, hasPaidForPro } from '@/src/domain/entitlement';
import type { Unsubscribe } from '@/src/services/Unsubscribe';
import type { Runtime } from '@/src/state/runtime';
import { waitForState } from '@/src/state/waitForState';

/** Resolves once the cache has loaded. It never waits for the store. */
export async function waitForEntitlement({ entitlementStore }: Runtime): Promise<Entitlement> {
  await waitForState(entitlementStore, ({ entitlement }) => entitlement !== null);
  return entitlementStore.getState().entitlement!;
}

export function saveEntitlement(runtime: Runtime, entitlement: Entitlement): void {
  runtime.entitlementStore.setState({ entitlement });
  void writeCachedEntitlement(runtime.services.keyValueStore, entitlement);
}

/** Applies the store's purchases. Rejects, and changes nothing, if the store is unreachable. */
export async function refreshEntitlement(runtime: Runtime): Promise<Entitlement> {
  const { entitlementStore, services } = runtime;
  const queryId = entitlementStore.getState().latestQueryId + 1;
  entitlementStore.setState({ latestQueryId: queryId });
  const { proOwned, legacyPaid, subscription, pendingProducts } =
    await services.billing.getEntitlement();
  const previous = await waitForEntitlement(runtime);
  const next = {
    ...previous,
    proOwned,
    legacyPaid: legacyPaid ?? previous.legacyPaid,
    syncActive: subscription !== null,
    syncTrialEnds: subscription?.trialEnds ?? null,
  };
  // Offline, a store answers from a local cache that can be empty. Prices need the network.
  if (hasPaidForPro(previous) && !hasPaidForPro(next)) await services.billing.getPrices();

  if (queryId === entitlementStore.getState().latestQueryId) {
    saveEntitlement(runtime, next);
    entitlementStore.setState({ pendingProducts, syncProof: subscription?.proof ?? null });
  }
  return next;
}

export function refreshEntitlementInBackground(runtime: Runtime): void {
  refreshEntitlement(runtime).catch((error: unknown) => {
    console.warn('Querying the store for purchases failed', error);
  });
}

/** Loads the cache, or starts the trial at the first launch, and listens to the store. */
export function startBilling(runtime: Runtime): Unsubscribe {
  const { billing, keyValueStore } = runtime.services;
  void readCachedEntitlement(keyValueStore).then((cached) =>
    saveEntitlement(runtime, cached ?? createEntitlement(Date.now())),
  );
  return billing.addChangeListener(() => refreshEntitlementInBackground(runtime));
}
