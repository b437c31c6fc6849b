import type { FakePurchases } from '@/dev/billing/FakeBilling';
import { createFakeServices } from '@/test/fakes/createFakeServices';
import { launchRuntime } from '@/test/utilities/launchRuntime';

import { buyPro } from './purchases';
import { refreshEntitlementInBackground, waitForEntitlement } from './refreshEntitlement';

const NO_PURCHASES = {
  proOwned: false,
  legacyPaid: false,
  subscription: null,
  pendingProducts: [],
};

/** Launches once, so that `purchases` are cached. Returns the services of the next launch. */
async function cachePurchases(purchases: FakePurchases) {
  const services = createFakeServices();
  await services.billing.setPurchases(purchases);
  await launchRuntime(services);
  return createFakeServices(services);
}

async function readEntitlementAfterLaunch(services = createFakeServices()) {
  const { runtime } = await launchRuntime(services);
  return waitForEntitlement(runtime);
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

it('starts a 7-day trial at the first launch', async () => {
  const { proTrialEnds } = await readEntitlementAfterLaunch();
  expect(Date.parse(proTrialEnds) - Date.now()).toBe(7 * 86_400_000);
});

it('grants a purchase that completed while the app was closed', async () => {
  const services = await cachePurchases({});
  await services.billing.setPurchases({ proOwned: true });
  expect(await readEntitlementAfterLaunch(services)).toMatchObject({ proOwned: true });
});

it('recovers the purchases after the cache is corrupted', async () => {
  const services = await cachePurchases({ proOwned: true });
  await services.keyValueStore.setItem('entitlement', '{"installAt":');
  expect(await readEntitlementAfterLaunch(services)).toMatchObject({ proOwned: true });
});

it('revokes Pro when the store reports a refund', async () => {
  const { runtime, services } = await launchRuntime(await cachePurchases({ proOwned: true }));
  await services.billing.setPurchases({ proOwned: false });
  await jest.advanceTimersByTimeAsync(0);
  expect(await waitForEntitlement(runtime)).toMatchObject({ proOwned: false });
});

it('keeps Pro while the store is unreachable', async () => {
  const services = await cachePurchases({ proOwned: true });
  services.billing.isReachable = false;
  expect(await readEntitlementAfterLaunch(services)).toMatchObject({ proOwned: true });
});

it('keeps Pro when an offline store reports no purchases', async () => {
  const services = await cachePurchases({ proOwned: true });
  services.billing.isReachable = false;
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(NO_PURCHASES);
  expect(await readEntitlementAfterLaunch(services)).toMatchObject({ proOwned: true });
});

it('keeps legacyPaid when the store cannot determine it', async () => {
  const services = await cachePurchases({ legacyPaid: true });
  const response = { ...NO_PURCHASES, legacyPaid: null };
  jest.spyOn(services.billing, 'getEntitlement').mockResolvedValue(response);
  expect(await readEntitlementAfterLaunch(services)).toMatchObject({ legacyPaid: true });
});

it('grants a purchase although the next query fails', async () => {
  const { runtime, services } = await launchRuntime();
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('timeout'));
  await buyPro(runtime);
  expect(await waitForEntitlement(runtime)).toMatchObject({ proOwned: true });
});

it('discards a response to a query that preceded the purchase', async () => {
  const { runtime, services } = await launchRuntime();
  services.billing.delayMs = 5000;
  refreshEntitlementInBackground(runtime);
  await jest.advanceTimersByTimeAsync(0);
  services.billing.delayMs = 0;

  await buyPro(runtime);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await waitForEntitlement(runtime)).toMatchObject({ proOwned: true });
});
