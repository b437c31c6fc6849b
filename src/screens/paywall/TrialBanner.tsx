import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppPressable } from '@/src/components/AppPressable';
import { AppText } from '@/src/components/AppText';
import { ProBadge } from '@/src/components/ProBadge';
import { formatCount } from '@/src/domain/text/quantities';
import { useRemainingIdeaCount, useTier, useTrialDaysLeft } from '@/src/hooks/useEntitlement';
import { RADII, SIZES } from '@/src/theme/metrics';
import { createThemedStyles } from '@/src/theme/useTheme';

function describeFreeTier(remainingCount: number): string {
  const ideas = remainingCount === 0 ? 'no free ideas' : formatCount(remainingCount, 'free idea');
  return `Trial ended · ${ideas} left`;
}

/** The feed's line about the trial, and then about the free ideas. Owners of Pro see nothing. */
export function TrialBanner(): ReactNode {
  const styles = useStyles();
  const tier = useTier();
  const dayCount = useTrialDaysLeft();
  const remainingCount = useRemainingIdeaCount();
  if (tier !== 'trial' && tier !== 'free') return null;

  const status =
    tier === 'trial'
      ? `Trial · ${formatCount(dayCount, 'day')} left`
      : describeFreeTier(remainingCount);
  return (
    <AppPressable
      accessibilityLabel={`${status}. See Pro`}
      onPress={() => router.navigate('/paywall')}
      style={styles.banner}
    >
      {tier === 'trial' && <ProBadge />}
      <AppText variant="secondary" style={styles.status}>
        {status}
      </AppText>
      <AppText variant="label" color="accentOnTint" isCompact>
        See Pro
      </AppText>
    </AppPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.fill,
  },
  status: { flex: 1 },
}));
