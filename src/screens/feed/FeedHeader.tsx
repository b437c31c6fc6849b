import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { MicrophoneDeniedBanner } from '@/src/components/MicrophoneDeniedBanner';
import { SaveFailedBanner } from '@/src/components/SaveFailedBanner';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';

import { gridStyles } from './gridLayout';
import { RecoveredTakeBanner } from './RecoveredTakeBanner';

export function FeedHeader(): ReactNode {
  const paddingTop = useIsShortWindow() ? 16 : 44;
  return (
    <View style={[gridStyles.cell, styles.header, { paddingTop }]}>
      <AppText accessibilityRole="header" variant="largeTitle" isCompact>
        Ideas
      </AppText>
      <SaveFailedBanner />
      <MicrophoneDeniedBanner />
      <RecoveredTakeBanner />
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 10 } });
