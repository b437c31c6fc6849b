import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

type Props = { title: string; children: ReactNode };

/** A heading and its paragraph on a page of text. */
export function TextSection({ title, children }: Props): ReactNode {
  return (
    <View style={styles.section}>
      <AppText accessibilityRole="header" variant="headline">
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 4 } });
