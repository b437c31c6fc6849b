import type { BannerProps } from '@/src/components/Banner';
import type { EntitlementState } from '@/src/state/entitlementStore';

import { OUTCOME_BANNERS } from './paywallTexts';
import type { StoreOperation } from './useStoreOperations';

/** Returns the message about the latest operation, or about a purchase that is still pending. */
export function selectBanner(
  operation: StoreOperation | null,
  { entitlement, pendingProducts }: EntitlementState,
): BannerProps | null {
  if (operation?.outcome === 'pending') {
    // The App Store never lists a pending purchase, so only its grant ends the message.
    const isGranted = operation.name === 'pro' ? entitlement?.proOwned : entitlement?.syncActive;
    return isGranted ? null : OUTCOME_BANNERS.pending;
  }
  const outcomeBanner = operation?.outcome ? OUTCOME_BANNERS[operation.outcome] : null;
  return outcomeBanner ?? (pendingProducts.length > 0 ? OUTCOME_BANNERS.pending : null);
}
