import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Entitlement } from '@/common/accountSchemas';
import { openSubscriptionSettings } from '@/src/actions/billing/purchases';
import { refreshEntitlementInBackground } from '@/src/actions/billing/refreshEntitlement';
import { setSyncEnabled } from '@/src/actions/cloud/syncStates';
import { AppText } from '@/src/components/AppText';
import { PrimaryButton } from '@/src/components/PrimaryButton';
import { useRuntime } from '@/src/hooks/useRuntime';
import type { Prices } from '@/src/services/Billing';

import { OfferCard } from './OfferCard';
import { STORE_NAME } from './paywallTexts';

type Props = {
  entitlement: Entitlement;
  prices: Prices | null;
  purchaseButton: ReactNode;
  onSignIn: () => void;
};

function describeOffer(prices: Prices | null): string {
  const renewal = prices?.hasSyncTrial ? 'Renews monthly after the trial' : 'Renews monthly';
  return `Uploads every idea as you work. ${renewal}; cancel any time.`;
}

function describeSubscription({ syncTrialEnds }: Entitlement): string {
  const renewal = syncTrialEnds
    ? `Free until ${format(syncTrialEnds, 'd MMMM')}, then renews monthly`
    : 'Renews monthly';
  return `${renewal} unless you cancel in ${STORE_NAME}. Your ideas stay on this phone either way.`;
}

/** For a subscription that the store reports and the server has not accepted yet. */
function ActivationStatus(): ReactNode {
  const runtime = useRuntime();
  const submission = useStore(runtime.entitlementStore, (state) => state.proofSubmission);
  return (
    <>
      {submission?.status === 'failed' && (
        <AppText accessibilityRole="alert" variant="caption" color="destructive">
          {submission.message}
        </AppText>
      )}
      <PrimaryButton
        label="Activate Cloud Sync"
        isBusy={submission?.status === 'sending'}
        onPress={() => refreshEntitlementInBackground(runtime)}
      />
    </>
  );
}

export function SyncCard({ entitlement, prices, purchaseButton, onSignIn }: Props): ReactNode {
  const runtime = useRuntime();
  const { account, syncChoice } = useStore(runtime.accountStore);
  const isActive = account?.syncActive ?? false;
  const isSubscribed = isActive || entitlement.syncActive;
  const price = prices ? `${prices.syncMonthly} a month` : 'Monthly';
  const status = isActive ? 'Active' : 'Not active yet';

  return (
    <OfferCard title="Cloud Sync" detail={isSubscribed ? status : price} isOwned={isActive}>
      <AppText variant="caption" color="secondaryText" style={styles.terms}>
        {isSubscribed ? describeSubscription(entitlement) : describeOffer(prices)}
      </AppText>
      {isSubscribed ? (
        <>
          {!account && <PrimaryButton label="Sign in to sync" onPress={onSignIn} />}
          {account && !isActive && <ActivationStatus />}
          {isActive && syncChoice !== 'on' && (
            <PrimaryButton label="Sync this phone" onPress={() => setSyncEnabled(runtime, true)} />
          )}
          <PrimaryButton
            label="Manage subscription"
            variant="secondary"
            onPress={() => openSubscriptionSettings(runtime)}
          />
        </>
      ) : (
        purchaseButton
      )}
    </OfferCard>
  );
}

const styles = StyleSheet.create({ terms: { marginTop: -6 } });
