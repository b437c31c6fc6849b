import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { showNotice } from '@/src/actions/notices';
import type { ProFeature } from '@/src/domain/entitlement';
import { useIsProLocked } from '@/src/hooks/useEntitlement';
import { useRuntime } from '@/src/hooks/useRuntime';

/**
 * Returns the locked feature whose gate opened this Paywall, if any. The Paywall then closes once
 * Pro is active. The gate's action resumes at the unmount, so it runs on its own screen.
 */
export function usePaywallRequest(): ProFeature | undefined {
  const runtime = useRuntime();
  const navigation = useNavigation();
  const [request] = useState(() => runtime.entitlementStore.getState().paywallRequest);
  const isLocked = useIsProLocked();
  const isFocused = useIsFocused();
  const shouldClose = request !== null && isFocused && !isLocked;

  useEffect(() => () => request?.resumeAction(), [request]);

  useEffect(() => {
    if (!shouldClose) return;
    showNotice(runtime, 'Sixteens Pro is unlocked');
    navigation.goBack();
  }, [navigation, runtime, shouldClose]);

  return request?.feature;
}
