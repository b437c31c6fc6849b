import { entitlementSchema, type Entitlement } from '@/common/accountSchemas';
import type { KeyValueStore } from '@/src/services/KeyValueStore';

const CACHE_KEY = 'entitlement';

/** Resolves to null at the first launch, and if the cache is unreadable. */
export async function readCachedEntitlement(storage: KeyValueStore): Promise<Entitlement | null> {
  try {
    const json = await storage.getItem(CACHE_KEY);
    return json === null ? null : entitlementSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn('Reading the entitlement cache failed', error);
    return null;
  }
}

/** A failure is only logged, because the store reports the purchases again at the next launch. */
export async function writeCachedEntitlement(
  storage: KeyValueStore,
  entitlement: Entitlement,
): Promise<void> {
  try {
    await storage.setItem(CACHE_KEY, JSON.stringify(entitlement));
  } catch (error) {
    console.warn('Writing the entitlement cache failed', error);
  }
}
