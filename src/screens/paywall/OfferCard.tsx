import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { Icon } from '@/src/components/Icon';
import { ICONS } from '@/src/components/icons';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

type Props = {
  title: string;
  /** The payment terms, or the state of a product that the user has. */
  detail: string;
  isOwned: boolean;
  children: ReactNode;
};

export function OfferCard({ title, detail, isOwned, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText accessibilityRole="header" variant="title" style={styles.title}>
          {title}
        </AppText>
        {isOwned && <Icon icon={ICONS.success} size={18} color="success" />}
        <AppText variant="secondary" color="secondaryText">
          {detail}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingTop: 14, paddingBottom: SCREEN_MARGIN },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  title: { flexGrow: 1 },
});
