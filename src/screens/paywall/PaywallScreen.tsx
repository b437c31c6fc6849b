import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/src/components/Banner';
import { ICONS } from '@/src/components/icons';
import { RoundButton } from '@/src/components/RoundButton';
import { Screen } from '@/src/components/Screen';
import { hasPaidForPro } from '@/src/domain/entitlement';
import { useTier, useTrialDaysLeft } from '@/src/hooks/useEntitlement';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useRuntime } from '@/src/hooks/useRuntime';
import { READABLE_WIDTH, SCREEN_MARGIN, SIZES } from '@/src/theme/metrics';

import { PaywallHeading } from './PaywallHeading';
import { PaywallLinks } from './PaywallLinks';
import { getProHeading, OUTCOME_BANNERS, SYNC_HEADING } from './paywallTexts';
import { ProCard } from './ProCard';
import { PurchaseButton } from './PurchaseButton';
import { selectBanner } from './selectBanner';
import { SyncCard } from './SyncCard';
import { usePaywallRequest } from './usePaywallRequest';
import { usePrices } from './usePrices';
import { useStoreOperations } from './useStoreOperations';

/** `?reason=sync` puts Cloud Sync first. */
export function PaywallScreen(): ReactNode {
  const goBack = useGoBack();
  const isSyncFirst = useLocalSearchParams().reason === 'sync';
  const isShortWindow = useIsShortWindow();
  const paddingBottom = useSafeAreaInsets().bottom;
  const state = useStore(useRuntime().entitlementStore);
  const tier = useTier();
  const dayCount = useTrialDaysLeft();
  const feature = usePaywallRequest();
  const priceState = usePrices();
  const { latestOperation, buttons, clearOutcome } = useStoreOperations();
  if (!state.entitlement || !tier) return null;

  function retryPrices(): void {
    clearOutcome();
    priceState.reloadPrices();
  }

  const isOwned = hasPaidForPro(state.entitlement);
  const outcomeBanner = selectBanner(latestOperation, state);
  const banner =
    priceState.status === 'unreachable'
      ? {
          ...(outcomeBanner ?? OUTCOME_BANNERS.unreachable),
          action: { label: 'Retry', onPress: retryPrices },
        }
      : outcomeBanner;

  const syncCard = (
    <SyncCard
      entitlement={state.entitlement}
      prices={priceState.prices}
      onSignIn={buttons.sync.onPress}
      purchaseButton={
        <PurchaseButton
          product="sync"
          priceState={priceState}
          variant={isSyncFirst || isOwned ? 'filled' : 'secondary'}
          {...buttons.sync}
        />
      }
    />
  );

  return (
    <Screen background="groupedBackground" hasBottomInset={false}>
      <View style={styles.bar}>
        <RoundButton accessibilityLabel="Close" icon={ICONS.close} size="small" onPress={goBack} />
      </View>
      {banner && (
        <View style={[styles.column, styles.banner]}>
          <Banner {...banner} />
        </View>
      )}
      <ScrollView contentContainerStyle={[styles.column, styles.content, { paddingBottom }]}>
        <PaywallHeading
          {...(isSyncFirst ? SYNC_HEADING : getProHeading(tier, dayCount, feature))}
          hasIllustration={!isShortWindow && (!banner || isOwned)}
        />
        {isSyncFirst && syncCard}
        <ProCard
          isOwned={isOwned}
          highlightedFeature={feature}
          purchaseButton={
            <PurchaseButton
              product="pro"
              priceState={priceState}
              variant={isSyncFirst ? 'secondary' : 'filled'}
              {...buttons.pro}
            />
          }
        />
        {!isSyncFirst && syncCard}
        <PaywallLinks restoreProps={buttons.restore} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // Aligns the close button with that of `ScreenHeader`.
    paddingTop: 4,
    paddingHorizontal: SCREEN_MARGIN - (SIZES.touchTarget - SIZES.smallButton) / 2,
  },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: READABLE_WIDTH,
    paddingHorizontal: SCREEN_MARGIN,
  },
  banner: { paddingTop: 6, paddingBottom: 14 },
  content: { gap: 12 },
});
