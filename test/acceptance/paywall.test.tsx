import { act, fireEvent, screen } from 'expo-router/testing-library';

import { seedInstallAge } from '@/dev/billing/seedInstallAge';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFreeTierServices } from '../utilities/freeTier';
import { advanceTimers, pressButton, renderApp, restartApp } from '../utilities/renderApp';

const BUY_LABEL = 'Get Pro · $14.99';
const getButton = (name: string | RegExp) => screen.getByRole('button', { name });

async function openPaywall(configureStore = (_billing: FakeServices['billing']): unknown => null) {
  const services = await createFreeTierServices();
  await configureStore(services.billing);
  return renderApp(services, '/paywall');
}

async function launchOnDay6(url: string) {
  const services = createFakeServices();
  await seedInstallAge(services.keyValueStore, 5.5);
  return renderApp(services, url);
}

async function makePendingPurchase() {
  const services = await openPaywall((billing) => (billing.purchaseOutcome = 'pending'));
  await pressButton(BUY_LABEL);
  return services;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));

describe('tier', () => {
  it.each([
    ['/paywall', /^Your Pro trial has 2 days left/],
    ['/', 'Trial · 2 days left'],
    ['/settings', '2 days left'],
  ])('%s shows the days left in the trial', async (url, expectedText) => {
    await launchOnDay6(url);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['/paywall', /^Your Pro trial has ended/],
    ['/', 'Trial ended · 1 free idea left'],
    ['/settings', 'Trial ended'],
  ])('%s shows that the trial has ended', async (url, expectedText) => {
    await renderApp(await createFreeTierServices(2), url);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['proOwned', /^Thanks for backing Sixteens/],
    ['legacyPaid', /^You bought Sixteens when it was a paid app/],
  ])('with %s replaces the offer of Pro', async (field, expectedText) => {
    await openPaywall((billing) => billing.setPurchases({ [field]: true }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/^Get Pro/)).toBeNull();
  });

  it('is not shown in the feed of an owner', async () => {
    await openPaywall((billing) => billing.setPurchases({ proOwned: true }));
    await pressButton('Close');
    expect(screen.queryByText('See Pro')).toBeNull();
  });
});

describe('prices', () => {
  it('show a spinner while they load', async () => {
    await openPaywall((billing) => (billing.delayMs = 5000));
    expect(screen.getAllByRole('button', { name: 'Loading price', busy: true })).toHaveLength(2);
  });

  it('are replaced by a message if the store is unreachable', async () => {
    await openPaywall((billing) => (billing.isReachable = false));
    expect(screen.getByText(/^Can't reach/)).toBeOnTheScreen();
    expect(getButton('Get Pro')).toBeDisabled();
  });

  it('load on a retry', async () => {
    const services = await openPaywall((billing) => (billing.isReachable = false));
    services.billing.isReachable = true;
    await pressButton('Retry');
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('buying Pro', () => {
  it('shows a spinner while the store responds', async () => {
    const { billing } = await openPaywall();
    billing.delayMs = 5000;
    await pressButton(BUY_LABEL);
    expect(getButton(BUY_LABEL)).toBeBusy();
  });

  it('starts one purchase on a double tap', async () => {
    const { billing } = await openPaywall();
    const buyPro = jest.spyOn(billing, 'buyPro');
    fireEvent.press(getButton(BUY_LABEL));
    fireEvent.press(getButton(BUY_LABEL));
    await advanceTimers();
    expect(buyPro).toHaveBeenCalledTimes(1);
  });

  it('unlocks Pro', async () => {
    await openPaywall();
    await pressButton(BUY_LABEL);
    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
  });

  it.each([
    [{ purchaseOutcome: 'refused' }, "The purchase didn't go through"],
    [{ isReachable: false }, /^Can't reach/],
  ])('explains the failure with %j, and keeps the offer', async (storeState, expectedText) => {
    const { billing } = await openPaywall();
    Object.assign(billing, storeState);
    await pressButton(BUY_LABEL);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });

  it('keeps the offer without a message after a cancellation', async () => {
    await openPaywall((billing) => (billing.purchaseOutcome = 'cancelled'));
    await pressButton(BUY_LABEL);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(getButton(BUY_LABEL)).toBeEnabled();
  });
});

describe('a pending purchase', () => {
  it('cannot be made twice', async () => {
    await makePendingPurchase();
    expect(getButton('Waiting for payment')).toBeDisabled();
  });

  it('is still shown after a restart', async () => {
    await restartApp(await makePendingPurchase(), '/paywall');
    expect(screen.getByText('Purchase pending')).toBeOnTheScreen();
  });

  it('becomes Pro once it is approved', async () => {
    const { billing } = await makePendingPurchase();
    await act(() => billing.approvePendingPurchase());
    await advanceTimers();
    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
    expect(screen.queryByText('Purchase pending')).toBeNull();
  });
});

describe('restoring', () => {
  it.each([
    [{ proOwned: true }, 'Purchases restored'],
    [{ legacyPaid: true }, 'Purchases restored'],
    [{}, 'Nothing to restore'],
  ])('%j shows "%s"', async (purchases, expectedText) => {
    await openPaywall((billing) => (billing.restorablePurchases = purchases));
    await pressButton('Restore purchases');
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports an unreachable store', async () => {
    const { billing } = await openPaywall();
    billing.isReachable = false;
    await pressButton('Restore purchases');
    expect(screen.getByText(/^Can't reach/)).toBeOnTheScreen();
  });
});

it.each(['Terms', 'Privacy'])('links to %s', async (name) => {
  await openPaywall();
  await pressButton(name);
  expect(screen.getByRole('header', { name })).toBeOnTheScreen();
});
