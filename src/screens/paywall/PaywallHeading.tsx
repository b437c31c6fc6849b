import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { LanesIllustration } from '@/src/components/LanesIllustration';
import { READABLE_WIDTH, SCREEN_MARGIN } from '@/src/theme/metrics';

import type { Heading } from './paywallTexts';

type Props = Heading & { hasIllustration: boolean };

export function PaywallHeading({ title, message, hasIllustration }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH) - 2 * SCREEN_MARGIN;
  return (
    <View style={styles.heading}>
      {hasIllustration && <LanesIllustration width={width} />}
      <AppText accessibilityRole="header" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6, marginBottom: 4 },
  title: { fontSize: 28, lineHeight: 34, textAlign: 'center' },
  message: { textAlign: 'center' },
});
