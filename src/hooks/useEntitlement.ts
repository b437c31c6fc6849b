import { useStore } from 'zustand';

import type { Entitlement } from '@/common/accountSchemas';
import {
  countRemainingIdeas,
  countTrialDaysLeft,
  getTier,
  type Tier,
} from '@/src/domain/entitlement';
import { listActiveIdeas } from '@/src/state/libraryStore';

import { useRuntime } from './useRuntime';

/** Evaluates `rule` at each render and each store update. Returns null until the cache loads. */
function useEntitlementRule<Value extends string | number>(
  rule: (entitlement: Entitlement, nowMs: number) => Value,
): Value | null {
  return useStore(
    useRuntime().entitlementStore,
    ({ entitlement }) => entitlement && rule(entitlement, Date.now()),
  );
}

export function useTier(): Tier | null {
  return useEntitlementRule(getTier);
}

/** Whether to show Pro features as locked. The actions' gates enforce it. */
export function useIsProLocked(): boolean {
  return useTier() === 'free';
}

export function useTrialDaysLeft(): number {
  return useEntitlementRule(countTrialDaysLeft) ?? 0;
}

/** Infinity with Pro, and until the cache loads. */
export function useRemainingIdeaCount(): number {
  const ideaCount = useStore(useRuntime().libraryStore, (state) => listActiveIdeas(state).length);
  const remainingCount = useEntitlementRule((entitlement, nowMs) =>
    countRemainingIdeas(entitlement, ideaCount, nowMs),
  );
  return remainingCount ?? Infinity;
}
