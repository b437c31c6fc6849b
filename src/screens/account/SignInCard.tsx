import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Card } from '@/src/components/Card';
import { SCREEN_MARGIN } from '@/src/theme/metrics';

type Props = { title: string; message: string; children: ReactNode };

/** One step of signing in. It is short, so that its field stays above the keyboard. */
export function SignInCard({ title, message, children }: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.texts}>
        <AppText accessibilityRole="header" variant="title">
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, padding: SCREEN_MARGIN },
  texts: { gap: 4 },
});
