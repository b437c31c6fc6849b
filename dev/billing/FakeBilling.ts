import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isFuture } from 'date-fns/isFuture';

import { createStandInProof } from '@/dev/server/standInProof';
import { createLocalId } from '@/src/domain/ids';
import type {
  Billing,
  Prices,
  Product,
  PurchaseOutcome,
  StoreEntitlement,
} from '@/src/services/Billing';
import type { KeyValueStore } from '@/src/services/KeyValueStore';
import type { Unsubscribe } from '@/src/services/Unsubscribe';

import { ListenerSet } from '../ListenerSet';

const STORAGE_KEY = 'fakeBilling';
const SYNC_TRIAL_DAYS = 7;

type Subscription = { purchaseId: string; accountId?: string; expiresAt: string; isTrial: boolean };

export type FakePurchases = {
  proOwned?: boolean;
  legacyPaid?: boolean;
  subscription?: Subscription;
  pending?: { product: Product; grant: FakePurchases };
};

function describeSubscription({ subscription }: FakePurchases): StoreEntitlement['subscription'] {
  if (!subscription || !isFuture(subscription.expiresAt)) return null;
  const { purchaseId, accountId, expiresAt, isTrial } = subscription;
  return {
    proof: createStandInProof({ purchaseId, accountId, expiresAt: new Date(expiresAt) }),
    trialEnds: isTrial ? expiresAt : null,
  };
}

/** A store that charges nothing. Its purchases are in `storage`, so they survive a restart. */
export class FakeBilling implements Billing {
  purchaseOutcome: PurchaseOutcome = 'purchased';
  isReachable = true;
  /** The latency of each call. */
  delayMs = 0;
  /** Purchases from another phone, which only `restore` finds. */
  restorablePurchases: FakePurchases = {};

  private readonly listeners = new ListenerSet();

  constructor(private readonly storage: KeyValueStore) {}

  async getEntitlement(): Promise<StoreEntitlement> {
    const purchases = await this.readPurchases();
    await this.simulateRequest();
    return {
      proOwned: purchases.proOwned ?? false,
      legacyPaid: purchases.legacyPaid ?? false,
      subscription: describeSubscription(purchases),
      pendingProducts: purchases.pending ? [purchases.pending.product] : [],
    };
  }

  async getPrices(): Promise<Prices> {
    await this.simulateRequest();
    const { subscription } = await this.readPurchases();
    return { pro: '$14.99', syncMonthly: '$2.99', hasSyncTrial: !subscription };
  }

  buyPro(): Promise<PurchaseOutcome> {
    return this.purchaseProduct('pro', { proOwned: true });
  }

  async startSyncTrial(accountId: string): Promise<PurchaseOutcome> {
    const isTrial = !(await this.readPurchases()).subscription;
    const now = Date.now();
    const expiresAt = (isTrial ? addDays(now, SYNC_TRIAL_DAYS) : addMonths(now, 1)).toISOString();
    const subscription = { purchaseId: createLocalId(), accountId, expiresAt, isTrial };
    return this.purchaseProduct('sync', { subscription });
  }

  async restore(): Promise<'completed' | 'cancelled'> {
    await this.simulateRequest();
    if (this.purchaseOutcome === 'cancelled') return 'cancelled';
    await this.writePurchases(this.restorablePurchases);
    return 'completed';
  }

  async openSubscriptionSettings(): Promise<void> {
    await this.simulateRequest();
    alert("In a release build, this opens the store's subscription settings.");
  }

  addChangeListener(listener: () => void): Unsubscribe {
    return this.listeners.addListener(listener);
  }

  /** Changes the purchases outside the app. `{ proOwned: false }` is a refund. */
  async setPurchases(changes: FakePurchases): Promise<void> {
    await this.writePurchases(changes);
    this.listeners.emitEvent();
  }

  async approvePendingPurchase(): Promise<void> {
    const { pending } = await this.readPurchases();
    await this.setPurchases({ ...pending?.grant, pending: undefined });
  }

  /** A future `expiresAt` renews the subscription, and any other ends it. */
  async setSubscriptionExpiry(expiresAt: Date): Promise<void> {
    const { subscription = { purchaseId: createLocalId() } } = await this.readPurchases();
    await this.setPurchases({
      subscription: { ...subscription, expiresAt: expiresAt.toISOString(), isTrial: false },
    });
  }

  private async purchaseProduct(product: Product, grant: FakePurchases): Promise<PurchaseOutcome> {
    await this.simulateRequest();
    const outcome = this.purchaseOutcome;
    if (outcome === 'purchased') await this.writePurchases(grant);
    if (outcome === 'pending') await this.writePurchases({ pending: { product, grant } });
    return outcome;
  }

  private async simulateRequest(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
    if (!this.isReachable) throw new Error('FakeBilling.isReachable is false');
  }

  private async readPurchases(): Promise<FakePurchases> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '{}') as FakePurchases;
  }

  private async writePurchases(changes: FakePurchases): Promise<void> {
    const purchases = { ...(await this.readPurchases()), ...changes };
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(purchases));
  }
}
