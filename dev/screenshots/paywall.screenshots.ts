import type { Page } from '@playwright/test';

import type { FakeBilling } from '@/dev/billing/FakeBilling';
import { signIn } from '@/test/e2e/support/signIn';

import { test } from './support/fixtures';

/** Longer than a test, so the call is still running at the capture. */
const STALL_MS = 600_000;

function configureStore(page: Page, fields: Partial<FakeBilling>) {
  return page.evaluate((values) => void Object.assign(window.preview.billing, values), fields);
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).tap();
}

test('in trial, owned and former buyer', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/paywall');
  await page.getByText('Get Pro · $14.99').waitFor();
  await captureState('in-trial');

  await tapButton(page, /^Get Pro/);
  await page.getByText('Pro is yours').waitFor();
  await captureState('owned');

  await page.evaluate(() =>
    window.preview.billing.setPurchases({ proOwned: false, legacyPaid: true }),
  );
  await page.getByText('when it was a paid app').waitFor();
  await captureState('former-buyer');
});

test('idea limit, refused and pending', async ({ page, openScenario, captureState }) => {
  await openScenario('trial-expired');
  await page.getByText('no free ideas left').waitFor();
  await captureState('feed-at-limit');

  await tapButton(page, 'New idea');
  await page.getByText('Get Pro · $14.99').waitFor();
  await captureState('expired');

  await configureStore(page, { purchaseOutcome: 'refused' });
  await tapButton(page, /^Get Pro/);
  await page.getByText("The purchase didn't go through").waitFor();
  await captureState('refused');

  await configureStore(page, { purchaseOutcome: 'pending' });
  await tapButton(page, /^Get Pro/);
  await page.getByText('Waiting for payment').waitFor();
  await captureState('pending');
});

test('store unreachable and prices loading', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install');
  await configureStore(page, { isReachable: false });
  await tapButton(page, /See Pro$/);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureState('store-unreachable');

  await configureStore(page, { delayMs: STALL_MS });
  await tapButton(page, 'Retry');
  await captureState('prices-loading');
});

test('buying', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/paywall');
  await page.getByText('Get Pro · $14.99').waitFor();
  await configureStore(page, { delayMs: STALL_MS });
  await tapButton(page, /^Get Pro/);
  await captureState('buying');
});

test('nothing to restore and restored', async ({ page, openScenario, captureState }) => {
  await openScenario('new-install', '/paywall');
  await tapButton(page, 'Restore purchases');
  await page.getByText('Nothing to restore').waitFor();
  await captureState('nothing-to-restore');

  await configureStore(page, { restorablePurchases: { proOwned: true } });
  await tapButton(page, 'Restore purchases');
  await page.getByText('Purchases restored').waitFor();
  await captureState('restored');
});

test('Cloud Sync and terms', async ({ api, page, openScenario, captureState }) => {
  await openScenario('new-install', '/paywall?reason=sync');
  await page.getByText('Try 7 days free').waitFor();
  await captureState('sync-offer');

  await page.evaluate(() => window.preview.billing.setSubscriptionExpiry(new Date('2100-01-01')));
  await page.getByText('Sign in to sync').waitFor();
  await captureState('sync-signed-out');

  await tapButton(page, 'Sign in to sync');
  await signIn(page, api, 'paywall@sixteens.test');
  await page.getByText('Sync this phone').waitFor();
  await captureState('sync-active');

  await tapButton(page, 'Terms');
  await page.getByRole('heading', { name: 'Terms' }).waitFor();
  await captureState('terms');
});
