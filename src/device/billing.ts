import { z } from 'zod';

import { SYNC_PRODUCT_ID } from '@/common/api/subscription';
import {
  storeBillingModule,
  type PurchaseResult,
  type StoreOffer,
  type StorePurchase,
} from '@/modules/store-billing';
import type { Billing, Product, PurchaseOutcome, StoreEntitlement } from '@/src/services/Billing';

const PRODUCTS: readonly Product[] = ['pro', 'sync'];
const PRODUCT_IDS: Record<Product, string> = { pro: 'pro_lifetime', sync: SYNC_PRODUCT_ID };
/** Not for sale: buyers of the former paid version on Google Play redeem a promo code for it. */
const LEGACY_PRODUCT_ID = 'pro_legacy';
/** The Paywall promises 7 days, so a trial of any other length is not announced. */
const SYNC_TRIAL_PERIODS = ['P7D', 'P1W'];

const OUTCOMES: Record<Exclude<PurchaseResult, 'alreadyOwned'>, PurchaseOutcome> = {
  purchased: 'purchased',
  pending: 'pending',
  cancelled: 'cancelled',
  declined: 'refused',
  unverified: 'refused',
};

function isSyncTrial({ freeTrialPeriod }: StoreOffer): boolean {
  return freeTrialPeriod !== null && SYNC_TRIAL_PERIODS.includes(freeTrialPeriod);
}

async function selectOffer(product: Product): Promise<StoreOffer> {
  const offers = await storeBillingModule.getOffers(PRODUCT_IDS[product], product === 'sync');
  const offer = offers.find(isSyncTrial) ?? offers.find(({ offerId }) => offerId === null);
  if (!offer) throw new Error(`the store has no offer for productId ${PRODUCT_IDS[product]}`);
  return offer;
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
async function finishPurchases(): Promise<void> {
  const purchases = await storeBillingModule.getUnfinishedPurchases();
  await Promise.all(
    purchases
      .filter(({ state }) => state === 'purchased' || state === 'revoked')
      .map(({ purchaseId }) => storeBillingModule.finishPurchase(purchaseId)),
  );
}

/** Resolves to null if the App Store cannot provide the app's purchase. */
async function isAppPurchasedBefore(cutoff: string): Promise<boolean | null> {
  try {
    const purchase = await storeBillingModule.getAppPurchase();
    // The sandbox reports a placeholder date in 2013 for every user.
    return purchase?.isProduction === true && purchase.originalPurchaseMs < Date.parse(cutoff);
  } catch (error) {
    console.warn("Reading the app's original purchase failed", error);
    return null;
  }
}

function describeSubscription(purchase: StorePurchase): StoreEntitlement['subscription'] {
  const { purchaseId, signedTransaction, signedRenewalInfo, introductoryOfferEndMs } = purchase;
  return {
    proof: signedTransaction
      ? { store: 'apple', signedTransaction, signedRenewalInfo }
      : { store: 'google', purchaseToken: purchaseId },
    trialEnds: introductoryOfferEndMs ? new Date(introductoryOfferEndMs).toISOString() : null,
  };
}

async function getEntitlement(legacyCutoff: string | undefined): Promise<StoreEntitlement> {
  finishPurchases().catch((error: unknown) => {
    console.warn('Finishing a purchase failed; the next query retries it', error);
  });
  const purchases = await storeBillingModule.getPurchases();
  const findPurchase = (productId: string, state = 'purchased'): StorePurchase | undefined =>
    purchases.find((purchase) => purchase.productId === productId && purchase.state === state);
  const subscription = findPurchase(PRODUCT_IDS.sync);
  return {
    proOwned: findPurchase(PRODUCT_IDS.pro) !== undefined,
    legacyPaid:
      findPurchase(LEGACY_PRODUCT_ID) !== undefined ||
      (legacyCutoff ? await isAppPurchasedBefore(legacyCutoff) : false),
    subscription: subscription ? describeSubscription(subscription) : null,
    pendingProducts: PRODUCTS.filter((product) => findPurchase(PRODUCT_IDS[product], 'pending')),
  };
}

async function purchaseProduct(product: Product, userId: string | null): Promise<PurchaseOutcome> {
  const productId = PRODUCT_IDS[product];
  const { offerId } = await selectOffer(product);
  const isSubscription = product === 'sync';
  const result = await storeBillingModule.purchaseProduct(
    productId,
    isSubscription,
    offerId,
    userId,
  );
  if (result !== 'alreadyOwned') return OUTCOMES[result];
  // Google Play also reports a product as owned while its payment is pending.
  const purchases = await storeBillingModule.getPurchases();
  const state = purchases.find((purchase) => purchase.productId === productId)?.state;
  return state === 'purchased' || state === 'pending' ? state : 'refused';
}

/** `legacyCutoff` is the time when the app became free on the App Store, if it was ever paid. */
export function createDeviceBilling(legacyCutoff?: string): Billing {
  if (legacyCutoff && !z.iso.datetime().safeParse(legacyCutoff).success) {
    throw new RangeError(`legacyCutoff (${legacyCutoff}) must be an ISO 8601 time in UTC`);
  }
  return {
    getEntitlement: () => getEntitlement(legacyCutoff),
    async getPrices() {
      const [pro, sync] = await Promise.all([selectOffer('pro'), selectOffer('sync')]);
      return {
        pro: pro.displayPrice,
        syncMonthly: sync.displayPrice,
        hasSyncTrial: isSyncTrial(sync),
      };
    },
    buyPro: () => purchaseProduct('pro', null),
    startSyncTrial: (userId) => purchaseProduct('sync', userId),
    restore: () => storeBillingModule.syncPurchases(),
    openSubscriptionSettings: () => storeBillingModule.openSubscriptionSettings(PRODUCT_IDS.sync),
    addChangeListener(listener) {
      const subscription = storeBillingModule.addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
