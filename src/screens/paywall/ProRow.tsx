import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/src/components/Row';
import type { Tier } from '@/src/domain/entitlement';
import { formatCount } from '@/src/domain/text/quantities';
import { useTier, useTrialDaysLeft } from '@/src/hooks/useEntitlement';

/** The Settings row that shows the tier and opens the Paywall. */
export function ProRow(): ReactNode {
  const tier = useTier();
  const valuesByTier: Record<Tier, string> = {
    owned: 'Unlocked',
    legacy: 'Unlocked',
    trial: `${formatCount(useTrialDaysLeft(), 'day')} left`,
    free: 'Trial ended',
  };
  return (
    <Row
      title="Sixteens Pro"
      icon={{ ios: 'star', android: 'star' }}
      value={tier === null ? undefined : valuesByTier[tier]}
      hasChevron
      onPress={() => router.navigate('/paywall')}
    />
  );
}
