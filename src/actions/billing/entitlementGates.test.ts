import { startApp } from '@/src/actions/appLifecycle';
import { createRuntime } from '@/src/state/runtime';
import { createFakeServices, type FakeServices } from '@/test/fakes/createFakeServices';
import { createFreeTierServices } from '@/test/utilities/freeTier';
import { launchRuntime } from '@/test/utilities/launchRuntime';
import { storeIdea } from '@/test/utilities/storedIdeas';

import { canAddIdeas, requirePro } from './entitlementGates';

/** Calls the gate before the cache or the library has loaded. */
async function checkLimitAtColdStart(services: FakeServices) {
  const runtime = createRuntime(services);
  startApp(runtime);
  const result = canAddIdeas(runtime);
  await jest.advanceTimersByTimeAsync(100);
  return result;
}

beforeEach(() => jest.useFakeTimers());

describe('canAddIdeas at a cold start', () => {
  it.each([
    [2, true],
    [3, false],
  ])('with %d ideas on the free tier is %s', async (ideaCount, expected) => {
    expect(await checkLimitAtColdStart(await createFreeTierServices(ideaCount))).toBe(expected);
  });

  it('uses a cached purchase without waiting for the store', async () => {
    const firstServices = await createFreeTierServices(3);
    await firstServices.billing.setPurchases({ proOwned: true });
    await launchRuntime(firstServices);
    const services = createFakeServices(firstServices);
    services.billing.delayMs = 60_000;
    expect(await checkLimitAtColdStart(services)).toBe(true);
  });

  it('does not count deleted ideas', async () => {
    const services = await createFreeTierServices(2);
    storeIdea(services, { deletedAt: new Date().toISOString() });
    expect(await checkLimitAtColdStart(services)).toBe(true);
  });

  it('counts ideas beyond the first page of the library', async () => {
    const services = await createFreeTierServices(3);
    jest.advanceTimersByTime(1000);
    const deletedAt = new Date().toISOString();
    for (let index = 0; index < 12; index++) storeIdea(services, { deletedAt });
    expect(await checkLimitAtColdStart(services)).toBe(false);
  });
});

it('requirePro resolves to false when a later request replaces it', async () => {
  const { runtime } = await launchRuntime(await createFreeTierServices());
  const firstResult = requirePro(runtime, 'wav');
  void requirePro(runtime, 'stems');
  expect(await firstResult).toBe(false);
});
