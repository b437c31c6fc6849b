import { useEffect, useState } from 'react';

import { loadPrices } from '@/src/actions/billing/purchases';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Prices } from '@/src/services/Billing';

export type PriceState = {
  status: 'loading' | 'loaded' | 'unreachable';
  prices: Prices | null;
  reloadPrices: () => void;
};

export function usePrices(): PriceState {
  const runtime = useRuntime();
  const [result, setResult] = useState<Prices | 'loading' | 'unreachable'>('loading');

  useEffect(() => {
    if (result === 'loading') void loadPrices(runtime).then(setResult);
  }, [result, runtime]);

  const reloadPrices = (): void => setResult('loading');
  return typeof result === 'string'
    ? { status: result, prices: null, reloadPrices }
    : { status: 'loaded', prices: result, reloadPrices };
}
