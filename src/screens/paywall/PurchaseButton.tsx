import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { PrimaryButton } from '@/src/components/PrimaryButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Prices, Product } from '@/src/services/Billing';

import type { PriceState } from './usePrices';
import type { OperationButtonProps } from './useStoreOperations';

type Props = OperationButtonProps & {
  product: Product;
  priceState: PriceState;
  variant: 'filled' | 'secondary';
};

function getLabel(product: Product, prices: Prices | null): string {
  if (product === 'pro') return prices ? `Get Pro · ${prices.pro}` : 'Get Pro';
  return prices?.hasSyncTrial ? 'Try 7 days free' : 'Subscribe';
}

/** Nothing can be bought before its price is shown, or while the store lists it as pending. */
export function PurchaseButton({ product, priceState, variant, ...buttonProps }: Props): ReactNode {
  const { status, prices } = priceState;
  const isPending = useStore(useRuntime().entitlementStore, ({ pendingProducts }) =>
    pendingProducts.includes(product),
  );
  if (status === 'loading')
    return <PrimaryButton label="Loading price" variant="secondary" isBusy />;

  const label = isPending ? 'Waiting for payment' : getLabel(product, prices);
  if (isPending || !prices) return <PrimaryButton label={label} variant={variant} disabled />;
  return <PrimaryButton label={label} variant={variant} {...buttonProps} />;
}
