import { router, useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  buyPro,
  restorePurchases,
  subscribeToSync,
  type StoreOutcome,
} from '@/src/actions/billing/purchases';
import { useExclusiveAction } from '@/src/hooks/useExclusiveAction';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Product } from '@/src/services/Billing';

type OperationName = Product | 'restore';

/** `outcome` is null while the operation runs. */
export type StoreOperation = { name: OperationName; outcome: StoreOutcome | null };

export type OperationButtonProps = { isBusy: boolean; disabled: boolean; onPress: () => void };

type StoreOperations = {
  latestOperation: StoreOperation | null;
  buttons: Record<OperationName, OperationButtonProps>;
  clearOutcome: () => void;
};

/** Runs the Paywall's calls to the store, one at a time. */
export function useStoreOperations(): StoreOperations {
  const runtime = useRuntime();
  const runAction = useExclusiveAction();
  const isFocused = useIsFocused();
  const isAwaitingSignIn = useRef(false);
  const [latestOperation, setLatestOperation] = useState<StoreOperation | null>(null);

  function runOperation(name: OperationName, callStore: () => Promise<StoreOutcome>): void {
    void runAction(async () => {
      setLatestOperation({ name, outcome: null });
      setLatestOperation({ name, outcome: await callStore() });
    });
  }

  /** A guest signs in first, so that the purchase belongs to an account. */
  function startSyncPurchase(): void {
    const { account } = runtime.accountStore.getState();
    if (account) return runOperation('sync', () => subscribeToSync(runtime, account.userId));
    void runAction(() => {
      isAwaitingSignIn.current = true;
      router.push('/account?next=back');
    });
  }

  const continueAfterSignIn = useEffectEvent(() => {
    const { account } = runtime.accountStore.getState();
    const { entitlement } = runtime.entitlementStore.getState();
    // The account can have a subscription from another phone.
    if (account && !account.syncActive && !entitlement?.syncActive) startSyncPurchase();
  });

  useEffect(() => {
    if (!isFocused || !isAwaitingSignIn.current) return;
    isAwaitingSignIn.current = false;
    continueAfterSignIn();
  }, [isFocused]);

  const startProPurchase = (): void => runOperation('pro', () => buyPro(runtime));
  const startRestore = (): void => runOperation('restore', () => restorePurchases(runtime));

  function getButtonState(name: OperationName): Omit<OperationButtonProps, 'onPress'> {
    const isAnyRunning = latestOperation?.outcome === null;
    const isBusy = isAnyRunning && latestOperation.name === name;
    return { isBusy, disabled: isAnyRunning && !isBusy };
  }

  return {
    latestOperation,
    buttons: {
      pro: { ...getButtonState('pro'), onPress: startProPurchase },
      sync: { ...getButtonState('sync'), onPress: startSyncPurchase },
      restore: { ...getButtonState('restore'), onPress: startRestore },
    },
    clearOutcome: () => setLatestOperation((operation) => (operation?.outcome ? null : operation)),
  };
}
