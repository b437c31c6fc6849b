import { millisecondsInDay } from 'date-fns/constants';

import { readCachedEntitlement, writeCachedEntitlement } from '@/src/billing/entitlementCache';
import { createEntitlement } from '@/src/domain/entitlement';
import type { KeyValueStore } from '@/src/services/KeyValueStore';

/** Dates the install `ageDays` back. It has no effect after the app's first launch. */
export async function seedInstallAge(storage: KeyValueStore, ageDays: number): Promise<void> {
  if (await readCachedEntitlement(storage)) return;
  const installAtMs = Date.now() - ageDays * millisecondsInDay;
  await writeCachedEntitlement(storage, createEntitlement(installAtMs));
}
