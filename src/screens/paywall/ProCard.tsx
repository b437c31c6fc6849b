import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon, type IconSource } from '@/src/components/Icon';
import type { ProFeature } from '@/src/domain/entitlement';

import { OfferCard } from './OfferCard';

type Benefit = { label: string; icon: IconSource; features: readonly ProFeature[] };

const BENEFITS: readonly Benefit[] = [
  {
    label: 'Unlimited ideas',
    icon: { ios: 'infinity', android: 'all_inclusive' },
    features: ['unlimitedIdeas'],
  },
  {
    label: 'Lossless WAV and stems',
    icon: { ios: 'waveform', android: 'graphic_eq' },
    features: ['wav', 'stems'],
  },
  {
    label: 'Mastering on export',
    icon: { ios: 'speedometer', android: 'speed' },
    features: ['mastering'],
  },
  {
    label: 'Videos without a watermark',
    icon: { ios: 'film', android: 'movie' },
    features: ['watermark'],
  },
  {
    label: 'Idea packs for collaborators',
    icon: { ios: 'shippingbox', android: 'package_2' },
    features: ['pack'],
  },
];

type Props = { isOwned: boolean; highlightedFeature?: ProFeature; purchaseButton: ReactNode };

export function ProCard({ isOwned, highlightedFeature, purchaseButton }: Props): ReactNode {
  return (
    <OfferCard title="Sixteens Pro" detail={isOwned ? 'Unlocked' : 'Pay once'} isOwned={isOwned}>
      {BENEFITS.map(({ label, icon, features }) => {
        const isHighlighted = features.some((feature) => feature === highlightedFeature);
        return (
          <View key={label} style={styles.benefit}>
            <Icon icon={icon} size={21} color="accent" />
            <AppText variant={isHighlighted ? 'label' : 'secondary'} style={styles.label}>
              {label}
            </AppText>
          </View>
        );
      })}
      {!isOwned && <View style={styles.button}>{purchaseButton}</View>}
    </OfferCard>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 11 },
  label: { flex: 1 },
  button: { marginTop: 4 },
});
