import { act, screen } from 'expo-router/testing-library';

import { AccountFile } from '@/src/sync/accountFile';

import type { FakeServices } from '../fakes/createFakeServices';
import { createOnlineInput } from '../utilities/onlineInput';
import { pressButton, renderApp, restartApp } from '../utilities/renderApp';
import { storeIdea } from '../utilities/storedIdeas';
import { EMAIL, setUpTestServer } from '../utilities/testServer';

const api = setUpTestServer();
const { pressAndWait, requestCode, enterCode } = createOnlineInput(api);

const EXPIRES_AT = '2100-01-01T00:00:00.000Z';
const SUBSCRIPTION = { purchaseId: 'purchase-1', expiresAt: EXPIRES_AT, isTrial: false };

/** The account as the server last reported it. */
const readAccount = ({ fileSystem }: FakeServices) =>
  new AccountFile(fileSystem).readState().account!;

async function openPaywall(services: FakeServices) {
  await renderApp(services, '/paywall');
  await api.waitUntilIdle();
  return services;
}

async function signIn() {
  await requestCode();
  await enterCode();
}

async function subscribeWhileServerIsOffline() {
  const services = await openPaywall(await api.createSignedInPhone());
  api.server.switches.isOffline = true;
  await pressAndWait('Try 7 days free');
  api.server.switches.isOffline = false;
  return services;
}

describe('a guest', () => {
  it('signs in first, and then subscribes with the userId', async () => {
    const services = await openPaywall(api.createPhone());
    const startSyncTrial = jest.spyOn(services.billing, 'startSyncTrial');
    await pressButton('Try 7 days free');
    await signIn();
    expect(startSyncTrial.mock.calls).toEqual([[readAccount(services).userId]]);
  });

  it('returns to the offer after leaving the sign-in', async () => {
    await openPaywall(api.createPhone());
    await pressButton('Try 7 days free');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Try 7 days free' })).toBeEnabled();
  });

  it('is not charged if the account already has Cloud Sync', async () => {
    await api.server.setSyncActive(EMAIL, true);
    const { billing } = await openPaywall(api.createPhone());
    await pressButton('Try 7 days free');
    await signIn();
    expect(await billing.getEntitlement()).toMatchObject({ subscription: null });
  });
});

describe('a subscriber', () => {
  it('has the ideas uploaded after the purchase', async () => {
    const services = await api.createSignedInPhone();
    const { id } = storeIdea(services);
    await openPaywall(services);
    await pressButton('Try 7 days free');
    await api.advanceTime(10);
    expect(await api.readDocuments(readAccount(services).userId, 'sync')).toMatchObject([
      { idea: { id } },
    ]);
  });

  it("can open the store's subscription settings", async () => {
    const { billing } = await openPaywall(await api.createSyncingPhone());
    const openSettings = jest.spyOn(billing, 'openSubscriptionSettings').mockResolvedValue();
    await pressButton('Manage subscription');
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('sees why the server has not accepted the purchase', async () => {
    await subscribeWhileServerIsOffline();
    expect(screen.getByText(/^The server can't be reached/)).toBeOnTheScreen();
  });

  it('sees that the purchase belongs to another account', async () => {
    const accountId = readAccount(await api.createSignedInPhone('leo@sixteens.test')).userId;
    const services = await api.createSignedInPhone();
    await services.billing.setPurchases({ subscription: { ...SUBSCRIPTION, accountId } });
    await openPaywall(services);
    expect(screen.getByText(/another .*account/)).toBeOnTheScreen();
  });
});

describe('the proof reaches the server', () => {
  it('on a retry after a failure', async () => {
    await subscribeWhileServerIsOffline();
    await pressAndWait('Activate Cloud Sync');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('at the next launch after a failure', async () => {
    const services = await restartApp(await subscribeWhileServerIsOffline());
    await api.waitUntilIdle();
    expect(readAccount(services).syncActive).toBe(true);
  });

  it('after a renewal', async () => {
    const services = await openPaywall(await api.createSignedInPhone());
    await pressAndWait('Try 7 days free');
    await act(() => services.billing.setSubscriptionExpiry(new Date(EXPIRES_AT)));
    await api.waitUntilIdle();
    expect(readAccount(services).syncExpiresAt).toBe(EXPIRES_AT);
  });

  it('after a restore', async () => {
    const { billing } = await openPaywall(await api.createSignedInPhone());
    billing.restorablePurchases = { subscription: SUBSCRIPTION };
    await pressAndWait('Restore purchases');
    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  it('after a sign-in, without turning uploads on', async () => {
    const services = api.createPhone();
    await services.billing.setPurchases({ subscription: SUBSCRIPTION });
    await openPaywall(services);
    await pressButton('Sign in to sync');
    await signIn();
    expect(screen.getByRole('button', { name: 'Sync this phone' })).toBeOnTheScreen();
  });
});

it('leads with what Cloud Sync does when it is opened for that', async () => {
  await renderApp(api.createPhone(), '/paywall?reason=sync');
  await api.waitUntilIdle();

  expect(screen.getByRole('header', { name: 'Backed up as you work' })).toBeOnTheScreen();
});
