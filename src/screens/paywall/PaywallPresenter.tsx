import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/src/hooks/useRuntime';

/** Opens the Paywall over the current screen whenever a gate requests it. */
export function PaywallPresenter(): null {
  const request = useStore(useRuntime().entitlementStore, (state) => state.paywallRequest);
  useEffect(() => {
    if (request) router.push('/paywall');
  }, [request]);
  return null;
}
