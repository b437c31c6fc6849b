import { storeBillingModule, type StoreOffer, type StorePurchase } from '@/modules/store-billing';

import { createDeviceBilling } from './billing';

jest.mock('@/modules/store-billing', () => jest.requireActual('@/test/mocks/storeBilling'));

const store = jest.mocked(storeBillingModule);
const CUTOFF = '2026-06-01T00:00:00Z';
const USER_ID = '01a2f5b4-da40-753a-a0b9-bb075e11a308';
const PRO: StorePurchase = { purchaseId: '1', productId: 'pro_lifetime', state: 'purchased' };
const SYNC: StorePurchase = { ...PRO, purchaseId: '2', productId: 'cloud_sync_monthly' };
const PRO_OFFER = { offerId: null, displayPrice: '17,99 €', freeTrialPeriod: null };
const BASE_PLAN = { offerId: null, displayPrice: '3,49 €', freeTrialPeriod: null };
const TRIAL_OFFER = { ...BASE_PLAN, offerId: 'trial', freeTrialPeriod: 'P1W' };

function getEntitlement(purchases: StorePurchase[]) {
  store.getPurchases.mockResolvedValueOnce(purchases);
  return createDeviceBilling(CUTOFF).getEntitlement();
}

function setSyncOffers(offers: StoreOffer[]) {
  store.getOffers.mockImplementation(async (productId) =>
    productId === 'pro_lifetime' ? [PRO_OFFER] : offers,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  setSyncOffers([BASE_PLAN, TRIAL_OFFER]);
});

describe('getEntitlement', () => {
  it.each([
    ['purchased', true],
    ['pending', false],
    ['revoked', false],
    ['unverified', false],
  ] as const)('maps a %s Pro purchase to proOwned %s', async (state, proOwned) => {
    expect(await getEntitlement([{ ...PRO, state }])).toMatchObject({ proOwned });
  });

  it('lists a pending subscription without a proof', async () => {
    expect(await getEntitlement([{ ...SYNC, state: 'pending' }])).toMatchObject({
      pendingProducts: ['sync'],
      subscription: null,
    });
  });

  it('does not grant Pro for Cloud Sync', async () => {
    expect(await getEntitlement([SYNC])).toMatchObject({ proOwned: false, legacyPaid: false });
  });

  it('uses the purchase token as the proof on Google Play', async () => {
    const { subscription } = await getEntitlement([SYNC]);
    expect(subscription?.proof).toEqual({ store: 'google', purchaseToken: '2' });
  });

  it('uses the signed values as the proof on the App Store', async () => {
    const signedValues = { signedTransaction: 'a.b.c', signedRenewalInfo: 'd.e.f' };
    const { subscription } = await getEntitlement([{ ...SYNC, ...signedValues }]);
    expect(subscription?.proof).toEqual({ store: 'apple', ...signedValues });
  });

  it('reports the end of the introductory offer as trialEnds', async () => {
    const introductoryOfferEndMs = Date.UTC(2027, 0, 15);
    const { subscription } = await getEntitlement([{ ...SYNC, introductoryOfferEndMs }]);
    expect(subscription?.trialEnds).toBe('2027-01-15T00:00:00.000Z');
  });

  it('rejects if the store is unreachable', async () => {
    store.getPurchases.mockRejectedValueOnce(new Error('responseCode 2'));
    await expect(createDeviceBilling().getEntitlement()).rejects.toThrow('responseCode 2');
  });
});

describe('finishing purchases', () => {
  it('finishes one that completed while the app was closed', async () => {
    store.getUnfinishedPurchases.mockResolvedValueOnce([PRO]);
    await getEntitlement([PRO]);
    expect(store.finishPurchase.mock.calls).toEqual([['1']]);
  });

  it.each(['pending', 'unverified'] as const)('skips one that is %s', async (state) => {
    store.getUnfinishedPurchases.mockResolvedValueOnce([{ ...PRO, state }, SYNC]);
    await getEntitlement([]);
    expect(store.finishPurchase.mock.calls).toEqual([['2']]);
  });

  it('grants Pro although finishing fails', async () => {
    store.getUnfinishedPurchases.mockResolvedValueOnce([PRO]);
    store.finishPurchase.mockRejectedValueOnce(new Error('responseCode 12'));
    expect(await getEntitlement([PRO])).toMatchObject({ proOwned: true });
  });
});

describe('legacyPaid', () => {
  it.each([
    ['2026-05-31T23:59:59Z', true, true],
    [CUTOFF, true, false],
    ['2013-08-01T07:00:00Z', false, false],
  ])('for a download at %s with isProduction %s is %s', async (time, isProduction, legacyPaid) => {
    const originalPurchaseMs = Date.parse(time);
    store.getAppPurchase.mockResolvedValueOnce({ isProduction, originalPurchaseMs });
    expect(await getEntitlement([])).toMatchObject({ legacyPaid });
  });

  it('is true with the promo code product', async () => {
    const { legacyPaid } = await getEntitlement([{ ...PRO, productId: 'pro_legacy' }]);
    expect(legacyPaid).toBe(true);
  });

  it("is null if the app's purchase is unavailable", async () => {
    store.getAppPurchase.mockRejectedValueOnce(new Error('networkError'));
    expect(await getEntitlement([])).toMatchObject({ legacyPaid: null });
  });

  it("does not request the app's purchase without a cutoff", async () => {
    await createDeviceBilling().getEntitlement();
    expect(store.getAppPurchase).not.toHaveBeenCalled();
  });

  it('rejects a cutoff that is not an ISO 8601 time', () => {
    expect(() => createDeviceBilling('1 June')).toThrow('legacyCutoff (1 June)');
  });
});

describe('getPrices', () => {
  it("returns the store's formatted prices", async () => {
    expect(await createDeviceBilling().getPrices()).toEqual({
      pro: '17,99 €',
      syncMonthly: '3,49 €',
      hasSyncTrial: true,
    });
  });

  it.each([null, 'P3D'])('announces no trial for freeTrialPeriod %s', async (freeTrialPeriod) => {
    setSyncOffers([{ ...BASE_PLAN, freeTrialPeriod }]);
    expect(await createDeviceBilling().getPrices()).toMatchObject({ hasSyncTrial: false });
  });

  it('rejects if a product has no offer', async () => {
    setSyncOffers([]);
    await expect(createDeviceBilling().getPrices()).rejects.toThrow('cloud_sync_monthly');
  });
});

describe('purchases', () => {
  it('subscribes with the trial offer and the userId', async () => {
    await createDeviceBilling().startSyncTrial(USER_ID);
    expect(store.purchaseProduct.mock.calls).toEqual([[SYNC.productId, true, 'trial', USER_ID]]);
  });

  it.each([
    ['purchased', 'purchased'],
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['declined', 'refused'],
    ['unverified', 'refused'],
  ] as const)('maps the result %s to %s', async (result, expectedOutcome) => {
    store.purchaseProduct.mockResolvedValueOnce(result);
    expect(await createDeviceBilling().buyPro()).toBe(expectedOutcome);
  });

  it.each(['purchased', 'pending'] as const)(
    'maps alreadyOwned to its state, %s',
    async (state) => {
      store.purchaseProduct.mockResolvedValueOnce('alreadyOwned');
      store.getPurchases.mockResolvedValueOnce([{ ...PRO, state }]);
      expect(await createDeviceBilling().buyPro()).toBe(state);
    },
  );
});
